import {
  MAX_ITEM_NAME_LENGTH,
  MAX_ITEM_NOTE_LENGTH,
  MAX_LIST_NAME_LENGTH,
  MAX_LIST_NOTE_LENGTH,
} from "./limits";
import { acceptValue, type InputErrorCode, type ParseResult, rejectInput } from "./parse-result";

const COPY_SUFFIX = " (copy)";

/** Letters and quotes that Unicode decomposition does not reduce to their plain form. */
const FOLDED_CHARACTERS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  ς: "σ",
  "’": "'",
};

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Replaces each run of white space and control characters with one space, and trims. */
export function collapseWhitespace(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, " ").trim();
}

/** Returns the case- and accent-insensitive key by which names are compared. */
export function buildNameKey(name: string): string {
  return collapseWhitespace(name)
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[^ -~]/g, (character) => FOLDED_CHARACTERS[character] ?? character);
}

/** Whether a word of `nameKey` starts with `searchKey`. Both are results of `buildNameKey`. */
export function hasWordPrefix(nameKey: string, searchKey: string): boolean {
  return ` ${nameKey}`.includes(` ${searchKey}`);
}

/** Cuts between code points, so a surrogate pair stays whole. */
export function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join("");
}

export function buildCopyName(listName: string): string {
  return truncateText(listName, MAX_LIST_NAME_LENGTH - COPY_SUFFIX.length).trimEnd() + COPY_SUFFIX;
}

export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? "" : "s"}`;
}

/** Joins the parts that are present. */
export function joinParts(
  parts: (string | false | null | undefined)[],
  separator: " · " | ", ",
): string {
  return parts.filter(Boolean).join(separator);
}

function parseName(
  text: string,
  maxLength: number,
  lengthError: InputErrorCode,
): ParseResult<string> {
  const name = text.replace(/[\p{Cc}\u2028\u2029]+/gu, " ").trim();
  if (/^[\s\p{Cf}]*$/u.test(name)) return rejectInput("name_empty");
  return countCodePoints(name) > maxLength ? rejectInput(lengthError) : acceptValue(name);
}

function parseNote(
  text: string,
  maxLength: number,
  lengthError: InputErrorCode,
): ParseResult<string | null> {
  // SQLite's native bindings truncate a string at U+0000.
  const note = text.replaceAll("\0", " ").trim();
  return countCodePoints(note) > maxLength ? rejectInput(lengthError) : acceptValue(note || null);
}

export function parseListName(text: string): ParseResult<string> {
  return parseName(text, MAX_LIST_NAME_LENGTH, "list_name_too_long");
}

export function parseItemName(text: string): ParseResult<string> {
  return parseName(text, MAX_ITEM_NAME_LENGTH, "item_name_too_long");
}

export function parseListNote(text: string): ParseResult<string | null> {
  return parseNote(text, MAX_LIST_NOTE_LENGTH, "list_note_too_long");
}

export function parseItemNote(text: string): ParseResult<string | null> {
  return parseNote(text, MAX_ITEM_NOTE_LENGTH, "item_note_too_long");
}
