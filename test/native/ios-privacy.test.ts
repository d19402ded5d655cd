import { execSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { prebuildBeforeAll } from "../support/prebuild";

const outputDirectory = prebuildBeforeAll("ios");

function readPlist(fileName) {
  return readFileSync(join(outputDirectory, "Steelcart", fileName), "utf8").replace(/\s/g, "");
}

test("Info.plist has no usage description", () => {
  expect(readPlist("Info.plist")).not.toMatch(/UsageDescription/);
});

test("the app has no entitlement, iCloud included", () => {
  expect(readPlist("Steelcart.entitlements")).not.toContain("<key>");
});

test.each([
  "<key>NSPrivacyTracking</key><false/>",
  "<key>NSPrivacyTrackingDomains</key><array/>",
  "<key>NSPrivacyCollectedDataTypes</key><array/>",
])("the privacy manifest declares %s", (entry) => {
  expect(readPlist("PrivacyInfo.xcprivacy")).toContain(entry);
});

test("autolinking includes the backup exclusion module", () => {
  expect(
    execSync("npx expo-modules-autolinking resolve --platform apple --json", { encoding: "utf8" }),
  ).toContain("BackupExclusionModule");
});
