import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { ReadBoundary } from "@/components/common/read-boundary";
import { ItemForm } from "@/components/items/item-form";
import { Screen } from "@/components/ui/screen";
import { navigateBack } from "@/hooks/navigation";
import { useAddItems } from "@/hooks/use-items";
import { useListSnapshot } from "@/hooks/use-lists";

export default function NewItemRoute(): ReactElement {
  const { listId } = useLocalSearchParams<{ listId: string }>();
  const addItems = useAddItems(listId);
  return (
    <Screen title="New item" onBack={navigateBack}>
      <ReadBoundary state={useListSnapshot(listId)} subject="this list">
        {() => <ItemForm item={null} onSave={(input) => addItems([input])} />}
      </ReadBoundary>
    </Screen>
  );
}
