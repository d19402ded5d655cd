/** Runs random operations against the repository and a plain in-memory model. */
import * as fc from "fast-check";
import { createSeededRandom } from "@/dev/sample-data/seeded-random";
import { RecordNotFoundError } from "@/lib/domain/repository";
import { calculateReferenceLineTotal, draftArbitrary, SEED } from "../support/arbitraries";
import { buildListInput, PREFERENCES } from "../support/builders";
import { readAllPages } from "../support/pages";
import { createDatabaseWithProfile } from "../support/test-database";

const BATCH_COUNT = 800;
const OPERATIONS_PER_BATCH = 5;
const ALL_TIME = { start: new Date("2000-01-01"), end: new Date("3000-01-01") };

function createIdSequence() {
  let nextId = 0;
  return () => `id-${nextId++}`;
}

/** Has the repository's write methods. A write to a missing record does nothing. */
class ReferenceModel {
  listStatuses = new Map();
  items = new Map();
  generateId = createIdSequence();

  getListItems(listId) {
    return [...this.items.values()].filter((item) => item.listId === listId);
  }
  createList() {
    const listId = this.generateId();
    this.listStatuses.set(listId, "active");
    return listId;
  }
  updateList(listId, { status }) {
    if (this.listStatuses.has(listId)) this.listStatuses.set(listId, status);
  }
  duplicateList(listId) {
    if (this.listStatuses.has(listId)) this.addItems(this.createList(), this.getListItems(listId));
  }
  archiveAndCopyList(listId) {
    this.updateList(listId, { status: "archived" });
    this.duplicateList(listId);
  }
  deleteList(listId) {
    this.listStatuses.delete(listId);
    for (const { id } of this.getListItems(listId)) this.items.delete(id);
  }
  addItems(listId, drafts) {
    if (!this.listStatuses.has(listId)) return;
    for (const draft of drafts) {
      const id = this.generateId();
      this.items.set(id, { ...draft, id, listId, bought: false });
    }
  }
  updateItem(itemId, changes) {
    if (this.items.has(itemId)) Object.assign(this.items.get(itemId), changes);
  }
  setItemBought(itemId, bought) {
    this.updateItem(itemId, { bought });
  }
  deleteItem(itemId) {
    this.items.delete(itemId);
  }
  deleteAccountData() {
    this.listStatuses.clear();
    this.items.clear();
  }
}

function drawOperation(random, model, drafts) {
  const listId = random.drawElement([...model.listStatuses.keys(), "missing"]);
  const itemId = random.drawElement([...model.items.keys(), "missing"]);
  const drawDraft = () => random.drawElement(drafts);
  if (random.drawInteger(1, 300) === 1) return ["deleteAccountData"];
  return random.drawElement([
    ["createList", buildListInput()],
    ["updateList", listId, { status: random.drawElement(["active", "archived"]) }],
    [random.drawElement(["duplicateList", "archiveAndCopyList"]), listId],
    ["deleteList", listId],
    ["addItems", listId, [drawDraft()]],
    ["addItems", listId, [drawDraft(), drawDraft(), drawDraft()]],
    ["updateItem", itemId, drawDraft()],
    ["setItemBought", itemId, true],
    ["setItemBought", itemId, random.drawBoolean(50)],
    ["deleteItem", itemId],
  ]);
}

function sumReferenceTotals(items) {
  return items.reduce((total, item) => total + calculateReferenceLineTotal(item), 0);
}

function allowMissingRecord(error) {
  if (!(error instanceof RecordNotFoundError)) throw error;
}

async function expectAgreement(repository, model) {
  const summaries = [
    ...(await readAllPages((cursor) => repository.getListSummaries("active", cursor))),
    ...(await readAllPages((cursor) => repository.getListSummaries("archived", cursor))),
  ];
  expect(summaries).toHaveLength(model.listStatuses.size);
  for (const summary of summaries) {
    const items = model.getListItems(summary.id);
    expect(summary).toMatchObject({
      status: model.listStatuses.get(summary.id),
      itemCount: items.length,
      plannedTotal: sumReferenceTotals(items),
      spentTotal: sumReferenceTotals(items.filter(({ bought }) => bought)),
    });
  }
  const [spending] = await repository.getSpendingSummaries([ALL_TIME]);
  expect(spending.total).toBe(
    sumReferenceTotals([...model.items.values()].filter(({ bought }) => bought)),
  );
}

test("4,000 overlapping random operations agree with the reference model", async () => {
  const { repository, queryColumn } = await createDatabaseWithProfile({
    generateId: createIdSequence(),
  });
  const model = new ReferenceModel();
  const random = createSeededRandom(SEED);
  const drafts = await fc.sample(draftArbitrary, { seed: SEED, numRuns: 500 });

  for (let batchIndex = 0; batchIndex < BATCH_COUNT; batchIndex++) {
    // A batch is drawn first and started at once, so an operation can hit a record
    // deleted before it.
    const operations = Array.from({ length: OPERATIONS_PER_BATCH }, () =>
      drawOperation(random, model, drafts),
    );
    const pendingWrites = [];
    for (const [methodName, ...args] of operations) {
      model[methodName](...args);
      pendingWrites.push(repository[methodName](...args).catch(allowMissingRecord));
      if (methodName === "deleteAccountData")
        pendingWrites.push(repository.createProfile(PREFERENCES));
    }
    await Promise.all(pendingWrites);

    await expectAgreement(repository, model);
    expect(await queryColumn("PRAGMA foreign_key_check")).toEqual([]);
    expect(await queryColumn("PRAGMA integrity_check")).toEqual(["ok"]);
  }
});
