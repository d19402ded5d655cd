import type { ItemCategory, ItemDraft, ItemPricing, ItemUnit, PriceBasis } from "./entities";
import type { MoneyFormat } from "./money-format";
import { formatQuantityInput } from "./number-input";
import { getThousandfoldUnit, type ItemQuantity } from "./price-basis";
import { calculateLineTotal } from "./totals";

type PricedQuantity = Omit<ItemDraft, "name">;

export const CATEGORY_LABELS: Record<ItemCategory, string> = {
  produce: "Produce",
  dairy: "Dairy",
  meat: "Meat",
  bakery: "Bakery",
  household: "Household",
  personal: "Personal",
  drinks: "Drinks",
  other: "Other",
};

/** Litres are shown as "L", because Geist's "l" reads as "I". */
export function formatUnit(unit: ItemUnit): string {
  return unit === "l" ? "L" : unit;
}

function formatPricedUnit(unit: ItemUnit, priceBasis: PriceBasis): string {
  return formatUnit(priceBasis === "per_thousand" ? (getThousandfoldUnit(unit) ?? unit) : unit);
}

export function formatQuantity({ quantityMilli, unit }: ItemQuantity, money: MoneyFormat): string {
  return `${formatQuantityInput(quantityMilli, money.decimalSeparator)} ${formatUnit(unit)}`;
}

/** "2 pcs × €1.20", "350 g × €12.90/kg", "3 pcs for €1.00" or "1 pcs". */
export function formatQuantityAndPrice(item: PricedQuantity, money: MoneyFormat): string {
  const quantity = formatQuantity(item, money);
  if (item.unitPrice === null) return quantity;
  const price = money.formatAmount(item.unitPrice);
  if (item.priceBasis === "total") return `${quantity} for ${price}`;
  if (item.priceBasis === "per_unit") return `${quantity} × ${price}`;
  return `${quantity} × ${price}/${formatPricedUnit(item.unit, item.priceBasis)}`;
}

/** "each", "per kg" or "for all 350 g". */
export function formatPriceBasis(
  item: ItemQuantity & { priceBasis: PriceBasis },
  money: MoneyFormat,
): string {
  if (item.priceBasis === "total") return `for all ${formatQuantity(item, money)}`;
  return item.unit === "pcs" ? "each" : `per ${formatPricedUnit(item.unit, item.priceBasis)}`;
}

/** Returns undefined for an unpriced item. */
export function formatLineTotal(item: ItemPricing, money: MoneyFormat): string | undefined {
  return item.unitPrice === null ? undefined : money.formatAmount(calculateLineTotal(item));
}
