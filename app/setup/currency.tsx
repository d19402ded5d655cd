import { router } from "expo-router";
import type { ReactElement } from "react";
import { CurrencyPicker } from "@/components/settings/currency-picker";
import { selectSetupCurrency } from "@/hooks/ui-stores";
import { useSetupCurrencyCode } from "@/hooks/use-settings";

function handleSelect(currencyCode: string): void {
  selectSetupCurrency(currencyCode);
  router.dismissTo("/setup");
}

export default function SetupCurrencyRoute(): ReactElement {
  return <CurrencyPicker selectedCode={useSetupCurrencyCode()} onSelect={handleSelect} />;
}
