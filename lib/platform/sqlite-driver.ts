import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";
import type { SqlDriver, SqlValue } from "@/lib/db/driver";

async function executeQuery(
  database: SQLiteDatabase,
  source: string,
  params: SqlValue[],
): Promise<unknown[][]> {
  const statement = await database.prepareAsync(source);
  try {
    const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
    return await result.getAllAsync();
  } finally {
    await statement.finalizeAsync();
  }
}

export function createExpoSqliteDriver(fileName: string): SqlDriver {
  return {
    async openConnection() {
      const database = await openDatabaseAsync(fileName);
      return {
        executeScript: (source) => database.execAsync(source),
        executeQuery: (source, params) => executeQuery(database, source, params),
        runTransaction: (task) => database.withTransactionAsync(task),
        close: () => database.closeAsync(),
      };
    },
    deleteFile: () => deleteDatabaseAsync(fileName),
  };
}
