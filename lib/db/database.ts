/** Owns the single connection and serializes access to it. */
import { Mutex } from "async-mutex";
import { DrizzleQueryError } from "drizzle-orm";
import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";
import { CorruptDatabaseError } from "@/lib/domain/repository";
import { openMigratedConnection } from "./connection";
import type { SqlConnection, SqlDriver } from "./driver";

export type DatabaseOptions = {
  driver: SqlDriver;
  migrations: string[];
  getCurrentTime: () => Date;
  generateId: () => string;
};

export type QueryContext = {
  connection: SqlConnection;
  db: SqliteRemoteDatabase;
  getTimestamp: () => string;
  generateId: () => string;
};

type Operation<T> = (context: QueryContext) => Promise<T>;

type Database = {
  /** Opens the connection if necessary, and holds the lock while `operation` runs. */
  runExclusive<T>(operation: Operation<T>): Promise<T>;
  runTransaction<T>(operation: Operation<T>): Promise<T>;
  close(): Promise<void>;
  deleteFile(): Promise<void>;
};

/** SQLite's messages for SQLITE_CORRUPT and SQLITE_NOTADB; expo-sqlite exposes no result code. */
const CORRUPTION_MESSAGE =
  /disk image is malformed|malformed database schema|file is not a database/;

/**
 * Drizzle's error message lists the bound values, which are user data, so only its cause is kept.
 */
function sanitizeError(error: unknown): unknown {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  const corruptionMessage = CORRUPTION_MESSAGE.exec(String(cause))?.[0];
  return corruptionMessage ? new CorruptDatabaseError(corruptionMessage) : cause;
}

async function openQueryContext({
  driver,
  migrations,
  getCurrentTime,
  generateId,
}: DatabaseOptions): Promise<QueryContext> {
  const connection = await openMigratedConnection(driver, migrations);
  // Queries take the first row by destructuring. Drizzle's `.get()` expects another result shape.
  const db = drizzle(async (source, params) => ({
    rows: await connection.executeQuery(source, params),
  }));
  return { connection, db, generateId, getTimestamp: () => getCurrentTime().toISOString() };
}

export function createDatabase(options: DatabaseOptions): Database {
  // Reads take the lock too: on one connection, any statement would join an open transaction.
  const mutex = new Mutex();
  let context: QueryContext | null = null;

  function runExclusive<T>(operation: Operation<T>): Promise<T> {
    return mutex.runExclusive(async () => {
      try {
        context ??= await openQueryContext(options);
        return await operation(context);
      } catch (error) {
        throw sanitizeError(error);
      }
    });
  }

  function runTransaction<T>(operation: Operation<T>): Promise<T> {
    return runExclusive(async (openContext) => {
      let result: T | undefined;
      await openContext.connection.runTransaction(async () => {
        result = await operation(openContext);
      });
      return result as T;
    });
  }

  async function closeConnection(): Promise<void> {
    const connection = context?.connection;
    context = null;
    await connection?.close();
  }

  return {
    runExclusive,
    runTransaction,
    close: () => mutex.runExclusive(closeConnection),
    deleteFile: () =>
      mutex.runExclusive(async () => {
        await closeConnection();
        await options.driver.deleteFile();
      }),
  };
}
