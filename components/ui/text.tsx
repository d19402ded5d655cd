import { cva, type VariantProps } from "class-variance-authority";
import type { ComponentProps, ReactElement } from "react";
import { Text as NativeText, type TextStyle } from "react-native";
import { MAX_COMBINED_TEXT_SCALE } from "@/lib/theme/tokens";
import { mergeClassNames } from "./class-names";
import { useAppTheme } from "./theme-context";

const getTextClassName = cva("", {
  variants: {
    variant: {
      heading: "font-bold text-heading tracking-[-0.5px]",
      title: "font-bold text-title",
      row: "font-semibold text-row",
      body: "font-normal text-body",
      control: "font-semibold text-control",
      label: "font-semibold text-caption",
      caption: "font-normal text-caption",
      overline: "font-semibold text-overline uppercase tracking-[0.6px]",
    },
    tone: {
      default: "text-foreground",
      muted: "text-muted-foreground",
      link: "text-link",
      warning: "text-warning",
      destructive: "text-destructive",
      onPrimary: "text-primary-foreground",
      inverse: "text-background",
      hero: "text-hero-foreground",
      heroMuted: "text-hero-muted-foreground",
      heroWarning: "text-hero-warning",
    },
  },
  defaultVariants: { variant: "body", tone: "default" },
});

const TABULAR_FIGURES: TextStyle = { fontVariant: ["tabular-nums"] };

export type TextProps = ComponentProps<typeof NativeText> & VariantProps<typeof getTextClassName>;

export function Text({ variant, tone, className, ...props }: TextProps): ReactElement {
  const { textScale } = useAppTheme();
  return (
    <NativeText
      className={mergeClassNames(getTextClassName({ variant, tone }), className)}
      maxFontSizeMultiplier={MAX_COMBINED_TEXT_SCALE / textScale}
      {...props}
    />
  );
}

export function AmountText({ style, ...props }: TextProps): ReactElement {
  return <Text variant="row" style={[TABULAR_FIGURES, style]} {...props} />;
}
