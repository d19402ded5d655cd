import { type ReactElement, useState } from "react";
import { Button, ButtonRow } from "@/components/ui/button";
import { Dialog } from "@/components/ui/dialog";
import { IconTile } from "@/components/ui/icon-tile";
import { TriangleAlertIcon } from "@/components/ui/icons";
import { TextField } from "@/components/ui/text-field";
import { useAppTheme } from "@/components/ui/theme-context";
import { type AccountDeletion, type DeletionMethod, useDeleteAccount } from "@/hooks/use-account";
import type { RecordCounts } from "@/lib/domain/repository";
import { formatCount } from "@/lib/domain/text";

const CONFIRMATION_WORD = "DELETE";

function ConfirmationForm({
  deletion,
  onCancel,
}: {
  deletion: AccountDeletion;
  onCancel: () => void;
}): ReactElement {
  const [text, setText] = useState("");
  return (
    <>
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={text}
        onChangeText={setText}
        error={
          deletion.isError
            ? "Couldn't delete your account. Nothing was erased — try again"
            : undefined
        }
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ButtonRow>
        <Button
          label="Cancel"
          variant="outline"
          grow={1}
          disabled={deletion.isPending}
          onPress={onCancel}
        />
        <Button
          label={deletion.isPending ? "Deleting…" : "Delete everything"}
          variant="destructive"
          grow={3}
          disabled={text.trim() !== CONFIRMATION_WORD || deletion.isPending}
          onPress={deletion.deleteAccount}
        />
      </ButtonRow>
    </>
  );
}

type DeleteAccountDialogProps = {
  method: DeletionMethod;
  counts?: RecordCounts;
  onClose: () => void;
};

export function DeleteAccountDialog({
  method,
  counts,
  onClose,
}: DeleteAccountDialogProps): ReactElement {
  const { colors } = useAppTheme();
  const deletion = useDeleteAccount(method);
  const records = counts
    ? `${formatCount(counts.listCount, "list")}, ${formatCount(counts.itemCount, "item")}`
    : "every list and item";
  return (
    <Dialog
      title="Delete Account?"
      message={`This erases ${records}, all spending history and your settings from this phone. It can't be undone.`}
      icon={<IconTile icon={TriangleAlertIcon} color={colors.destructive} />}
      onClose={() => {
        if (!deletion.isPending) onClose();
      }}
    >
      <ConfirmationForm deletion={deletion} onCancel={onClose} />
    </Dialog>
  );
}
