import { type SQL, sql } from "drizzle-orm";
import { PRICE_DIVISORS } from "@/lib/domain/totals";
import { items } from "./schema";

/** The divisor is inlined: iOS binds a number as a double, which would make the division real. */
function buildRoundedQuotient(divisor: number): SQL {
  return sql`(${items.quantityMilli} * ${items.unitPrice} + ${divisor / 2}) / ${divisor}`.inlineParams();
}

/** The SQL form of `calculateLineTotal`, except that it is NULL for an unpriced item. */
const lineTotal = sql`case ${items.priceBasis}
  when 'per_unit' then ${buildRoundedQuotient(PRICE_DIVISORS.per_unit)}
  when 'per_thousand' then ${buildRoundedQuotient(PRICE_DIVISORS.per_thousand)}
  else ${items.unitPrice} end`;

export const lineTotalSum: SQL<number> = sql`coalesce(sum(${lineTotal}), 0)`;

export const boughtLineTotalSum: SQL<number> = sql`coalesce(sum(${lineTotal}) filter (where ${items.bought}), 0)`;

/** A table of `key` (index) and `value` rows. One bound parameter carries any number of values. */
export function buildJsonTable(values: readonly unknown[]): SQL {
  return sql`json_each(${JSON.stringify(values)})`;
}
