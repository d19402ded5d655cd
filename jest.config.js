/** Packages that ship ES modules or JSX. */
const TRANSFORMED_PACKAGES = [
  "@?react-native",
  "@?expo",
  "@shopify/flash-list",
  "lucide-react-native",
  "nativewind",
  "standard-navigation",
  "nanoid",
  "fast-check",
  "pure-rand",
];

/** @param {"ios" | "android"} platform */
function createProject(platform) {
  const caller = { name: "metro", bundler: "jest", platform };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      "<rootDir>/test/{unit,db,screens,acceptance}/**/*.test.{ts,tsx}",
      `<rootDir>/test/native/${platform}-*.test.ts`,
    ],
    testEnvironment: "./test/support/jest-environment.js",
    setupFilesAfterEnv: ["./test/support/jest-setup.ts"],
    modulePathIgnorePatterns: ["<rootDir>/build/"],
    resolver: "react-native-reanimated/jest/resolver",
    transform: {
      // The app's own components run through React Compiler, as they do in a release.
      "^(?!.*node_modules).*/(app|components|hooks)/.*\\.tsx?$": [
        "babel-jest",
        { caller: { ...caller, supportsReactCompiler: true } },
      ],
      "\\.m?[jt]sx?$": ["babel-jest", { caller }],
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`],
    restoreMocks: true,
  };
}

module.exports = {
  globalSetup: "./test/support/compile-styles.js",
  // With an empty cache, the first screen test of a worker transforms every route.
  testTimeout: 300_000,
  workerGracefulExitTimeout: 5000,
  projects: [createProject("ios"), createProject("android")],
};
