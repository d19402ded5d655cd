/** Stand-ins for the services that a browser lacks. */
import { format } from "date-fns/format";
import type { ReactElement } from "react";
import type { AppServices, DatePickerProps } from "@/lib/services";
import { FONT_FAMILIES } from "@/lib/theme/tokens";

const INPUT_DATE_FORMAT = "yyyy-MM-dd";

function BrowserDatePicker({ value, maximumDate, onChange }: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label="Date"
      defaultValue={format(value, INPUT_DATE_FORMAT)}
      max={format(maximumDate, INPUT_DATE_FORMAT)}
      onChange={({ target }) => target.value && onChange(new Date(`${target.value}T12:00`))}
      style={{
        font: `18px ${FONT_FAMILIES.normal}`,
        padding: 14,
        margin: 12,
        borderRadius: 12,
        border: "1px solid gray",
      }}
    />
  );
}

export const browserStandIns: Partial<AppServices> = {
  datePicker: { presentation: "inline", Picker: BrowserDatePicker },
  shareText: async (text) => window.alert(text),
  setNativeTheme: (theme) => {
    document.documentElement.style.colorScheme = theme;
  },
};
