import type { ReactElement } from "react";
import { View } from "react-native";
import { HeroCard } from "@/components/ui/hero-card";
import { AmountText, Text } from "@/components/ui/text";
import { useMoneyFormat } from "@/hooks/use-settings";
import type { ListSummary } from "@/lib/domain/entities";
import { calculateBudgetStatus } from "@/lib/domain/totals";

function CompactFigure({
  label,
  amount,
  isWarning,
}: {
  label: string;
  amount: number;
  isWarning?: boolean;
}): ReactElement {
  return (
    <View className="max-w-full">
      <Text variant="caption" tone="heroMuted" className="text-overline">
        {label}
      </Text>
      <AmountText variant="control" tone={isWarning ? "heroWarning" : "hero"}>
        {useMoneyFormat().formatAmount(amount)}
      </AmountText>
    </View>
  );
}

/** Repeats TotalsCard over the top of the list once the card has scrolled away. */
export function TotalsStrip({ list }: { list: ListSummary }): ReactElement {
  const budgetStatus = calculateBudgetStatus(list);
  return (
    <View
      aria-hidden
      testID="totals-strip"
      className="absolute inset-x-0 top-0 bg-background px-5 pb-2"
    >
      <HeroCard className="flex-row flex-wrap justify-between gap-x-2 py-2">
        <CompactFigure label="Planned" amount={list.plannedTotal} />
        <CompactFigure label="Spent" amount={list.spentTotal} />
        {budgetStatus && (
          <CompactFigure
            label={budgetStatus.isOverBudget ? "Over by" : "Remaining"}
            amount={Math.abs(budgetStatus.remainingBudget)}
            isWarning={budgetStatus.isOverBudget}
          />
        )}
      </HeroCard>
    </View>
  );
}
