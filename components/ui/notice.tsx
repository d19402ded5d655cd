import type { ReactElement } from "react";
import { View } from "react-native";
import { mergeClassNames } from "./class-names";
import type { LucideIcon } from "./icons";
import { Text } from "./text";
import { useAppTheme } from "./theme-context";
import { useAnnouncement } from "./use-announcement";

type NoticeProps = { icon: LucideIcon; tone: "warning" | "muted"; message: string };

/** A banner that is announced to screen readers. */
export function Notice({ icon: Icon, tone, message }: NoticeProps): ReactElement {
  const { colors } = useAppTheme();
  useAnnouncement(message);
  return (
    <View
      className={mergeClassNames(
        "flex-row items-center gap-3 rounded-xl px-3.5 py-2.5",
        tone === "warning" ? "bg-warning-surface" : "bg-muted",
      )}
    >
      <Icon size={20} color={tone === "warning" ? colors.warning : colors.mutedForeground} />
      <Text tone={tone} className="flex-1 font-semibold">
        {message}
      </Text>
    </View>
  );
}
