import type { ReactElement } from "react";
import { ListForm } from "@/components/lists/list-form";
import { Screen } from "@/components/ui/screen";
import { navigateBack } from "@/hooks/navigation";
import { useCreateList } from "@/hooks/use-lists";

export default function NewListRoute(): ReactElement {
  return (
    <Screen title="New list" onBack={navigateBack}>
      <ListForm list={null} focusedField="name" onSave={useCreateList()} />
    </Screen>
  );
}
