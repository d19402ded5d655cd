import type { ReactElement } from "react";
import { View } from "react-native";
import { CategoryTile } from "@/components/common/category-icons";
import { RowText } from "@/components/ui/row-text";
import { AmountText } from "@/components/ui/text";
import { useLastPaidPrice } from "@/hooks/use-item-history";
import { useMoneyFormat } from "@/hooks/use-settings";
import { useToday } from "@/hooks/use-today";
import type { Item, ListSummary } from "@/lib/domain/entities";
import { CATEGORY_LABELS } from "@/lib/domain/item-labels";
import { formatPaidPrice } from "@/lib/domain/quick-add/suggestions";
import { calculateBudgetStatus, calculateLineTotal } from "@/lib/domain/totals";

/** The top of the price sheet: the last price paid, the line total and the budget left with it. */
export function PriceSummary({
  item,
  list,
  lineTotal,
}: {
  item: Item;
  list: ListSummary;
  lineTotal: number | null;
}): ReactElement {
  const money = useMoneyFormat();
  const today = useToday();
  const lastPaidPrice = useLastPaidPrice(item);
  const budgetStatus = calculateBudgetStatus({
    ...list,
    plannedTotal: list.plannedTotal - calculateLineTotal(item) + (lineTotal ?? 0),
  });
  return (
    <View className="flex-row items-center gap-3">
      <CategoryTile category={item.category} />
      <RowText
        title={item.name}
        subtitle={
          lastPaidPrice
            ? formatPaidPrice(lastPaidPrice, money, today)
            : CATEGORY_LABELS[item.category]
        }
      >
        <AmountText variant="title">
          {lineTotal === null ? "—" : money.formatAmount(lineTotal)}
        </AmountText>
        {budgetStatus && (
          <AmountText
            variant="caption"
            tone={budgetStatus.isOverBudget ? "warning" : "muted"}
            className="text-right"
          >
            {`${money.formatAmount(Math.abs(budgetStatus.remainingBudget))} ${budgetStatus.remainingBudget < 0 ? "over budget" : "left after"}`}
          </AmountText>
        )}
      </RowText>
    </View>
  );
}
