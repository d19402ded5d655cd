import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { ReadBoundary } from "@/components/common/read-boundary";
import { ItemForm } from "@/components/items/item-form";
import { Screen } from "@/components/ui/screen";
import { navigateBack } from "@/hooks/navigation";
import { useItemSnapshot, useUpdateItem } from "@/hooks/use-items";

export default function EditItemRoute(): ReactElement {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  const updateItem = useUpdateItem(itemId);
  return (
    <Screen title="Edit item" onBack={navigateBack}>
      <ReadBoundary state={useItemSnapshot(itemId)} subject="this item">
        {(item) => <ItemForm item={item} onSave={updateItem} />}
      </ReadBoundary>
    </Screen>
  );
}
