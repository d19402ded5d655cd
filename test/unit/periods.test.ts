import { format } from "date-fns/format";
import * as fc from "fast-check";
import { formatComparison } from "@/lib/domain/period-labels";
import {
  getComparisonRange,
  getPeriodBuckets,
  getPeriodRange,
  shiftPeriod,
} from "@/lib/domain/periods";
import { resolveBoughtAt } from "@/lib/domain/purchase-date";
import { SEED, TIME_ZONES } from "../support/arbitraries";
import { EURO_FORMAT } from "../support/builders";

const countHours = ({ start, end }) => (end - start) / 3_600_000;

test("Day in Berlin on 29 March 2027 has 7 bars, and the 28th lasts 23 hours", () => {
  setTimeZone("Europe/Berlin");
  const buckets = getPeriodBuckets("day", new Date("2027-03-29T00:30"));
  expect(buckets.map(({ start }) => start.getDate())).toEqual([23, 24, 25, 26, 27, 28, 29]);
  expect(buckets.map(countHours)).toEqual([24, 24, 24, 24, 24, 23, 24]);
});

test("a day starts at 01:00 where daylight saving skips midnight", () => {
  setTimeZone("America/Santiago");
  const { start, end } = getPeriodRange({
    granularity: "day",
    anchorDate: new Date("2024-09-08T12:00"),
  });
  expect([start.getHours(), end.getHours()]).toEqual([1, 0]);
});

test("Month from 31 March 2027 has 28 bars after Previous, and 31 after Next", () => {
  const february = shiftPeriod(
    { granularity: "month", anchorDate: new Date("2027-03-31T12:00") },
    -1,
  );
  expect(getPeriodBuckets("month", february.anchorDate)).toHaveLength(28);
  expect(getPeriodBuckets("month", shiftPeriod(february, 1).anchorDate)).toHaveLength(31);
});

test("February of a leap year has 29 bars", () => {
  expect(getPeriodBuckets("month", new Date("2028-02-10T12:00"))).toHaveLength(29);
});

test.each(TIME_ZONES)(
  "buckets cover their month or year without gap or overlap in %s",
  async (timeZone) => {
    setTimeZone(timeZone);
    const dateArbitrary = fc.date({
      min: new Date("2020-01-01"),
      max: new Date("2032-01-01"),
      noInvalidDate: true,
    });
    await fc.assert(
      fc.property(fc.constantFrom("month", "year"), dateArbitrary, (granularity, anchorDate) => {
        const range = getPeriodRange({ granularity, anchorDate });
        const buckets = getPeriodBuckets(granularity, anchorDate);
        expect([...buckets.map(({ start }) => start), range.end]).toEqual([
          range.start,
          ...buckets.map(({ end }) => end),
        ]);
      }),
      { seed: SEED, numRuns: 300 },
    );
  },
);

test.each([
  ["day", "2027-01-09", "2027-01-09", "2027-01-08 2027-01-09"],
  ["month", "2027-01-09", "2027-01-09", "2026-12-01 2026-12-10"],
  ["month", "2026-12-05", "2027-01-09", "2026-11-01 2026-12-01"],
  ["month", "2027-03-30", "2027-03-30", "2027-02-01 2027-03-01"],
  ["year", "2027-01-09", "2027-01-09", "2026-01-01 2026-01-10"],
  ["year", "2028-03-01", "2028-03-01", "2027-01-01 2027-03-03"],
])("the %s of %s is compared, on %s, with %s", (granularity, anchorText, todayText, expected) => {
  const { start, end } = getComparisonRange(
    { granularity, anchorDate: new Date(`${anchorText}T00:00`) },
    new Date(`${todayText}T00:00`),
  );
  expect(`${format(start, "yyyy-MM-dd")} ${format(end, "yyyy-MM-dd")}`).toBe(expected);
});

test.each([
  [6410, "2026-12-05", "€64.10 more than November"],
  [-100, "2027-01-09", "€1.00 less than the first 9 days of December"],
  [0, "2026-12-05", "The same as November"],
])("a difference of %d for the month of %s reads %j", (difference, anchorText, expected) => {
  const period = { granularity: "month", anchorDate: new Date(`${anchorText}T00:00`) };
  expect(formatComparison(difference, period, EURO_FORMAT, new Date("2027-01-09T00:00"))).toBe(
    expected,
  );
});

test("a purchase dated today is never later than now", () => {
  const now = new Date("2027-01-09T08:00");
  expect(resolveBoughtAt(new Date("2027-01-09T23:00"), now)).toEqual({
    ok: true,
    value: now.toISOString(),
  });
});
