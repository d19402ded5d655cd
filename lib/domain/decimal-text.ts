/** Splits typed numbers into digit strings, whichever script and separators they use. */
import { acceptValue, type ParseResult, rejectInput } from "./parse-result";

export type DecimalDigits = {
  integerDigits: string;
  fractionDigits: string;
  /** The separator of text such as "1,250", which reads as a decimal and as a thousands group. */
  ambiguousSeparator: string | null;
};

/** Code point of the digit zero in each script that a locale or keypad produces. */
const ZERO_CODE_POINTS = [
  0x660, 0x6f0, 0x7c0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0,
  0xf20, 0x1040, 0x17e0, 0x1c50, 0xff10,
];

const ASCII_SEPARATORS: Record<string, string> = {
  "٫": ".",
  "．": ".",
  "，": ",",
  "،": ",",
  "٬": " ",
  "'": " ",
  "’": " ",
};

/** Western (1,234,567) or Indian (12,34,567) grouping with one kind of separator. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([., ])(?:(?:\d{3}\1)*|(?:\d{2}\1)+)\d{3}$/;

function convertToAscii(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zeroCodePoint = ZERO_CODE_POINTS.find((zero) => codePoint >= zero && codePoint <= zero + 9);
  if (zeroCodePoint !== undefined) return String(codePoint - zeroCodePoint);
  return ASCII_SEPARATORS[character] ?? character;
}

/** Converts digits and separators to ASCII, and removes invisible direction marks. */
export function normalizeNumberText(text: string): string {
  return text
    .replace(/\p{Cf}/gu, "")
    .replace(/\D/g, convertToAscii)
    .replace(/\s+/g, " ")
    .trim();
}

/** `text` must have passed through `normalizeNumberText`. */
export function splitDecimalText(text: string): ParseResult<DecimalDigits> {
  if (/^[-−–]/.test(text)) return rejectInput("number_negative");
  if (/[^\d., ]/.test(text)) return rejectInput("number_invalid_character");
  if (!/\d/.test(text)) return rejectInput("number_empty");

  const ambiguousSeparator = /^[1-9]\d{0,2}([.,])\d{3}$/.exec(text)?.[1] ?? null;
  const separatorIndex = Math.max(text.lastIndexOf("."), text.lastIndexOf(","));
  const isInteger = separatorIndex === -1 || (!ambiguousSeparator && GROUPED_INTEGER.test(text));
  const integerText = isInteger ? text : text.slice(0, separatorIndex);
  const fractionDigits = isInteger ? "" : text.slice(separatorIndex + 1);

  const isIntegerValid = /^\d*$/.test(integerText) || GROUPED_INTEGER.test(integerText);
  const repeatsDecimalSeparator = !isInteger && integerText.includes(text.charAt(separatorIndex));
  if (!isIntegerValid || repeatsDecimalSeparator || fractionDigits.includes(" ")) {
    return rejectInput("number_invalid_separators");
  }
  return acceptValue({
    integerDigits: integerText.replace(/\D/g, ""),
    fractionDigits,
    ambiguousSeparator,
  });
}

/** Returns the value times 10^`scale`. `fractionDigits` must have at most `scale` digits. */
export function convertToScaledInteger(
  { integerDigits, fractionDigits }: DecimalDigits,
  scale: number,
): number {
  return Number(integerDigits + fractionDigits.padEnd(scale, "0"));
}
