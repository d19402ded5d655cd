import { ITEM_CATEGORIES, type ItemCategory, type ItemDraft } from "./entities";
import type { DateRange } from "./periods";
import { sumAmounts } from "./totals";

export type SpendingTotals = { total: number; purchaseCount: number; unpricedItemCount: number };

export type CategorySpending = SpendingTotals & { category: ItemCategory };

/** `categories` holds the categories with a purchase, largest total first. */
export type SpendingSummary = SpendingTotals & { categories: CategorySpending[] };

export const PURCHASE_SCOPES = ["all", "unpriced", ...ITEM_CATEGORIES] as const;
export type PurchaseScope = (typeof PURCHASE_SCOPES)[number];

export type PurchaseFilter = { range: DateRange; scope: PurchaseScope };

export type Purchase = ItemDraft & {
  id: string;
  category: ItemCategory;
  boughtAt: string;
  listName: string;
  /** Total of the purchase's whole local day within the filter, across page boundaries. */
  dayTotal: number;
};

function sumSpendingTotals(rows: SpendingTotals[]): SpendingTotals {
  return {
    total: sumAmounts(rows.map((row) => row.total)),
    purchaseCount: sumAmounts(rows.map((row) => row.purchaseCount)),
    unpricedItemCount: sumAmounts(rows.map((row) => row.unpricedItemCount)),
  };
}

/** Merges `rows`, in which a category may occur several times. */
export function summarizeSpending(rows: CategorySpending[]): SpendingSummary {
  const categories = ITEM_CATEGORIES.flatMap((category) => {
    const categoryRows = rows.filter((row) => row.category === category);
    return categoryRows.length > 0 ? [{ category, ...sumSpendingTotals(categoryRows) }] : [];
  }).sort((left, right) => right.total - left.total);
  return { ...sumSpendingTotals(categories), categories };
}

export function getScopeTotals(summary: SpendingSummary, scope: PurchaseScope): SpendingTotals {
  if (scope === "all") return summary;
  const { unpricedItemCount, categories } = summary;
  if (scope === "unpriced")
    return { total: 0, purchaseCount: unpricedItemCount, unpricedItemCount };
  return sumSpendingTotals(categories.filter(({ category }) => category === scope));
}

/** Largest-remainder method: the results add up to 100, or are all 0 when every amount is 0. */
export function calculatePercentages(amounts: number[]): number[] {
  // BigInt, because `amount × 100` can exceed the safe integer range.
  const total = BigInt(sumAmounts(amounts));
  if (total === 0n) return amounts.map(() => 0);
  const shares = amounts.map((amount) => ({
    percentage: Number((BigInt(amount) * 100n) / total),
    remainder: Number((BigInt(amount) * 100n) % total),
  }));
  const missingPoints = 100 - sumAmounts(shares.map((share) => share.percentage));
  const roundedUpShares = [...shares]
    .sort((left, right) => right.remainder - left.remainder)
    .slice(0, missingPoints);
  return shares.map((share) => share.percentage + (roundedUpShares.includes(share) ? 1 : 0));
}
