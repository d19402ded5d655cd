import type { ReactElement } from "react";
import { View } from "react-native";
import type { LucideIcon } from "./icons";
import { Text } from "./text";
import { useAppTheme, useIsCompactLayout } from "./theme-context";

/** Hexadecimal alpha of 13%. */
const TINT_ALPHA = "21";

type IconTileProps = {
  /** An icon, or a symbol of a few characters. */
  icon: LucideIcon | string;
  color?: string;
};

/** Decorative, so a compact layout gives its width to the text. */
export function IconTile({ icon: Icon, color }: IconTileProps): ReactElement | null {
  const { colors } = useAppTheme();
  if (useIsCompactLayout()) return null;
  const iconColor = color ?? colors.link;
  return (
    <View
      aria-hidden
      className="h-10 w-10 items-center justify-center rounded-xl"
      style={{ backgroundColor: iconColor + TINT_ALPHA }}
    >
      {typeof Icon === "string" ? (
        <Text
          variant="label"
          allowFontScaling={false}
          style={{ color: iconColor, fontSize: Icon.length > 2 ? 11 : 15, lineHeight: 20 }}
        >
          {Icon}
        </Text>
      ) : (
        <Icon size={20} color={iconColor} />
      )}
    </View>
  );
}
