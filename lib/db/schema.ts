import { type SQL, sql } from "drizzle-orm";
import {
  type CheckBuilder,
  check,
  index,
  integer,
  type SQLiteColumn,
  sqliteTable,
  text,
} from "drizzle-orm/sqlite-core";
import {
  ITEM_CATEGORIES,
  ITEM_UNITS,
  LIST_STATUSES,
  LIST_TYPES,
  PRICE_BASES,
  THEME_NAMES,
} from "@/lib/domain/entities";
import * as limits from "@/lib/domain/limits";

/** A NULL passes every check, so nullability is declared on the column alone. */
function checkColumn(column: SQLiteColumn, condition: SQL): CheckBuilder {
  return check(`${column.name}_valid`, condition.inlineParams());
}

function checkEnum(column: SQLiteColumn, values: readonly (string | number)[]): CheckBuilder {
  return checkColumn(column, sql`${column} in ${values}`);
}

function checkLength(column: SQLiteColumn, minimum: number, maximum: number): CheckBuilder {
  return checkColumn(column, sql`length(${column}) between ${minimum} and ${maximum}`);
}

function checkInteger(column: SQLiteColumn, minimum: number, maximum: number): CheckBuilder {
  return checkColumn(
    column,
    sql`typeof(${column}) in ('integer', 'null') and ${column} between ${minimum} and ${maximum}`,
  );
}

export const profile = sqliteTable(
  "profile",
  {
    id: text("id", { enum: ["local"] }).primaryKey(),
    currencyCode: text("currency_code").notNull(),
    theme: text("theme", { enum: THEME_NAMES }).notNull(),
    largeText: integer("large_text", { mode: "boolean" }).notNull(),
    sortByCategory: integer("sort_by_category", { mode: "boolean" }).notNull().default(false),
    keepScreenOn: integer("keep_screen_on", { mode: "boolean" }).notNull().default(false),
    createdAt: text("created_at").notNull(),
  },
  (table) => [
    checkEnum(table.id, ["local"]),
    checkColumn(table.currencyCode, sql`${table.currencyCode} glob '[A-Z][A-Z][A-Z]'`),
    checkEnum(table.theme, THEME_NAMES),
    checkEnum(table.largeText, [0, 1]),
    checkEnum(table.sortByCategory, [0, 1]),
    checkEnum(table.keepScreenOn, [0, 1]),
  ],
);

export const lists = sqliteTable(
  "lists",
  {
    id: text("id").primaryKey(),
    name: text("name").notNull(),
    type: text("type", { enum: LIST_TYPES }).notNull(),
    budget: integer("budget"),
    note: text("note"),
    status: text("status", { enum: LIST_STATUSES }).notNull(),
    createdAt: text("created_at").notNull(),
    updatedAt: text("updated_at").notNull(),
  },
  (table) => [
    index("lists_by_status").on(table.status, table.createdAt, table.id),
    checkLength(table.name, 1, limits.MAX_LIST_NAME_LENGTH),
    checkEnum(table.type, LIST_TYPES),
    checkInteger(table.budget, 1, limits.MAX_BUDGET),
    checkLength(table.note, 1, limits.MAX_LIST_NOTE_LENGTH),
    checkEnum(table.status, LIST_STATUSES),
  ],
);

export const items = sqliteTable(
  "items",
  {
    id: text("id").primaryKey(),
    listId: text("list_id")
      .notNull()
      .references(() => lists.id, { onDelete: "cascade" }),
    name: text("name").notNull(),
    /** `buildNameKey(name)`. */
    nameKey: text("name_key").notNull(),
    quantityMilli: integer("quantity_milli").notNull(),
    unit: text("unit", { enum: ITEM_UNITS }).notNull(),
    unitPrice: integer("unit_price"),
    priceBasis: text("price_basis", { enum: PRICE_BASES }).notNull(),
    category: text("category", { enum: ITEM_CATEGORIES }).notNull(),
    categoryPickedAt: text("category_picked_at"),
    note: text("note"),
    bought: integer("bought", { mode: "boolean" }).notNull(),
    boughtAt: text("bought_at"),
    position: integer("position").notNull(),
    createdAt: text("created_at").notNull(),
  },
  (table) => {
    // An index that ends in these columns answers a sum of line totals without reading the table.
    const pricingColumns = [table.quantityMilli, table.unitPrice, table.priceBasis];
    const isPurchase = sql`${table.boughtAt} is not null`;
    return [
      index("items_by_list").on(table.listId, table.position, table.bought, ...pricingColumns),
      index("purchases_by_category")
        .on(table.category, table.boughtAt, ...pricingColumns)
        .where(isPurchase),
      index("purchases_by_date").on(table.boughtAt, table.unitPrice).where(isPurchase),
      index("items_by_name_and_purchase").on(table.nameKey, table.boughtAt),
      index("items_by_name_and_category_pick").on(table.nameKey, table.categoryPickedAt),
      checkLength(table.name, 1, limits.MAX_ITEM_NAME_LENGTH),
      checkInteger(table.quantityMilli, 1, limits.MAX_QUANTITY_MILLI),
      checkEnum(table.unit, ITEM_UNITS),
      checkInteger(table.unitPrice, 0, limits.MAX_UNIT_PRICE),
      checkEnum(table.priceBasis, PRICE_BASES),
      check(
        "price_basis_fits_unit",
        sql`${table.priceBasis} <> 'per_thousand' or ${table.unit} in ('g', 'ml')`,
      ),
      checkEnum(table.category, ITEM_CATEGORIES),
      checkLength(table.note, 1, limits.MAX_ITEM_NOTE_LENGTH),
      checkColumn(table.bought, sql`${table.bought} = (${isPurchase})`),
      checkInteger(table.position, 0, Number.MAX_SAFE_INTEGER),
    ];
  },
);
