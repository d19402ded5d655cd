import { inspect } from "node:util";
import { BREAD, buildDraft, MILK, storeList } from "../support/builders";
import { createDatabaseWithProfile } from "../support/test-database";

let repository;
let list;
let milk;
let bread;

beforeEach(async () => {
  ({ repository } = await createDatabaseWithProfile());
  const detail = await storeList(repository, {
    items: [{ ...MILK, boughtAt: "2027-01-05T10:00" }, BREAD],
  });
  list = detail.list;
  [milk, bread] = detail.items;
});

describe("boughtAt", () => {
  test("is kept when a bought item is marked bought again", async () => {
    await repository.setItemBought(milk.id, true);
    expect(await repository.getItem(milk.id)).toEqual(milk);
  });

  test("is kept when the price changes", async () => {
    await repository.updateItem(milk.id, { unitPrice: 130 });
    expect(await repository.getItem(milk.id)).toEqual({ ...milk, unitPrice: 130 });
  });

  test("is cleared when the item is unmarked", async () => {
    await repository.setItemBought(milk.id, false);
    expect(await repository.getItem(milk.id)).toMatchObject({ bought: false, boughtAt: null });
  });

  test("is not set on an unbought item by setBoughtDates", async () => {
    await repository.setBoughtDates(list.id, [{ id: bread.id, boughtAt: milk.boughtAt }]);
    expect(await repository.getItem(bread.id)).toEqual(bread);
  });
});

describe("category", () => {
  test("is the one last picked for the name, whatever its case or accents", async () => {
    await repository.duplicateList(list.id);
    await repository.updateItem(milk.id, { pickedCategory: "drinks" });

    expect(await repository.addItems(list.id, [buildDraft("MÍLK")])).toMatchObject([
      { category: "drinks" },
    ]);
  });

  test("follows a rename while it is automatic", async () => {
    await repository.updateItem(milk.id, { name: "Apples" });
    expect(await repository.getItem(milk.id)).toMatchObject({ category: "produce" });
  });

  test("survives a rename once it was picked", async () => {
    await repository.updateItem(milk.id, { pickedCategory: "dairy" });
    await repository.updateItem(milk.id, { name: "Apples" });
    expect(await repository.getItem(milk.id)).toMatchObject({ category: "dairy" });
  });
});

test("restoreItem brings back the exact row in its position", async () => {
  await repository.restoreItem(await repository.deleteItem(milk.id));
  expect((await repository.getListDetail(list.id)).items).toEqual([milk, bread]);
});

test.each(["'); DROP TABLE items; --", '{"a": 1}', "007", "null", "牛奶 🥛 \\n"])(
  "stores the name %j as text",
  async (name) => {
    const [{ id }] = await repository.addItems(list.id, [buildDraft(name)]);
    expect((await repository.getItem(id)).name).toBe(name);
  },
);

test.each([
  { quantityMilli: 0 },
  { quantityMilli: 1.5 },
  { unitPrice: -1 },
  { unitPrice: 100_000_001 },
  { unit: "lb" },
  { name: "" },
  { priceBasis: "per_thousand" },
])("a CHECK constraint rejects %j", async (changes) => {
  await expect(repository.updateItem(milk.id, changes)).rejects.toThrow(/CHECK constraint failed/);
});

test("an error does not contain the user's text", async () => {
  const error = await repository
    .addItems(list.id, [buildDraft("Secret", { quantityMilli: 0 })])
    .catch((reason) => reason);
  expect(error.message).toMatch(/CHECK/);
  expect(inspect(error)).not.toMatch(/secret/i);
});
