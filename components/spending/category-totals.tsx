import { Fragment, type ReactElement } from "react";
import { View } from "react-native";
import { CategoryTile } from "@/components/common/category-icons";
import { Card, Divider } from "@/components/ui/card";
import { ProgressBar, ProgressFill } from "@/components/ui/progress-bar";
import { AmountText, Text } from "@/components/ui/text";
import { useAppTheme } from "@/components/ui/theme-context";
import { Touchable } from "@/components/ui/touchable";
import { openPurchases } from "@/hooks/navigation";
import { useMoneyFormat } from "@/hooks/use-settings";
import { CATEGORY_LABELS } from "@/lib/domain/item-labels";
import { calculatePercentages } from "@/lib/domain/spending";
import type { PeriodSpending } from "@/lib/domain/spending-report";

export function CategoryTotals({
  spending: { categories, period },
}: {
  spending: PeriodSpending;
}): ReactElement {
  const { colors } = useAppTheme();
  const { formatAmount } = useMoneyFormat();
  const percentages = calculatePercentages(categories.map(({ total }) => total));

  return (
    <Card>
      {categories.map(({ category, total }, index) => {
        const percentage = percentages[index] ?? 0;
        return (
          <Fragment key={category}>
            {index > 0 && <Divider />}
            <Touchable
              aria-label={`${CATEGORY_LABELS[category]}, ${formatAmount(total)}, ${percentage}%`}
              accessibilityHint="Shows these purchases"
              onPress={() => openPurchases(period, category)}
              feedback="highlight"
              className="min-h-[58px] flex-row items-center gap-3 px-4 py-2.5"
            >
              <CategoryTile category={category} />
              <View className="flex-1 gap-1.5">
                <View className="flex-row flex-wrap items-baseline justify-end gap-x-2.5">
                  <Text variant="row" className="grow">
                    {CATEGORY_LABELS[category]}
                  </Text>
                  <AmountText variant="caption" tone="muted">{`${percentage}%`}</AmountText>
                  <AmountText>{formatAmount(total)}</AmountText>
                </View>
                <ProgressBar
                  label="Share of spending"
                  ratio={percentage / 100}
                  trackColor={colors.muted}
                >
                  <ProgressFill ratio={percentage / 100} color={colors.category[category]} />
                </ProgressBar>
              </View>
            </Touchable>
          </Fragment>
        );
      })}
    </Card>
  );
}
