import type { ReactElement } from "react";
import { View } from "react-native";
import { ArchiveIcon, TriangleAlertIcon } from "@/components/ui/icons";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { useMoneyFormat } from "@/hooks/use-settings";
import type { ListSummary } from "@/lib/domain/entities";
import { calculateBudgetStatus } from "@/lib/domain/totals";
import { AllBoughtCard } from "./all-bought-card";
import { TotalsCard } from "./totals-card";

export function ListDetailHeader({ list }: { list: ListSummary }): ReactElement {
  const { formatAmount } = useMoneyFormat();
  const budgetStatus = calculateBudgetStatus(list);
  const isAllBought = list.itemCount > 0 && list.boughtItemCount === list.itemCount;
  return (
    <View className="gap-3">
      <TotalsCard list={list} />
      {budgetStatus?.isOverBudget && (
        <Notice
          icon={TriangleAlertIcon}
          tone="warning"
          message={`Over budget by ${formatAmount(Math.abs(budgetStatus.remainingBudget))}`}
        />
      )}
      {list.status === "archived" && (
        <Notice icon={ArchiveIcon} tone="muted" message="This list is archived" />
      )}
      {list.note !== null && (
        <Text tone="muted" className="px-0.5">
          {list.note}
        </Text>
      )}
      {isAllBought && <AllBoughtCard listId={list.id} budgetStatus={budgetStatus} />}
    </View>
  );
}
