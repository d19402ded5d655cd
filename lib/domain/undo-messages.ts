import { isSameDay } from "date-fns/isSameDay";
import type { Item } from "./entities";
import type { MoneyFormat } from "./money-format";
import { calculateLineTotal } from "./totals";

function formatSpendingChange(item: Item, money: MoneyFormat): string {
  const amount = item.bought ? calculateLineTotal(item) : 0;
  return amount > 0 ? ` · ${money.formatAmount(amount)} removed from Spending` : "";
}

export function formatDeletedMessage(deletedItem: Item, money: MoneyFormat): string {
  return `${deletedItem.name} deleted${formatSpendingChange(deletedItem, money)}`;
}

/** Names the amount only for a purchase from an earlier day than `now`. */
export function formatUnboughtMessage(previousItem: Item, money: MoneyFormat, now: Date): string {
  const isEarlierPurchase = !isSameDay(previousItem.boughtAt ?? now, now);
  return `${previousItem.name} unticked${isEarlierPurchase ? formatSpendingChange(previousItem, money) : ""}`;
}
