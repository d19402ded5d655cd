import type { ReactElement } from "react";
import { useStartup } from "@/hooks/use-startup";
import { AppStack } from "./app-stack";
import { RecoveryScreen } from "./recovery-screen";
import { SettingsProvider } from "./settings-provider";

/** Renders nothing, under the splash screen, until startup has succeeded or failed. */
export function StartupGate(): ReactElement | null {
  const { state, isRunning, retryStartup } = useStartup();
  if (!state) return null;
  return (
    <SettingsProvider state={state}>
      {state.failure ? (
        <RecoveryScreen
          key={state.failure}
          failure={state.failure}
          isRetrying={isRunning}
          onRetry={retryStartup}
        />
      ) : (
        <AppStack hasProfile={state.profile !== null} />
      )}
    </SettingsProvider>
  );
}
