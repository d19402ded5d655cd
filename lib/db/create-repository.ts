import type { Repository } from "@/lib/domain/repository";
import * as accountQueries from "./account-queries";
import { createDatabase, type DatabaseOptions, type QueryContext } from "./database";
import * as historyQueries from "./history-queries";
import * as itemQueries from "./item-queries";
import { getItem } from "./item-rows";
import * as listQueries from "./list-queries";
import * as profileQueries from "./profile-queries";
import * as spendingQueries from "./spending-queries";
import * as suggestionQueries from "./suggestion-queries";

type Query<Args extends unknown[], Result> = (
  context: QueryContext,
  ...args: Args
) => Promise<Result>;
type BoundQuery<Args extends unknown[], Result> = (...args: Args) => Promise<Result>;

export function createRepository(options: DatabaseOptions): Repository {
  const database = createDatabase(options);

  function withLock<Args extends unknown[], Result>(
    query: Query<Args, Result>,
  ): BoundQuery<Args, Result> {
    return (...args) => database.runExclusive((context) => query(context, ...args));
  }

  function withTransaction<Args extends unknown[], Result>(
    query: Query<Args, Result>,
  ): BoundQuery<Args, Result> {
    return (...args) => database.runTransaction((context) => query(context, ...args));
  }

  return {
    closeDatabase: database.close,
    deleteDatabaseFile: database.deleteFile,
    // Pragmas and VACUUM cannot run inside a transaction; deleteAccountData starts its own.
    deleteAccountData: withLock(accountQueries.deleteAccountData),
    vacuumDatabase: withLock(accountQueries.vacuumDatabase),
    getRecordCounts: withLock(accountQueries.getRecordCounts),

    getProfile: withLock(profileQueries.getProfile),
    createProfile: withTransaction(profileQueries.createProfile),
    updateProfile: withTransaction(profileQueries.updateProfile),

    hasLists: withLock(listQueries.hasLists),
    getListSummaries: withLock(listQueries.getListSummaries),
    getList: withLock(listQueries.getList),
    getListDetail: withLock(listQueries.getListDetail),
    createList: withTransaction(listQueries.createList),
    updateList: withTransaction(listQueries.updateList),
    duplicateList: withTransaction(listQueries.duplicateList),
    archiveAndCopyList: withTransaction(listQueries.archiveAndCopyList),
    deleteList: withTransaction(listQueries.deleteList),

    getItem: withLock(getItem),
    addItems: withTransaction(itemQueries.addItems),
    updateItem: withTransaction(itemQueries.updateItem),
    setItemBought: withTransaction(itemQueries.setItemBought),
    setBoughtDates: withTransaction(itemQueries.setBoughtDates),
    deleteItem: withTransaction(itemQueries.deleteItem),
    restoreItem: withTransaction(itemQueries.restoreItem),

    getDefaultCategory: withLock(historyQueries.getDefaultCategory),
    getLastPaidPrice: withLock(historyQueries.getLastPaidPrice),
    searchItemHistory: withLock(suggestionQueries.searchItemHistory),
    getFrequentItems: withLock(suggestionQueries.getFrequentItems),

    getSpendingSummaries: withLock(spendingQueries.getSpendingSummaries),
    getPurchases: withLock(spendingQueries.getPurchases),
  };
}
