import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Modal, Portal } from "react-native-paper";
import Animated, { FadeOut, useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";
import { MOTION_DURATION_MS } from "@/lib/theme/tokens";
import { useRegisterModal } from "./overlay-store";
import { useAnimatedNumber } from "./use-animated-number";
import { useAnnouncement } from "./use-announcement";

const TOP_MARGIN = 12;

type ModalLayerProps = {
  label: string;
  position: "center" | "flex-end";
  /** Called for a tap on the scrim, Android's back key and the screen reader's escape gesture. */
  onClose: () => void;
  children: ReactNode;
};

function ModalContent({ label, position, onClose, children }: ModalLayerProps): ReactElement {
  const opacity = useAnimatedNumber(1, 0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  // A percentage would not resolve on iOS, where Paper wraps the content in a view of
  // automatic height.
  const maxHeight = useSafeAreaFrame().height - useSafeAreaInsets().top - TOP_MARGIN;
  const isCovered = useRegisterModal();
  useAnnouncement(label);
  return (
    <Animated.View
      aria-hidden={isCovered}
      style={StyleSheet.absoluteFill}
      exiting={FadeOut.duration(MOTION_DURATION_MS.short)}
    >
      <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
        <Modal
          visible
          onDismiss={onClose}
          overlayAccessibilityLabel="Close"
          style={{ justifyContent: position, marginBottom: 0, paddingTop: TOP_MARGIN }}
          contentContainerStyle={{ maxHeight, shadowOpacity: 0 }}
        >
          <View role="dialog" aria-label={label} className="shrink">
            {children}
          </View>
        </Modal>
      </Animated.View>
    </Animated.View>
  );
}

/**
 * Open for as long as it is mounted. A portal receives new props one render late, so the state of a
 * text field must live in a component inside `children`.
 */
export function ModalLayer(props: ModalLayerProps): ReactElement {
  return (
    <Portal>
      <ModalContent {...props} />
    </Portal>
  );
}
