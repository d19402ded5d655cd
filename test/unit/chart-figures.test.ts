import * as fc from "fast-check";
import { calculateAxisMaximum, formatAxisAmounts } from "@/lib/domain/chart-axis";
import { calculatePercentages } from "@/lib/domain/spending";
import { sumAmounts } from "@/lib/domain/totals";
import { SEED } from "../support/arbitraries";
import { EURO_FORMAT } from "../support/builders";

test("percentages add up to 100", async () => {
  await fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 1, max: 1e15 }), { minLength: 1, maxLength: 8 }),
      (amounts) => {
        expect(sumAmounts(calculatePercentages(amounts))).toBe(100);
      },
    ),
    { seed: SEED, numRuns: 2000 },
  );
});

test.each([
  [
    [1, 1, 1],
    [34, 33, 33],
  ],
  [
    [692, 470],
    [60, 40],
  ],
  [
    [0, 0],
    [0, 0],
  ],
])("the percentages of %j are %j", (amounts, expected) => {
  expect(calculatePercentages(amounts)).toEqual(expected);
});

test.each([
  [0, ["€1", "€0.50", "€0"]],
  [4401, ["€50", "€25", "€0"]],
  [8000, ["€80", "€40", "€0"]],
  [450_000_000, ["5M", "2.5M", "0"]],
])("the axis for a largest bar of %d reads %j", (largestAmount, expected) => {
  expect(formatAxisAmounts(calculateAxisMaximum(largestAmount), EURO_FORMAT)).toEqual(expected);
});
