import type { QueryKey } from "@tanstack/react-query";
import { router } from "expo-router";
import type {
  Item,
  ListChanges,
  ListInput,
  ListStatus,
  ListSummary,
  ShoppingList,
} from "@/lib/domain/entities";
import { sortItemsByCategory } from "@/lib/domain/grouped-rows";
import { calculateListTotals } from "@/lib/domain/totals";
import { offerUndo, presentToast } from "./toasts";
import { selectListStatus } from "./ui-stores";
import {
  type PagedReadState,
  type ReadState,
  useDataQuery,
  usePagedQuery,
  useSnapshotQuery,
} from "./use-data-query";
import { useSettings } from "./use-settings";
import { useWrite, useWriteOnce, type Write } from "./use-write";

/** A new list is active, so Home switches to where it appears. */
function showActiveLists(): void {
  selectListStatus("active");
}

export function buildListDetailKey(listId: string): QueryKey {
  return ["listDetail", listId];
}

export function useHasLists(): ReadState<boolean> {
  return useDataQuery(["hasLists"], (repository) => repository.hasLists());
}

export function useListSummaries(status: ListStatus): PagedReadState<ListSummary> {
  return usePagedQuery(["listSummaries", status], (repository, cursor) =>
    repository.getListSummaries(status, cursor),
  );
}

/** Totals are derived from the cached items, so they follow an optimistic change at once. */
export function useListDetail(
  listId: string,
): ReadState<{ list: ListSummary; items: Item[] } | null> {
  const { sortByCategory } = useSettings();
  const { data, ...state } = useDataQuery(buildListDetailKey(listId), (repository) =>
    repository.getListDetail(listId),
  );
  return {
    ...state,
    data: data && {
      list: { ...data.list, ...calculateListTotals(data.items) },
      items: sortByCategory ? sortItemsByCategory(data.items) : data.items,
    },
  };
}

export function useListSnapshot(listId: string): ReadState<ShoppingList | null> {
  return useSnapshotQuery(["list", listId], (repository) => repository.getList(listId));
}

export function useCreateList(): Write<ListInput, ShoppingList> {
  return useWrite((repository, input: ListInput) => repository.createList(input), {
    onSuccess: showActiveLists,
  });
}

export function useUpdateList(listId: string): Write<ListChanges> {
  return useWrite((repository, changes: ListChanges) => repository.updateList(listId, changes));
}

export function useSetListStatus(list: ShoppingList): Write<ListStatus> {
  const updateList = useUpdateList(list.id);
  return useWrite((repository, status: ListStatus) => repository.updateList(list.id, { status }), {
    onSuccess(_result, status) {
      if (status === "archived")
        offerUndo(`${list.name} archived`, () => updateList({ status: "active" }));
      else presentToast({ message: `${list.name} is active again` });
    },
  });
}

export function useDuplicateList(): Write<string, ShoppingList> {
  return useWrite((repository, listId: string) => repository.duplicateList(listId), {
    onSuccess(copy) {
      showActiveLists();
      presentToast({
        message: `${copy.name} created`,
        action: { label: "Open", onPress: () => router.push(`/lists/${copy.id}`) },
      });
    },
  });
}

/** Archives the list, and replaces the current screen with its fresh copy. */
export function useShopAgain(listId: string): () => void {
  const archiveAndCopyList = useWrite<void, ShoppingList>((repository) =>
    repository.archiveAndCopyList(listId),
  );
  return useWriteOnce(archiveAndCopyList, (copy) => {
    showActiveLists();
    router.replace(`/lists/${copy.id}`);
    presentToast({ message: "Fresh list ready. The last trip is archived" });
  });
}

export function useDeleteList(): Write<ShoppingList> {
  return useWrite((repository, list: ShoppingList) => repository.deleteList(list.id), {
    onSuccess: (_result, list) => presentToast({ message: `${list.name} deleted` }),
  });
}
