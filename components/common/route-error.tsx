import type { ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { CircleAlertIcon } from "@/components/ui/icons";
import { Screen } from "@/components/ui/screen";
import { StatusPage } from "@/components/ui/status-message";
import { navigateBack } from "@/hooks/navigation";

/** Replaces a screen that throws while rendering. */
export function RouteError({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen title="Steelcart" onBack={navigateBack}>
      <StatusPage
        isError
        icon={CircleAlertIcon}
        title="Something went wrong"
        description="This screen couldn't be shown. Everything you saved is still there."
      >
        <Button label="Retry" onPress={retry} />
      </StatusPage>
    </Screen>
  );
}
