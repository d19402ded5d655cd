import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import type { LucideIcon } from "./icons";
import { useScrollPadding } from "./screen";
import { Text } from "./text";
import { useAppTheme, useIsCompactLayout } from "./theme-context";

type StatusMessageProps = {
  icon: LucideIcon;
  title: string;
  description: string;
  isError?: boolean;
  /** Buttons that say what to do next. */
  children?: ReactNode;
};

/** An empty, error or not-found state inside scrolling content. */
export function StatusMessage({
  icon: Icon,
  title,
  description,
  isError,
  children,
}: StatusMessageProps): ReactElement {
  const { colors } = useAppTheme();
  const isCompact = useIsCompactLayout();
  const icon = <Icon size={isCompact ? 32 : 40} color={isError ? colors.warning : colors.link} />;
  return (
    <View className="grow items-center justify-center gap-2 pt-4 pb-10">
      {isCompact ? (
        icon
      ) : (
        <View className="mb-3 rounded-full bg-muted p-3.5">
          <View className="h-24 w-24 items-center justify-center rounded-full border border-border bg-card">
            {icon}
          </View>
        </View>
      )}
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      <Text tone="muted" className="max-w-[300px] text-center">
        {description}
      </Text>
      {children ? <View className="min-w-36 gap-3 pt-3">{children}</View> : null}
    </View>
  );
}

/** A StatusMessage that fills the rest of the screen. */
export function StatusPage(props: StatusMessageProps): ReactElement {
  return (
    <ScrollView
      contentContainerStyle={{ flexGrow: 1, ...useScrollPadding() }}
      alwaysBounceVertical={false}
    >
      <StatusMessage {...props} />
    </ScrollView>
  );
}
