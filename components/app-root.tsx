import "../global.css";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactElement } from "react";
import { ServicesContext } from "@/hooks/use-services";
import type { AppServices } from "@/lib/services";

// SettingsProvider hides the splash screen once the stored theme is applied.
preventAutoHideAsync();

const routeContext = require.context("../app");

export function AppRoot({ services }: { services: AppServices }): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
