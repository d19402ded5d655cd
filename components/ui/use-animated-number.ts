import { useEffect } from "react";
import { type SharedValue, useSharedValue, withTiming } from "react-native-reanimated";
import { MOTION_DURATION_MS } from "@/lib/theme/tokens";

/**
 * Follows `target`, starting from `initialValue`. Reanimated skips the motion under Reduce Motion.
 */
export function useAnimatedNumber(
  target: number,
  initialValue: number = target,
): SharedValue<number> {
  const value = useSharedValue(initialValue);
  useEffect(() => {
    value.set(withTiming(target, { duration: MOTION_DURATION_MS.standard }));
  }, [target, value]);
  return value;
}
