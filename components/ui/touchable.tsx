import { type ReactElement, useRef } from "react";
import { type GestureResponderEvent, Pressable, type PressableProps } from "react-native";
import { mergeClassNames } from "./class-names";

/** A touch that ends farther than this from its start is a drag. */
const MAX_TAP_DISTANCE = 12;

export type TouchableProps = Omit<PressableProps, "onPress" | "onPressIn"> & {
  "aria-label": string;
  onPress: () => void;
  /** "highlight" tints the background of a row; "fade" dims any other control. */
  feedback?: "fade" | "highlight";
};

export function Touchable({
  onPress,
  feedback = "fade",
  className,
  ...props
}: TouchableProps): ReactElement {
  const startPointRef = useRef<{ pageX: number; pageY: number } | null>(null);

  function handlePressIn({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    startPointRef.current = { pageX, pageY };
  }

  function handlePress({ nativeEvent }: GestureResponderEvent): void {
    // A press from a screen reader or a keyboard has no coordinates, and NaN is never a drag.
    const start = startPointRef.current;
    const isDrag =
      start !== null &&
      Math.hypot(nativeEvent.pageX - start.pageX, nativeEvent.pageY - start.pageY) >
        MAX_TAP_DISTANCE;
    startPointRef.current = null;
    if (!isDrag) onPress();
  }

  return (
    <Pressable
      role="button"
      className={mergeClassNames(
        "min-h-11 min-w-11",
        feedback === "fade" ? "active:opacity-60" : "active:bg-muted",
        className,
      )}
      onPressIn={handlePressIn}
      onPress={handlePress}
      {...props}
    />
  );
}
