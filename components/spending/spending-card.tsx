import { type ReactElement, useState } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";
import { DisplayAmount } from "@/components/ui/display-amount";
import { HeroCard } from "@/components/ui/hero-card";
import { ChevronRightIcon } from "@/components/ui/icons";
import { AmountText, Text } from "@/components/ui/text";
import { useAppTheme } from "@/components/ui/theme-context";
import { Touchable } from "@/components/ui/touchable";
import { openSpending } from "@/hooks/navigation";
import { useMoneyFormat } from "@/hooks/use-settings";
import { useSpendingOverview } from "@/hooks/use-spending";
import { formatSpentLabel } from "@/lib/domain/period-labels";
import { ChartBars } from "./chart-bars";

const SPARKLINE_WIDTH = 105;
const SPARKLINE_HEIGHT = 56;

/** The sparkline is drawn only when it fits beside the amount. */
const SPARKLINE_CLEARANCE = 36;

export function SpendingCard({ today }: { today: Date }): ReactElement {
  const { colors } = useAppTheme();
  const { formatAmount } = useMoneyFormat();
  const { data, isError } = useSpendingOverview(today);
  const [freeWidth, setFreeWidth] = useState(0);
  const label = formatSpentLabel({ granularity: "month", anchorDate: today }, today);
  const overview = isError ? undefined : data;
  const monthTotal = overview ? formatAmount(overview.monthTotal) : "—";
  const pendingCaption = isError ? "Couldn't load spending" : "Adding up…";
  const caption = overview ? `${formatAmount(overview.todayTotal)} today` : pendingCaption;

  return (
    <Touchable
      aria-label={`${label}, ${monthTotal}, ${caption}`}
      accessibilityHint="Opens Spending"
      onPress={() => openSpending("month")}
    >
      <HeroCard className="flex-row items-center">
        <View className="shrink">
          <Text variant="caption" tone="heroMuted">
            {label}
          </Text>
          <DisplayAmount tone="hero">{monthTotal}</DisplayAmount>
          <AmountText variant="caption" tone="heroMuted">
            {caption}
          </AmountText>
        </View>
        <View
          className="-mr-1.5 min-w-[18px] flex-1 flex-row items-center justify-end gap-2"
          onLayout={(event) => setFreeWidth(event.nativeEvent.layout.width)}
        >
          {overview && freeWidth >= SPARKLINE_WIDTH + SPARKLINE_CLEARANCE && (
            <Svg width={SPARKLINE_WIDTH} height={SPARKLINE_HEIGHT}>
              <ChartBars
                amounts={overview.dayTotals}
                axisMaximum={Math.max(...overview.dayTotals, 1)}
                width={SPARKLINE_WIDTH}
                height={SPARKLINE_HEIGHT}
                getColor={(index) =>
                  index === overview.dayTotals.length - 1 ? colors.heroForeground : colors.heroBar
                }
              />
            </Svg>
          )}
          <ChevronRightIcon size={18} color={colors.heroMutedForeground} />
        </View>
      </HeroCard>
    </Touchable>
  );
}
