import { execSync } from "node:child_process";
import { cpSync, mkdtempSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";

/**
 * Runs `expo prebuild` on a copy of the configuration before the tests, and returns the output
 * directory.
 */
export function prebuildBeforeAll(platform) {
  const projectDirectory = mkdtempSync(join(tmpdir(), "steelcart-prebuild-"));

  beforeAll(() => {
    for (const path of ["app.json", "package.json", "assets", "plugins", "modules"])
      cpSync(path, join(projectDirectory, path), { recursive: true });
    symlinkSync(resolve("node_modules"), join(projectDirectory, "node_modules"), "junction");
    execSync(`npx expo prebuild --no-install --platform ${platform}`, {
      cwd: projectDirectory,
      stdio: "pipe",
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    });
  });
  afterAll(() => rmSync(projectDirectory, { recursive: true }));

  return join(projectDirectory, platform);
}
