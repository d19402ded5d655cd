/** Compiles the app's Tailwind classes for native, which Metro does outside of tests. */
const { execSync } = require("node:child_process");
const { mkdirSync, writeFileSync } = require("node:fs");
const { cssToReactNativeRuntime } = require("react-native-css-interop/css-to-rn");

module.exports = function compileStyles() {
  const css = execSync("npx tailwindcss --input global.css", {
    env: { ...process.env, NATIVEWIND_OS: "ios" },
    stdio: "pipe",
  });
  const styles = cssToReactNativeRuntime(css, {
    inlineRem: 16,
    ignorePropertyWarningRegex: ["^--tw-"],
  });
  mkdirSync("build", { recursive: true });
  writeFileSync("build/native-styles.json", JSON.stringify(styles));
};
