import { type ReactElement, useState } from "react";
import { ScrollView, View } from "react-native";
import { Button, ButtonRow } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useAppTheme } from "@/components/ui/theme-context";
import { presentToast } from "@/hooks/toasts";
import { useServices } from "@/hooks/use-services";
import { INPUT_ERROR_MESSAGES } from "@/lib/domain/parse-result";
import { resolveBoughtAt } from "@/lib/domain/purchase-date";

type PurchaseDatePickerProps = {
  boughtAt: string;
  onPick: (boughtAt: string) => void;
  onClose: () => void;
};

/** Open for as long as it is mounted. Refuses a date in the future. */
export function PurchaseDatePicker({
  boughtAt,
  onPick,
  onClose,
}: PurchaseDatePickerProps): ReactElement {
  const { colors } = useAppTheme();
  const { datePicker, getCurrentTime } = useServices();
  const [maximumDate] = useState(getCurrentTime);
  const [date, setDate] = useState(() => new Date(boughtAt));
  const pickerProps = { value: date, maximumDate, accentColor: colors.link, onDismiss: onClose };

  function confirmDate(pickedDate: Date): void {
    const result = resolveBoughtAt(pickedDate, getCurrentTime());
    if (result.ok) {
      onPick(result.value);
    } else {
      presentToast({ type: "error", message: INPUT_ERROR_MESSAGES[result.error] });
      onClose();
    }
  }

  if (datePicker.presentation === "dialog")
    return <datePicker.Picker {...pickerProps} onChange={confirmDate} />;

  return (
    <Sheet label="Purchase date" onClose={onClose}>
      <View className="shrink gap-3 px-5">
        <Text role="heading" variant="title">
          Purchase date
        </Text>
        <ScrollView
          alwaysBounceVertical={false}
          className="-mx-5"
          contentContainerClassName="items-center"
        >
          <datePicker.Picker {...pickerProps} onChange={setDate} />
        </ScrollView>
        <ButtonRow>
          <Button label="Cancel" variant="outline" grow={1} onPress={onClose} />
          <Button label="Set date" grow={3} onPress={() => confirmDate(date)} />
        </ButtonRow>
      </View>
    </Sheet>
  );
}
