import which from "which";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** Returns CHROMIUM_PATH when it is set, else the first browser on PATH. */
export function findChromiumPath(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error(
      `Chromium not found: set CHROMIUM_PATH or put one of ${EXECUTABLE_NAMES.join(", ")} on PATH`,
    );
  return executablePath;
}
