/** Removes INTERNET from release builds, and turns off cloud backup and device transfer. */
const { mkdir, writeFile } = require("node:fs/promises");
const path = require("node:path");
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

const EXCLUSIONS = ["root", "file", "database", "sharedpref", "external"]
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join("\n");

// From Android 12, allowBackup="false" no longer stops device-to-device transfer.
const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

// `blockedPermissions` would also remove INTERNET from debug builds, which need it to reach Metro.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

const SOURCE_FILES = {
  "main/res/xml/data_extraction_rules.xml": DATA_EXTRACTION_RULES,
  "release/AndroidManifest.xml": RELEASE_MANIFEST,
};

/** @type {import("expo/config-plugins").ConfigPlugin} */
const withSourceFiles = (config) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      for (const [relativePath, content] of Object.entries(SOURCE_FILES)) {
        const filePath = path.join(
          modConfig.modRequest.platformProjectRoot,
          "app/src",
          relativePath,
        );
        await mkdir(path.dirname(filePath), { recursive: true });
        await writeFile(filePath, content);
      }
      return modConfig;
    },
  ]);

/** @type {import("expo/config-plugins").ConfigPlugin} */
const withAndroidPrivacy = (config) =>
  withAndroidManifest(withSourceFiles(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    application.$["android:fullBackupContent"] = "false";
    return modConfig;
  });

module.exports = withAndroidPrivacy;
