/** Flattens grouped data into the rows of a virtualized list. */
import { startOfDay } from "date-fns/startOfDay";
import { type Currency, getCurrency, searchCurrencies } from "./currencies";
import { ITEM_CATEGORIES, type Item } from "./entities";
import { formatDayName } from "./period-labels";
import type { Purchase } from "./spending";
import { sumLineTotals } from "./totals";

type Group<T> = { key: string; title: string; total?: number; values: T[] };

export type GroupedRow<T> =
  | { type: "heading"; key: string; title: string; total?: number }
  | { type: "value"; key: string; value: T; isFirst: boolean; isLast: boolean };

/** Empty groups are omitted. `getValueKey` must be unique across groups. */
function flattenGroups<T>(
  groups: Group<T>[],
  getValueKey: (value: T, groupKey: string) => string,
): GroupedRow<T>[] {
  return groups
    .filter(({ values }) => values.length > 0)
    .flatMap(({ values, ...heading }): GroupedRow<T>[] => [
      { type: "heading", ...heading },
      ...values.map(
        (value, index): GroupedRow<T> => ({
          type: "value",
          key: getValueKey(value, heading.key),
          value,
          isFirst: index === 0,
          isLast: index === values.length - 1,
        }),
      ),
    ]);
}

/** Keeps the order of `items` within each category. */
export function sortItemsByCategory(items: Item[]): Item[] {
  return ITEM_CATEGORIES.flatMap((category) => items.filter((item) => item.category === category));
}

export function buildItemRows(items: Item[]): GroupedRow<Item>[] {
  const buildGroup = (key: string, values: Item[]): Group<Item> => ({
    key,
    title: `${key} · ${values.length}`,
    total: sumLineTotals(values),
    values,
  });
  const itemsToBuy = items.filter((item) => !item.bought);
  const boughtItems = items.filter((item) => item.bought);
  return flattenGroups(
    [buildGroup("To buy", itemsToBuy), buildGroup("Bought", boughtItems)],
    (item) => item.id,
  );
}

export function buildPurchaseRows(purchases: Purchase[], today: Date): GroupedRow<Purchase>[] {
  const groups: Group<Purchase>[] = [];
  for (const purchase of purchases) {
    // Purchases are newest first, and a group's key is the ISO start of its day.
    const currentGroup = groups.at(-1);
    if (currentGroup && purchase.boughtAt >= currentGroup.key) {
      currentGroup.values.push(purchase);
    } else {
      const day = startOfDay(purchase.boughtAt);
      groups.push({
        key: day.toISOString(),
        title: formatDayName(day, today),
        total: purchase.dayTotal,
        values: [purchase],
      });
    }
  }
  return flattenGroups(groups, (purchase) => purchase.id);
}

export function buildCurrencyRows(
  searchText: string,
  suggestedCodes: string[],
): GroupedRow<Currency>[] {
  const matches = searchCurrencies(searchText);
  const groups = searchText.trim()
    ? [{ key: "results", title: "Results", values: matches }]
    : [
        {
          key: "suggested",
          title: "Suggested",
          values: [...new Set(suggestedCodes)].map(getCurrency),
        },
        { key: "all", title: "All currencies", values: matches },
      ];
  return flattenGroups(groups, (currency, groupKey) => `${groupKey}:${currency.code}`);
}
