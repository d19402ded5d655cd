import {
  and,
  asc,
  count,
  desc,
  eq,
  gte,
  inArray,
  lt,
  notInArray,
  type SQL,
  sql,
} from "drizzle-orm";
import { type ItemHistory, MAX_SUGGESTION_COUNT } from "@/lib/domain/quick-add/suggestions";
import { buildNameKey } from "@/lib/domain/text";
import type { QueryContext } from "./database";
import { getItemHistories } from "./history-queries";
import { items, lists } from "./schema";

const RECENT_LIST_COUNT = 12;
const LAST_CODE_POINT = "\u{10ffff}";

async function getMostFrequentHistories(
  context: QueryContext,
  condition: SQL | undefined,
): Promise<ItemHistory[]> {
  const rows = await context.db
    .select({ nameKey: items.nameKey })
    .from(items)
    .where(condition)
    .groupBy(items.nameKey)
    .orderBy(desc(count()), asc(items.nameKey))
    .limit(MAX_SUGGESTION_COUNT);
  return getItemHistories(
    context,
    rows.map((row) => row.nameKey),
  );
}

function buildNamePrefixCondition(searchKey: string): SQL | undefined {
  return and(gte(items.nameKey, searchKey), lt(items.nameKey, searchKey + LAST_CODE_POINT));
}

/**
 * A loose index scan: it seeks from one distinct name to the next instead of reading every item.
 */
function buildWordPrefixCondition(searchKey: string): SQL {
  return sql`${items.nameKey} in (
    with recursive names(distinct_key) as (
      select min(${items.nameKey}) from ${items}
      union all
      select (select min(${items.nameKey}) from ${items} where ${items.nameKey} > distinct_key)
      from names where distinct_key is not null
    )
    select distinct_key from names where instr(' ' || distinct_key, ' ' || ${searchKey}) > 0
  )`;
}

/** One letter matches the start of a name. Longer text matches the start of any of its words. */
export function searchItemHistory(
  context: QueryContext,
  searchText: string,
): Promise<ItemHistory[]> {
  const searchKey = buildNameKey(searchText);
  return getMostFrequentHistories(
    context,
    searchKey.length > 1
      ? buildWordPrefixCondition(searchKey)
      : buildNamePrefixCondition(searchKey),
  );
}

export function getFrequentItems(context: QueryContext, listId: string): Promise<ItemHistory[]> {
  const { db } = context;
  const recentListIds = db
    .select({ id: lists.id })
    .from(lists)
    .orderBy(desc(lists.createdAt))
    .limit(RECENT_LIST_COUNT);
  const nameKeysOnList = db
    .select({ nameKey: items.nameKey })
    .from(items)
    .where(eq(items.listId, listId));
  return getMostFrequentHistories(
    context,
    and(inArray(items.listId, recentListIds), notInArray(items.nameKey, nameKeysOnList)),
  );
}
