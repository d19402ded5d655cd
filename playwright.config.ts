import { defineConfig } from "@playwright/test";
import { findChromiumPath } from "./dev/browser/chromium";

const PORT = 8471;

/** A zone in which it is now about noon, so that no run crosses midnight. */
function getNoonTimeZone(): string {
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? "" : "+"}${hoursBehindUtc}`;
}

export default defineConfig({
  outputDir: "build/playwright",
  reporter: "list",
  forbidOnly: true,
  fullyParallel: true,
  timeout: 60_000,
  expect: { timeout: 15_000 },
  webServer: {
    command: `sirv dev/build --single --quiet --host 127.0.0.1 --port ${PORT}`,
    port: PORT,
  },
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-US",
    timezoneId: getNoonTimeZone(),
    launchOptions: { executablePath: findChromiumPath(), args: ["--disable-gpu"] },
  },
  projects: [
    { name: "e2e", testDir: "test/e2e", testMatch: "*.spec.ts" },
    {
      name: "screenshots",
      testDir: "test/e2e",
      testMatch: "screenshots.ts",
      use: { deviceScaleFactor: 2 },
    },
    { name: "bench", testDir: "bench/ui", testMatch: "*.bench.ts", timeout: 1_800_000, workers: 1 },
  ],
});
