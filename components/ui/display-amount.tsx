import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { SCREEN_GUTTER, TYPE_SCALE } from "@/lib/theme/tokens";
import { AmountText, type TextProps } from "./text";
import { useCombinedTextScale } from "./theme-context";

/** Upper bound of the mean character width of an amount in Geist Bold, in em. */
const CHARACTER_WIDTH = 0.6;
const CARD_INSET = 20;

type DisplayAmountProps = {
  size?: "display" | "title";
  tone?: TextProps["tone"];
  children: string;
};

/** A main figure of a full-width card. It shrinks so that a long amount stays on one line. */
export function DisplayAmount({
  size = "display",
  tone,
  children,
}: DisplayAmountProps): ReactElement {
  const { fontSize, lineHeight } = TYPE_SCALE[size];
  const availableWidth = useWindowDimensions().width - 2 * (SCREEN_GUTTER + CARD_INSET);
  const scale = Math.min(
    useCombinedTextScale(),
    availableWidth / (children.length * CHARACTER_WIDTH * fontSize),
  );
  return (
    <AmountText
      variant="heading"
      tone={tone}
      allowFontScaling={false}
      style={{ fontSize: fontSize * scale, lineHeight: lineHeight * scale }}
    >
      {children}
    </AmountText>
  );
}
