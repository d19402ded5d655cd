import {
  type ComponentProps,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
  useEffect,
  useRef,
  useState,
} from "react";
import { TextInput, View } from "react-native";
import { MAX_COMBINED_TEXT_SCALE, TYPE_SCALE } from "@/lib/theme/tokens";
import { mergeClassNames } from "./class-names";
import { Field } from "./field";
import { Text } from "./text";
import { useAppTheme } from "./theme-context";

export type TextFieldRef = ComponentRef<typeof TextInput>;

type TextFieldProps = Omit<ComponentProps<typeof TextInput>, "ref"> & {
  ref?: RefObject<TextFieldRef | null>;
  label: string;
  /** Gives `label` to screen readers only. */
  isLabelHidden?: boolean;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
};

export function TextField({
  ref,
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
  const ownRef = useRef<TextFieldRef>(null);
  const inputRef = ref ?? ownRef;

  // On iOS, `autoFocus` ignores `selectTextOnFocus`. The focus command honours it.
  const selectsOnMount = props.autoFocus && props.selectTextOnFocus;
  useEffect(() => {
    if (selectsOnMount) inputRef.current?.focus();
  }, [selectsOnMount, inputRef]);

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
          ref={inputRef}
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
