import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SCREEN_GUTTER } from "@/lib/theme/tokens";
import { ChevronLeftIcon } from "./icons";
import { RoundButton } from "./round-button";
import { Text } from "./text";

type ScreenProps = {
  /** Left out, the screen has no top bar. */
  title?: string;
  /** Left out, the title is the large heading of a root screen. */
  onBack?: () => void;
  actions?: ReactNode;
  children: ReactNode;
};

export function Screen({ title, onBack, actions, children }: ScreenProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      {title !== undefined && (
        <View className="min-h-[66px] flex-row items-center gap-2 px-5 pt-2.5 pb-3">
          {onBack && (
            <View className="-mr-2 -ml-3">
              <RoundButton label="Back" icon={ChevronLeftIcon} variant="plain" onPress={onBack} />
            </View>
          )}
          <Text
            role="heading"
            variant={onBack ? "title" : "heading"}
            numberOfLines={2}
            className="flex-1"
          >
            {title}
          </Text>
          {actions}
        </View>
      )}
      {children}
    </View>
  );
}

/** Padding for scrolling content that reaches the bottom edge of the screen. */
export function useScrollPadding(extraBottomPadding = 0): {
  paddingHorizontal: number;
  paddingBottom: number;
} {
  return {
    paddingHorizontal: SCREEN_GUTTER,
    paddingBottom: useSafeAreaInsets().bottom + SCREEN_GUTTER + extraBottomPadding,
  };
}
