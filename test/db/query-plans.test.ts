import { getPeriodRange } from "@/lib/domain/periods";
import { MILK, storeList } from "../support/builders";
import { createDatabaseWithProfile } from "../support/test-database";

const range = getPeriodRange({ granularity: "year", anchorDate: new Date("2027-06-01") });
const cursor = { timestamp: "2027-06-01T00:00:00.000Z", id: "0" };

/** A full scan of the table or of one of its indexes, or an index built for one query. */
const FULL_ITEMS_SCAN = /SCAN items|items USING AUTOMATIC|ANY\(/;

test.each([
  ["getListSummaries", () => ["active", null]],
  ["getListSummaries", () => ["archived", cursor]],
  ["getListDetail", ({ listId }) => [listId]],
  ["getSpendingSummaries", () => [[range]]],
  ["getPurchases", () => [{ range, scope: "all" }, null]],
  ["getPurchases", () => [{ range, scope: "dairy" }, cursor]],
  ["getPurchases", () => [{ range, scope: "unpriced" }, cursor]],
  ["searchItemHistory", () => ["m"]],
  ["searchItemHistory", () => ["mil"]],
  ["getFrequentItems", ({ listId }) => [listId]],
  ["getLastPaidPrice", ({ id }) => ["Milk", id]],
  ["addItems", ({ listId }) => [listId, [MILK]]],
  ["setItemBought", ({ id }) => [id, false]],
  ["setBoughtDates", (item) => [item.listId, [item]]],
  ["deleteItem", ({ id }) => [id]],
  ["duplicateList", ({ listId }) => [listId]],
  ["deleteList", ({ listId }) => [listId]],
])("%s (case %#) does not scan all items", async (methodName, buildArguments) => {
  const { repository, statements, getConnection } = await createDatabaseWithProfile();
  const { items } = await storeList(repository, {
    items: [{ ...MILK, boughtAt: "2027-01-05T10:00" }],
  });
  statements.length = 0;

  await repository[methodName](...buildArguments(items[0]));

  const planSteps = [];
  for (const { source, params } of statements.splice(0)) {
    const rows = await getConnection().executeQuery(`EXPLAIN QUERY PLAN ${source}`, params);
    planSteps.push(...rows.map((row) => row.at(-1)));
  }
  expect(planSteps.join("\n")).toMatch(/SEARCH items/);
  expect(planSteps.join("\n")).not.toMatch(FULL_ITEMS_SCAN);
});
