import { type ComponentRef, type ReactElement, useEffect, useRef, useState } from "react";
import { ScrollView, View } from "react-native";
import { DiscardDialog } from "@/components/common/discard-dialog";
import { Button, ButtonRow } from "@/components/ui/button";
import { CheckIcon } from "@/components/ui/icons";
import { Sheet } from "@/components/ui/sheet";
import { useItemForm } from "@/hooks/use-item-form";
import { useUpdateItem } from "@/hooks/use-items";
import { useWriteOnce } from "@/hooks/use-write";
import type { Item, ItemChanges, ListSummary } from "@/lib/domain/entities";
import { PriceBasisField } from "./price-basis-field";
import { PriceFields } from "./price-fields";
import { PriceSummary } from "./price-summary";

type PriceSheetProps = { item: Item; list: ListSummary; onClose: () => void };

function PriceForm({
  item,
  list,
  onClose,
  onDirtyChange,
}: PriceSheetProps & { onDirtyChange: (isDirty: boolean) => void }): ReactElement {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [fieldsOffset, setFieldsOffset] = useState(0);
  const form = useItemForm(item);
  const updateItem = useWriteOnce(useUpdateItem(item.id), onClose);

  useEffect(() => onDirtyChange(form.isDirty), [form.isDirty, onDirtyChange]);

  function savePrice(changes: ItemChanges): void {
    form.submitForm(({ quantityMilli, unitPrice, priceBasis }) =>
      updateItem({ quantityMilli, unitPrice, priceBasis, ...changes }),
    );
  }

  return (
    <View className="shrink gap-3 px-5">
      <ScrollView
        ref={scrollRef}
        // On a short screen the keyboard shrinks this view, and the fields must stay in it.
        onLayout={() => scrollRef.current?.scrollTo({ y: fieldsOffset, animated: false })}
        contentContainerClassName="gap-3"
        keyboardShouldPersistTaps="always"
        alwaysBounceVertical={false}
      >
        <PriceSummary item={item} list={list} lineTotal={form.pricing?.lineTotal ?? null} />
        <View onLayout={(event) => setFieldsOffset(event.nativeEvent.layout.y)}>
          <PriceFields
            form={form}
            priceFieldProps={{
              autoFocus: true,
              submitBehavior: "submit",
              onSubmitEditing: () => savePrice({ bought: true }),
            }}
          />
        </View>
        <PriceBasisField form={form} />
      </ScrollView>
      <ButtonRow>
        <Button
          label="Save"
          variant={item.bought ? "primary" : "outline"}
          grow={1}
          disabled={!form.isValid}
          onPress={() => savePrice({})}
        />
        {!item.bought && (
          <Button
            label="Save and tick"
            icon={CheckIcon}
            grow={5}
            disabled={!form.isValid}
            onPress={() => savePrice({ bought: true })}
          />
        )}
      </ButtonRow>
    </View>
  );
}

export function PriceSheet({ item, list, onClose }: PriceSheetProps): ReactElement {
  const [isDirty, setIsDirty] = useState(false);
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Sheet label={`Price of ${item.name}`} onClose={isDirty ? () => setIsAsking(true) : onClose}>
        <PriceForm item={item} list={list} onClose={onClose} onDirtyChange={setIsDirty} />
      </Sheet>
      {isAsking && <DiscardDialog onKeepEditing={() => setIsAsking(false)} onDiscard={onClose} />}
    </>
  );
}
