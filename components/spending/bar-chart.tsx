import { type ReactElement, useState } from "react";
import { View } from "react-native";
import Svg, { Line } from "react-native-svg";
import { useAppTheme, useCombinedTextScale } from "@/components/ui/theme-context";
import { selectSpendingBar, selectSpendingPeriod } from "@/hooks/ui-stores";
import { useMoneyFormat } from "@/hooks/use-settings";
import { calculateAxisMaximum } from "@/lib/domain/chart-axis";
import { formatBucketName, formatPeriodTitle } from "@/lib/domain/period-labels";
import type { PeriodSpending, SpendingReport } from "@/lib/domain/spending-report";
import { AmountAxis, PeriodAxis } from "./chart-axes";
import { ChartBars, calculateBarHeight } from "./chart-bars";
import { ChartColumns } from "./chart-columns";
import { ChartTooltip } from "./chart-tooltip";

const PLOT_HEIGHT = 132;

/** Space above the plot for the tooltip of a full-height bar. */
const TOOLTIP_CLEARANCE = 44;

type BarChartProps = { report: SpendingReport; today: Date; selectedBarIndex: number | null };

function openBarPeriod(bar: PeriodSpending): void {
  selectSpendingPeriod(bar.period);
}

export function BarChart({ report, today, selectedBarIndex }: BarChartProps): ReactElement {
  const { colors } = useAppTheme();
  const { formatAmount } = useMoneyFormat();
  const [chartWidth, setChartWidth] = useState(0);
  const [plotWidth, setPlotWidth] = useState(0);
  const { bars } = report;
  const amounts = bars.map((bar) => bar.total);
  const axisMaximum = calculateAxisMaximum(Math.max(...amounts));
  const selectedBar = selectedBarIndex === null ? undefined : bars[selectedBarIndex];
  const highlightedIndex =
    selectedBarIndex ?? (report.period.granularity === "day" ? bars.length - 1 : null);

  function getBarColor(index: number): string {
    if (index === highlightedIndex) return colors.primary;
    return amounts[index] === 0 ? colors.border : colors.chartBar;
  }

  return (
    <View>
      <View
        className="flex-row"
        style={{ paddingTop: TOOLTIP_CLEARANCE * useCombinedTextScale() }}
        onLayout={(event) => setChartWidth(event.nativeEvent.layout.width)}
      >
        <View
          className="flex-1"
          style={{ height: PLOT_HEIGHT }}
          onLayout={(event) => setPlotWidth(event.nativeEvent.layout.width)}
        >
          <Svg width="100%" height={PLOT_HEIGHT}>
            {[0.5, PLOT_HEIGHT / 2].map((y) => (
              <Line
                key={y}
                x1={0}
                x2={plotWidth}
                y1={y}
                y2={y}
                stroke={colors.border}
                strokeDasharray="3 4"
              />
            ))}
            <ChartBars
              amounts={amounts}
              axisMaximum={axisMaximum}
              width={plotWidth}
              height={PLOT_HEIGHT}
              getColor={getBarColor}
            />
          </Svg>
          <ChartColumns
            bars={bars}
            plotWidth={plotWidth}
            today={today}
            selectedBarIndex={selectedBarIndex}
            onSelect={selectSpendingBar}
            onOpen={openBarPeriod}
          />
        </View>
        <AmountAxis axisMaximum={axisMaximum} />
        {selectedBar && (
          <ChartTooltip
            text={`${formatBucketName(selectedBar.period)} · ${formatAmount(selectedBar.total)}\u00a0›`}
            accessibilityLabel={`Open ${formatPeriodTitle(selectedBar.period, today)}`}
            anchor={{
              left: (plotWidth / bars.length) * (bars.indexOf(selectedBar) + 0.5),
              bottom: calculateBarHeight(selectedBar.total, axisMaximum, PLOT_HEIGHT),
            }}
            chartWidth={chartWidth}
            onPress={() => openBarPeriod(selectedBar)}
          />
        )}
      </View>
      <PeriodAxis report={report} plotWidth={plotWidth} />
    </View>
  );
}
