import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { mergeClassNames } from "./class-names";
import { Field } from "./field";
import type { LucideIcon } from "./icons";
import { AmountText, Text } from "./text";
import { useAppTheme, useIsCompactLayout } from "./theme-context";
import { Touchable } from "./touchable";

const SHAPE_CLASS_NAMES = {
  chip: "flex-row gap-1.5 rounded-full px-3.5 py-1.5",
  tile: "grow gap-0.5 rounded-xl px-2 py-2.5",
};

type OptionButtonProps = {
  shape: keyof typeof SHAPE_CLASS_NAMES;
  label: string;
  amount?: string;
  icon?: LucideIcon;
  iconColor?: string;
  /** Makes it a radio button. Left out, it is a plain button. */
  isSelected?: boolean;
  onPress: () => void;
};

export function OptionButton({
  shape,
  label,
  amount,
  icon: Icon,
  iconColor,
  isSelected,
  onPress,
}: OptionButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const isCompact = useIsCompactLayout();
  const tone = isSelected ? "onPrimary" : "default";
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "radio"}
      aria-label={amount ? `${label}, ${amount}` : label}
      aria-checked={isSelected}
      onPress={onPress}
      className={mergeClassNames(
        "shrink items-center justify-center border",
        SHAPE_CLASS_NAMES[shape],
        shape === "tile" && Icon && isCompact && "basis-2/5",
        isSelected ? "border-primary bg-primary" : "border-border bg-card",
      )}
    >
      {Icon && (
        <Icon
          size={shape === "chip" ? 16 : 22}
          color={isSelected ? colors.primaryForeground : (iconColor ?? colors.foreground)}
        />
      )}
      <Text variant="control" tone={tone} className="shrink font-medium">
        {label}
      </Text>
      {amount !== undefined && (
        <AmountText variant="control" tone={tone} className="font-bold">
          {amount}
        </AmountText>
      )}
    </Touchable>
  );
}

type OptionGroupProps = { label: string; error?: string; children: ReactNode };

export function OptionGroup({ label, error, children }: OptionGroupProps): ReactElement {
  return (
    <Field label={label} error={error}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {children}
      </View>
    </Field>
  );
}
