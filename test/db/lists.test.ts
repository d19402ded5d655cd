import * as fc from "fast-check";
import { calculateListTotals } from "@/lib/domain/totals";
import { draftArbitrary, SEED } from "../support/arbitraries";
import { BREAD, buildListInput, MILK, storeList } from "../support/builders";
import { readAllPages } from "../support/pages";
import { createDatabaseWithProfile } from "../support/test-database";

const BOUGHT_AT = "2027-01-05T10:00";
let repository;

beforeEach(async () => {
  ({ repository } = await createDatabaseWithProfile());
});

test("SQL totals equal TypeScript totals", async () => {
  const itemArbitrary = fc
    .tuple(draftArbitrary, fc.option(fc.constant(BOUGHT_AT)))
    .map(([draft, boughtAt]) => ({ ...draft, boughtAt }));
  await fc.assert(
    fc.property(fc.array(itemArbitrary), async (inputs) => {
      const { list, items } = await storeList(repository, { items: inputs });
      const { rows } = await repository.getListSummaries("active", null);
      await repository.deleteList(list.id);
      expect(rows[0]).toEqual({ ...list, ...calculateListTotals(items) });
    }),
    { seed: SEED, numRuns: 300 },
  );
});

test("pages return every list once, newest first", async () => {
  const lists = [];
  for (let index = 0; index < 40; index++)
    lists.push(await repository.createList(buildListInput()));
  const getSortKey = ({ createdAt, id }) => createdAt + id;

  const summaries = await readAllPages((cursor) => repository.getListSummaries("active", cursor));

  expect(summaries.map(getSortKey)).toEqual(lists.map(getSortKey).sort().reverse());
});

test("duplicateList makes an active copy with nothing bought", async () => {
  const { list } = await storeList(repository, {
    budget: 5000,
    items: [{ ...MILK, boughtAt: BOUGHT_AT }, BREAD],
  });
  await repository.updateList(list.id, { status: "archived" });

  const copy = await repository.duplicateList(list.id);

  expect(await repository.getListDetail(copy.id)).toMatchObject({
    list: { name: "Weekly (copy)", status: "active", budget: 5000 },
    items: [{ ...MILK, bought: false, boughtAt: null }, BREAD],
  });
});

test("archiveAndCopyList leaves the purchases on the archived list", async () => {
  const { list, items } = await storeList(repository, {
    items: [{ ...MILK, boughtAt: BOUGHT_AT }],
  });

  await repository.archiveAndCopyList(list.id);

  expect(await repository.getListDetail(list.id)).toMatchObject({
    list: { status: "archived" },
    items,
  });
});

test("deleteList cascades to its items", async () => {
  const { list } = await storeList(repository, { items: [MILK, BREAD] });

  await repository.deleteList(list.id);

  expect(await repository.getRecordCounts()).toEqual({ listCount: 0, itemCount: 0 });
});
