import * as fc from "fast-check";
import { INPUT_ERROR_MESSAGES } from "@/lib/domain/parse-result";
import { parseItemLines } from "@/lib/domain/quick-add/item-lines";
import { SEED } from "../support/arbitraries";
import { buildDraft, buildListInput, MILK, PREFERENCES } from "../support/builders";
import { createInMemoryRepository } from "../support/node-repository";

function parseNames(text) {
  return parseItemLines(text, ".").map((result) => (result.ok ? result.value.name : result.error));
}

test.each([
  ["4 tissues", "tissues", 4000, "pcs"],
  ["4x tissues", "tissues", 4000, "pcs"],
  ["4 × tissues", "tissues", 4000, "pcs"],
  ["tissues x4", "tissues", 4000, "pcs"],
  ["1,5 kg apples", "apples", 1500, "kg"],
  ["apples 1.5KG", "apples", 1500, "kg"],
  ["2 packs of rice", "rice", 2000, "pack"],
  ["cola 1.25 L", "cola", 1250, "l"],
  ["2 limes", "limes", 2000, "pcs"],
  ["2 x 500g pasta", "500g pasta", 2000, "pcs"],
  ["\t2\u00a0\u00a0milk ", "milk", 2000, "pcs"],
  ["٢ حليب", "حليب", 2000, "pcs"],
])("reads the quantity of %j", (text, name, quantityMilli, unit) => {
  expect(parseItemLines(text, ".")).toEqual([
    { ok: true, value: buildDraft(name, { quantityMilli, unit }) },
  ]);
});

test.each([
  ["2 milk 1.20", "milk", 2000, "pcs", 120, "per_unit"],
  ["2 milk @1.2", "milk", 2000, "pcs", 120, "per_unit"],
  ["2 milk €1,20", "milk", 2000, "pcs", 120, "per_unit"],
  ["milk x2 - 1,20 € each", "milk", 2000, "pcs", 120, "per_unit"],
  ["milk 15 kr", "milk", 1000, "pcs", 1500, "per_unit"],
  ["3 lemons for 1.00", "lemons", 3000, "pcs", 100, "total"],
  ["350g cheddar 12.90/kg", "cheddar", 350_000, "g", 1290, "per_thousand"],
  ["apples 3.00 per kg", "apples", 1000, "kg", 300, "per_unit"],
  ["500 g pasta 1.29", "pasta", 500_000, "g", 129, "total"],
  ["[x] Milk — 2 pcs — €2.40", "Milk", 2000, "pcs", 120, "per_unit"],
  ["[ ] Tea — 1 pcs — ¥1,200", "Tea", 1000, "pcs", 120_000, "per_unit"],
])("reads the price of %j", (text, name, quantityMilli, unit, unitPrice, priceBasis) => {
  expect(parseItemLines(text, ".")).toEqual([
    { ok: true, value: { name, quantityMilli, unit, unitPrice, priceBasis } },
  ]);
});

test.each([
  "Milk",
  "2% milk",
  "2 % milk",
  "7up",
  "Omega 3",
  "00 flour",
  "2 lb beef",
  "dinner for 2",
  "1 1/2 kg flour",
  "flour 1 000 g",
  "milk 1.2",
  "2 kg",
  "1.20",
  "ham 1.29/100g",
])("keeps %j as the name", (text) => {
  expect(parseItemLines(text, ".")).toEqual([{ ok: true, value: buildDraft(text) }]);
});

test("keeps a price in the name when its unit does not measure the quantity", () => {
  expect(parseItemLines("2 apples 3.00/kg", ".")[0].value).toMatchObject({
    name: "apples 3.00/kg",
    unitPrice: null,
  });
});

test.each(["- bread", "• bread", "1. bread", "[x] bread", "- [ ] bread", "2) bread", "*bread"])(
  "removes the list marker of %j",
  (text) => {
    expect(parseItemLines(text, ".")).toEqual([{ ok: true, value: buildDraft("bread") }]);
  },
);

test.each([
  ["10000 napkins", "quantity_too_large"],
  ["0 milk", "number_not_positive"],
  ["1,250 kg flour", "quantity_ambiguous"],
  ["car €1000000.01", "price_too_large"],
  ["TV 1 299,00", "price_ambiguous"],
  ["TV €1 299.00", "price_ambiguous"],
  ["milk @1.234", "money_ambiguous"],
  ["[ ] Car — 1 pcs — €2,000,000.00", "price_too_large"],
  ["a".repeat(81), "item_name_too_long"],
  ["-", "name_empty"],
])("rejects %j with %s", (text, error) => {
  expect(parseItemLines(text, ".")).toEqual([{ ok: false, error }]);
});

test.each([
  "[x] Milk - 2 pcs - €2.40",
  "[X] Milk – 2 pcs – EUR 2.40",
  "> > [ ] Milk — 2 pcs — €2.40",
  "[\u00a0] Milk\u00a0—  2\u00a0pcs -- €2.40",
])("reads the amount of the altered shared line %j as its line total", (text) => {
  expect(parseItemLines(text, ".")).toEqual([{ ok: true, value: MILK }]);
});

test("splits on any line ending and skips empty lines", () => {
  expect(parseNames("\ufeffa\r\nb\rc\n \n\u200b\nd\u2028e")).toEqual(["a", "b", "c", "d", "e"]);
});

test("keeps a Total line, and the line above it, outside shared text", () => {
  expect(parseNames("Yoghurt\nTotal: 0%")).toEqual(["Yoghurt", "Total: 0%"]);
});

test("accepts 1,000 lines", () => {
  expect(parseNames("milk\n".repeat(1000))).toHaveLength(1000);
});

test("refuses 1,001 lines", () => {
  expect(parseNames("milk\n".repeat(1001))).toEqual(["paste_too_many_lines"]);
});

test("refuses 200,001 characters", () => {
  expect(parseNames("1".repeat(200_001))).toEqual(["paste_too_long"]);
});

test("returns only known errors, or drafts that the database accepts", async () => {
  const repository = createInMemoryRepository();
  await repository.createProfile(PREFERENCES);
  const list = await repository.createList(buildListInput());
  const tokenArbitrary = fc.oneof(
    fc.constantFrom(
      " ",
      " ",
      "\n",
      "x",
      "kg",
      " g ",
      "/kg",
      "@",
      "€",
      " for ",
      ".",
      ",",
      "- ",
      "[x] ",
      " — ",
      " pcs",
      " milk ",
      "1.20",
    ),
    fc.nat(20_000).map(String),
    fc.string({ unit: "binary", maxLength: 3 }),
  );

  await fc.assert(
    fc.property(
      fc.array(tokenArbitrary, { maxLength: 12 }),
      fc.constantFrom(".", ","),
      async (tokens, separator) => {
        const results = parseItemLines(tokens.join(""), separator);
        const drafts = results.filter(({ ok }) => ok).map(({ value }) => value);
        expect(results.every(({ ok, error }) => ok || error in INPUT_ERROR_MESSAGES)).toBe(true);
        expect(await repository.addItems(list.id, drafts)).toMatchObject(drafts);
      },
    ),
    { seed: SEED, numRuns: 2000 },
  );
});
