import type { ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { Dialog } from "@/components/ui/dialog";
import { useDeleteList } from "@/hooks/use-lists";
import { useMoneyFormat } from "@/hooks/use-settings";
import { useWriteOnce } from "@/hooks/use-write";
import type { ListSummary } from "@/lib/domain/entities";
import { formatListDeletionMessage } from "@/lib/domain/list-labels";

type DeleteListDialogProps = {
  list: ListSummary;
  onArchive: () => void;
  onDeleted: () => void;
  onClose: () => void;
};

export function DeleteListDialog({
  list,
  onArchive,
  onDeleted,
  onClose,
}: DeleteListDialogProps): ReactElement {
  const money = useMoneyFormat();
  const deleteList = useWriteOnce(useDeleteList(), onDeleted);

  return (
    <Dialog
      title={`Delete “${list.name}”?`}
      message={formatListDeletionMessage(list, money)}
      onClose={onClose}
    >
      <Button label="Delete list" variant="destructive" onPress={() => deleteList(list)} />
      {list.status === "active" && (
        <Button label="Archive instead" variant="outline" onPress={onArchive} />
      )}
      <Button label="Cancel" variant="plain" onPress={onClose} />
    </Dialog>
  );
}
