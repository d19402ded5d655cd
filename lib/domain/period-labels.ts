/**
 * Labels come from date-fns, like the ranges: on Hermes, Intl and Date can disagree on the zone.
 */
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";
import type { MoneyFormat } from "./money-format";
import { type Granularity, getComparisonRange, type Period } from "./periods";

const RECENT_DAY_COUNT = 90;

function getRelativeDayName(date: Date, today: Date): string | undefined {
  return ["Today", "Yesterday"][differenceInCalendarDays(today, date)];
}

/** "9 Jan", with the year unless `date` is recent or in the year of `today`. */
export function formatShortDate(date: Date, today: Date): string {
  const isYearImplied =
    isSameYear(date, today) || differenceInCalendarDays(today, date) < RECENT_DAY_COUNT;
  return format(date, isYearImplied ? "d MMM" : "d MMM yyyy");
}

/** "Today", "Yesterday" or "Wed 6 Jan". */
export function formatDayName(date: Date, today: Date): string {
  return (
    getRelativeDayName(date, today) ?? `${format(date, "EEE")} ${formatShortDate(date, today)}`
  );
}

/** "Today, 9 Jan", "December 2026" or "2026". */
export function formatPeriodTitle({ granularity, anchorDate }: Period, today: Date): string {
  if (granularity === "year") return format(anchorDate, "yyyy");
  if (granularity === "month") return format(anchorDate, "MMMM yyyy");
  const dayName = getRelativeDayName(anchorDate, today) ?? format(anchorDate, "EEE");
  return `${dayName}, ${formatShortDate(anchorDate, today)}`;
}

/** "December" for a month, "2026" for a year. */
export function formatPeriodName({ granularity, anchorDate }: Period): string {
  return format(anchorDate, granularity === "year" ? "yyyy" : "MMMM");
}

/** "Spent today", "Spent on Wed 6 Jan", "Spent in December" or "Spent in 2026". */
export function formatSpentLabel({ granularity, anchorDate }: Period, today: Date): string {
  if (granularity !== "day") return `Spent in ${formatPeriodName({ granularity, anchorDate })}`;
  const relativeName = getRelativeDayName(anchorDate, today);
  return relativeName
    ? `Spent ${relativeName.toLowerCase()}`
    : `Spent on ${formatDayName(anchorDate, today)}`;
}

/** "Aug" or "Wed 6": names one bar of a chart. */
export function formatBucketName({ granularity, anchorDate }: Period): string {
  return format(anchorDate, granularity === "month" ? "MMM" : "EEE d");
}

/**
 * Returns the text under a bar. A month's chart labels every seventh day and leaves the rest empty.
 */
export function formatAxisLabel(chartGranularity: Granularity, bucketStart: Date): string {
  if (chartGranularity === "day") return format(bucketStart, "EEE");
  if (chartGranularity === "year") return format(bucketStart, "MMMMM");
  return bucketStart.getDate() % 7 === 1 ? format(bucketStart, "d") : "";
}

function formatComparisonName(period: Period, today: Date): string {
  if (period.granularity === "day") return "the day before";
  const { start, dayCount } = getComparisonRange(period, today);
  const periodName = formatPeriodName({ ...period, anchorDate: start });
  if (dayCount === null) return periodName;
  return `the first ${dayCount === 1 ? "day" : `${dayCount} days`} of ${periodName}`;
}

/** `difference` is the total of `period` minus the total of its comparison range. */
export function formatComparison(
  difference: number,
  period: Period,
  money: MoneyFormat,
  today: Date,
): string {
  const comparisonName = formatComparisonName(period, today);
  if (difference === 0) return `The same as ${comparisonName}`;
  return `${money.formatAmount(Math.abs(difference))} ${difference > 0 ? "more" : "less"} than ${comparisonName}`;
}
