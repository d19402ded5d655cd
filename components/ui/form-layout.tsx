import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BottomBar } from "./bottom-bar";
import { useBottomBarHeight } from "./overlay-store";

/** Space kept under the focused field, so that its error is visible. */
const FOCUSED_FIELD_MARGIN = 48;

type FormLayoutProps = { footer: ReactNode; children: ReactNode };

/** Scrolling fields over a footer that stays above the keyboard. */
export function FormLayout({ footer, children }: FormLayoutProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <>
      <KeyboardAwareScrollView
        style={{ flex: 1 }}
        bottomOffset={useBottomBarHeight() + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
      >
        <View className="gap-3.5 px-5 pb-5">{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottom }}>
        <BottomBar spacer={<View style={{ height: bottom }} />}>
          <View className="gap-2.5 px-5 py-3">{footer}</View>
        </BottomBar>
      </KeyboardStickyView>
    </>
  );
}
