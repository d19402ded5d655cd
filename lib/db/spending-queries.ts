import { and, desc, eq, gte, isNull, lt, type SQL, sql } from "drizzle-orm";
import { ITEM_CATEGORIES, type ItemCategory } from "@/lib/domain/entities";
import { containsDate, type DateRange, getDayRanges } from "@/lib/domain/periods";
import type { Page, PageCursor } from "@/lib/domain/repository";
import {
  type CategorySpending,
  getScopeTotals,
  type Purchase,
  type PurchaseFilter,
  type PurchaseScope,
  type SpendingSummary,
  type SpendingTotals,
  summarizeSpending,
} from "@/lib/domain/spending";
import type { QueryContext } from "./database";
import { buildCursorCondition, buildPage } from "./pagination";
import { items, lists } from "./schema";
import { buildJsonTable, lineTotalSum } from "./sql-fragments";

const PURCHASE_PAGE_SIZE = 50;

/**
 * Each (range, category) pair is one contiguous span of `purchases_by_category`, so nothing is
 * sorted.
 */
export async function getSpendingSummaries(
  { db }: QueryContext,
  ranges: DateRange[],
): Promise<SpendingSummary[]> {
  const rows = await db.values<
    [rangeIndex: number, category: ItemCategory, totalsJson: string | null]
  >(sql`
    select ranges.key, categories.value, (
      select json_object(
        'total', ${lineTotalSum},
        'purchaseCount', count(*),
        'unpricedItemCount', count(*) - count(${items.unitPrice})
      )
      from ${items}
      where ${items.category} = categories.value
        and ${items.boughtAt} >= ranges.value ->> 'start'
        and ${items.boughtAt} < ranges.value ->> 'end'
      having count(*) > 0
    )
    from ${buildJsonTable(ranges)} as ranges, ${buildJsonTable(ITEM_CATEGORIES)} as categories`);

  const categoriesByRange = ranges.map((): CategorySpending[] => []);
  for (const [rangeIndex, category, totalsJson] of rows) {
    if (totalsJson)
      categoriesByRange[rangeIndex]?.push({
        category,
        ...(JSON.parse(totalsJson) as SpendingTotals),
      });
  }
  return categoriesByRange.map(summarizeSpending);
}

function buildScopeCondition(scope: PurchaseScope): SQL | undefined {
  if (scope === "all") return undefined;
  return scope === "unpriced" ? isNull(items.unitPrice) : eq(items.category, scope);
}

export async function getPurchases(
  context: QueryContext,
  { range, scope }: PurchaseFilter,
  cursor: PageCursor | null,
): Promise<Page<Purchase>> {
  // With a single upper bound, SQLite seeks to the cursor instead of skipping the earlier pages.
  const upperBound =
    buildCursorCondition(items.boughtAt, items.id, cursor) ??
    lt(items.boughtAt, range.end.toISOString());
  const rows = await context.db
    .select({
      id: items.id,
      name: items.name,
      quantityMilli: items.quantityMilli,
      unit: items.unit,
      unitPrice: items.unitPrice,
      priceBasis: items.priceBasis,
      category: items.category,
      boughtAt: sql<string>`${items.boughtAt}`,
      listName: sql<string>`(select list.name from ${lists} as list where list.id = ${items.listId})`,
    })
    .from(items)
    .where(
      and(gte(items.boughtAt, range.start.toISOString()), upperBound, buildScopeCondition(scope)),
    )
    .orderBy(desc(items.boughtAt), desc(items.id))
    .limit(PURCHASE_PAGE_SIZE);

  const dayRanges = getDayRanges(rows.map((row) => new Date(row.boughtAt)));
  const daySummaries = await getSpendingSummaries(context, dayRanges);
  const dayTotals = daySummaries.map((summary) => getScopeTotals(summary, scope).total);
  const purchases = rows.map((row): Purchase => {
    const boughtAt = new Date(row.boughtAt);
    return {
      ...row,
      dayTotal: dayTotals[dayRanges.findIndex((day) => containsDate(day, boughtAt))] ?? 0,
    };
  });
  return buildPage(purchases, PURCHASE_PAGE_SIZE, (purchase) => purchase.boughtAt);
}
