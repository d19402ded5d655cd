import type { ItemDraft, ItemUnit, PriceBasis } from "../entities";
import { MILLI_PER_UNIT } from "../limits";
import { parsePriceInput, parseQuantityInput } from "../number-input";
import { acceptValue, type ParseResult, rejectInput } from "../parse-result";
import { getThousandfoldUnit, normalizePriceBasis } from "../price-basis";
import { collapseWhitespace, parseItemName } from "../text";
import { findPriceToken, findQuantityToken, type PriceToken, type QuantityToken } from "./tokens";

/** Bullets, numbering and checkboxes at the start of a line, in any combination. */
const LIST_MARKERS =
  /^(?:\d{1,4}[.)] |\[[ xX]?\] ?|[•◦▪·‣☐☑☒✓✔✅]\ufe0f? ?|[-–—*+](?: |(?![\d.,])))+/;

type TypedLineParts = {
  nameText: string;
  quantity: QuantityToken | null;
  unit: ItemUnit;
  price: PriceToken | null;
  priceBasis: PriceBasis;
};

/** Returns null when the price is quoted in a unit that does not measure `unit`. */
function inferPriceBasis(pricedPer: PriceToken["pricedPer"], unit: ItemUnit): PriceBasis | null {
  if (pricedPer === null) return getThousandfoldUnit(unit) ? "total" : "per_unit";
  if (pricedPer === "total") return "total";
  if (pricedPer === unit || (pricedPer === "pcs" && unit === "pack")) return "per_unit";
  return pricedPer === getThousandfoldUnit(unit) ? "per_thousand" : null;
}

function splitQuantity(text: string, defaultUnit: ItemUnit): TypedLineParts {
  const quantity = findQuantityToken(text);
  return {
    nameText: quantity?.remainingText ?? text,
    quantity,
    unit: quantity ? (quantity.unit ?? "pcs") : defaultUnit,
    price: null,
    priceBasis: "per_unit",
  };
}

/** Text that is not understood stays in `nameText`. */
export function splitTypedLine(line: string): TypedLineParts {
  const text = collapseWhitespace(line).replace(LIST_MARKERS, "");
  const price = findPriceToken(text);
  if (price) {
    const { pricedPer } = price;
    const parts = splitQuantity(
      price.remainingText,
      pricedPer && pricedPer !== "total" ? pricedPer : "pcs",
    );
    const priceBasis = inferPriceBasis(pricedPer, parts.unit);
    if (priceBasis) return { ...parts, price, priceBasis };
  }
  return splitQuantity(text, "pcs");
}

export function parseTypedLine(line: string, decimalSeparator: string): ParseResult<ItemDraft> {
  const { nameText, quantity, unit, price, priceBasis } = splitTypedLine(line);
  const name = parseItemName(nameText);
  if (!name.ok) return name;
  const quantityMilli = parseQuantityInput(quantity?.numberText ?? "1", decimalSeparator);
  if (!quantityMilli.ok) return quantityMilli;
  if (price?.isAmbiguous) return rejectInput("price_ambiguous");
  const unitPrice = parsePriceInput(price?.numberText ?? "");
  if (!unitPrice.ok) return unitPrice;
  return acceptValue(
    normalizePriceBasis({
      name: name.value,
      quantityMilli: quantityMilli.value,
      unit,
      unitPrice: unitPrice.value,
      priceBasis,
    }),
  );
}

/** Takes the whole line as the name of an unpriced item of 1 pcs. */
export function parseLiteralLine(line: string): ParseResult<ItemDraft> {
  const name = parseItemName(line);
  if (!name.ok) return name;
  return acceptValue({
    name: name.value,
    quantityMilli: MILLI_PER_UNIT,
    unit: "pcs",
    unitPrice: null,
    priceBasis: "per_unit",
  });
}
