import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { CheckIcon, RepeatIcon } from "@/components/ui/icons";
import { Text } from "@/components/ui/text";
import { useAppTheme } from "@/components/ui/theme-context";
import { useShopAgain } from "@/hooks/use-lists";
import { useMoneyFormat } from "@/hooks/use-settings";
import type { BudgetStatus } from "@/lib/domain/totals";

type AllBoughtCardProps = { listId: string; budgetStatus: BudgetStatus | null };

export function AllBoughtCard({ listId, budgetStatus }: AllBoughtCardProps): ReactElement {
  const { colors } = useAppTheme();
  const { formatAmount } = useMoneyFormat();
  const shopAgain = useShopAgain(listId);
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <IconTile icon={CheckIcon} color={colors.positive} />
        <View className="flex-1">
          <Text variant="row">
            {budgetStatus && !budgetStatus.isOverBudget
              ? `All bought, ${formatAmount(budgetStatus.remainingBudget)} under budget`
              : "All bought"}
          </Text>
          <Text variant="caption" tone="muted">
            Start a fresh copy. This trip stays in Spending.
          </Text>
        </View>
      </View>
      <Button label="Shop again" icon={RepeatIcon} onPress={shopAgain} />
    </Card>
  );
}
