import type { MoneyFormat } from "./money-format";

const AXIS_STEPS = [1, 2, 3, 4, 5, 6, 8];
const SMALLEST_AXIS_MAXIMUM = 100;

const SMALLEST_ABBREVIATED_AMOUNT = 1e7;
const ABBREVIATIONS = [
  { suffix: "T", amount: 1e14 },
  { suffix: "B", amount: 1e11 },
  { suffix: "M", amount: 1e8 },
  { suffix: "K", amount: 1e5 },
];

/** Returns the smallest round amount that is at least `largestAmount`. Its half is an integer. */
export function calculateAxisMaximum(largestAmount: number): number {
  for (let magnitude = SMALLEST_AXIS_MAXIMUM; ; magnitude *= 10) {
    const step = AXIS_STEPS.find((candidate) => candidate * magnitude >= largestAmount);
    if (step !== undefined) return step * magnitude;
  }
}

/** Returns the labels of the top, middle and zero lines. Long ones are abbreviated: "2.5M". */
export function formatAxisAmounts(axisMaximum: number, money: MoneyFormat): string[] {
  const amounts = [axisMaximum, axisMaximum / 2, 0];
  if (axisMaximum < SMALLEST_ABBREVIATED_AMOUNT) return amounts.map(money.formatRoundAmount);
  return amounts.map((amount) => {
    const abbreviation = ABBREVIATIONS.find((candidate) => amount >= candidate.amount);
    if (!abbreviation) return "0";
    return (
      String(amount / abbreviation.amount).replace(".", money.decimalSeparator) +
      abbreviation.suffix
    );
  });
}
