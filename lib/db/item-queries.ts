import { and, eq, max, sql } from "drizzle-orm";
import { isCategoryOutdated } from "@/lib/domain/category-inference";
import type { Item, ItemChanges, ItemInput } from "@/lib/domain/entities";
import { normalizePriceBasis } from "@/lib/domain/price-basis";
import { type BoughtDate, RecordNotFoundError } from "@/lib/domain/repository";
import { buildNameKey } from "@/lib/domain/text";
import type { QueryContext } from "./database";
import { getDefaultCategories, getDefaultCategory } from "./history-queries";
import { getItem, insertItems } from "./item-rows";
import { markListUpdated } from "./list-queries";
import { items } from "./schema";
import { buildJsonTable } from "./sql-fragments";

async function requireItem(context: QueryContext, itemId: string): Promise<Item> {
  const item = await getItem(context, itemId);
  if (!item) throw new RecordNotFoundError("items", itemId);
  return item;
}

async function getNextPosition({ db }: QueryContext, listId: string): Promise<number> {
  const [row] = await db
    .select({ lastPosition: max(items.position) })
    .from(items)
    .where(eq(items.listId, listId));
  return (row?.lastPosition ?? -1) + 1;
}

export async function addItems(
  context: QueryContext,
  listId: string,
  inputs: ItemInput[],
): Promise<Item[]> {
  await markListUpdated(context, listId);
  const firstPosition = await getNextPosition(context, listId);
  const defaultCategories = await getDefaultCategories(
    context,
    inputs.map((input) => input.name),
  );
  const timestamp = context.getTimestamp();
  const newItems = inputs.map(
    ({ pickedCategory, note = null, ...draft }, index): Item => ({
      ...normalizePriceBasis(draft),
      id: context.generateId(),
      listId,
      category: pickedCategory ?? defaultCategories[index] ?? "other",
      categoryPickedAt: pickedCategory ? timestamp : null,
      note,
      bought: false,
      boughtAt: null,
      position: firstPosition + index,
      createdAt: timestamp,
    }),
  );
  await insertItems(context, newItems);
  return newItems;
}

async function resolveCategory(
  context: QueryContext,
  item: Item,
  { name = item.name, pickedCategory }: ItemChanges,
): Promise<Pick<Item, "category" | "categoryPickedAt">> {
  if (pickedCategory) return { category: pickedCategory, categoryPickedAt: context.getTimestamp() };
  const category = isCategoryOutdated(item, name)
    ? await getDefaultCategory(context, name)
    : item.category;
  return { category, categoryPickedAt: item.categoryPickedAt };
}

function resolveBoughtState(
  context: QueryContext,
  item: Item,
  { bought = item.bought, boughtAt }: ItemChanges,
): Pick<Item, "bought" | "boughtAt"> {
  return {
    bought,
    boughtAt: bought ? (boughtAt ?? item.boughtAt ?? context.getTimestamp()) : null,
  };
}

export async function updateItem(
  context: QueryContext,
  itemId: string,
  changes: ItemChanges,
): Promise<void> {
  const item = await requireItem(context, itemId);
  const { pickedCategory: _pickedCategory, ...fields } = changes;
  const { id, listId, ...columns } = normalizePriceBasis<Item>({
    ...item,
    ...fields,
    ...(await resolveCategory(context, item, changes)),
    ...resolveBoughtState(context, item, changes),
  });
  await context.db
    .update(items)
    .set({ ...columns, nameKey: buildNameKey(columns.name) })
    .where(eq(items.id, id));
  await markListUpdated(context, listId);
}

/** Writes the target state, so a repeated call keeps `boughtAt`. */
export async function setItemBought(
  context: QueryContext,
  itemId: string,
  bought: boolean,
): Promise<Item> {
  const previousItem = await requireItem(context, itemId);
  // Setting only these columns spares SQLite from rewriting the other indexes.
  await context.db
    .update(items)
    .set(resolveBoughtState(context, previousItem, { bought }))
    .where(eq(items.id, itemId));
  await markListUpdated(context, previousItem.listId);
  return previousItem;
}

export async function setBoughtDates(
  context: QueryContext,
  listId: string,
  boughtDates: BoughtDate[],
): Promise<void> {
  await markListUpdated(context, listId);
  await context.db
    .update(items)
    .set({ boughtAt: sql`entry.value ->> 'boughtAt'` })
    .from(sql`${buildJsonTable(boughtDates)} as entry`)
    .where(and(eq(items.id, sql`entry.value ->> 'id'`), eq(items.bought, true)));
}

export async function deleteItem(context: QueryContext, itemId: string): Promise<Item> {
  const item = await requireItem(context, itemId);
  await context.db.delete(items).where(eq(items.id, itemId));
  await markListUpdated(context, item.listId);
  return item;
}

export async function restoreItem(context: QueryContext, item: Item): Promise<void> {
  await markListUpdated(context, item.listId);
  await insertItems(context, [item]);
}
