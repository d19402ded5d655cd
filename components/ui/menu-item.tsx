import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { mergeClassNames } from "./class-names";
import type { LucideIcon } from "./icons";
import { Text } from "./text";
import { useAppTheme } from "./theme-context";
import { Touchable } from "./touchable";
import { useAnimatedNumber } from "./use-animated-number";

const THUMB_TRAVEL = 18;

/** Drawn only: the whole menu item is the control. */
function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const offset = useAnimatedNumber(isOn ? THUMB_TRAVEL : 0);
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return (
    <View
      className={mergeClassNames(
        "w-[46px] flex-row rounded-full p-[3px]",
        isOn ? "bg-primary" : "bg-outline",
      )}
    >
      <Animated.View style={thumbStyle}>
        <View className="h-[22px] w-[22px] rounded-full bg-card" />
      </Animated.View>
    </View>
  );
}

type MenuItemProps = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  isDestructive?: boolean;
  /** Makes it a switch. */
  isOn?: boolean;
};

export function MenuItem({
  icon: Icon,
  label,
  onPress,
  isDestructive,
  isOn,
}: MenuItemProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Touchable
      role={isOn === undefined ? "button" : "switch"}
      aria-label={label}
      aria-checked={isOn}
      onPress={onPress}
      feedback="highlight"
      className="min-h-[52px] flex-row items-center gap-3 px-5 py-2"
    >
      <Icon size={20} color={isDestructive ? colors.destructive : colors.foreground} />
      <Text variant="row" tone={isDestructive ? "destructive" : "default"} className="flex-1">
        {label}
      </Text>
      {isOn !== undefined && <SwitchIndicator isOn={isOn} />}
    </Touchable>
  );
}
