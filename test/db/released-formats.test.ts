/**
 * A fixture of a released format is never edited. Later releases must open it through migrations.
 */
import { readFileSync } from "node:fs";
import { createTestDatabase } from "../support/test-database";

const WEEKLY_ID = "11111111-1111-4111-8111-111111111111";

describe("a database written by 1.0.0", () => {
  let repository;

  beforeEach(async () => {
    const database = createTestDatabase();
    const connection = await database.driver.openConnection();
    await connection.executeScript(readFileSync("test/fixtures/database-1.0.0.sql", "utf8"));
    repository = database.repository;
  });

  test("keeps its settings", async () => {
    expect(await repository.getProfile()).toMatchObject({
      currencyCode: "CHF",
      theme: "dark",
      largeText: true,
      sortByCategory: true,
      keepScreenOn: true,
    });
  });

  test("keeps its list totals", async () => {
    expect((await repository.getListSummaries("active", null)).rows).toMatchObject([
      { name: "Empty", type: "other", itemCount: 0, plannedTotal: 0 },
      { name: "Flat", type: "home", itemCount: 2, plannedTotal: 0, unpricedItemCount: 1 },
      {
        name: "Weekly",
        note: "Market first",
        budget: 5000,
        itemCount: 4,
        plannedTotal: 1244,
        spentTotal: 692,
      },
    ]);
  });

  test("keeps its spending, archived lists included", async () => {
    const ranges = [
      { start: new Date("2026-12-01"), end: new Date("2027-01-01") },
      { start: new Date("2027-01-01"), end: new Date("2027-02-01") },
    ];
    expect(await repository.getSpendingSummaries(ranges)).toMatchObject([
      { total: 999_900_000_449 },
      { total: 692, unpricedItemCount: 1 },
    ]);
  });

  test("keeps every field of an item", async () => {
    expect((await repository.getListDetail(WEEKLY_ID)).items[1]).toMatchObject({
      name: "Gruyère 🧀",
      quantityMilli: 350_000,
      unit: "g",
      unitPrice: 1290,
      priceBasis: "per_thousand",
      category: "other",
      categoryPickedAt: "2027-01-02T09:05:00.000Z",
      note: "Aged, 'réserve'",
      bought: true,
      boughtAt: "2027-01-03T10:01:00.000Z",
      position: 1,
      createdAt: "2027-01-02T09:00:00.000Z",
    });
  });
});
