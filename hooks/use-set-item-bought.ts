import { useQueryClient } from "@tanstack/react-query";
import type { Item, ListDetail } from "@/lib/domain/entities";
import { formatUnboughtMessage } from "@/lib/domain/undo-messages";
import { DATA_QUERY_SCOPE } from "./query-client";
import { offerUndo } from "./toasts";
import { buildListDetailKey } from "./use-lists";
import { ignoreError, useServices } from "./use-services";
import { useMoneyFormat } from "./use-settings";
import { useUndoWrite, useWrite } from "./use-write";

type BoughtChange = { itemId: string; bought: boolean };

/** Patches the cached list before the write, and reverts the patch when the write fails. */
export function useSetItemBought(listId: string): (itemId: string, bought: boolean) => void {
  const queryClient = useQueryClient();
  const money = useMoneyFormat();
  const { getCurrentTime, playHaptic } = useServices();
  const queryKey = [DATA_QUERY_SCOPE, ...buildListDetailKey(listId)];

  function patchCachedItem({ itemId, bought }: BoughtChange): void {
    queryClient.setQueryData<ListDetail | null>(
      queryKey,
      (detail) =>
        detail && {
          ...detail,
          items: detail.items.map((item) => (item.id === itemId ? { ...item, bought } : item)),
        },
    );
  }

  const restorePurchase = useUndoWrite((repository, { id, boughtAt }: Item) =>
    repository.updateItem(id, { bought: true, boughtAt }),
  );

  const setItemBought = useWrite(
    (repository, { itemId, bought }: BoughtChange) => repository.setItemBought(itemId, bought),
    {
      async onMutate(change) {
        playHaptic().catch(ignoreError);
        await queryClient.cancelQueries({ queryKey });
        patchCachedItem(change);
      },
      onError: (_error, { itemId, bought }) => patchCachedItem({ itemId, bought: !bought }),
      onSuccess(previousItem, { bought }) {
        if (bought || !previousItem.bought) return;
        offerUndo(formatUnboughtMessage(previousItem, money, getCurrentTime()), () =>
          restorePurchase(previousItem),
        );
      },
    },
  );

  return (itemId, bought) => setItemBought({ itemId, bought });
}
