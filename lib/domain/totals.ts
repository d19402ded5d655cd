import type { Item, ItemPricing, ListTotals } from "./entities";

/** Divisor that turns `quantityMilli × unitPrice` into hundredths. */
export const PRICE_DIVISORS = { per_unit: 1000, per_thousand: 1_000_000 } as const;

/** Exact for non-negative safe integers: the remainder is removed before the division. */
export function divideRoundingHalfUp(dividend: number, divisor: number): number {
  const remainder = dividend % divisor;
  const quotient = (dividend - remainder) / divisor;
  return remainder * 2 >= divisor ? quotient + 1 : quotient;
}

/** The largest product, 9,999,000 × 100,000,000, is a safe integer. */
export function calculateLineTotal({ quantityMilli, unitPrice, priceBasis }: ItemPricing): number {
  if (unitPrice === null) return 0;
  if (priceBasis === "total") return unitPrice;
  return divideRoundingHalfUp(quantityMilli * unitPrice, PRICE_DIVISORS[priceBasis]);
}

export function sumAmounts(amounts: number[]): number {
  return amounts.reduce((total, amount) => total + amount, 0);
}

export function sumLineTotals(items: ItemPricing[]): number {
  return sumAmounts(items.map(calculateLineTotal));
}

export function calculateListTotals(items: Item[]): ListTotals {
  const boughtItems = items.filter((item) => item.bought);
  return {
    itemCount: items.length,
    boughtItemCount: boughtItems.length,
    unpricedItemCount: items.filter((item) => item.unitPrice === null).length,
    plannedTotal: sumLineTotals(items),
    spentTotal: sumLineTotals(boughtItems),
  };
}

export type BudgetStatus = {
  budget: number;
  remainingBudget: number;
  /** True at or above 100% of the budget. */
  isOverBudget: boolean;
  /** Shares of the budget from 0 to 1, for drawing only. */
  plannedRatio: number;
  spentRatio: number;
};

export function calculateBudgetStatus({
  budget,
  plannedTotal,
  spentTotal,
}: {
  budget: number | null;
  plannedTotal: number;
  spentTotal: number;
}): BudgetStatus | null {
  if (budget === null) return null;
  return {
    budget,
    remainingBudget: budget - plannedTotal,
    isOverBudget: plannedTotal >= budget,
    plannedRatio: Math.min(plannedTotal / budget, 1),
    spentRatio: Math.min(spentTotal / budget, 1),
  };
}
