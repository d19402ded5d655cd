import * as fc from "fast-check";
import {
  calculateBudgetStatus,
  calculateLineTotal,
  calculateListTotals,
} from "@/lib/domain/totals";
import { calculateReferenceLineTotal, draftArbitrary, SEED } from "../support/arbitraries";
import { BREAD, buildDraft, MILK } from "../support/builders";

describe("calculateLineTotal", () => {
  test.each([
    [2000, 120, "per_unit", 240],
    [350, 1290, "per_unit", 452],
    [700, 85, "per_unit", 60],
    [1005, 100, "per_unit", 101],
    [350_000, 1290, "per_thousand", 452],
    [500_000, 2, "per_unit", 1000],
    [160_000, 152, "total", 152],
    [9_999_000, 100_000_000, "per_unit", 999_900_000_000],
    [1000, 0, "per_unit", 0],
    [1000, null, "per_unit", 0],
    [499, 1, "per_unit", 0],
    [500, 1, "per_unit", 1],
  ])(
    "quantityMilli=%d unitPrice=%s %s gives %d",
    (quantityMilli, unitPrice, priceBasis, expected) => {
      expect(calculateLineTotal({ quantityMilli, unitPrice, priceBasis })).toBe(expected);
    },
  );

  test("equals a BigInt reference across the whole range", async () => {
    await fc.assert(
      fc.property(draftArbitrary, (draft) => {
        expect(calculateLineTotal(draft)).toBe(calculateReferenceLineTotal(draft));
      }),
      { seed: SEED, numRuns: 20_000 },
    );
  });
});

describe("calculateListTotals", () => {
  test("rounds each line before summing", () => {
    const halfCent = buildDraft("Salt", { quantityMilli: 500, unitPrice: 1 });
    expect(calculateListTotals([halfCent, halfCent]).plannedTotal).toBe(2);
  });

  test("counts only bought items in spentTotal", () => {
    expect(calculateListTotals([{ ...MILK, bought: true }, BREAD])).toMatchObject({
      plannedTotal: 490,
      spentTotal: 240,
    });
  });

  test("does not count a zero price as unpriced", () => {
    expect(
      calculateListTotals([buildDraft("Sample", { unitPrice: 0 }), buildDraft("Soap")])
        .unpricedItemCount,
    ).toBe(1);
  });
});

test.each([
  [4999, false, 1],
  [5000, true, 0],
  [6490, true, -1490],
])(
  "plannedTotal=%d of budget=5000 gives isOverBudget=%s",
  (plannedTotal, isOverBudget, remainingBudget) => {
    expect(calculateBudgetStatus({ budget: 5000, plannedTotal, spentTotal: 0 })).toMatchObject({
      isOverBudget,
      remainingBudget,
    });
  },
);
