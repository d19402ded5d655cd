import type { ReactElement, ReactNode } from "react";
import { View, type ViewStyle } from "react-native";
import { Text, type TextProps } from "./text";
import { useCombinedTextScale } from "./theme-context";

const MIN_TITLE_WIDTH = 84;

/** In a wrapping row, gives a title the free width, and pushes an amount that leaves too little below it. */
export function useRowTitleStyle(): ViewStyle {
  return { flexGrow: 1, flexShrink: 1, flexBasis: MIN_TITLE_WIDTH * useCombinedTextScale() };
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
      <View style={useRowTitleStyle()}>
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
