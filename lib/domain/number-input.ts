/** Converts between the text of numeric fields and stored integers. */
import { CURRENCY_MARKER_PATTERN } from "./currencies";
import { convertToScaledInteger, normalizeNumberText, splitDecimalText } from "./decimal-text";
import { MAX_BUDGET, MAX_QUANTITY_MILLI, MAX_UNIT_PRICE } from "./limits";
import { acceptValue, type InputErrorCode, type ParseResult, rejectInput } from "./parse-result";

const MONEY_SCALE = 2;
const QUANTITY_SCALE = 3;

const OUTER_CURRENCY_MARKER = new RegExp(
  `^${CURRENCY_MARKER_PATTERN} ?| ?${CURRENCY_MARKER_PATTERN}$`,
  "u",
);

/** Returns hundredths. Either a dot or a comma is the decimal separator, in every locale. */
export function parseMoneyInput(text: string): ParseResult<number> {
  const digits = splitDecimalText(normalizeNumberText(text).replace(OUTER_CURRENCY_MARKER, ""));
  if (!digits.ok) return digits;
  if (digits.value.ambiguousSeparator) return rejectInput("money_ambiguous");
  if (digits.value.fractionDigits.length > MONEY_SCALE)
    return rejectInput("money_too_many_decimals");
  const amount = convertToScaledInteger(digits.value, MONEY_SCALE);
  return Number.isSafeInteger(amount) ? acceptValue(amount) : rejectInput("money_too_large");
}

function parseOptionalMoney(
  text: string,
  maxAmount: number,
  limitError: InputErrorCode,
): ParseResult<number | null> {
  if (text.trim() === "") return acceptValue(null);
  const amount = parseMoneyInput(text);
  const exceedsLimit = amount.ok ? amount.value > maxAmount : amount.error === "money_too_large";
  return exceedsLimit ? rejectInput(limitError) : amount;
}

export function parsePriceInput(text: string): ParseResult<number | null> {
  return parseOptionalMoney(text, MAX_UNIT_PRICE, "price_too_large");
}

export function parseBudgetInput(text: string): ParseResult<number | null> {
  const budget = parseOptionalMoney(text, MAX_BUDGET, "budget_too_large");
  return budget.ok && budget.value === 0 ? rejectInput("number_not_positive") : budget;
}

/** Returns thousandths. `decimalSeparator` decides only text such as "1,250". */
export function parseQuantityInput(text: string, decimalSeparator: string): ParseResult<number> {
  const digits = splitDecimalText(normalizeNumberText(text));
  if (!digits.ok) return digits;
  const { ambiguousSeparator, fractionDigits } = digits.value;
  if (ambiguousSeparator && ambiguousSeparator !== normalizeNumberText(decimalSeparator)) {
    return rejectInput("quantity_ambiguous");
  }
  if (fractionDigits.length > QUANTITY_SCALE) return rejectInput("quantity_too_many_decimals");
  const quantityMilli = convertToScaledInteger(digits.value, QUANTITY_SCALE);
  if (quantityMilli === 0) return rejectInput("number_not_positive");
  if (quantityMilli > MAX_QUANTITY_MILLI) return rejectInput("quantity_too_large");
  return acceptValue(quantityMilli);
}

function splitScaledInteger(value: number, scale: number): [string, string] {
  const digits = String(value).padStart(scale + 1, "0");
  return [digits.slice(0, -scale), digits.slice(-scale)];
}

export function formatMoneyInput(amount: number | null, decimalSeparator: string): string {
  return amount === null ? "" : splitScaledInteger(amount, MONEY_SCALE).join(decimalSeparator);
}

export function formatQuantityInput(quantityMilli: number, decimalSeparator: string): string {
  const [integerDigits, paddedFraction] = splitScaledInteger(quantityMilli, QUANTITY_SCALE);
  const fractionDigits = paddedFraction.replace(/0+$/, "");
  return fractionDigits ? integerDigits + decimalSeparator + fractionDigits : integerDigits;
}
