/**
 * The contract between the screens and storage. Calls run one at a time, and each write is atomic.
 */
import type {
  Item,
  ItemCategory,
  ItemChanges,
  ItemInput,
  ListChanges,
  ListDetail,
  ListInput,
  ListStatus,
  ListSummary,
  Preferences,
  Profile,
  ProfileSettings,
  ShoppingList,
} from "./entities";
import type { DateRange } from "./periods";
import type { ItemHistory, PaidPrice } from "./quick-add/suggestions";
import type { Purchase, PurchaseFilter, SpendingSummary } from "./spending";

/** Sort key of the last row of a page. */
export type PageCursor = { timestamp: string; id: string };
export type Page<T> = { rows: T[]; nextCursor: PageCursor | null };

export type RecordCounts = { listCount: number; itemCount: number };
export type BoughtDate = Pick<Item, "id" | "boughtAt">;

export type Repository = {
  /** The next call opens the database again and applies pending migrations. */
  closeDatabase(): Promise<void>;
  /** Erases a database that cannot be opened. */
  deleteDatabaseFile(): Promise<void>;
  /** Deleted text stays in the file until `vacuumDatabase` has run. */
  deleteAccountData(): Promise<void>;
  vacuumDatabase(): Promise<void>;
  getRecordCounts(): Promise<RecordCounts>;

  getProfile(): Promise<Profile | null>;
  createProfile(preferences: Preferences): Promise<Profile>;
  updateProfile(changes: Partial<ProfileSettings>): Promise<Profile>;

  hasLists(): Promise<boolean>;
  /** Newest first. */
  getListSummaries(status: ListStatus, cursor: PageCursor | null): Promise<Page<ListSummary>>;
  getList(listId: string): Promise<ShoppingList | null>;
  getListDetail(listId: string): Promise<ListDetail | null>;
  createList(input: ListInput): Promise<ShoppingList>;
  updateList(listId: string, changes: ListChanges): Promise<void>;
  duplicateList(listId: string): Promise<ShoppingList>;
  /** "Shop again": archives the list and returns a copy with the same name and nothing bought. */
  archiveAndCopyList(listId: string): Promise<ShoppingList>;
  deleteList(listId: string): Promise<void>;

  getItem(itemId: string): Promise<Item | null>;
  addItems(listId: string, inputs: ItemInput[]): Promise<Item[]>;
  updateItem(itemId: string, changes: ItemChanges): Promise<void>;
  /** Returns the row as it was before the call, for Undo. */
  setItemBought(itemId: string, bought: boolean): Promise<Item>;
  /** Skips items that are deleted or no longer bought. */
  setBoughtDates(listId: string, boughtDates: BoughtDate[]): Promise<void>;
  /** Returns the deleted row, for `restoreItem`. */
  deleteItem(itemId: string): Promise<Item>;
  restoreItem(item: Item): Promise<void>;

  /** Returns the category last used for `name`, else the dictionary's. */
  getDefaultCategory(name: string): Promise<ItemCategory>;
  getLastPaidPrice(name: string, excludedItemId: string): Promise<PaidPrice | null>;
  /** Most frequent first. */
  searchItemHistory(searchText: string): Promise<ItemHistory[]>;
  /** Returns the most frequent names of recent lists that are not on the list `listId`. */
  getFrequentItems(listId: string): Promise<ItemHistory[]>;

  /** Returns one summary per range. */
  getSpendingSummaries(ranges: DateRange[]): Promise<SpendingSummary[]>;
  /** Newest first. */
  getPurchases(filter: PurchaseFilter, cursor: PageCursor | null): Promise<Page<Purchase>>;
};

export class RecordNotFoundError extends Error {
  constructor(table: string, id: string) {
    super(`Record not found: table=${table}, id=${id}`);
  }
}

export class UnsupportedSchemaError extends Error {
  constructor(userVersion: number, maximum: number) {
    super(`Unsupported schema version: user_version=${userVersion}, maximum=${maximum}`);
  }
}

export class CorruptDatabaseError extends Error {}
