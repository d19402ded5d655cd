import * as fc from "fast-check";
import { getPeriodRange } from "@/lib/domain/periods";
import { loadSpendingReport } from "@/lib/domain/spending-report";
import { sumAmounts } from "@/lib/domain/totals";
import {
  calculateReferenceLineTotal,
  draftArbitrary,
  SEED,
  TIME_ZONES,
} from "../support/arbitraries";
import { BREAD, buildDraft, MILK, storeList } from "../support/builders";
import { readAllPages } from "../support/pages";
import { createDatabaseWithProfile } from "../support/test-database";

let repository;

beforeEach(async () => {
  ({ repository } = await createDatabaseWithProfile());
});

function loadReport(granularity, anchorDate) {
  return loadSpendingReport(
    repository,
    { granularity, anchorDate: new Date(anchorDate) },
    new Date("2030-01-01T00:00"),
  );
}

function readPurchases(scope) {
  const range = getPeriodRange({ granularity: "year", anchorDate: new Date("2027-06-01T00:00") });
  return readAllPages((cursor) => repository.getPurchases({ range, scope }, cursor));
}

test("a purchase on 31 January at 20:00 in Los Angeles counts in January", async () => {
  setTimeZone("America/Los_Angeles");
  await storeList(repository, { items: [{ ...MILK, boughtAt: "2027-02-01T04:00:00Z" }] });

  const { bars } = await loadReport("year", "2027-06-01T00:00");

  expect([bars[0].total, bars[1].total]).toEqual([240, 0]);
});

describe.each(TIME_ZONES)("in %s", (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test("a purchase exactly on a boundary counts in the later period only", async () => {
    await storeList(repository, {
      items: [
        { ...MILK, boughtAt: "2026-12-31T23:59:59.999" },
        { ...BREAD, boughtAt: "2027-01-01T00:00" },
      ],
    });

    expect(await loadReport("year", "2027-06-01T00:00")).toMatchObject({
      total: 250,
      comparisonTotal: 240,
    });
  });

  test("days add up to months and months to the year, counting archived lists but not deleted ones", async () => {
    const dateArbitrary = fc.date({
      min: new Date("2027-12-30"),
      max: new Date("2029-01-02"),
      noInvalidDate: true,
    });
    const purchaseArbitrary = fc
      .tuple(draftArbitrary, dateArbitrary)
      .map(([draft, boughtAt]) => ({ ...draft, boughtAt }));
    const purchasesArbitrary = fc.array(purchaseArbitrary);

    await fc.assert(
      fc.property(
        purchasesArbitrary,
        purchasesArbitrary,
        purchasesArbitrary,
        async (active, archived, deleted) => {
          ({ repository } = await createDatabaseWithProfile());
          await storeList(repository, { items: active });
          await repository.updateList((await storeList(repository, { items: archived })).list.id, {
            status: "archived",
          });
          await repository.deleteList((await storeList(repository, { items: deleted })).list.id);

          const year = await loadReport("year", "2028-06-01T00:00");
          const months = await Promise.all(
            year.bars.map(({ period }) => loadReport("month", period.anchorDate)),
          );

          const purchasesInYear = [...active, ...archived].filter(
            ({ boughtAt }) => boughtAt.getFullYear() === 2028,
          );
          expect(year.total).toBe(sumAmounts(purchasesInYear.map(calculateReferenceLineTotal)));
          expect(months.map(({ bars }) => sumAmounts(bars.map(({ total }) => total)))).toEqual(
            year.bars.map(({ total }) => total),
          );
        },
      ),
      { seed: SEED, numRuns: 15 },
    );
  });
});

test("marking, unmarking, marking and repricing is one purchase at the new price", async () => {
  const [{ id }] = (await storeList(repository, { items: [MILK] })).items;
  for (const bought of [true, false, true]) await repository.setItemBought(id, bought);
  await repository.updateItem(id, { unitPrice: 150 });

  const { boughtAt } = await repository.getItem(id);

  expect(await loadReport("day", boughtAt)).toMatchObject({ total: 300, purchaseCount: 1 });
});

describe("getPurchases", () => {
  beforeEach(() =>
    storeList(repository, {
      items: [
        ...Array(120).fill({ ...MILK, boughtAt: "2027-01-05T10:00" }),
        { ...BREAD, boughtAt: "2027-01-05T11:00" },
        buildDraft("Soap", { boughtAt: "2027-01-04T10:00" }),
      ],
    }),
  );

  test("returns each purchase once when a timestamp spans pages", async () => {
    const ids = (await readPurchases("all")).map(({ id }) => id);
    expect([ids.length, new Set(ids).size]).toEqual([122, 122]);
  });

  test("gives every page the whole day's subtotal for the category", async () => {
    expect(new Set((await readPurchases("dairy")).map(({ dayTotal }) => dayTotal))).toEqual(
      new Set([120 * 240]),
    );
  });

  test("filters unpriced purchases", async () => {
    expect(await readPurchases("unpriced")).toMatchObject([{ name: "Soap", listName: "Weekly" }]);
  });
});
