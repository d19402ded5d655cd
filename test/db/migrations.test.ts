import { readFileSync, truncateSync, writeFileSync } from "node:fs";
import { MIGRATIONS } from "@/lib/db/migrations";
import { CorruptDatabaseError, UnsupportedSchemaError } from "@/lib/domain/repository";
import { MILK, storeList } from "../support/builders";
import { readMigrationFiles } from "../support/node-repository";
import {
  createDatabaseWithProfile,
  createTemporaryDatabasePath,
  createTestDatabase,
} from "../support/test-database";

let path;

beforeEach(async () => {
  path = createTemporaryDatabasePath();
  const { repository } = await createDatabaseWithProfile({ path });
  await storeList(repository, { items: [MILK] });
  await repository.closeDatabase();
});

async function expectRefusalWithoutChange(migrations, expectedError) {
  const bytesBefore = readFileSync(path);
  await expect(createTestDatabase({ path, migrations }).repository.getProfile()).rejects.toThrow(
    expectedError,
  );
  expect(readFileSync(path).equals(bytesBefore)).toBe(true);
}

test("MIGRATIONS lists every generated file in order", () => {
  expect(MIGRATIONS).toEqual(readMigrationFiles());
});

test("a failed migration also rolls back the pending ones before it", async () => {
  await expectRefusalWithoutChange(
    [...MIGRATIONS, "DELETE FROM items", "INVALID SQL"],
    /syntax error/,
  );
});

test("a migration that orphans items is rolled back", async () => {
  await expectRefusalWithoutChange([...MIGRATIONS, "DELETE FROM lists"], /violation_count=1/);
});

test("a database from a newer version is left as it was", async () => {
  await expectRefusalWithoutChange(MIGRATIONS.slice(0, -1), UnsupportedSchemaError);
});

test("a file that is not a database is left as it was", async () => {
  writeFileSync(path, "x".repeat(8192));
  await expectRefusalWithoutChange(MIGRATIONS, CorruptDatabaseError);
});

test("a truncated file is left as it was", async () => {
  truncateSync(path, 8192);
  await expectRefusalWithoutChange(MIGRATIONS, CorruptDatabaseError);
});

test("a migration that rebuilds lists keeps the items", async () => {
  const rebuildLists = `
    CREATE TABLE rebuilt AS SELECT * FROM lists;
    DROP TABLE lists;
    ALTER TABLE rebuilt RENAME TO lists;
    CREATE UNIQUE INDEX lists_by_id ON lists (id);`;
  const { repository } = createTestDatabase({ path, migrations: [...MIGRATIONS, rebuildLists] });

  expect(await repository.getRecordCounts()).toEqual({ listCount: 1, itemCount: 1 });
});
