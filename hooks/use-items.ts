import type { Item, ItemChanges, ItemInput } from "@/lib/domain/entities";
import { formatDayName } from "@/lib/domain/period-labels";
import type { BoughtDate } from "@/lib/domain/repository";
import { formatCount } from "@/lib/domain/text";
import { formatDeletedMessage } from "@/lib/domain/undo-messages";
import { offerUndo } from "./toasts";
import { type ReadState, useSnapshotQuery } from "./use-data-query";
import { ignoreError, useServices } from "./use-services";
import { useMoneyFormat } from "./use-settings";
import { useUndoWrite, useWrite, type Write } from "./use-write";

type BoughtDateChange = { boughtItems: Item[]; boughtAt: string };

export function useItemSnapshot(itemId: string): ReadState<Item | null> {
  return useSnapshotQuery(["item", itemId], (repository) => repository.getItem(itemId));
}

export function useAddItems(listId: string): Write<ItemInput[], Item[]> {
  return useWrite((repository, inputs: ItemInput[]) => repository.addItems(listId, inputs));
}

export function useUpdateItem(itemId: string): Write<ItemChanges> {
  const { playHaptic } = useServices();
  return useWrite((repository, changes: ItemChanges) => repository.updateItem(itemId, changes), {
    onSuccess(_result, changes) {
      if (changes.bought) playHaptic().catch(ignoreError);
    },
  });
}

export function useDeleteItem(): Write<string, Item> {
  const money = useMoneyFormat();
  const restoreItem = useUndoWrite((repository, item: Item) => repository.restoreItem(item));
  return useWrite((repository, itemId: string) => repository.deleteItem(itemId), {
    onSuccess: (item) => offerUndo(formatDeletedMessage(item, money), () => restoreItem(item)),
  });
}

export function useSetBoughtDate(listId: string): Write<BoughtDateChange> {
  const { getCurrentTime } = useServices();
  const restoreDates = useUndoWrite((repository, dates: BoughtDate[]) =>
    repository.setBoughtDates(listId, dates),
  );
  return useWrite(
    (repository, { boughtItems, boughtAt }: BoughtDateChange) =>
      repository.setBoughtDates(
        listId,
        boughtItems.map(({ id }) => ({ id, boughtAt })),
      ),
    {
      onSuccess(_result, { boughtItems, boughtAt }) {
        const dayName = formatDayName(new Date(boughtAt), getCurrentTime());
        offerUndo(`${formatCount(boughtItems.length, "purchase")} moved to ${dayName}`, () =>
          restoreDates(boughtItems),
        );
      },
    },
  );
}
