import { type ReactElement, useState } from "react";
import { Keyboard } from "react-native";
import { Card } from "@/components/ui/card";
import { CalendarIcon } from "@/components/ui/icons";
import { LinkRow } from "@/components/ui/link-row";
import { useToday } from "@/hooks/use-today";
import { formatDayName } from "@/lib/domain/period-labels";
import { PurchaseDatePicker } from "./purchase-date-picker";

type BoughtOnFieldProps = { boughtAt: string; onChange: (boughtAt: string) => void };

export function BoughtOnField({ boughtAt, onChange }: BoughtOnFieldProps): ReactElement {
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function handlePick(pickedBoughtAt: string): void {
    setIsPickerOpen(false);
    onChange(pickedBoughtAt);
  }

  return (
    <Card>
      <LinkRow
        icon={CalendarIcon}
        title="Bought on"
        value={formatDayName(new Date(boughtAt), today)}
        onPress={openPicker}
      />
      {isPickerOpen && (
        <PurchaseDatePicker
          boughtAt={boughtAt}
          onPick={handlePick}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}
