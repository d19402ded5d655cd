import { QueryClientProvider } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { StartupGate } from "@/components/startup/startup-gate";
import { createQueryClient } from "@/hooks/query-client";
import { useServices } from "@/hooks/use-services";

export default function RootLayout(): ReactElement {
  const services = useServices();
  const [queryClient] = useState(() => createQueryClient(services));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <StartupGate />
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
