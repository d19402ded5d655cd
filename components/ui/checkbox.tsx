import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { MOTION_DURATION_MS } from "@/lib/theme/tokens";
import { mergeClassNames } from "./class-names";
import { CheckIcon } from "./icons";
import { useAppTheme } from "./theme-context";
import { Touchable } from "./touchable";

const TOGGLE_START_SCALE = 0.6;

type CheckboxProps = { label: string; isChecked: boolean; onChange: (isChecked: boolean) => void };

export function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactElement {
  const { colors } = useAppTheme();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  // The animation follows the press, not `isChecked`, which also changes when a list
  // recycles the row.
  function handlePress(): void {
    scale.set(TOGGLE_START_SCALE);
    scale.set(withTiming(1, { duration: MOTION_DURATION_MS.short }));
    onChange(!isChecked);
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={handlePress}
      className="min-h-12 w-[54px] items-center justify-center self-stretch pl-1"
    >
      <Animated.View style={scaleStyle}>
        <View
          className={mergeClassNames(
            "h-[26px] w-[26px] items-center justify-center rounded-full",
            isChecked ? "bg-primary" : "border-2 border-outline",
          )}
        >
          {isChecked && <CheckIcon size={16} strokeWidth={2.5} color={colors.primaryForeground} />}
        </View>
      </Animated.View>
    </Touchable>
  );
}
