import type { ItemDraft, ItemUnit, PriceBasis } from "./entities";
import { MILLI_PER_UNIT } from "./limits";

export type ItemQuantity = Pick<ItemDraft, "quantityMilli" | "unit">;

/** Returns the unit in which a `per_thousand` price is quoted, or null when `unit` has none. */
export function getThousandfoldUnit(unit: ItemUnit): ItemUnit | null {
  if (unit === "g") return "kg";
  if (unit === "ml") return "l";
  return null;
}

export function getPriceBasisOptions({ quantityMilli, unit }: ItemQuantity): PriceBasis[] {
  const options: PriceBasis[] = getThousandfoldUnit(unit)
    ? ["per_thousand", "total", "per_unit"]
    : ["per_unit", "total"];
  return options.filter((option) => option !== "total" || quantityMilli !== MILLI_PER_UNIT);
}

/** An unpriced item and a `total` at quantity 1 are stored as `per_unit`. */
export function normalizePriceBasis<T extends ItemDraft>(draft: T): T {
  const isSingleTotal = draft.priceBasis === "total" && draft.quantityMilli === MILLI_PER_UNIT;
  return draft.unitPrice === null || isSingleTotal ? { ...draft, priceBasis: "per_unit" } : draft;
}

/**
 * Returns the basis that a form would save, or null when it must ask.
 * `pickedBasis` is the option selected in this form; `savedItem` is the item being edited.
 */
export function resolvePriceBasis(
  quantity: ItemQuantity,
  pickedBasis: PriceBasis | null,
  savedItem: ItemDraft | null,
): PriceBasis | null {
  const options = getPriceBasisOptions(quantity);
  if (options.length === 1) return "per_unit";
  if (pickedBasis && options.includes(pickedBasis)) return pickedBasis;

  const defaultBasis = options.includes("per_thousand") ? null : "per_unit";
  if (!savedItem || savedItem.unitPrice === null) return defaultBasis;
  if (savedItem.priceBasis === "total" && savedItem.quantityMilli !== quantity.quantityMilli)
    return null;
  if (defaultBasis === null && savedItem.unit !== quantity.unit) return null;
  return options.includes(savedItem.priceBasis) ? savedItem.priceBasis : defaultBasis;
}

/** Returns the second most likely reading of a quick-add price, or null when there is none. */
export function getAlternativePriceBasis(draft: ItemDraft): PriceBasis | null {
  if (draft.unitPrice === null) return null;
  return getPriceBasisOptions(draft).find((option) => option !== draft.priceBasis) ?? null;
}
