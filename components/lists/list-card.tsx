import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { GestureDetector, useLongPressGesture } from "react-native-gesture-handler";
import { IconTile } from "@/components/ui/icon-tile";
import { RowText } from "@/components/ui/row-text";
import { AmountText } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useMoneyFormat } from "@/hooks/use-settings";
import type { ListSummary } from "@/lib/domain/entities";
import { formatBoughtCount, formatBudgetCaption } from "@/lib/domain/list-labels";
import { formatShortDate } from "@/lib/domain/period-labels";
import { joinParts } from "@/lib/domain/text";
import { calculateBudgetStatus } from "@/lib/domain/totals";
import { BudgetBar } from "./budget-bar";
import { LIST_TYPE_DISPLAY } from "./list-types";

const LONG_PRESS_DURATION_MS = 400;

type ListCardProps = { list: ListSummary; today: Date; onOpenMenu: (list: ListSummary) => void };

export const ListCard = memo(function ListCard({
  list,
  today,
  onOpenMenu,
}: ListCardProps): ReactElement {
  const money = useMoneyFormat();
  const budgetStatus = calculateBudgetStatus(list);
  const plannedTotal = money.formatAmount(list.plannedTotal);
  const budgetCaption = budgetStatus && formatBudgetCaption(budgetStatus, money);
  const subtitle = joinParts(
    [
      formatBoughtCount(list),
      list.status === "archived" && formatShortDate(new Date(list.createdAt), today),
    ],
    " · ",
  );
  const longPressGesture = useLongPressGesture({
    testID: `list-long-press-${list.id}`,
    minDuration: LONG_PRESS_DURATION_MS,
    runOnJS: true,
    onActivate: () => onOpenMenu(list),
  });

  return (
    <GestureDetector gesture={longPressGesture} touchAction="pan-y">
      <View className="pt-3" collapsable={false}>
        <Touchable
          aria-label={joinParts([list.name, subtitle, plannedTotal, budgetCaption], ", ")}
          accessibilityActions={[{ name: "openMenu", label: "List actions" }]}
          onAccessibilityAction={() => onOpenMenu(list)}
          onPress={() => router.navigate(`/lists/${list.id}`)}
          feedback="highlight"
          className="gap-3 rounded-2xl border border-border bg-card px-4 py-3.5"
        >
          <View className="flex-row items-center gap-3">
            <IconTile icon={LIST_TYPE_DISPLAY[list.type].icon} />
            <RowText title={list.name} subtitle={subtitle}>
              <AmountText>{plannedTotal}</AmountText>
              {budgetStatus && (
                <AmountText
                  variant={budgetStatus.isOverBudget ? "label" : "caption"}
                  tone={budgetStatus.isOverBudget ? "warning" : "muted"}
                  className="text-right"
                >
                  {budgetCaption}
                </AmountText>
              )}
            </RowText>
          </View>
          {/* The key stops a recycled row from animating from another list's budget. */}
          {budgetStatus && <BudgetBar key={list.id} status={budgetStatus} surface="card" />}
        </Touchable>
      </View>
    </GestureDetector>
  );
});
