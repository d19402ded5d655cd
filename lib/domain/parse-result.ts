import {
  MAX_ITEM_NAME_LENGTH,
  MAX_ITEM_NOTE_LENGTH,
  MAX_LIST_NAME_LENGTH,
  MAX_LIST_NOTE_LENGTH,
} from "./limits";

export const INPUT_ERROR_MESSAGES = {
  name_empty: "Enter a name",
  list_name_too_long: `Keep the name to ${MAX_LIST_NAME_LENGTH} characters`,
  item_name_too_long: `Keep the name to ${MAX_ITEM_NAME_LENGTH} characters`,
  list_note_too_long: `Keep the note to ${MAX_LIST_NOTE_LENGTH} characters`,
  item_note_too_long: `Keep the note to ${MAX_ITEM_NOTE_LENGTH} characters`,
  number_empty: "Enter a number",
  number_negative: "Can't be negative",
  number_not_positive: "Must be more than 0",
  number_invalid_character: "Use only digits and a decimal point or comma",
  number_invalid_separators: "A dot, comma or space is in the wrong place",
  money_too_many_decimals: "Use at most 2 decimals",
  money_ambiguous: "Use at most 2 decimals. For a thousand, leave the separator out",
  money_too_large: "That amount is too large",
  price_ambiguous: "Those numbers could be one price. Join them, or put @ before the price",
  price_too_large: "A price can be at most 1,000,000.00",
  budget_too_large: "A budget can be at most 1,000,000,000.00",
  quantity_too_many_decimals: "Use at most 3 decimals. The smallest quantity is 0.001",
  quantity_ambiguous:
    "That could be a decimal or thousands. Leave the separator out, or swap dot and comma",
  quantity_too_large: "A quantity can be at most 9999",
  price_basis_required: "Choose what this price is for",
  date_in_future: "That date is in the future. Pick today or earlier",
  paste_too_many_lines: "That's more than 1,000 lines. Paste it in smaller parts",
  paste_too_long: "That's more than 200,000 characters. Paste it in smaller parts",
} as const;

export type InputErrorCode = keyof typeof INPUT_ERROR_MESSAGES;

export type ParseResult<T> = { ok: true; value: T } | { ok: false; error: InputErrorCode };

export function acceptValue<T>(value: T): ParseResult<T> {
  return { ok: true, value };
}

export function rejectInput(error: InputErrorCode): ParseResult<never> {
  return { ok: false, error };
}
