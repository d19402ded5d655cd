import type { ReactElement } from "react";
import { View } from "react-native";
import { NumberField, type NumberFieldProps } from "@/components/ui/text-field";
import { useCombinedTextScale } from "@/components/ui/theme-context";
import type { ItemFormState } from "@/hooks/use-item-form";
import { useMoneyFormat } from "@/hooks/use-settings";
import { formatUnit } from "@/lib/domain/item-labels";

/** Widths at which each field shows its longest usual value. Narrower screens stack the fields. */
const QUANTITY_WIDTH = 110;
const PRICE_WIDTH = 150;

type PriceFieldsProps = { form: ItemFormState; priceFieldProps?: Partial<NumberFieldProps> };

/** Quantity and unit price, for both the Item Form and the price sheet. */
export function PriceFields({ form, priceFieldProps }: PriceFieldsProps): ReactElement {
  const { currencySymbol } = useMoneyFormat();
  const textScale = useCombinedTextScale();
  return (
    <View className="flex-row flex-wrap gap-3">
      <View className="shrink grow" style={{ flexBasis: QUANTITY_WIDTH * textScale }}>
        <NumberField
          label="Quantity"
          suffix={formatUnit(form.values.unit)}
          {...form.bindText("quantity")}
        />
      </View>
      <View className="shrink grow" style={{ flexBasis: PRICE_WIDTH * textScale }}>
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
