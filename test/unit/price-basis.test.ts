import { formatQuantityAndPrice } from "@/lib/domain/item-labels";
import {
  getPriceBasisOptions,
  normalizePriceBasis,
  resolvePriceBasis,
} from "@/lib/domain/price-basis";
import { buildDraft, CHEDDAR, EURO_FORMAT, LEMONS, MILK } from "../support/builders";

test.each([
  [1000, "pcs", ["per_unit"]],
  [3000, "pcs", ["per_unit", "total"]],
  [350_000, "g", ["per_thousand", "total", "per_unit"]],
  [1000, "ml", ["per_thousand", "per_unit"]],
])("quantityMilli=%d in %s offers %j", (quantityMilli, unit, expected) => {
  expect(getPriceBasisOptions({ quantityMilli, unit })).toEqual(expected);
});

test("stores a total at quantity 1 as per_unit", () => {
  expect(normalizePriceBasis({ ...LEMONS, quantityMilli: 1000 }).priceBasis).toBe("per_unit");
});

test.each([
  ["preselects per_unit for a new item", null, MILK, "per_unit"],
  ["asks for a first price in g", { ...CHEDDAR, unitPrice: null }, CHEDDAR, null],
  [
    "keeps per_thousand when the quantity changes",
    CHEDDAR,
    { ...CHEDDAR, quantityMilli: 400_000 },
    "per_thousand",
  ],
  [
    "resets per_thousand when the unit invalidates it",
    CHEDDAR,
    { ...CHEDDAR, unit: "kg" },
    "per_unit",
  ],
  ["asks when a priced item moves into ml", MILK, { ...MILK, unit: "ml" }, null],
  ["keeps a total at its saved quantity", LEMONS, LEMONS, "total"],
  [
    "asks when the quantity of a saved total changes",
    LEMONS,
    { ...LEMONS, quantityMilli: 6000 },
    null,
  ],
])("resolvePriceBasis %s", (_title, savedItem, quantity, expected) => {
  expect(resolvePriceBasis(quantity, null, savedItem)).toBe(expected);
});

test.each([
  ["2 pcs × €1.20", MILK],
  ["350 g × €12.90/kg", CHEDDAR],
  ["3 pcs for €1.00", LEMONS],
  ["1.5 L", buildDraft("Juice", { quantityMilli: 1500, unit: "l" })],
])("a row shows %j", (expected, item) => {
  expect(formatQuantityAndPrice(item, EURO_FORMAT)).toBe(expected);
});
