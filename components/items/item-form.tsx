import type { ReactElement } from "react";
import { View } from "react-native";
import { DiscardDialog } from "@/components/common/discard-dialog";
import { Button, ButtonRow } from "@/components/ui/button";
import { Field } from "@/components/ui/field";
import { FormLayout } from "@/components/ui/form-layout";
import { TrashIcon } from "@/components/ui/icons";
import { SegmentedPicker } from "@/components/ui/segmented-picker";
import { AmountText, Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { useItemForm } from "@/hooks/use-item-form";
import { useAutomaticCategory } from "@/hooks/use-item-history";
import { useDeleteItem } from "@/hooks/use-items";
import { useLeaveGuard } from "@/hooks/use-leave-guard";
import { useMoneyFormat } from "@/hooks/use-settings";
import { useWriteOnce, type Write } from "@/hooks/use-write";
import { ITEM_UNITS, type Item, type ItemUnit } from "@/lib/domain/entities";
import type { ItemFormOutput } from "@/lib/domain/form-schemas";
import { getPickedBasisForUnit } from "@/lib/domain/form-values";
import { formatUnit } from "@/lib/domain/item-labels";
import { BoughtOnField } from "./bought-on-field";
import { CategoryField } from "./category-field";
import { PriceBasisField } from "./price-basis-field";
import { PriceFields } from "./price-fields";

function LineTotalRow({ lineTotal }: { lineTotal: number | null }): ReactElement {
  const { formatAmount } = useMoneyFormat();
  const amount = lineTotal === null ? null : formatAmount(lineTotal);
  return (
    <View
      accessible
      aria-label={`Line total ${amount ?? "unknown"}`}
      className="flex-row flex-wrap items-center justify-between gap-x-3"
    >
      <Text tone="muted">Line total</Text>
      <AmountText variant="title">{amount ?? "—"}</AmountText>
    </View>
  );
}

type ItemFormProps = {
  /** Null for a new item. */
  item: Item | null;
  onSave: Write<ItemFormOutput, unknown>;
};

export function ItemForm({ item, onSave }: ItemFormProps): ReactElement {
  const form = useItemForm(item);
  const guard = useLeaveGuard(form.isDirty);
  const automaticCategory = useAutomaticCategory(form.values.name, item);
  const saveItem = useWriteOnce(onSave, guard.closeForm);
  const deleteItem = useWriteOnce(useDeleteItem(), guard.closeForm);

  function changeUnit(unit: ItemUnit): void {
    form.setValue("pickedBasis", getPickedBasisForUnit(form.values, unit));
    form.setValue("unit", unit);
  }

  const footer = (
    <>
      <LineTotalRow lineTotal={form.pricing?.lineTotal ?? null} />
      <ButtonRow>
        {item && (
          <Button
            label="Delete"
            icon={TrashIcon}
            variant="destructiveOutline"
            onPress={() => deleteItem(item.id)}
          />
        )}
        <Button
          label="Save"
          grow={1}
          disabled={!form.isValid}
          onPress={() => form.submitForm(saveItem)}
        />
      </ButtonRow>
    </>
  );

  return (
    <FormLayout footer={footer}>
      <TextField label="Name" {...form.bindText("name")} autoFocus={!item} />
      <PriceFields form={form} />
      <Field label="Unit">
        <SegmentedPicker
          label="Unit"
          options={ITEM_UNITS}
          getOptionLabel={formatUnit}
          value={form.values.unit}
          onChange={changeUnit}
        />
      </Field>
      <PriceBasisField form={form} />
      <CategoryField
        value={form.values.pickedCategory ?? automaticCategory}
        onPick={(category) => form.setValue("pickedCategory", category)}
      />
      <TextField
        label="Note (optional)"
        placeholder="Brand, size, aisle"
        multiline
        {...form.bindText("note")}
      />
      {item?.boughtAt ? (
        <BoughtOnField
          boughtAt={form.values.boughtAt ?? item.boughtAt}
          onChange={(boughtAt) => form.setValue("boughtAt", boughtAt)}
        />
      ) : null}
      {guard.isAsking && (
        <DiscardDialog onKeepEditing={guard.keepEditing} onDiscard={guard.discardChanges} />
      )}
    </FormLayout>
  );
}
