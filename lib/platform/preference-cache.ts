import AsyncStorage from "@react-native-async-storage/async-storage";
import * as z from "zod/mini";
import { THEME_NAMES } from "@/lib/domain/entities";
import type { PreferenceCache } from "@/lib/services";

const STORAGE_KEY = "preferences";

const preferencesSchema = z.object({
  currencyCode: z.string(),
  theme: z.enum(THEME_NAMES),
  largeText: z.boolean(),
});

export const preferenceCache: PreferenceCache = {
  async readPreferences() {
    const json = await AsyncStorage.getItem(STORAGE_KEY);
    return json === null ? null : preferencesSchema.parse(JSON.parse(json));
  },
  writePreferences: ({ currencyCode, theme, largeText }) =>
    AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ currencyCode, theme, largeText })),
  clearPreferences: () => AsyncStorage.clear(),
};
