import { useIsFocused } from "expo-router";
import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";
import { useRegisterBottomBar } from "./overlay-store";

type BottomBarProps = {
  /** Fills the space between the content and the bottom edge of the screen. */
  spacer: ReactNode;
  children: ReactNode;
};

/** The bar at the bottom of a screen. Toasts appear above it. */
export function BottomBar({ spacer, children }: BottomBarProps): ReactElement {
  const [contentHeight, setContentHeight] = useState(0);
  useRegisterBottomBar(useIsFocused() ? contentHeight : 0);
  return (
    <View className="shrink border-border border-t bg-card">
      <View
        className="shrink"
        onLayout={(event) => setContentHeight(Math.round(event.nativeEvent.layout.height))}
      >
        {children}
      </View>
      {spacer}
    </View>
  );
}
