import DateTimePicker from "@react-native-community/datetimepicker";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import type { DatePickerProps, DatePickerService } from "@/lib/services";

const presentation = Platform.OS === "ios" ? "inline" : "dialog";

function NativeDatePicker({ onChange, ...props }: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      {...props}
      mode="date"
      display={presentation === "inline" ? "inline" : "default"}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

export const nativeDatePicker: DatePickerService = { presentation, Picker: NativeDatePicker };
