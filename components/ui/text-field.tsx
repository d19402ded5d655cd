import { type ComponentProps, type ReactElement, type ReactNode, useState } from "react";
import { TextInput, View } from "react-native";
import { MAX_COMBINED_TEXT_SCALE, TYPE_SCALE } from "@/lib/theme/tokens";
import { mergeClassNames } from "./class-names";
import { Field } from "./field";
import { Text } from "./text";
import { useAppTheme } from "./theme-context";

type TextFieldProps = ComponentProps<typeof TextInput> & {
  label: string;
  /** Gives `label` to screen readers only. */
  isLabelHidden?: boolean;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
};

export function TextField({
  label,
  isLabelHidden,
  error,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const { colors, textScale } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={isLabelHidden ? undefined : label} error={error}>
      <View
        className={mergeClassNames(
          "flex-row items-center gap-2 rounded-xl bg-card",
          isFocused || error
            ? "border-2 border-primary px-[13px]"
            : "border border-outline px-3.5 py-px",
          error && "border-destructive",
        )}
      >
        {leading}
        <TextInput
          aria-label={label}
          accessibilityHint={error}
          className="max-h-32 min-h-[46px] min-w-0 flex-1 px-0 py-3 font-normal text-foreground outline-none"
          // A line height would shift the text of a single-line input on iOS.
          style={{ fontSize: TYPE_SCALE.row.fontSize * textScale }}
          maxFontSizeMultiplier={MAX_COMBINED_TEXT_SCALE / textScale}
          placeholderTextColor={colors.mutedForeground}
          selectionColor={colors.chartBar}
          cursorColor={colors.primary}
          autoComplete="off"
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {trailing}
      </View>
    </Field>
  );
}

export type NumberFieldProps = TextFieldProps & { prefix?: string; suffix?: string };

export function NumberField({ prefix, suffix, ...props }: NumberFieldProps): ReactElement {
  return (
    <TextField
      inputMode="decimal"
      selectTextOnFocus
      leading={prefix !== undefined && <Text tone="muted">{prefix}</Text>}
      trailing={suffix !== undefined && <Text tone="muted">{suffix}</Text>}
      {...props}
    />
  );
}
