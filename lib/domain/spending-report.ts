/** Assembles what the Spending screen and Home's spending card show, each from one query. */
import {
  containsDate,
  getBucketGranularity,
  getComparisonRange,
  getPeriodBuckets,
  getPeriodRange,
  type Period,
} from "./periods";
import type { Repository } from "./repository";
import { type SpendingSummary, summarizeSpending } from "./spending";

export type PeriodSpending = SpendingSummary & { period: Period };

export type SpendingReport = PeriodSpending & {
  bars: PeriodSpending[];
  /** Total of `getComparisonRange(period)`. */
  comparisonTotal: number;
};

export type SpendingOverview = {
  monthTotal: number;
  todayTotal: number;
  /** The 7 days that end today, oldest first. */
  dayTotals: number[];
};

export async function loadSpendingReport(
  repository: Repository,
  period: Period,
  today: Date,
): Promise<SpendingReport> {
  const buckets = getPeriodBuckets(period.granularity, period.anchorDate);
  const [comparison, ...bucketSummaries] = await repository.getSpendingSummaries([
    getComparisonRange(period, today),
    ...buckets,
  ]);
  const bars = buckets.map(
    (bucket, index): PeriodSpending => ({
      ...(bucketSummaries[index] ?? summarizeSpending([])),
      period: { granularity: getBucketGranularity(period.granularity), anchorDate: bucket.start },
    }),
  );
  // A day's chart also shows the six days before it.
  const range = getPeriodRange(period);
  const barsInPeriod = bars.filter((bar) => containsDate(range, bar.period.anchorDate));
  return {
    ...summarizeSpending(barsInPeriod.flatMap((bar) => bar.categories)),
    period,
    bars,
    comparisonTotal: comparison?.total ?? 0,
  };
}

export async function loadSpendingOverview(
  repository: Repository,
  today: Date,
): Promise<SpendingOverview> {
  const monthRange = getPeriodRange({ granularity: "month", anchorDate: today });
  const summaries = await repository.getSpendingSummaries([
    monthRange,
    ...getPeriodBuckets("day", today),
  ]);
  const [monthTotal = 0, ...dayTotals] = summaries.map((summary) => summary.total);
  return { monthTotal, todayTotal: dayTotals.at(-1) ?? 0, dayTotals };
}
