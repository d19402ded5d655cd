import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { Text } from "./text";
import { Touchable } from "./touchable";
import { useAnimatedNumber } from "./use-animated-number";

/** With more options than this, the labels use the smaller type size. */
const MAX_FULL_SIZE_OPTION_COUNT = 3;

type SegmentedPickerProps<Value extends string> = {
  label: string;
  options: readonly Value[];
  getOptionLabel: (option: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedPicker<Value extends string>({
  label,
  options,
  getOptionLabel,
  value,
  onChange,
}: SegmentedPickerProps<Value>): ReactElement {
  const thumbIndex = useAnimatedNumber(options.indexOf(value));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${thumbIndex.get() * 100}%` }],
  }));

  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-full bg-muted">
      <Animated.View
        style={[
          {
            position: "absolute",
            top: 0,
            bottom: 0,
            padding: 3,
            width: `${100 / options.length}%`,
          },
          thumbStyle,
        ]}
      >
        <View className="flex-1 rounded-full bg-primary" />
      </Animated.View>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-label={getOptionLabel(option)}
          aria-checked={option === value}
          onPress={() => {
            if (option !== value) onChange(option);
          }}
          className="flex-1 items-center justify-center py-2"
        >
          <Text
            variant={options.length > MAX_FULL_SIZE_OPTION_COUNT ? "label" : "control"}
            tone={option === value ? "onPrimary" : "muted"}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {getOptionLabel(option)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
