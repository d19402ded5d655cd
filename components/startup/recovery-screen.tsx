import { type ReactElement, useState } from "react";
import { DeleteAccountDialog } from "@/components/settings/delete-account-dialog";
import { Button } from "@/components/ui/button";
import { TriangleAlertIcon } from "@/components/ui/icons";
import { Screen } from "@/components/ui/screen";
import { StatusPage } from "@/components/ui/status-message";
import type { StartupFailure } from "@/hooks/startup";

const FAILURE_CONTENT: Record<
  StartupFailure,
  { title: string; description: string; offersDeletion: boolean }
> = {
  resources: {
    title: "Steelcart couldn't start",
    description: "Part of the app didn't load. Your lists haven't been touched.",
    offersDeletion: false,
  },
  database_unavailable: {
    title: "Couldn't open your lists",
    description:
      "Nothing has been changed. If this phone's storage is full, free some up and try again.",
    offersDeletion: true,
  },
  database_corrupt: {
    title: "Your saved data is damaged",
    description:
      "Steelcart can't read it, and has left it as it is. If trying again doesn't help, you can erase it and start over.",
    offersDeletion: true,
  },
  database_too_new: {
    title: "Update Steelcart",
    description:
      "Your lists were saved by a newer version. They haven't been touched, and will open after you update.",
    offersDeletion: true,
  },
  cleanup: {
    title: "Erasing isn't finished",
    description:
      "Your lists and spending are deleted, but traces may still be on this phone. Free up some storage and try again.",
    offersDeletion: false,
  },
};

type RecoveryScreenProps = { failure: StartupFailure; isRetrying: boolean; onRetry: () => void };

export function RecoveryScreen({
  failure,
  isRetrying,
  onRetry,
}: RecoveryScreenProps): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { title, description, offersDeletion } = FAILURE_CONTENT[failure];
  return (
    <Screen>
      <StatusPage isError icon={TriangleAlertIcon} title={title} description={description}>
        <Button label="Retry" disabled={isRetrying} onPress={onRetry} />
        {offersDeletion && (
          <Button
            label="Erase and start over"
            variant="destructiveOutline"
            onPress={() => setIsDialogOpen(true)}
          />
        )}
      </StatusPage>
      {isDialogOpen && (
        <DeleteAccountDialog method="deleteDatabaseFile" onClose={() => setIsDialogOpen(false)} />
      )}
    </Screen>
  );
}
