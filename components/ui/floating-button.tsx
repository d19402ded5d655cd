import { useIsFocused } from "expo-router";
import type { ReactElement } from "react";
import { FAB } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SCREEN_GUTTER } from "@/lib/theme/tokens";
import type { LucideIcon } from "./icons";
import { useRegisterBottomBar } from "./overlay-store";

const BUTTON_SIZE = 60;
const BOTTOM_MARGIN = 16;

/** Height that the button occupies above the safe area. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_SIZE + BOTTOM_MARGIN;

type FloatingButtonProps = { label: string; icon: LucideIcon; onPress: () => void };

export function FloatingButton({ label, icon: Icon, onPress }: FloatingButtonProps): ReactElement {
  const insets = useSafeAreaInsets();
  useRegisterBottomBar(useIsFocused() ? FLOATING_BUTTON_CLEARANCE : 0);
  return (
    <FAB
      accessibilityLabel={label}
      icon={({ color, size }) => <Icon size={size} color={color} />}
      onPress={() => onPress()}
      customSize={BUTTON_SIZE}
      style={{
        position: "absolute",
        right: SCREEN_GUTTER,
        bottom: insets.bottom + BOTTOM_MARGIN,
        borderRadius: BUTTON_SIZE / 2,
      }}
    />
  );
}
