import type { ReactElement } from "react";
import { View } from "react-native";
import { AmountText } from "@/components/ui/text";
import { useAppTheme } from "@/components/ui/theme-context";
import { useMoneyFormat } from "@/hooks/use-settings";
import { formatAxisAmounts } from "@/lib/domain/chart-axis";
import { formatAxisLabel } from "@/lib/domain/period-labels";
import type { SpendingReport } from "@/lib/domain/spending-report";
import { TYPE_SCALE } from "@/lib/theme/tokens";

const LABEL_BOX_WIDTH = 44;

/** Below this column width, at normal text size, a weekday shrinks to its initial. */
const MIN_WEEKDAY_WIDTH = 28;

/**
 * The columns carry each period and amount for screen readers, so the labels ignore the system
 * scale.
 */
function AxisLabel({ children }: { children: string }): ReactElement {
  return (
    <AmountText variant="caption" tone="muted" className="text-overline" allowFontScaling={false}>
      {children}
    </AmountText>
  );
}

export function AmountAxis({ axisMaximum }: { axisMaximum: number }): ReactElement {
  const labelHeight = TYPE_SCALE.overline.lineHeight * useAppTheme().textScale;
  return (
    <View
      aria-hidden
      className="items-end justify-between pl-2"
      style={{ marginVertical: -labelHeight / 2 }}
    >
      {formatAxisAmounts(axisMaximum, useMoneyFormat()).map((label) => (
        <AxisLabel key={label}>{label}</AxisLabel>
      ))}
    </View>
  );
}

export function PeriodAxis({
  report: { period, bars },
  plotWidth,
}: {
  report: SpendingReport;
  plotWidth: number;
}): ReactElement {
  const { textScale } = useAppTheme();
  const columnWidth = plotWidth / bars.length;
  const maxLabelLength =
    period.granularity === "day" && columnWidth < MIN_WEEKDAY_WIDTH * textScale ? 1 : undefined;
  const labels = bars
    .map((bar, index) => ({
      index,
      text: formatAxisLabel(period.granularity, bar.period.anchorDate).slice(0, maxLabelLength),
    }))
    .filter(({ text }) => text !== "" && plotWidth > 0);
  return (
    <View
      aria-hidden
      className="mt-1.5"
      style={{ height: TYPE_SCALE.overline.lineHeight * textScale }}
    >
      {labels.map(({ index, text }) => (
        <View
          key={index}
          className="absolute items-center"
          style={{
            left: columnWidth * (index + 0.5) - LABEL_BOX_WIDTH / 2,
            width: LABEL_BOX_WIDTH,
          }}
        >
          <AxisLabel>{text}</AxisLabel>
        </View>
      ))}
    </View>
  );
}
