import * as fc from "fast-check";
import { createMoneyFormat } from "@/lib/domain/money-format";
import { parseItemLines } from "@/lib/domain/quick-add/item-lines";
import { buildShareText } from "@/lib/domain/share-text";
import { calculateLineTotal } from "@/lib/domain/totals";
import { draftArbitrary, SEED } from "../support/arbitraries";
import { BREAD, buildDraft, buildListInput, EURO_FORMAT, MILK } from "../support/builders";

test("lists To buy before Bought, and leaves a missing price out", () => {
  const items = [{ ...MILK, bought: true }, BREAD, buildDraft("Dish soap")];

  expect(
    buildShareText({ list: buildListInput({ budget: 5000 }), items }, EURO_FORMAT).split("\n"),
  ).toEqual([
    "Weekly",
    "[ ] Bread — 1 pcs — €2.50",
    "[ ] Dish soap — 1 pcs",
    "[x] Milk — 2 pcs — €2.40",
    "Total: €4.90 (Budget: €50.00)",
  ]);
});

test("leaves a missing budget out", () => {
  expect(buildShareText({ list: buildListInput(), items: [] }, EURO_FORMAT)).toBe(
    "Weekly\nTotal: €0.00",
  );
});

test("a shared empty list pastes back as no items", () => {
  expect(parseItemLines("Weekly\nTotal: €0.00 (Budget: €50.00)", ".")).toEqual([]);
});

test("a line typed into shared text is an item, and the title is not", () => {
  const text = "Weekly\n[ ] Bread — 1 pcs\neggs\n[ ] Milk — 2 pcs\nTotal: €0.00";
  expect(parseItemLines(text, ".").map(({ value }) => value.name)).toEqual([
    "Bread",
    "eggs",
    "Milk",
  ]);
});

test.each([
  ["en-US", ".", "EUR"],
  ["en-US", ".", "JPY"],
  ["de-DE", ",", "JPY"],
  ["fr-FR", ",", "EUR"],
  ["fr-CH", ",", "CHF"],
  ["de-CH", ".", "CHF"],
  ["da-DK", ",", "DKK"],
  ["en-IN", ".", "INR"],
  ["id-ID", ",", "IDR"],
  ["ar-EG", "٫", "EGP"],
  ["fa-IR", "٫", "IRR"],
  ["bn-BD", ".", "BDT"],
])(
  "shared text pastes back with the same items and line totals in %s (%s, %s)",
  async (languageTag, decimalSeparator, currencyCode) => {
    const money = createMoneyFormat({ languageTag, decimalSeparator }, currencyCode);
    const summarizeItem = (item) => [
      item.name,
      item.quantityMilli,
      item.unit,
      item.unitPrice === null ? null : calculateLineTotal(item),
    ];
    await fc.assert(
      fc.property(fc.array(draftArbitrary), (items) => {
        const results = parseItemLines(
          buildShareText({ list: buildListInput({ budget: 5000 }), items }, money),
          decimalSeparator,
        );
        expect(
          results.map((result) => (result.ok ? summarizeItem(result.value) : result.error)),
        ).toEqual(items.map(summarizeItem));
      }),
      { seed: SEED, numRuns: 300 },
    );
  },
);
