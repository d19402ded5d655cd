import { type ReactElement, type ReactNode, useLayoutEffect, useState } from "react";
import { View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { MOTION_DURATION_MS } from "@/lib/theme/tokens";
import { TrashIcon } from "./icons";
import { useAppTheme } from "./theme-context";

const DELETE_DISTANCE = 96;
const ACTIVATION_DISTANCE = 16;
const VERTICAL_TOLERANCE = 12;

type SwipeToDeleteProps = {
  /** Identifies the content. A change resets the swipe, since a list recycles its rows. */
  recordId: string;
  onDelete: () => Promise<{ ok: boolean }>;
  children: ReactNode;
};

export function SwipeToDelete({ recordId, onDelete, children }: SwipeToDeleteProps): ReactElement {
  const { colors } = useAppTheme();
  const [swipedRecordId, setSwipedRecordId] = useState<string | null>(null);
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const wasSwiped = swipedRecordId === recordId;

  useLayoutEffect(() => {
    if (!wasSwiped) offset.set(0);
  }, [wasSwiped, offset]);

  async function finishSwipe(shouldDelete: boolean): Promise<void> {
    const isDeleted = shouldDelete && (await onDelete()).ok;
    if (!isDeleted) offset.set(withTiming(0, { duration: MOTION_DURATION_MS.short }));
  }

  // Only leftward drags activate it, which leaves scrolling and the iOS back swipe alone.
  const swipeGesture = usePanGesture({
    activeOffsetX: -ACTIVATION_DISTANCE,
    failOffsetX: ACTIVATION_DISTANCE,
    failOffsetY: [-VERTICAL_TOLERANCE, VERTICAL_TOLERANCE],
    onActivate: () => {
      "worklet";
      scheduleOnRN(setSwipedRecordId, recordId);
    },
    onUpdate: ({ translationX }) => {
      "worklet";
      offset.set(Math.min(translationX, 0));
    },
    onDeactivate: ({ translationX, canceled }) => {
      "worklet";
      scheduleOnRN(finishSwipe, !canceled && translationX < -DELETE_DISTANCE);
    },
  });

  return (
    <View>
      {wasSwiped && (
        <View
          aria-hidden
          className="absolute inset-y-0 right-0 left-4 items-end justify-center bg-destructive pr-5"
        >
          <TrashIcon size={22} color={colors.destructiveForeground} />
        </View>
      )}
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <Animated.View style={[{ backgroundColor: colors.card }, offsetStyle]}>
          {children}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}
