import { readdirSync, readFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { runStartup } from "@/hooks/startup";
import { buildDraft, buildListInput, MILK, storeList } from "../support/builders";
import {
  createDatabaseWithProfile,
  createTemporaryDatabasePath,
  dumpTables,
} from "../support/test-database";

const FAILING_STATEMENTS = [
  /foreign_keys = OFF/,
  /^BEGIN/,
  /delete from "items"/,
  /delete from "lists"/,
  /delete from "profile"/,
  /^COMMIT/,
];

let path;
let database;
let repository;
let detail;

beforeEach(async () => {
  path = createTemporaryDatabasePath();
  database = await createDatabaseWithProfile({ path });
  repository = database.repository;
  await repository.updateProfile({ currencyCode: "ZQX" });
  detail = await storeList(repository, {
    name: "MARKER list",
    note: "MARKER list note",
    items: Array.from({ length: 300 }, (_, index) =>
      buildDraft(`MARKER ${index}`, { note: "MARKER item note" }),
    ),
  });
});

function countInDirectory(pattern) {
  const fileContents = readdirSync(dirname(path)).map((name) =>
    readFileSync(join(dirname(path), name), "latin1"),
  );
  return fileContents.join("").match(pattern)?.length ?? 0;
}

async function readDeletionPragmas() {
  return [
    ...(await database.queryColumn("PRAGMA foreign_keys")),
    ...(await database.queryColumn("PRAGMA secure_delete")),
  ];
}

test("no marker is left in any file, even when the app restarts right after the commit", async () => {
  const markers = /MARKER|marker|ZQX/g;
  await repository.duplicateList(detail.list.id);
  expect(countInDirectory(markers)).toBeGreaterThan(1200);

  await repository.deleteAccountData();
  await repository.closeDatabase();
  await runStartup({
    repository,
    preferences: { clearPreferences: jest.fn() },
    loadFonts: jest.fn(),
    excludeDatabaseFromBackup: jest.fn(),
  });

  expect(countInDirectory(markers)).toBe(0);
});

test("deleteItem overwrites the item's text in the file", async () => {
  const [{ id }] = await repository.addItems(detail.list.id, [
    buildDraft("Secret", { note: "Secret" }),
  ]);
  expect(countInDirectory(/secret/gi)).toBeGreaterThan(0);

  await repository.deleteItem(id);

  expect(countInDirectory(/secret/gi)).toBe(0);
});

test("restores the pragmas after success", async () => {
  await repository.deleteAccountData();
  expect(await readDeletionPragmas()).toEqual([1, 1]);
});

describe.each(FAILING_STATEMENTS)("when the statement %s fails", (pattern) => {
  let tablesBefore;

  beforeEach(async () => {
    tablesBefore = await dumpTables(database);
    database.failStatements(pattern);
    await expect(repository.deleteAccountData()).rejects.toThrow("disk is full");
  });

  test("nothing is deleted", async () => {
    expect(await dumpTables(database)).toEqual(tablesBefore);
  });

  test("the pragmas are restored", async () => {
    expect(await readDeletionPragmas()).toEqual([1, 1]);
  });
});

test("succeeds when the file cannot grow", async () => {
  await database.limitFileSize();
  await repository.deleteAccountData();
  expect(await repository.getProfile()).toBeNull();
});

test("writes queued behind it bring nothing back", async () => {
  const { list, items } = detail;

  await Promise.allSettled([
    repository.deleteAccountData(),
    repository.createList(buildListInput()),
    repository.duplicateList(list.id),
    repository.archiveAndCopyList(list.id),
    repository.addItems(list.id, [MILK]),
    repository.restoreItem(items[0]),
    repository.setItemBought(items[0].id, true),
    repository.updateProfile({ theme: "dark" }),
  ]);

  expect(await dumpTables(database)).toEqual({ profile: "[]", lists: "[]", items: "[]" });
});
