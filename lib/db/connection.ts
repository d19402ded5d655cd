import { UnsupportedSchemaError } from "@/lib/domain/repository";
import type { SqlConnection, SqlDriver } from "./driver";

/** An upper bound, sized to hold the index pages that a year of spending reads. */
const PAGE_CACHE_KIB = 32_000;

/** Cascades deletes, and overwrites deleted rows with zeros. Has no effect inside a transaction. */
export function setDeletionPragmas(connection: SqlConnection, state: "ON" | "OFF"): Promise<void> {
  return connection.executeScript(
    `PRAGMA foreign_keys = ${state}; PRAGMA secure_delete = ${state};`,
  );
}

/** Applies every pending migration in one transaction, so a failure leaves the file as it was. */
async function applyPendingMigrations(
  connection: SqlConnection,
  migrations: string[],
): Promise<void> {
  const [versionRow] = await connection.executeQuery("PRAGMA user_version", []);
  const userVersion = Number(versionRow?.[0]);
  if (userVersion > migrations.length)
    throw new UnsupportedSchemaError(userVersion, migrations.length);
  if (userVersion === migrations.length) return;

  // With foreign keys on, a migration that rebuilds `lists` would cascade to `items`.
  await connection.executeScript("PRAGMA foreign_keys = OFF; PRAGMA secure_delete = ON;");
  await connection.runTransaction(async () => {
    for (const migration of migrations.slice(userVersion))
      await connection.executeScript(migration);
    const violations = await connection.executeQuery("PRAGMA foreign_key_check", []);
    if (violations.length > 0)
      throw new Error(`Migration violates foreign keys: violation_count=${violations.length}`);
    await connection.executeScript(`PRAGMA user_version = ${migrations.length}`);
  });
}

export async function openMigratedConnection(
  driver: SqlDriver,
  migrations: string[],
): Promise<SqlConnection> {
  const connection = await driver.openConnection();
  try {
    await applyPendingMigrations(connection, migrations);
    await setDeletionPragmas(connection, "ON");
    await connection.executeScript(`PRAGMA cache_size = -${PAGE_CACHE_KIB}`);
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}
