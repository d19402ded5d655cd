import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { DisplayAmount } from "@/components/ui/display-amount";
import { HeroCard } from "@/components/ui/hero-card";
import { AmountText, Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useMoneyFormat } from "@/hooks/use-settings";
import type { ListSummary } from "@/lib/domain/entities";
import { formatBoughtCount } from "@/lib/domain/list-labels";
import { joinParts } from "@/lib/domain/text";
import { calculateBudgetStatus } from "@/lib/domain/totals";
import { BudgetBar } from "./budget-bar";

function Figure({
  label,
  amount,
  isWarning,
}: {
  label: string;
  amount: string;
  isWarning?: boolean;
}): ReactElement {
  return (
    <View accessible aria-label={`${label} ${amount}`} className="max-w-full pb-0.5">
      <Text variant="caption" tone="heroMuted">
        {label}
      </Text>
      <DisplayAmount size="title" tone={isWarning ? "heroWarning" : "hero"}>
        {amount}
      </DisplayAmount>
    </View>
  );
}

export function TotalsCard({ list }: { list: ListSummary }): ReactElement {
  const { formatAmount } = useMoneyFormat();
  const budgetStatus = calculateBudgetStatus(list);
  const plannedTotal = formatAmount(list.plannedTotal);

  return (
    <HeroCard className="gap-3">
      <View className="flex-row flex-wrap items-end justify-between gap-x-3 gap-y-2">
        <View accessible aria-label={`Planned ${plannedTotal}`}>
          <Text variant="caption" tone="heroMuted">
            Planned
          </Text>
          <DisplayAmount tone="hero">{plannedTotal}</DisplayAmount>
        </View>
        <View className="max-w-full flex-row flex-wrap gap-x-4 gap-y-2">
          <Figure label="Spent" amount={formatAmount(list.spentTotal)} />
          {budgetStatus ? (
            <Figure
              label="Remaining"
              amount={formatAmount(budgetStatus.remainingBudget)}
              isWarning={budgetStatus.isOverBudget}
            />
          ) : (
            <Touchable
              aria-label="Set budget"
              onPress={() => router.navigate(`/lists/${list.id}/edit?focus=budget`)}
              className="justify-between pb-1"
            >
              <Text variant="caption" tone="heroMuted">
                No budget
              </Text>
              <Text variant="control" tone="hero" className="underline">
                Set budget
              </Text>
            </Touchable>
          )}
        </View>
      </View>
      {budgetStatus && <BudgetBar status={budgetStatus} surface="hero" />}
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption" tone="heroMuted">
          {joinParts(
            [
              formatBoughtCount(list),
              list.unpricedItemCount > 0 && `${list.unpricedItemCount} without price`,
            ],
            " · ",
          )}
        </Text>
        {budgetStatus && (
          <AmountText
            variant="caption"
            tone="heroMuted"
          >{`Budget ${formatAmount(budgetStatus.budget)}`}</AmountText>
        )}
      </View>
    </HeroCard>
  );
}
