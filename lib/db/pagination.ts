/** Keyset pagination in descending (timestamp, id) order. */
import { type SQL, sql } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";
import type { Page, PageCursor } from "@/lib/domain/repository";

export function buildCursorCondition(
  timestampColumn: SQLiteColumn,
  idColumn: SQLiteColumn,
  cursor: PageCursor | null,
): SQL | undefined {
  return cursor
    ? sql`(${timestampColumn}, ${idColumn}) < (${cursor.timestamp}, ${cursor.id})`
    : undefined;
}

export function buildPage<T extends { id: string }>(
  rows: T[],
  pageSize: number,
  getTimestamp: (row: T) => string,
): Page<T> {
  const lastRow = rows[pageSize - 1];
  return {
    rows,
    nextCursor: lastRow ? { timestamp: getTimestamp(lastRow), id: lastRow.id } : null,
  };
}
