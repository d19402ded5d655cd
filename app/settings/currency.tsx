import { type ReactElement, useState } from "react";
import { Keyboard } from "react-native";
import { CurrencyChangeDialog } from "@/components/settings/currency-change-dialog";
import { CurrencyPicker } from "@/components/settings/currency-picker";
import { navigateBack } from "@/hooks/navigation";
import { useSettings } from "@/hooks/use-settings";

export default function SettingsCurrencyRoute(): ReactElement {
  const { currencyCode } = useSettings();
  const [pendingCode, setPendingCode] = useState<string | null>(null);

  function handleSelect(selectedCode: string): void {
    Keyboard.dismiss();
    if (selectedCode === currencyCode) navigateBack();
    else setPendingCode(selectedCode);
  }

  return (
    <>
      <CurrencyPicker selectedCode={currencyCode} onSelect={handleSelect} />
      {pendingCode !== null && (
        <CurrencyChangeDialog currencyCode={pendingCode} onClose={() => setPendingCode(null)} />
      )}
    </>
  );
}
