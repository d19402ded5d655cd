import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Button as PaperButton } from "react-native-paper";
import type { LucideIcon } from "./icons";
import { useAppTheme, useIsCompactLayout } from "./theme-context";

/** Paper's label is a single line. The longest one fits a 320-point screen up to this scale. */
const MAX_LABEL_SCALE = 1.4;

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: "primary" | "outline" | "plain" | "destructive" | "destructiveOutline";
  icon?: LucideIcon;
  disabled?: boolean;
  /** Share of the free width inside a ButtonRow. */
  grow?: number;
};

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  disabled,
  grow,
}: ButtonProps): ReactElement {
  const { colors, textScale } = useAppTheme();
  const Icon = useIsCompactLayout() ? undefined : icon;
  const variantProps = {
    primary: { mode: "contained" },
    outline: { mode: "outlined", textColor: colors.foreground },
    plain: { mode: "text", textColor: colors.foreground },
    destructive: {
      mode: "contained",
      buttonColor: colors.destructive,
      textColor: colors.destructiveForeground,
    },
    destructiveOutline: { mode: "outlined", textColor: colors.destructive },
  } as const;

  return (
    <PaperButton
      {...variantProps[variant]}
      accessibilityLabel={label}
      disabled={disabled}
      onPress={() => onPress()}
      icon={Icon && (({ color }) => <Icon size={20} color={color} />)}
      maxFontSizeMultiplier={MAX_LABEL_SCALE / textScale}
      style={{ borderRadius: 14, flexGrow: grow }}
      contentStyle={{ minHeight: variantProps[variant].mode === "outlined" ? 50 : 52 }}
      labelStyle={{ marginLeft: Icon ? 24 : 18, marginRight: 18 }}
    >
      {label}
    </PaperButton>
  );
}

/** Buttons side by side. When they do not fit, the last one goes on top. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row flex-wrap-reverse gap-3">{children}</View>;
}
