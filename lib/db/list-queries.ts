import { and, count, desc, eq, getTableColumns, inArray, sql } from "drizzle-orm";
import type {
  ListChanges,
  ListDetail,
  ListInput,
  ListStatus,
  ListSummary,
  ShoppingList,
} from "@/lib/domain/entities";
import { type Page, type PageCursor, RecordNotFoundError } from "@/lib/domain/repository";
import { buildCopyName } from "@/lib/domain/text";
import type { QueryContext } from "./database";
import { getListItems, insertItems } from "./item-rows";
import { buildCursorCondition, buildPage } from "./pagination";
import { requireProfile } from "./profile-queries";
import { items, lists } from "./schema";
import { boughtLineTotalSum, lineTotalSum } from "./sql-fragments";

const LIST_PAGE_SIZE = 15;

export async function hasLists({ db }: QueryContext): Promise<boolean> {
  const rows = await db.select({ id: lists.id }).from(lists).limit(1);
  return rows.length > 0;
}

export async function getListSummaries(
  { db }: QueryContext,
  status: ListStatus,
  cursor: PageCursor | null,
): Promise<Page<ListSummary>> {
  const newestFirst = [desc(lists.createdAt), desc(lists.id)];
  const pageListIds = db
    .select({ id: lists.id })
    .from(lists)
    .where(and(eq(lists.status, status), buildCursorCondition(lists.createdAt, lists.id, cursor)))
    .orderBy(...newestFirst)
    .limit(LIST_PAGE_SIZE);
  const rows = await db
    .select({
      ...getTableColumns(lists),
      itemCount: count(items.listId),
      boughtItemCount: sql<number>`coalesce(sum(${items.bought}), 0)`,
      unpricedItemCount: sql<number>`${count(items.listId)} - ${count(items.unitPrice)}`,
      plannedTotal: lineTotalSum,
      spentTotal: boughtLineTotalSum,
    })
    .from(lists)
    .leftJoin(items, eq(items.listId, lists.id))
    .where(inArray(lists.id, pageListIds))
    .groupBy(lists.id)
    .orderBy(...newestFirst);
  return buildPage(rows, LIST_PAGE_SIZE, (row) => row.createdAt);
}

export async function getList({ db }: QueryContext, listId: string): Promise<ShoppingList | null> {
  const [list] = await db.select().from(lists).where(eq(lists.id, listId));
  return list ?? null;
}

async function requireList(context: QueryContext, listId: string): Promise<ShoppingList> {
  const list = await getList(context, listId);
  if (!list) throw new RecordNotFoundError("lists", listId);
  return list;
}

export async function getListDetail(
  context: QueryContext,
  listId: string,
): Promise<ListDetail | null> {
  const list = await getList(context, listId);
  return list && { list, items: await getListItems(context, listId) };
}

export async function createList(context: QueryContext, input: ListInput): Promise<ShoppingList> {
  // Every other insert needs a list, so this check stops all writes queued behind Delete Account.
  await requireProfile(context);
  const timestamp = context.getTimestamp();
  const list: ShoppingList = {
    ...input,
    id: context.generateId(),
    status: "active",
    createdAt: timestamp,
    updatedAt: timestamp,
  };
  await context.db.insert(lists).values(list);
  return list;
}

export async function updateList(
  context: QueryContext,
  listId: string,
  changes: ListChanges,
): Promise<void> {
  const updatedRows = await context.db
    .update(lists)
    .set({ ...changes, updatedAt: context.getTimestamp() })
    .where(eq(lists.id, listId))
    .returning({ id: lists.id });
  if (updatedRows.length === 0) throw new RecordNotFoundError("lists", listId);
}

/** Sets `updatedAt`. Throws RecordNotFoundError when the list does not exist. */
export function markListUpdated(context: QueryContext, listId: string): Promise<void> {
  return updateList(context, listId, {});
}

async function copyList(
  context: QueryContext,
  source: ShoppingList,
  name: string,
): Promise<ShoppingList> {
  const copy = await createList(context, { ...source, name });
  const sourceItems = await getListItems(context, source.id);
  await insertItems(
    context,
    sourceItems.map((item, position) => ({
      ...item,
      id: context.generateId(),
      listId: copy.id,
      bought: false,
      boughtAt: null,
      position,
      createdAt: copy.createdAt,
    })),
  );
  return copy;
}

export async function duplicateList(context: QueryContext, listId: string): Promise<ShoppingList> {
  const source = await requireList(context, listId);
  return copyList(context, source, buildCopyName(source.name));
}

export async function archiveAndCopyList(
  context: QueryContext,
  listId: string,
): Promise<ShoppingList> {
  const source = await requireList(context, listId);
  await updateList(context, listId, { status: "archived" });
  return copyList(context, source, source.name);
}

export async function deleteList({ db }: QueryContext, listId: string): Promise<void> {
  await db.delete(lists).where(eq(lists.id, listId));
}
