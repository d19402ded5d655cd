import { router } from "expo-router";
import type { ReactElement } from "react";
import { ReadBoundary } from "@/components/common/read-boundary";
import { ListOverview } from "@/components/lists/list-overview";
import { Button } from "@/components/ui/button";
import { FloatingButton } from "@/components/ui/floating-button";
import { ChartColumnIcon, PlusIcon, SettingsIcon, ShoppingBasketIcon } from "@/components/ui/icons";
import { RoundButton } from "@/components/ui/round-button";
import { Screen } from "@/components/ui/screen";
import { StatusPage } from "@/components/ui/status-message";
import { openSpending } from "@/hooks/navigation";
import { useHasLists } from "@/hooks/use-lists";

function openNewList(): void {
  router.navigate("/lists/new");
}

function renderContent(hasLists: boolean): ReactElement {
  return hasLists ? (
    <>
      <ListOverview />
      <FloatingButton label="New list" icon={PlusIcon} onPress={openNewList} />
    </>
  ) : (
    <StatusPage
      icon={ShoppingBasketIcon}
      title="No lists yet"
      description="Make a list, give it a budget, and the totals add themselves up."
    >
      <Button label="Create list" icon={PlusIcon} onPress={openNewList} />
    </StatusPage>
  );
}

export default function HomeRoute(): ReactElement {
  const actions = (
    <>
      <RoundButton label="Spending" icon={ChartColumnIcon} onPress={() => openSpending("day")} />
      <RoundButton
        label="Settings"
        icon={SettingsIcon}
        onPress={() => router.navigate("/settings")}
      />
    </>
  );
  return (
    <Screen title="Lists" actions={actions}>
      <ReadBoundary state={useHasLists()} subject="your lists">
        {renderContent}
      </ReadBoundary>
    </Screen>
  );
}
