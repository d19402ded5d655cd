import type { ReactElement } from "react";
import { ChevronRightIcon, type LucideIcon } from "./icons";
import { RowText } from "./row-text";
import { Text } from "./text";
import { useAppTheme } from "./theme-context";
import { Touchable } from "./touchable";

type LinkRowProps = {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  value?: string;
  isDestructive?: boolean;
  onPress: () => void;
};

/** A card row that opens another screen, sheet or dialog. */
export function LinkRow({
  icon: Icon,
  title,
  subtitle,
  value,
  isDestructive,
  onPress,
}: LinkRowProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Touchable
      aria-label={value ? `${title}, ${value}` : title}
      accessibilityHint={subtitle}
      onPress={onPress}
      feedback="highlight"
      className="min-h-[58px] flex-row items-center gap-3 py-2.5 pr-3 pl-4"
    >
      <Icon size={20} color={isDestructive ? colors.destructive : colors.mutedForeground} />
      <RowText
        title={title}
        titleTone={isDestructive ? "destructive" : "default"}
        subtitle={subtitle}
      >
        {value !== undefined && <Text tone="muted">{value}</Text>}
      </RowText>
      <ChevronRightIcon size={18} color={colors.mutedForeground} />
    </Touchable>
  );
}
