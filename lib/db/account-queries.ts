import type { RecordCounts } from "@/lib/domain/repository";
import { setDeletionPragmas } from "./connection";
import type { QueryContext } from "./database";
import { items, lists, profile } from "./schema";

export async function getRecordCounts({ db }: QueryContext): Promise<RecordCounts> {
  return { listCount: await db.$count(lists), itemCount: await db.$count(items) };
}

/**
 * With `foreign_keys` and `secure_delete` off, SQLite frees whole tables without journaling their
 * pages, so the transaction is quick and fits on a nearly full disk.
 */
export async function deleteAccountData({ db, connection }: QueryContext): Promise<void> {
  try {
    await setDeletionPragmas(connection, "OFF");
    await connection.runTransaction(async () => {
      await db.delete(items);
      await db.delete(lists);
      await db.delete(profile);
    });
  } finally {
    await setDeletionPragmas(connection, "ON");
  }
}

/** Rebuilds the file from its live rows, which drops the content of every freed page. */
export function vacuumDatabase({ connection }: QueryContext): Promise<void> {
  return connection.executeScript("VACUUM");
}
