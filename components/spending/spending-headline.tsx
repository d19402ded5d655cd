import type { ReactElement } from "react";
import { View } from "react-native";
import { DisplayAmount } from "@/components/ui/display-amount";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { selectSpendingBar } from "@/hooks/ui-stores";
import { useMoneyFormat } from "@/hooks/use-settings";
import {
  formatComparison,
  formatPeriodName,
  formatShortDate,
  formatSpentLabel,
} from "@/lib/domain/period-labels";
import type { PeriodSpending, SpendingReport } from "@/lib/domain/spending-report";
import { sumAmounts } from "@/lib/domain/totals";

type SpendingHeadlineProps = {
  report: SpendingReport;
  selectedBar: PeriodSpending | undefined;
  today: Date;
};

function SelectionCaption({
  report: { period, bars },
  today,
}: {
  report: SpendingReport;
  today: Date;
}): ReactElement {
  const chartTotal = useMoneyFormat().formatAmount(sumAmounts(bars.map((bar) => bar.total)));
  const isDay = period.granularity === "day";
  const linkLabel = isDay
    ? `Back to ${formatShortDate(period.anchorDate, today)}`
    : `Show whole ${period.granularity}`;
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2">
      <Text
        variant="caption"
        tone="muted"
      >{`of ${chartTotal} in ${isDay ? "7 days" : formatPeriodName(period)}`}</Text>
      {/* The negative margin keeps the 44-point target from moving the chart under a dragging finger. */}
      <Touchable
        aria-label={linkLabel}
        onPress={() => selectSpendingBar(null)}
        className="-my-[13px] justify-center py-[13px]"
      >
        <Text variant="label" tone="link">
          {linkLabel}
        </Text>
      </Touchable>
    </View>
  );
}

/** The total of the selected bar, or of the whole period with its comparison. */
export function SpendingHeadline({
  report,
  selectedBar,
  today,
}: SpendingHeadlineProps): ReactElement {
  const money = useMoneyFormat();
  const { period, total } = selectedBar ?? report;
  const label = formatSpentLabel(period, today);
  return (
    <View className="z-10">
      <View accessible aria-label={`${label} ${money.formatAmount(total)}`}>
        <Text variant="caption" tone="muted">
          {label}
        </Text>
        <DisplayAmount>{money.formatAmount(total)}</DisplayAmount>
      </View>
      {selectedBar ? (
        <SelectionCaption report={report} today={today} />
      ) : (
        <Text variant="caption" tone="muted">
          {formatComparison(total - report.comparisonTotal, period, money, today)}
        </Text>
      )}
    </View>
  );
}
