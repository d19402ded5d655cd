import { router } from "expo-router";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { SearchXIcon } from "@/components/ui/icons";
import { Screen } from "@/components/ui/screen";
import { StatusPage } from "@/components/ui/status-message";

export function UnknownLinkScreen(): ReactElement {
  return (
    <Screen>
      <StatusPage
        icon={SearchXIcon}
        title="Nothing here"
        description="That link doesn't lead anywhere in Steelcart."
      >
        <Button label="Go to lists" onPress={() => router.dismissTo("/")} />
      </StatusPage>
    </Screen>
  );
}
