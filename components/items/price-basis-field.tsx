import type { ReactElement } from "react";
import { OptionButton, OptionGroup } from "@/components/ui/option-button";
import type { ItemFormState } from "@/hooks/use-item-form";
import { useMoneyFormat } from "@/hooks/use-settings";
import { formatLineTotal, formatPriceBasis } from "@/lib/domain/item-labels";
import { getPriceBasisOptions } from "@/lib/domain/price-basis";

/** Appears once there is a price and more than one way to read it. */
export function PriceBasisField({ form }: { form: ItemFormState }): ReactElement | null {
  const money = useMoneyFormat();
  const { pricing } = form;
  const options = pricing ? getPriceBasisOptions(pricing) : [];
  if (!pricing || options.length < 2) return null;

  return (
    <OptionGroup label="This price is" error={form.getError("pickedBasis")}>
      {options.map((priceBasis) => (
        <OptionButton
          key={priceBasis}
          shape="tile"
          label={formatPriceBasis({ ...pricing, priceBasis }, money)}
          amount={formatLineTotal({ ...pricing, priceBasis }, money)}
          isSelected={priceBasis === pricing.priceBasis}
          onPress={() => form.setValue("pickedBasis", priceBasis)}
        />
      ))}
    </OptionGroup>
  );
}
