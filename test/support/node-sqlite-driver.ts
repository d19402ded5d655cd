import { rmSync } from "node:fs";
import { DatabaseSync } from "node:sqlite";
import type { SqlConnection, SqlDriver, SqlValue } from "@/lib/db/driver";

type NodeDriverOptions = {
  /** Binds whole numbers as integers, as Android does. iOS binds them as doubles. */
  bindsIntegers?: boolean;
  /** Called before every statement. Throwing makes the statement fail. */
  onStatement?: (source: string, params: SqlValue[]) => void;
};

function createConnection(
  database: DatabaseSync,
  { bindsIntegers, onStatement }: NodeDriverOptions,
): SqlConnection {
  async function executeScript(source: string): Promise<void> {
    onStatement?.(source, []);
    database.exec(source);
  }

  return {
    executeScript,
    async executeQuery(source, params) {
      onStatement?.(source, params);
      const statement = database.prepare(source);
      statement.setReturnArrays(true);
      const values = params.map((value) =>
        bindsIntegers && Number.isInteger(value) ? BigInt(value as number) : value,
      );
      return statement.all(...values) as unknown as unknown[][];
    },
    // The same steps as expo-sqlite's withTransactionAsync.
    async runTransaction(task) {
      await executeScript("BEGIN");
      try {
        await task();
        await executeScript("COMMIT");
      } catch (error) {
        if (database.isTransaction) database.exec("ROLLBACK");
        throw error;
      }
    },
    close: async () => database.close(),
  };
}

/** Like expo-sqlite, and unlike node:sqlite's default, it starts with foreign keys off. */
function openDatabase(path: string): DatabaseSync {
  return new DatabaseSync(path, { enableForeignKeyConstraints: false });
}

export function createFileDriver(path: string, options: NodeDriverOptions = {}): SqlDriver {
  return {
    openConnection: async () => createConnection(openDatabase(path), options),
    deleteFile: async () => rmSync(path),
  };
}

/** Its data outlives `close`, as a file's does. */
export function createInMemoryDriver(options: NodeDriverOptions = {}): SqlDriver {
  let database = openDatabase(":memory:");
  return {
    openConnection: async () => ({ ...createConnection(database, options), close: async () => {} }),
    async deleteFile() {
      database = openDatabase(":memory:");
    },
  };
}
