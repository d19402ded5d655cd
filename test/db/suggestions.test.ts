import { buildDraft, MILK, storeList } from "../support/builders";
import { createDatabaseWithProfile } from "../support/test-database";

let repository;

beforeEach(async () => {
  ({ repository } = await createDatabaseWithProfile());
});

function storeNames(...names) {
  return storeList(repository, { items: names.map((name) => buildDraft(name)) });
}

async function searchNames(searchText) {
  return (await repository.searchItemHistory(searchText)).map(({ name }) => name);
}

test("orders matches by frequency", async () => {
  await storeNames("Mango", "Milk", "Milk", "Bread");
  expect(await searchNames("m")).toEqual(["Milk", "Mango"]);
});

test("matches a later word, ignoring case and accents", async () => {
  await storeNames("Crème fraîche", "Saffraan");
  expect(await searchNames("FRAI")).toEqual(["Crème fraîche"]);
});

test.each(["%", "_", "%a", "'", "🥛", "牛"])("searches for %j as text", async (prefix) => {
  await storeNames("Banana", `${prefix}x`);
  expect(await searchNames(prefix)).toEqual([`${prefix}x`]);
});

test("remembers the price of the latest priced purchase", async () => {
  await storeList(repository, {
    items: [
      { ...MILK, unitPrice: 130, boughtAt: "2027-01-03T10:00" },
      { ...MILK, unitPrice: 110, boughtAt: "2027-01-01T10:00" },
      { ...MILK, unitPrice: null, boughtAt: "2027-01-05T10:00" },
      { ...MILK, unitPrice: 999 },
    ],
  });
  expect(await repository.searchItemHistory("mi")).toMatchObject([
    { lastPaidPrice: { unitPrice: 130 } },
  ]);
});

test("forgets the name of a deleted item", async () => {
  const { items } = await storeNames("Secret");
  await repository.deleteItem(items[0].id);
  expect(await searchNames("se")).toEqual([]);
});

test("forgets the price of a deleted item", async () => {
  const { items } = await storeList(repository, {
    items: [{ ...MILK, boughtAt: "2027-01-03T10:00" }, buildDraft("Milk")],
  });
  await repository.deleteItem(items[0].id);
  expect(await repository.searchItemHistory("mi")).toMatchObject([
    { name: "Milk", lastPaidPrice: null },
  ]);
});

test("getFrequentItems leaves out names that are on the list", async () => {
  await storeNames("Milk", "Milk", "Eggs", "Eggs", "Bread");
  const { list } = await storeNames("MILK");
  expect(await repository.getFrequentItems(list.id)).toMatchObject([
    { name: "Eggs" },
    { name: "Bread" },
  ]);
});
