import type { ReactElement } from "react";
import { DiscardDialog } from "@/components/common/discard-dialog";
import { Button } from "@/components/ui/button";
import { FormLayout } from "@/components/ui/form-layout";
import { OptionButton, OptionGroup } from "@/components/ui/option-button";
import { NumberField, TextField } from "@/components/ui/text-field";
import { useLeaveGuard } from "@/hooks/use-leave-guard";
import { useListForm } from "@/hooks/use-list-form";
import { useMoneyFormat } from "@/hooks/use-settings";
import { useWriteOnce, type Write } from "@/hooks/use-write";
import { LIST_TYPES, type ListInput, type ShoppingList } from "@/lib/domain/entities";
import { LIST_TYPE_DISPLAY } from "./list-types";

type ListFormProps = {
  /** Null for a new list. */
  list: ShoppingList | null;
  focusedField: "name" | "budget" | null;
  onSave: Write<ListInput, unknown>;
};

export function ListForm({ list, focusedField, onSave }: ListFormProps): ReactElement {
  const { currencySymbol } = useMoneyFormat();
  const form = useListForm(list);
  const guard = useLeaveGuard(form.isDirty);
  const saveList = useWriteOnce(onSave, guard.closeForm);

  return (
    <FormLayout
      footer={
        <Button label="Save" disabled={!form.isValid} onPress={() => form.submitForm(saveList)} />
      }
    >
      <TextField
        label="Name"
        placeholder="Weekly shop"
        {...form.bindText("name")}
        autoFocus={focusedField === "name"}
      />
      <OptionGroup label="Type">
        {LIST_TYPES.map((type) => (
          <OptionButton
            key={type}
            shape="tile"
            {...LIST_TYPE_DISPLAY[type]}
            isSelected={type === form.values.type}
            onPress={() => form.setValue("type", type)}
          />
        ))}
      </OptionGroup>
      <NumberField
        label="Budget (optional)"
        prefix={currencySymbol}
        {...form.bindText("budget")}
        autoFocus={focusedField === "budget"}
      />
      <TextField
        label="Note (optional)"
        placeholder="Anything to remember"
        multiline
        {...form.bindText("note")}
      />
      {guard.isAsking && (
        <DiscardDialog onKeepEditing={guard.keepEditing} onDiscard={guard.discardChanges} />
      )}
    </FormLayout>
  );
}
