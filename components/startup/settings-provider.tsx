import { hideAsync } from "expo-splash-screen";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { ThemeProvider } from "@/components/ui/theme-provider";
import { ToastHost } from "@/components/ui/toast-host";
import type { StartupState } from "@/hooks/startup";
import { useServices } from "@/hooks/use-services";
import { resolveSettings, SettingsContext } from "@/hooks/use-settings";
import { createMoneyFormat } from "@/lib/domain/money-format";

type SettingsProviderProps = { state: StartupState; children: ReactNode };

/** Applies the currency, theme and text size to everything below it. */
export function SettingsProvider({ state, children }: SettingsProviderProps): ReactElement {
  const services = useServices();
  const settings = resolveSettings(state, services);
  const { currencyCode, theme, largeText } = settings;

  useEffect(() => {
    services.setNativeTheme(theme);
    hideAsync();
  }, [services, theme]);

  // The key discards a pending Undo, and the deleted row that it holds, together with the profile.
  const toastHost = <ToastHost key={state.profile?.id} />;

  return (
    <SettingsContext
      value={{ ...settings, money: createMoneyFormat(services.locale, currencyCode) }}
    >
      <ThemeProvider theme={theme} largeText={largeText} overlay={toastHost}>
        {children}
      </ThemeProvider>
    </SettingsContext>
  );
}
