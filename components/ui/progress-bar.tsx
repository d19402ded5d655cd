import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useAnimatedNumber } from "./use-animated-number";

type ProgressBarProps = { label: string; ratio: number; trackColor: string; children: ReactNode };

/** The track of one or more ProgressFill layers. `ratio` is what a screen reader reports. */
export function ProgressBar({
  label,
  ratio,
  trackColor,
  children,
}: ProgressBarProps): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(ratio * 100)}
      className="h-1.5 overflow-hidden rounded-full"
      style={{ backgroundColor: trackColor }}
    >
      {children}
    </View>
  );
}

export function ProgressFill({ ratio, color }: { ratio: number; color: string }): ReactElement {
  const animatedRatio = useAnimatedNumber(ratio);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedRatio.get() * 100}%` }));
  return (
    <Animated.View
      style={[
        { position: "absolute", height: "100%", borderRadius: 3, backgroundColor: color },
        widthStyle,
      ]}
    />
  );
}
