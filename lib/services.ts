/** Everything the app needs from its host. Each entry point passes its own implementation in. */
import type { ComponentType } from "react";
import type { Preferences, ThemeName } from "@/lib/domain/entities";
import type { NumberLocale } from "@/lib/domain/money-format";
import type { Repository } from "@/lib/domain/repository";

/** A copy of the profile's preferences that stays readable when the database is not. */
export type PreferenceCache = {
  readPreferences(): Promise<Preferences | null>;
  writePreferences(preferences: Preferences): Promise<void>;
  clearPreferences(): Promise<void>;
};

export type DatePickerProps = {
  value: Date;
  maximumDate: Date;
  accentColor: string;
  onChange: (date: Date) => void;
  onDismiss: () => void;
};

export type DatePickerService = {
  /** A "dialog" has its own window and buttons. An "inline" picker is placed in a sheet. */
  presentation: "dialog" | "inline";
  Picker: ComponentType<DatePickerProps>;
};

export type AppServices = {
  repository: Repository;
  preferences: PreferenceCache;
  datePicker: DatePickerService;
  locale: NumberLocale & { currencyCode: string | null };
  /** The system's theme at launch. */
  systemTheme: ThemeName;
  appVersion: string;
  getCurrentTime(): Date;
  loadFonts(): Promise<void>;
  excludeDatabaseFromBackup(): Promise<void>;
  /** Themes the keyboard, the date picker and the share sheet. */
  setNativeTheme(theme: ThemeName): void;
  setKeepAwake(isEnabled: boolean): Promise<void>;
  playHaptic(): Promise<void>;
  /** Can stay pending for as long as the share sheet is open, or longer on iOS. */
  shareText(text: string): Promise<unknown>;
};
