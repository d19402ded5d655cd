import type { ReactElement } from "react";
import { useReanimatedKeyboardAnimation } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/**
 * As tall as the keyboard or the bottom safe area. Neither platform resizes the window for the
 * keyboard.
 */
export function KeyboardSpacer(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  // The library reports the keyboard's height as a negative translation.
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const heightStyle = useAnimatedStyle(() => ({ height: Math.max(-keyboardOffset.value, bottom) }));
  return <Animated.View style={[{ pointerEvents: "none" }, heightStyle]} />;
}
