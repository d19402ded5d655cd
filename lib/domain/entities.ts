/**
 * Amounts are integer hundredths, quantities integer thousandths, timestamps ISO strings in UTC.
 */

export const THEME_NAMES = ["light", "dark"] as const;
export const LIST_TYPES = ["groceries", "home", "event", "other"] as const;
export const LIST_STATUSES = ["active", "archived"] as const;
export const ITEM_UNITS = ["pcs", "kg", "g", "l", "ml", "pack"] as const;
export const PRICE_BASES = ["per_unit", "per_thousand", "total"] as const;
export const ITEM_CATEGORIES = [
  "produce",
  "dairy",
  "meat",
  "bakery",
  "household",
  "personal",
  "drinks",
  "other",
] as const;

export type ThemeName = (typeof THEME_NAMES)[number];
export type ListType = (typeof LIST_TYPES)[number];
export type ListStatus = (typeof LIST_STATUSES)[number];
export type ItemUnit = (typeof ITEM_UNITS)[number];
export type PriceBasis = (typeof PRICE_BASES)[number];
export type ItemCategory = (typeof ITEM_CATEGORIES)[number];

/** The settings that are also cached outside the database. */
export type Preferences = {
  currencyCode: string;
  theme: ThemeName;
  largeText: boolean;
};

export type ProfileSettings = Preferences & {
  sortByCategory: boolean;
  keepScreenOn: boolean;
};

export type Profile = ProfileSettings & { id: "local"; createdAt: string };

export type ListInput = {
  name: string;
  type: ListType;
  budget: number | null;
  note: string | null;
};

export type ShoppingList = ListInput & {
  id: string;
  status: ListStatus;
  createdAt: string;
  updatedAt: string;
};

export type ListChanges = Partial<ListInput & { status: ListStatus }>;

export type ItemPricing = {
  quantityMilli: number;
  unitPrice: number | null;
  priceBasis: PriceBasis;
};

export type ItemDraft = ItemPricing & { name: string; unit: ItemUnit };

export type ItemInput = ItemDraft & {
  note?: string | null;
  /** Set only when the user picked a category. Otherwise the category follows `name`. */
  pickedCategory?: ItemCategory | null;
};

export type ItemChanges = Partial<ItemInput> & {
  bought?: boolean;
  /** Ignored unless the item is bought after the change. */
  boughtAt?: string | null;
};

export type Item = ItemDraft & {
  id: string;
  listId: string;
  category: ItemCategory;
  /** Null while the category is automatic. */
  categoryPickedAt: string | null;
  note: string | null;
  bought: boolean;
  boughtAt: string | null;
  position: number;
  createdAt: string;
};

export type ListTotals = {
  itemCount: number;
  boughtItemCount: number;
  unpricedItemCount: number;
  plannedTotal: number;
  spentTotal: number;
};

export type ListSummary = ShoppingList & ListTotals;

export type ListDetail = { list: ShoppingList; items: Item[] };
