import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { ReadBoundary } from "@/components/common/read-boundary";
import { ListForm } from "@/components/lists/list-form";
import { Screen } from "@/components/ui/screen";
import { navigateBack } from "@/hooks/navigation";
import { useListSnapshot, useUpdateList } from "@/hooks/use-lists";

export default function EditListRoute(): ReactElement {
  const { listId, focus } = useLocalSearchParams<{ listId: string; focus?: string }>();
  const updateList = useUpdateList(listId);
  return (
    <Screen title="Edit list" onBack={navigateBack}>
      <ReadBoundary state={useListSnapshot(listId)} subject="this list">
        {(list) => (
          <ListForm
            list={list}
            focusedField={focus === "budget" ? focus : null}
            onSave={updateList}
          />
        )}
      </ReadBoundary>
    </Screen>
  );
}
