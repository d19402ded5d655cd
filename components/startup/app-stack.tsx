import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { RouteError } from "@/components/common/route-error";
import { useAppTheme } from "@/components/ui/theme-context";

/** A guard that turns false removes its screens from the history and refuses links to them. */
export function AppStack({ hasProfile }: { hasProfile: boolean }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
      unstable_screenErrorBoundary={RouteError}
    >
      <Stack.Protected guard={hasProfile} redirectTo="setup/index">
        <Stack.Screen name="index" />
        <Stack.Screen name="lists/new" />
        <Stack.Screen name="lists/[listId]/index" />
        <Stack.Screen name="lists/[listId]/edit" />
        <Stack.Screen name="lists/[listId]/new-item" />
        <Stack.Screen name="items/[itemId]" />
        <Stack.Screen name="spending/index" options={{ fullScreenGestureEnabled: false }} />
        <Stack.Screen name="spending/purchases" />
        <Stack.Screen name="settings/index" />
        <Stack.Screen name="settings/currency" />
      </Stack.Protected>
      <Stack.Protected guard={!hasProfile} redirectTo="index">
        <Stack.Screen name="setup/index" />
        <Stack.Screen name="setup/currency" />
      </Stack.Protected>
    </Stack>
  );
}
