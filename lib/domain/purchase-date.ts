import { min } from "date-fns/min";
import { setHours } from "date-fns/setHours";
import { startOfDay } from "date-fns/startOfDay";
import { acceptValue, type ParseResult, rejectInput } from "./parse-result";

/**
 * Returns the `boughtAt` for a picked day: local noon, which stays on that day in nearby time
 * zones, or `now` when noon is still to come.
 */
export function resolveBoughtAt(pickedDate: Date, now: Date): ParseResult<string> {
  const dayStart = startOfDay(pickedDate);
  if (dayStart > now) return rejectInput("date_in_future");
  return acceptValue(min([setHours(dayStart, 12), now]).toISOString());
}
