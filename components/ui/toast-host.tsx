import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";
import { MOTION_DURATION_MS } from "@/lib/theme/tokens";
import { CircleAlertIcon } from "./icons";
import { KeyboardSpacer } from "./keyboard-spacer";
import { useBottomBarHeight, useIsModalOpen } from "./overlay-store";
import { Text } from "./text";
import { useAppTheme, useCombinedTextScale } from "./theme-context";
import { Touchable } from "./touchable";

/** Height of the area at the top of the screen that holds a toast while a modal is open. */
const TOP_AREA_HEIGHT = 80;
const TOAST_MARGIN = 12;

const styles = StyleSheet.create({ passThrough: { pointerEvents: "box-none" } });

function ToastCard({
  type,
  text1: message,
  text2: actionLabel,
  onPress,
  hide,
}: ToastConfigParams<unknown>): ReactElement {
  const { colors } = useAppTheme();

  function handleActionPress(): void {
    hide();
    onPress();
  }

  return (
    <View
      role="alert"
      className="mx-5 min-h-12 flex-row items-center self-stretch rounded-[14px] bg-foreground"
    >
      <View className="flex-1 flex-row items-center gap-3 px-4 py-2.5">
        {type === "error" && <CircleAlertIcon size={20} color={colors.background} />}
        <Text tone="inverse" className="flex-1">
          {message}
        </Text>
      </View>
      {actionLabel !== undefined && (
        <Touchable
          aria-label={actionLabel}
          onPress={handleActionPress}
          className="justify-center self-stretch pr-4 pl-1"
        >
          <Text tone="inverse" className="font-bold">
            {actionLabel}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

/** The library keeps a hidden toast mounted, where a screen reader would still find it. */
function renderToast(params: ToastConfigParams<unknown>): ReactElement | null {
  return params.isVisible ? <ToastCard {...params} /> : null;
}

const TOAST_CONFIG: ToastConfig = { info: renderToast, error: renderToast };

/**
 * Places toasts above the keyboard and the bottom bar, or at the top while a sheet or dialog is
 * open.
 */
export function ToastHost(): ReactElement {
  const topAreaHeight = useSafeAreaInsets().top + TOP_AREA_HEIGHT * useCombinedTextScale();
  const bottomBarHeight = useBottomBarHeight();
  const areaStyle = useIsModalOpen()
    ? { height: topAreaHeight }
    : { flex: 1, minHeight: topAreaHeight, marginBottom: bottomBarHeight };
  const duration = useReducedMotion() ? 0 : MOTION_DURATION_MS.standard;

  return (
    <View style={[StyleSheet.absoluteFill, styles.passThrough, { overflow: "hidden" }]}>
      <View style={[areaStyle, styles.passThrough]}>
        <Toast
          config={TOAST_CONFIG}
          type="info"
          position="bottom"
          bottomOffset={TOAST_MARGIN}
          avoidKeyboard={false}
          animationConfig={{ type: "timing", duration }}
        />
      </View>
      <KeyboardSpacer />
    </View>
  );
}
