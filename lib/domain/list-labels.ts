import type { ListSummary, ListTotals } from "./entities";
import type { MoneyFormat } from "./money-format";
import type { BudgetStatus } from "./totals";

export function formatBoughtCount({ boughtItemCount, itemCount }: ListTotals): string {
  return `${boughtItemCount}/${itemCount} bought`;
}

/** "of €50.00", "Budget reached" or "€14.90 over". */
export function formatBudgetCaption(
  { budget, remainingBudget, isOverBudget }: BudgetStatus,
  money: MoneyFormat,
): string {
  if (!isOverBudget) return `of ${money.formatAmount(budget)}`;
  return remainingBudget === 0 ? "Budget reached" : `${money.formatAmount(-remainingBudget)} over`;
}

export function formatListDeletionMessage(
  { itemCount, spentTotal, status }: ListSummary,
  money: MoneyFormat,
): string {
  if (itemCount === 0) return "It has no items. This can't be undone.";
  const itemsClause =
    itemCount === 1 ? "Its 1 item goes with it" : `Its ${itemCount} items go with it`;
  if (spentTotal === 0) return `${itemsClause}. This can't be undone.`;
  const advice =
    status === "active"
      ? "Archive it to keep the history."
      : "Leave it archived to keep the history.";
  return `${itemsClause}, and ${money.formatAmount(spentTotal)} leaves your spending history. ${advice}`;
}
