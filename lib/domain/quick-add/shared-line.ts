/** Reads back the text that `buildShareText` writes. */
import { normalizeNumberText } from "../decimal-text";
import { ITEM_UNITS, type ItemDraft, type ItemUnit } from "../entities";
import { MAX_UNIT_PRICE } from "../limits";
import { parseMoneyInput, parseQuantityInput } from "../number-input";
import { acceptValue, type ParseResult, rejectInput } from "../parse-result";
import { getThousandfoldUnit, normalizePriceBasis } from "../price-basis";
import { parseItemName } from "../text";
import { calculateLineTotal, divideRoundingHalfUp, PRICE_DIVISORS } from "../totals";

/** SMS gateways and editors replace the em dash with a shorter one. */
const DASH = "\\s{1,3}[—–-]{1,2}\\s{1,3}";

const SHARED_ITEM_LINE = new RegExp(
  `^\\[[\\sxX]?\\]\\s(.{1,300})${DASH}(\\S+)\\s(${ITEM_UNITS.join("|")})(?:${DASH}([^—]+))?$`,
);

export function isSharedItemLine(line: string): boolean {
  return SHARED_ITEM_LINE.test(line);
}

const TOTAL_PREFIX = "Total: ";

/** "Total: €0.00", with or without a budget. */
const ZERO_TOTAL_LINE = /^Total: [^\d%]*0(?:[.,]00)?[^\d%]*(?: \(Budget: .+\))?$/;

/**
 * A shared list runs from the title above its first item line to its Total line. Removes those two.
 */
export function removeSharedTitleAndTotal(lines: string[]): string[] {
  const isEmptySharedList =
    lines.length === 2 && ZERO_TOTAL_LINE.test(normalizeNumberText(lines[1] ?? ""));
  if (isEmptySharedList) return [];

  const lastTotalIndex = lines.findLastIndex((line) => line.startsWith(TOTAL_PREFIX));
  let isInsideSharedList = false;
  return lines.filter((line, index) => {
    if (index > lastTotalIndex) return true;
    if (isSharedItemLine(line)) {
      isInsideSharedList = true;
      return true;
    }
    if (isInsideSharedList && line.startsWith(TOTAL_PREFIX)) {
      isInsideSharedList = false;
      return false;
    }
    const isTitle = !isInsideSharedList && isSharedItemLine(lines[index + 1] ?? "");
    return !isTitle;
  });
}

/** Accepts any locale's currency affix. "1,200" is thousands unless "," is `decimalSeparator`. */
function parseSharedAmount(text: string, decimalSeparator: string): ParseResult<number> {
  if (/[-−]/.test(text)) return rejectInput("number_negative");
  const numberText = /\d(?:.*\d)?/.exec(normalizeNumberText(text))?.[0] ?? text;
  const amount = parseMoneyInput(numberText);
  const isGroupedInteger =
    !amount.ok &&
    amount.error === "money_ambiguous" &&
    !numberText.includes(normalizeNumberText(decimalSeparator));
  return isGroupedInteger ? parseMoneyInput(numberText.replace(/\D/, "")) : amount;
}

/** Finds a price and basis within MAX_UNIT_PRICE that reproduce `lineTotal` exactly. */
function applyLineTotal(draft: ItemDraft, lineTotal: number): ParseResult<ItemDraft> {
  const derivePrice = (priceBasis: keyof typeof PRICE_DIVISORS): ItemDraft => ({
    ...draft,
    priceBasis,
    unitPrice: divideRoundingHalfUp(lineTotal * PRICE_DIVISORS[priceBasis], draft.quantityMilli),
  });
  const totalDraft = normalizePriceBasis<ItemDraft>({
    ...draft,
    unitPrice: lineTotal,
    priceBasis: "total",
  });
  const dividesEvenly = (lineTotal * PRICE_DIVISORS.per_unit) % draft.quantityMilli === 0;

  let candidates = [totalDraft, derivePrice("per_unit")];
  if (getThousandfoldUnit(draft.unit)) candidates.push(derivePrice("per_thousand"));
  else if (dividesEvenly) candidates = [derivePrice("per_unit"), totalDraft];

  const match = candidates.find(
    (candidate) =>
      (candidate.unitPrice ?? 0) <= MAX_UNIT_PRICE && calculateLineTotal(candidate) === lineTotal,
  );
  return match ? acceptValue(match) : rejectInput("price_too_large");
}

/** `line` must satisfy `isSharedItemLine`. */
export function parseSharedItemLine(
  line: string,
  decimalSeparator: string,
): ParseResult<ItemDraft> {
  const [, nameText = "", quantityText = "", unit, amountText] = SHARED_ITEM_LINE.exec(line) ?? [];
  const name = parseItemName(nameText);
  if (!name.ok) return name;
  const quantityMilli = parseQuantityInput(quantityText, decimalSeparator);
  if (!quantityMilli.ok) return quantityMilli;

  const draft: ItemDraft = {
    name: name.value,
    quantityMilli: quantityMilli.value,
    unit: unit as ItemUnit,
    unitPrice: null,
    priceBasis: "per_unit",
  };
  if (amountText === undefined) return acceptValue(draft);
  const lineTotal = parseSharedAmount(amountText, decimalSeparator);
  return lineTotal.ok ? applyLineTotal(draft, lineTotal.value) : lineTotal;
}
