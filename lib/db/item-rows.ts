/** Reads and inserts whole rows of `items`. */
import { asc, eq, getTableColumns, sql } from "drizzle-orm";
import type { Item } from "@/lib/domain/entities";
import { buildNameKey } from "@/lib/domain/text";
import type { QueryContext } from "./database";
import { items } from "./schema";
import { buildJsonTable } from "./sql-fragments";

const { nameKey: _nameKey, ...itemColumns } = getTableColumns(items);

export async function getItem({ db }: QueryContext, itemId: string): Promise<Item | null> {
  const [item] = await db.select(itemColumns).from(items).where(eq(items.id, itemId));
  return item ?? null;
}

/** `createdAt` orders a restored item before a newer one that took its position. */
export async function getListItems({ db }: QueryContext, listId: string): Promise<Item[]> {
  return db
    .select(itemColumns)
    .from(items)
    .where(eq(items.listId, listId))
    .orderBy(asc(items.position), asc(items.createdAt));
}

export async function insertItems({ db }: QueryContext, newItems: Item[]): Promise<void> {
  const rows = newItems.map((item) => ({ ...item, nameKey: buildNameKey(item.name) }));
  const fields = Object.keys(getTableColumns(items)).map(
    (fieldName) => sql`value ->> ${fieldName}`,
  );
  await db
    .insert(items)
    .select(sql`select ${sql.join(fields, sql`, `)} from ${buildJsonTable(rows)}`);
}
