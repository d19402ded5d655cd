import type { ReactElement } from "react";
import { View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import { Touchable } from "@/components/ui/touchable";
import { useMoneyFormat } from "@/hooks/use-settings";
import { formatPeriodTitle } from "@/lib/domain/period-labels";
import type { PeriodSpending } from "@/lib/domain/spending-report";

const DRAG_ACTIVATION_DISTANCE = 8;
const DRAG_VERTICAL_TOLERANCE = 14;

type ChartColumnsProps = {
  bars: PeriodSpending[];
  plotWidth: number;
  today: Date;
  selectedBarIndex: number | null;
  onSelect: (barIndex: number) => void;
  onOpen: (bar: PeriodSpending) => void;
};

/**
 * Full-height controls over the bars: an SVG shape has no role, and a short one cannot be tapped.
 */
export function ChartColumns({
  bars,
  plotWidth,
  today,
  selectedBarIndex,
  onSelect,
  onOpen,
}: ChartColumnsProps): ReactElement {
  const { formatAmount } = useMoneyFormat();
  const lastSelectableIndex = bars.findLastIndex((bar) => bar.period.anchorDate <= today);
  const dragGesture = usePanGesture({
    activeOffsetX: [-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE],
    failOffsetY: [-DRAG_VERTICAL_TOLERANCE, DRAG_VERTICAL_TOLERANCE],
    runOnJS: true,
    onUpdate: ({ x }) =>
      onSelect(
        Math.max(Math.min(Math.floor((x / plotWidth) * bars.length), lastSelectableIndex), 0),
      ),
  });

  return (
    <GestureDetector gesture={dragGesture} touchAction="pan-y">
      <View
        role="group"
        aria-label="Spending chart"
        className="absolute inset-0 flex-row"
        collapsable={false}
      >
        {bars.map((bar, index) => (
          <Touchable
            key={bar.period.anchorDate.getTime()}
            aria-label={`${formatPeriodTitle(bar.period, today)}: ${formatAmount(bar.total)}`}
            aria-selected={index === selectedBarIndex}
            disabled={index > lastSelectableIndex}
            onPress={() => (index === selectedBarIndex ? onOpen(bar) : onSelect(index))}
            feedback="highlight"
            className="min-w-0 flex-1 rounded-md opacity-50"
          />
        ))}
      </View>
    </GestureDetector>
  );
}
