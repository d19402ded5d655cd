import { searchProducts } from "../dictionary/products";
import type { ItemCategory, ItemDraft, PriceBasis } from "../entities";
import { formatPriceBasis, formatQuantity } from "../item-labels";
import { MILLI_PER_UNIT } from "../limits";
import type { MoneyFormat } from "../money-format";
import { formatShortDate } from "../period-labels";
import { getThousandfoldUnit, type ItemQuantity } from "../price-basis";
import { buildNameKey, hasWordPrefix } from "../text";
import { splitTypedLine } from "./typed-line";

export const MAX_SUGGESTION_COUNT = 6;

export type PaidPrice = ItemQuantity & {
  unitPrice: number;
  priceBasis: PriceBasis;
  boughtAt: string;
};

/** What the stored items say about one name. */
export type ItemHistory = ItemQuantity & {
  name: string;
  category: ItemCategory;
  lastPaidPrice: PaidPrice | null;
};

export type Suggestion = {
  draft: ItemDraft;
  category: ItemCategory;
  source: "history" | "dictionary";
  lastPaidPrice: PaidPrice | null;
};

/** The text of the quick-add field and the draft that it parses to. */
export type TypedItem = { text: string; draft: ItemDraft };

const SINGLE_PIECE: ItemQuantity = { quantityMilli: MILLI_PER_UNIT, unit: "pcs" };

/** Typed values win. History supplies what was left out. */
function resolveQuantity(typed: TypedItem | null, history: ItemHistory | null): ItemQuantity {
  const remembered = history?.lastPaidPrice ?? history ?? SINGLE_PIECE;
  const isGramsOrMillilitres = getThousandfoldUnit(remembered.unit) !== null;
  const quantityToken = typed && splitTypedLine(typed.text).quantity;

  if (typed && quantityToken) {
    // A bare count is not a weight: "6 apples" is not 6 kg, and "2 cheddar" is not 2 g.
    const keepsTypedUnit =
      quantityToken.unit !== null || isGramsOrMillilitres || remembered.unit === "kg";
    return {
      quantityMilli: typed.draft.quantityMilli,
      unit: keepsTypedUnit ? typed.draft.unit : remembered.unit,
    };
  }
  const repeatsQuantity = isGramsOrMillilitres || history?.lastPaidPrice?.priceBasis === "total";
  return {
    quantityMilli: repeatsQuantity ? remembered.quantityMilli : MILLI_PER_UNIT,
    unit: remembered.unit,
  };
}

/** A remembered price holds only for its unit and, when it was a total, for its quantity. */
function isPriceApplicable(paidPrice: PaidPrice, { quantityMilli, unit }: ItemQuantity): boolean {
  return (
    paidPrice.unit === unit &&
    (paidPrice.priceBasis !== "total" || paidPrice.quantityMilli === quantityMilli)
  );
}

function buildDraft(name: string, typed: TypedItem | null, history: ItemHistory | null): ItemDraft {
  if (typed && typed.draft.unitPrice !== null) return { ...typed.draft, name };
  const quantity = resolveQuantity(typed, history);
  const paidPrice = history?.lastPaidPrice;
  if (paidPrice && isPriceApplicable(paidPrice, quantity)) {
    return { name, ...quantity, unitPrice: paidPrice.unitPrice, priceBasis: paidPrice.priceBasis };
  }
  return { name, ...quantity, unitPrice: null, priceBasis: "per_unit" };
}

/**
 * Returns `histories` in their order, then dictionary products. `typed` is null for an empty field.
 */
export function buildSuggestions(typed: TypedItem | null, histories: ItemHistory[]): Suggestion[] {
  // `histories` can still belong to the previous keystroke.
  const searchKey = buildNameKey(typed?.draft.name ?? "");
  const matches = histories.filter(({ name }) => hasWordPrefix(buildNameKey(name), searchKey));
  const historyKeys = new Set(matches.map(({ name }) => buildNameKey(name)));
  const products = (typed ? searchProducts(typed.draft.name) : [])
    .filter(({ nameKey }) => !historyKeys.has(nameKey))
    .slice(0, MAX_SUGGESTION_COUNT - matches.length);
  return [
    ...matches.map(
      (history): Suggestion => ({
        draft: buildDraft(history.name, typed, history),
        category: history.category,
        source: "history",
        lastPaidPrice: history.lastPaidPrice,
      }),
    ),
    ...products.map(
      ({ name, category }): Suggestion => ({
        draft: buildDraft(name, typed, null),
        category,
        source: "dictionary",
        lastPaidPrice: null,
      }),
    ),
  ];
}

/** "Last paid €2.80 per kg · 2 Jan". */
export function formatPaidPrice(paidPrice: PaidPrice, money: MoneyFormat, today: Date): string {
  const parts = ["Last paid", money.formatAmount(paidPrice.unitPrice)];
  if (paidPrice.priceBasis === "total") parts.push(`for ${formatQuantity(paidPrice, money)}`);
  else if (paidPrice.unit !== "pcs") parts.push(formatPriceBasis(paidPrice, money));
  const unbreakableDate = formatShortDate(new Date(paidPrice.boughtAt), today).replaceAll(
    " ",
    "\u00a0",
  );
  return `${parts.join(" ")} · ${unbreakableDate}`;
}
