import type { ReactElement } from "react";
import { Button, ButtonRow } from "@/components/ui/button";
import { Dialog } from "@/components/ui/dialog";
import { TextField } from "@/components/ui/text-field";
import { useListForm } from "@/hooks/use-list-form";
import { useUpdateList } from "@/hooks/use-lists";
import { useWriteOnce } from "@/hooks/use-write";
import type { ShoppingList } from "@/lib/domain/entities";

type RenameListDialogProps = { list: ShoppingList; onClose: () => void };

function RenameForm({ list, onClose }: RenameListDialogProps): ReactElement {
  const form = useListForm(list);
  const updateList = useWriteOnce(useUpdateList(list.id), onClose);

  function saveName(): void {
    form.submitForm(({ name }) => updateList({ name }));
  }

  return (
    <>
      <TextField
        label="Name"
        {...form.bindText("name")}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={saveName}
      />
      <ButtonRow>
        <Button label="Cancel" variant="outline" grow={1} onPress={onClose} />
        <Button label="Save" grow={3} disabled={!form.isValid} onPress={saveName} />
      </ButtonRow>
    </>
  );
}

export function RenameListDialog({ list, onClose }: RenameListDialogProps): ReactElement {
  return (
    <Dialog title="Rename list" onClose={onClose}>
      <RenameForm list={list} onClose={onClose} />
    </Dialog>
  );
}
