import type { ItemDraft } from "../entities";
import { MAX_PASTE_LENGTH, MAX_PASTE_LINE_COUNT } from "../limits";
import { acceptValue, type ParseResult, rejectInput } from "../parse-result";
import { collapseWhitespace, countCodePoints } from "../text";
import { isSharedItemLine, parseSharedItemLine, removeSharedTitleAndTotal } from "./shared-line";
import { parseTypedLine } from "./typed-line";

export const LINE_BREAK = /[\n\v\f\r\u0085\u2028\u2029]/;

/** Zero-width spaces and direction marks, which messaging apps add to copied text. */
const INVISIBLE_MARKS = /[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]/g;

/** The "> " of a quoted e-mail. */
const QUOTE_PREFIX = /^\s*(?:>+(?:\s|$))+/;

/** No longer line can hold a valid name; the bound keeps pattern matching cheap. */
const MAX_LINE_LENGTH = 300;

/**
 * Returns the non-empty lines that stand for items, or an error when `text` exceeds a paste limit.
 */
export function splitItemLines(text: string): ParseResult<string[]> {
  // A code point takes at most two UTF-16 units, so huge input is refused without being counted.
  if (text.length > 2 * MAX_PASTE_LENGTH || countCodePoints(text) > MAX_PASTE_LENGTH)
    return rejectInput("paste_too_long");
  const lines = removeSharedTitleAndTotal(
    text
      .split(LINE_BREAK)
      .map((line) => line.replace(INVISIBLE_MARKS, "").replace(QUOTE_PREFIX, "").trim())
      .filter((line) => line !== ""),
  );
  return lines.length > MAX_PASTE_LINE_COUNT
    ? rejectInput("paste_too_many_lines")
    : acceptValue(lines);
}

function parseItemLine(line: string, decimalSeparator: string): ParseResult<ItemDraft> {
  if (collapseWhitespace(line).length > MAX_LINE_LENGTH) return rejectInput("item_name_too_long");
  return isSharedItemLine(line)
    ? parseSharedItemLine(line, decimalSeparator)
    : parseTypedLine(line, decimalSeparator);
}

/** Returns one result per line of `splitItemLines`, or its error as the only result. */
export function parseItemLines(text: string, decimalSeparator: string): ParseResult<ItemDraft>[] {
  const lines = splitItemLines(text);
  return lines.ok ? lines.value.map((line) => parseItemLine(line, decimalSeparator)) : [lines];
}

export type PastedLine = { lineIndex: number; text: string; result: ParseResult<ItemDraft> };

/** Pairs each line with its result. Lines with an error come first, where the user sees them. */
export function buildPastedLines(text: string, decimalSeparator: string): PastedLine[] {
  const lines = splitItemLines(text);
  const pastedLines = (lines.ok ? lines.value : []).map((line, lineIndex) => ({
    lineIndex,
    text: line,
    result: parseItemLine(line, decimalSeparator),
  }));
  return [
    ...pastedLines.filter(({ result }) => !result.ok),
    ...pastedLines.filter(({ result }) => result.ok),
  ];
}
