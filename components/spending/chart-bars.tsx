import type { ReactElement } from "react";
import Animated, { useAnimatedProps } from "react-native-reanimated";
import { Rect } from "react-native-svg";
import { useAnimatedNumber } from "@/components/ui/use-animated-number";

const BAR_WIDTH_RATIO = 0.66;
const MAX_BAR_RADIUS = 5;
const EMPTY_BAR_HEIGHT = 2;

/** Keeps the smallest purchase visible, and distinct from no purchase, beside a huge one. */
const MIN_BAR_HEIGHT = 5;

const AnimatedRect = Animated.createAnimatedComponent(Rect);

export function calculateBarHeight(
  amount: number,
  axisMaximum: number,
  plotHeight: number,
): number {
  return amount === 0
    ? EMPTY_BAR_HEIGHT
    : Math.max((amount / axisMaximum) * plotHeight, MIN_BAR_HEIGHT);
}

type BarProps = { x: number; width: number; height: number; baseline: number; color: string };

function Bar({ x, width, height, baseline, color }: BarProps): ReactElement {
  const animatedHeight = useAnimatedNumber(height, EMPTY_BAR_HEIGHT);
  const animatedProps = useAnimatedProps(() => ({
    y: baseline - animatedHeight.get(),
    height: animatedHeight.get(),
  }));
  return (
    <AnimatedRect
      x={x}
      width={width}
      rx={Math.min(width / 3, MAX_BAR_RADIUS)}
      fill={color}
      animatedProps={animatedProps}
    />
  );
}

type ChartBarsProps = {
  amounts: number[];
  axisMaximum: number;
  width: number;
  height: number;
  getColor: (index: number) => string;
};

/** Animated bars in equal columns. Must be rendered inside an Svg. */
export function ChartBars({
  amounts,
  axisMaximum,
  width,
  height,
  getColor,
}: ChartBarsProps): ReactElement[] {
  const columnWidth = width / amounts.length;
  const barWidth = columnWidth * BAR_WIDTH_RATIO;
  return amounts.map((amount, index) => (
    <Bar
      key={index}
      x={columnWidth * (index + 0.5) - barWidth / 2}
      width={barWidth}
      height={calculateBarHeight(amount, axisMaximum, height)}
      baseline={height}
      color={getColor(index)}
    />
  ));
}
