import { buildDraft, buildListInput, MILK, storeList } from "../support/builders";
import {
  createDatabaseWithProfile,
  createTemporaryDatabasePath,
  dumpTables,
} from "../support/test-database";

const MANY_ITEMS = Array.from({ length: 200 }, (_, index) => buildDraft(`Item ${index}`));

let database;
let repository;
let list;
let item;

beforeEach(async () => {
  database = await createDatabaseWithProfile({ path: createTemporaryDatabasePath() });
  repository = database.repository;
  const detail = await storeList(repository, {
    note: "🥛".repeat(500),
    items: [{ ...MILK, boughtAt: "2027-01-05T10:00" }, ...MANY_ITEMS],
  });
  list = detail.list;
  [item] = detail.items;
});

async function expectRollbackThenSuccess(writeData) {
  const tablesBefore = await dumpTables(database);
  await expect(writeData()).rejects.toThrow("database or disk is full");
  expect(await dumpTables(database)).toEqual(tablesBefore);

  await database.clearFaults();
  await writeData();
  expect(await dumpTables(database)).not.toEqual(tablesBefore);
}

test.each([
  ["createList", () => repository.createList(buildListInput({ note: "🥛".repeat(500) }))],
  ["addItems", () => repository.addItems(list.id, MANY_ITEMS)],
  ["duplicateList", () => repository.duplicateList(list.id)],
  ["archiveAndCopyList", () => repository.archiveAndCopyList(list.id)],
])(
  "%s rolls back on a real SQLITE_FULL, and succeeds once there is space",
  async (_name, writeData) => {
    await database.limitFileSize();
    await expectRollbackThenSuccess(writeData);
  },
);

test.each([
  ["updateProfile", () => repository.updateProfile({ theme: "dark" })],
  ["updateList", () => repository.updateList(list.id, { name: "Renamed" })],
  ["deleteList", () => repository.deleteList(list.id)],
  ["updateItem", () => repository.updateItem(item.id, { unitPrice: 5 })],
  ["setItemBought", () => repository.setItemBought(item.id, false)],
  [
    "setBoughtDates",
    () =>
      repository.setBoughtDates(list.id, [{ id: item.id, boughtAt: "2027-01-01T00:00:00.000Z" }]),
  ],
  ["deleteItem", () => repository.deleteItem(item.id)],
  ["restoreItem", () => repository.restoreItem({ ...item, id: "restored" })],
])(
  "%s rolls back on an injected SQLITE_FULL, and succeeds once there is space",
  async (_name, writeData) => {
    database.failStatements(/^COMMIT/);
    await expectRollbackThenSuccess(writeData);
  },
);
