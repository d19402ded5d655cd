import { cva } from "class-variance-authority";
import type { ReactElement } from "react";
import type { LucideIcon } from "./icons";
import { useAppTheme } from "./theme-context";
import { Touchable } from "./touchable";

const getButtonClassName = cva("h-11 w-11 items-center justify-center rounded-full", {
  variants: {
    variant: { card: "border border-border bg-card", primary: "bg-primary", plain: "" },
    disabled: { true: "opacity-40" },
  },
});

type RoundButtonProps = {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  variant?: "card" | "primary" | "plain";
  disabled?: boolean;
};

export function RoundButton({
  label,
  icon: Icon,
  onPress,
  variant = "card",
  disabled,
}: RoundButtonProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      className={getButtonClassName({ variant, disabled })}
    >
      <Icon
        size={variant === "card" ? 20 : 24}
        color={variant === "primary" ? colors.primaryForeground : colors.foreground}
      />
    </Touchable>
  );
}
