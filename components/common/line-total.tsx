import type { ReactElement } from "react";
import { AmountText, Text } from "@/components/ui/text";
import { useMoneyFormat } from "@/hooks/use-settings";
import type { ItemPricing } from "@/lib/domain/entities";
import { formatLineTotal } from "@/lib/domain/item-labels";

type LineTotalProps = {
  item: ItemPricing;
  /** Shows "Add price" for an unpriced item. */
  promptsForPrice?: boolean;
};

export function LineTotal({ item, promptsForPrice }: LineTotalProps): ReactElement | null {
  const lineTotal = formatLineTotal(item, useMoneyFormat());
  if (lineTotal) return <AmountText>{lineTotal}</AmountText>;
  return promptsForPrice ? (
    <Text variant="control" tone="link">
      Add price
    </Text>
  ) : null;
}
