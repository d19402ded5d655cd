import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { MOTION_DURATION_MS } from "@/lib/theme/tokens";
import { KeyboardSpacer } from "./keyboard-spacer";
import { ModalLayer } from "./modal-layer";
import { useAnimatedNumber } from "./use-animated-number";

const ENTRANCE_OFFSET = 80;
const CLOSE_DRAG_DISTANCE = 60;

type SheetProps = { label: string; onClose: () => void; children: ReactNode };

function SheetSurface({ onClose, children }: Omit<SheetProps, "label">): ReactElement {
  const offset = useAnimatedNumber(0, ENTRANCE_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const dragGesture = usePanGesture({
    onUpdate: ({ translationY }) => {
      "worklet";
      offset.set(Math.max(translationY, 0));
    },
    onDeactivate: ({ translationY }) => {
      "worklet";
      if (translationY > CLOSE_DRAG_DISTANCE) scheduleOnRN(onClose);
      offset.set(withTiming(0, { duration: MOTION_DURATION_MS.standard }));
    },
  });

  return (
    <Animated.View style={[{ flexShrink: 1 }, offsetStyle]}>
      <View className="shrink rounded-t-3xl bg-card pb-3">
        <GestureDetector gesture={dragGesture}>
          <View className="items-center pt-2.5 pb-3" collapsable={false}>
            <View className="h-1 w-9 rounded-full bg-outline" />
          </View>
        </GestureDetector>
        {children}
        <KeyboardSpacer />
      </View>
    </Animated.View>
  );
}

export function Sheet({ label, onClose, children }: SheetProps): ReactElement {
  return (
    <ModalLayer label={label} position="flex-end" onClose={onClose}>
      <SheetSurface onClose={onClose}>{children}</SheetSurface>
    </ModalLayer>
  );
}
