import type { ReactElement } from "react";
import { View } from "react-native";
import { NumberField, type NumberFieldProps } from "@/components/ui/text-field";
import { useCombinedTextScale } from "@/components/ui/theme-context";
import type { ItemFormState } from "@/hooks/use-item-form";
import { useMoneyFormat } from "@/hooks/use-settings";
import { formatUnit } from "@/lib/domain/item-labels";

/** Widths at which each field shows a usual value. A longer value can stack the fields. */
const QUANTITY_FIELD = { width: 92, characterCount: 3 };
const PRICE_FIELD = { width: 112, characterCount: 7 };
const CHARACTER_WIDTH = 10;

function calculateFieldWidth({ width, characterCount }: typeof PRICE_FIELD, text: string): number {
  return width + Math.max(text.length - characterCount, 0) * CHARACTER_WIDTH;
}

type PriceFieldsProps = { form: ItemFormState; priceFieldProps?: Partial<NumberFieldProps> };

/** Quantity and unit price, for both the Item Form and the price sheet. */
export function PriceFields({ form, priceFieldProps }: PriceFieldsProps): ReactElement {
  const { currencySymbol } = useMoneyFormat();
  const textScale = useCombinedTextScale();
  return (
    <View className="flex-row flex-wrap gap-3">
      <View
        className="shrink grow"
        style={{ flexBasis: calculateFieldWidth(QUANTITY_FIELD, form.values.quantity) * textScale }}
      >
        <NumberField
          label="Quantity"
          suffix={formatUnit(form.values.unit)}
          {...form.bindText("quantity")}
        />
      </View>
      <View
        className="shrink grow"
        style={{ flexBasis: calculateFieldWidth(PRICE_FIELD, form.values.unitPrice) * textScale }}
      >
        <NumberField
          label="Unit price"
          prefix={currencySymbol}
          {...form.bindText("unitPrice")}
          {...priceFieldProps}
        />
      </View>
    </View>
  );
}
