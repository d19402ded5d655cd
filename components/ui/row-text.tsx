import type { ReactElement, ReactNode } from "react";
import { View, type ViewStyle } from "react-native";
import { Text, type TextProps } from "./text";
import { useCombinedTextScale } from "./theme-context";

const MIN_TITLE_WIDTH = 80;
const MIN_LONG_TITLE_WIDTH = 150;
const LONG_TITLE_LENGTH = 30;

/**
 * In a wrapping row, gives `title` the free width. An amount that leaves it too little wraps below.
 */
export function useRowTitleStyle(title: string): ViewStyle {
  const minWidth = title.length > LONG_TITLE_LENGTH ? MIN_LONG_TITLE_WIDTH : MIN_TITLE_WIDTH;
  return { flexGrow: 1, flexShrink: 1, flexBasis: minWidth * useCombinedTextScale() };
}

type RowTextProps = {
  title: string;
  titleTone?: TextProps["tone"];
  subtitle?: string;
  subtitleTone?: TextProps["tone"];
  /** Trailing content, usually an amount. */
  children?: ReactNode;
};

/** The text of a row: a title over a subtitle, and trailing content that is never clipped. */
export function RowText({
  title,
  titleTone,
  subtitle,
  subtitleTone = "muted",
  children,
}: RowTextProps): ReactElement {
  return (
    <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
      <View style={useRowTitleStyle(title)}>
        <Text variant="row" tone={titleTone} numberOfLines={3}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" tone={subtitleTone}>
            {subtitle}
          </Text>
        )}
      </View>
      {children ? <View className="ml-auto max-w-full items-end">{children}</View> : null}
    </View>
  );
}
