import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import * as Haptics from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { getLocales } from "expo-localization";
import { defaultDatabaseDirectory } from "expo-sqlite";
import { Appearance, Platform, Share } from "react-native";
import { createRepository } from "@/lib/db/create-repository";
import type { SqlDriver } from "@/lib/db/driver";
import { MIGRATIONS } from "@/lib/db/migrations";
import type { AppServices } from "@/lib/services";
import { excludeDirectoryFromBackup } from "@/modules/backup-exclusion";
import { nativeDatePicker } from "./date-picker";
import { loadFonts } from "./fonts";
import { preferenceCache } from "./preference-cache";
import { createExpoSqliteDriver } from "./sqlite-driver";

const DATABASE_FILE_NAME = "steelcart.db";

function getCurrentTime(): Date {
  return new Date();
}

/** On Android, `impactAsync` would need the VIBRATE permission. */
function playHaptic(): Promise<void> {
  return Platform.OS === "android"
    ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Context_Click)
    : Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
}

/** On Android, the manifest turns backup off: see plugins/with-android-privacy.js. */
async function excludeDatabaseFromBackup(): Promise<void> {
  if (Platform.OS === "ios") await excludeDirectoryFromBackup(defaultDatabaseDirectory);
}

export function createDeviceServices(
  driver: SqlDriver = createExpoSqliteDriver(DATABASE_FILE_NAME),
): AppServices {
  const [{ languageTag, decimalSeparator, currencyCode }] = getLocales();
  return {
    repository: createRepository({
      driver,
      migrations: MIGRATIONS,
      getCurrentTime,
      generateId: randomUUID,
    }),
    preferences: preferenceCache,
    datePicker: nativeDatePicker,
    locale: { languageTag, decimalSeparator: decimalSeparator ?? ".", currencyCode },
    systemTheme: Appearance.getColorScheme() === "dark" ? "dark" : "light",
    appVersion: Constants.expoConfig?.version ?? "",
    getCurrentTime,
    loadFonts,
    excludeDatabaseFromBackup,
    setNativeTheme: (theme) => Appearance.setColorScheme(theme),
    setKeepAwake: (isEnabled) => (isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake()),
    playHaptic,
    shareText: (message) => Share.share({ message }),
  };
}
