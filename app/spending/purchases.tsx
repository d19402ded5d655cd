import type { ReactElement } from "react";
import { UnknownLinkScreen } from "@/components/common/unknown-link-screen";
import { PurchaseList } from "@/components/spending/purchase-list";
import { Screen } from "@/components/ui/screen";
import { navigateBack, usePurchasesParams } from "@/hooks/navigation";
import { CATEGORY_LABELS } from "@/lib/domain/item-labels";

const SCOPE_TITLES = { ...CATEGORY_LABELS, all: "All purchases", unpriced: "Without price" };

export default function PurchasesRoute(): ReactElement {
  const params = usePurchasesParams();
  if (!params) return <UnknownLinkScreen />;
  return (
    <Screen title={SCOPE_TITLES[params.scope]} onBack={navigateBack}>
      <PurchaseList period={params.period} scope={params.scope} />
    </Screen>
  );
}
