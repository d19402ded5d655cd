import { isCategoryOutdated } from "@/lib/domain/category-inference";
import type { Item, ItemCategory } from "@/lib/domain/entities";
import {
  buildSuggestions,
  type PaidPrice,
  type Suggestion,
  type TypedItem,
} from "@/lib/domain/quick-add/suggestions";
import { useDataQuery } from "./use-data-query";

/** Nothing is cached, so the name of a deleted item cannot reappear from an old result. */
const HISTORY_QUERY_OPTIONS = { keepsPreviousData: true, cacheTimeMs: 0 };

export function useSuggestions(typed: TypedItem): Suggestion[] {
  const { name } = typed.draft;
  const { data, isError } = useDataQuery(
    ["itemHistory", name],
    (repository) => repository.searchItemHistory(name),
    HISTORY_QUERY_OPTIONS,
  );
  // Dictionary rows wait for the history, which would otherwise replace them under the finger.
  return data || isError ? buildSuggestions(typed, data ?? []) : [];
}

export function useFrequentItems(listId: string): Suggestion[] {
  const { data } = useDataQuery(
    ["frequentItems", listId],
    (repository) => repository.getFrequentItems(listId),
    HISTORY_QUERY_OPTIONS,
  );
  return buildSuggestions(null, data ?? []);
}

/** Returns the latest price paid for another item of the same name. */
export function useLastPaidPrice({ id, name }: Item): PaidPrice | null {
  const { data } = useDataQuery(
    ["lastPaidPrice", id],
    (repository) => repository.getLastPaidPrice(name, id),
    HISTORY_QUERY_OPTIONS,
  );
  return data ?? null;
}

/** Returns the category that saving under `name` gives when the user picks none. */
export function useAutomaticCategory(name: string, savedItem: Item | null): ItemCategory {
  const { data } = useDataQuery(
    ["defaultCategory", name],
    (repository) => repository.getDefaultCategory(name),
    HISTORY_QUERY_OPTIONS,
  );
  return savedItem && !isCategoryOutdated(savedItem, name) ? savedItem.category : (data ?? "other");
}
