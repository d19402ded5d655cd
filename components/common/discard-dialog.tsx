import type { ReactElement } from "react";
import { Button, ButtonRow } from "@/components/ui/button";
import { Dialog } from "@/components/ui/dialog";

type DiscardDialogProps = { onKeepEditing: () => void; onDiscard: () => void };

export function DiscardDialog({ onKeepEditing, onDiscard }: DiscardDialogProps): ReactElement {
  return (
    <Dialog
      title="Discard changes?"
      message="What you changed here hasn't been saved."
      onClose={onKeepEditing}
    >
      <ButtonRow>
        <Button label="Discard" variant="destructiveOutline" grow={1} onPress={onDiscard} />
        <Button label="Keep editing" grow={1} onPress={onKeepEditing} />
      </ButtonRow>
    </Dialog>
  );
}
