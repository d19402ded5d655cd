import type { Item, ListDetail } from "./entities";
import type { MoneyFormat } from "./money-format";
import { formatQuantityInput } from "./number-input";
import { calculateLineTotal, sumLineTotals } from "./totals";

function buildItemLine(item: Item, money: MoneyFormat): string {
  const quantity = formatQuantityInput(item.quantityMilli, money.decimalSeparator);
  const price = item.unitPrice === null ? "" : ` — ${money.formatAmount(calculateLineTotal(item))}`;
  return `[${item.bought ? "x" : " "}] ${item.name} — ${quantity} ${item.unit}${price}`;
}

export function buildShareText({ list, items }: ListDetail, money: MoneyFormat): string {
  const orderedItems = [
    ...items.filter((item) => !item.bought),
    ...items.filter((item) => item.bought),
  ];
  const budget = list.budget === null ? "" : ` (Budget: ${money.formatAmount(list.budget)})`;
  return [
    list.name,
    ...orderedItems.map((item) => buildItemLine(item, money)),
    `Total: ${money.formatAmount(sumLineTotals(items))}${budget}`,
  ].join("\n");
}
