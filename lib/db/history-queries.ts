/**
 * Derives remembered categories and prices from `items`, so deleting an item forgets it everywhere.
 */
import { and, eq, inArray, isNotNull, ne, type SQL, sql } from "drizzle-orm";
import { inferCategory } from "@/lib/domain/category-inference";
import type { ItemCategory } from "@/lib/domain/entities";
import type { ItemHistory, PaidPrice } from "@/lib/domain/quick-add/suggestions";
import { buildNameKey } from "@/lib/domain/text";
import type { QueryContext } from "./database";
import { items } from "./schema";
import { buildJsonTable } from "./sql-fragments";

type ItemRow = typeof items.$inferSelect;
type RowsByNameKey = Map<string, ItemRow>;

/**
 * For each name key, returns the matching row with the greatest `timestampColumn`, else the newest.
 */
async function getLatestRows(
  { db }: QueryContext,
  nameKeys: string[],
  timestampColumn: typeof items.boughtAt | typeof items.categoryPickedAt,
  condition?: SQL,
): Promise<RowsByNameKey> {
  const latestRowId = sql`select rowid from ${items}
    where ${and(eq(items.nameKey, sql`name_keys.value`), condition)}
    order by ${timestampColumn} desc, rowid desc limit 1`;
  const rows = await db
    .select()
    .from(items)
    .where(
      inArray(
        sql`rowid`,
        sql`(select (${latestRowId}) from ${buildJsonTable(nameKeys)} as name_keys)`,
      ),
    );
  return new Map(rows.map((row) => [row.nameKey, row]));
}

/** A category that the user picked outranks a newer automatic one. */
function getLastUsedRows(context: QueryContext, nameKeys: string[]): Promise<RowsByNameKey> {
  return getLatestRows(context, nameKeys, items.categoryPickedAt);
}

function getLastPaidRows(
  context: QueryContext,
  nameKeys: string[],
  condition?: SQL,
): Promise<RowsByNameKey> {
  return getLatestRows(
    context,
    nameKeys,
    items.boughtAt,
    and(isNotNull(items.boughtAt), isNotNull(items.unitPrice), condition),
  );
}

function convertToPaidPrice(row: ItemRow | undefined): PaidPrice | null {
  if (!row || row.unitPrice === null || row.boughtAt === null) return null;
  const { quantityMilli, unit, unitPrice, priceBasis, boughtAt } = row;
  return { quantityMilli, unit, unitPrice, priceBasis, boughtAt };
}

export async function getDefaultCategories(
  context: QueryContext,
  names: string[],
): Promise<ItemCategory[]> {
  const nameKeys = names.map(buildNameKey);
  const lastUsedRows = await getLastUsedRows(context, nameKeys);
  return nameKeys.map((nameKey) => lastUsedRows.get(nameKey)?.category ?? inferCategory(nameKey));
}

export async function getDefaultCategory(
  context: QueryContext,
  name: string,
): Promise<ItemCategory> {
  const [category = "other"] = await getDefaultCategories(context, [name]);
  return category;
}

export async function getLastPaidPrice(
  context: QueryContext,
  name: string,
  excludedItemId: string,
): Promise<PaidPrice | null> {
  const nameKey = buildNameKey(name);
  const lastPaidRows = await getLastPaidRows(context, [nameKey], ne(items.id, excludedItemId));
  return convertToPaidPrice(lastPaidRows.get(nameKey));
}

/** Keeps the order of `nameKeys`. */
export async function getItemHistories(
  context: QueryContext,
  nameKeys: string[],
): Promise<ItemHistory[]> {
  const lastUsedRows = await getLastUsedRows(context, nameKeys);
  const lastPaidRows = await getLastPaidRows(context, nameKeys);
  return nameKeys.flatMap((nameKey) => {
    const row = lastUsedRows.get(nameKey);
    if (!row) return [];
    const { name, quantityMilli, unit, category } = row;
    return [
      {
        name,
        quantityMilli,
        unit,
        category,
        lastPaidPrice: convertToPaidPrice(lastPaidRows.get(nameKey)),
      },
    ];
  });
}
