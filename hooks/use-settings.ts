import { useQueryClient } from "@tanstack/react-query";
import { createContext, use } from "react";
import { getDefaultCurrencyCode } from "@/lib/domain/currencies";
import type { Preferences, Profile, ProfileSettings } from "@/lib/domain/entities";
import type { MoneyFormat } from "@/lib/domain/money-format";
import type { AppServices } from "@/lib/services";
import { buildReadyState, STARTUP_QUERY_KEY, type StartupState } from "./startup";
import { useSetupStore } from "./ui-stores";
import { ignoreError, useServices } from "./use-services";
import { useWrite, type Write } from "./use-write";

type SettingsContextValue = ProfileSettings & { money: MoneyFormat };

export const SettingsContext = createContext<SettingsContextValue | null>(null);

/** Returns the profile's settings, or the device's defaults while there is no profile. */
export function resolveSettings(
  { profile, cachedPreferences }: StartupState,
  { locale, systemTheme }: AppServices,
): ProfileSettings {
  return (
    profile ?? {
      currencyCode: getDefaultCurrencyCode(locale.currencyCode),
      theme: cachedPreferences?.theme ?? systemTheme,
      largeText: cachedPreferences?.largeText ?? false,
      sortByCategory: false,
      keepScreenOn: false,
    }
  );
}

export function useSettings(): SettingsContextValue {
  const settings = use(SettingsContext);
  if (!settings) throw new Error("useSettings requires a SettingsContext provider");
  return settings;
}

export function useMoneyFormat(): MoneyFormat {
  return useSettings().money;
}

/** Returns the currency picked during first run, or the locale's. */
export function useSetupCurrencyCode(): string {
  const { currencyCode } = useSettings();
  return useSetupStore((state) => state.currencyCode) ?? currencyCode;
}

function usePublishProfile(): (profile: Profile) => void {
  const queryClient = useQueryClient();
  const { preferences } = useServices();
  return (profile) => {
    queryClient.setQueryData(STARTUP_QUERY_KEY, buildReadyState(profile));
    preferences.writePreferences(profile).catch(ignoreError);
  };
}

export function useCreateProfile(): Write<Preferences, Profile> {
  return useWrite((repository, preferences: Preferences) => repository.createProfile(preferences), {
    onSuccess: usePublishProfile(),
  });
}

export function useUpdateProfile(): Write<Partial<ProfileSettings>, Profile> {
  return useWrite(
    (repository, changes: Partial<ProfileSettings>) => repository.updateProfile(changes),
    { onSuccess: usePublishProfile() },
  );
}
