import { randomUUID } from "node:crypto";
import { globSync, readFileSync } from "node:fs";
import { createRepository } from "@/lib/db/create-repository";
import type { DatabaseOptions } from "@/lib/db/database";
import type { SqlDriver } from "@/lib/db/driver";
import type { Repository } from "@/lib/domain/repository";
import { createInMemoryDriver } from "./node-sqlite-driver";

/** Returns the same text as MIGRATIONS, without the Babel plugin that inlines it. */
export function readMigrationFiles(): string[] {
  return globSync("drizzle/*.sql")
    .sort()
    .map((path) => readFileSync(path, "utf8"));
}

export function createNodeRepository(
  driver: SqlDriver,
  options?: Partial<DatabaseOptions>,
): Repository {
  return createRepository({
    driver,
    migrations: readMigrationFiles(),
    getCurrentTime: () => new Date(),
    generateId: randomUUID,
    ...options,
  });
}

export function createInMemoryRepository(options?: Partial<DatabaseOptions>): Repository {
  return createNodeRepository(createInMemoryDriver(), options);
}
