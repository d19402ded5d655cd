import { type ReactElement, useEffect, useState } from "react";
import { ScrollView, View } from "react-native";
import { CategoryTile } from "@/components/common/category-icons";
import { DiscardDialog } from "@/components/common/discard-dialog";
import { Button, ButtonRow } from "@/components/ui/button";
import { CheckIcon } from "@/components/ui/icons";
import { RowText } from "@/components/ui/row-text";
import { Sheet } from "@/components/ui/sheet";
import { AmountText } from "@/components/ui/text";
import { useItemForm } from "@/hooks/use-item-form";
import { useLastPaidPrice } from "@/hooks/use-item-history";
import { useUpdateItem } from "@/hooks/use-items";
import { useMoneyFormat } from "@/hooks/use-settings";
import { useToday } from "@/hooks/use-today";
import { useWriteOnce } from "@/hooks/use-write";
import type { Item, ItemChanges, ListSummary } from "@/lib/domain/entities";
import { CATEGORY_LABELS } from "@/lib/domain/item-labels";
import { formatPaidPrice } from "@/lib/domain/quick-add/suggestions";
import { calculateBudgetStatus, calculateLineTotal } from "@/lib/domain/totals";
import { PriceBasisField } from "./price-basis-field";
import { PriceFields } from "./price-fields";

type PriceSheetProps = { item: Item; list: ListSummary; onClose: () => void };

function PriceSummary({
  item,
  list,
  lineTotal,
}: {
  item: Item;
  list: ListSummary;
  lineTotal: number | null;
}): ReactElement {
  const money = useMoneyFormat();
  const today = useToday();
  const lastPaidPrice = useLastPaidPrice(item);
  const budgetStatus = calculateBudgetStatus({
    ...list,
    plannedTotal: list.plannedTotal - calculateLineTotal(item) + (lineTotal ?? 0),
  });
  return (
    <View className="flex-row items-center gap-3">
      <CategoryTile category={item.category} />
      <RowText
        title={item.name}
        subtitle={
          lastPaidPrice
            ? formatPaidPrice(lastPaidPrice, money, today)
            : CATEGORY_LABELS[item.category]
        }
      >
        <AmountText variant="title">
          {lineTotal === null ? "—" : money.formatAmount(lineTotal)}
        </AmountText>
        {budgetStatus && (
          <AmountText
            variant="caption"
            tone={budgetStatus.isOverBudget ? "warning" : "muted"}
            className="text-right"
          >
            {`${money.formatAmount(Math.abs(budgetStatus.remainingBudget))} ${budgetStatus.remainingBudget < 0 ? "over budget" : "left after"}`}
          </AmountText>
        )}
      </RowText>
    </View>
  );
}

function PriceForm({
  item,
  list,
  onClose,
  onDirtyChange,
}: PriceSheetProps & { onDirtyChange: (isDirty: boolean) => void }): ReactElement {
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
        contentContainerClassName="gap-3"
        keyboardShouldPersistTaps="always"
        alwaysBounceVertical={false}
      >
        <PriceSummary item={item} list={list} lineTotal={form.pricing?.lineTotal ?? null} />
        <PriceFields
          form={form}
          priceFieldProps={{
            autoFocus: true,
            submitBehavior: "submit",
            onSubmitEditing: () => savePrice({ bought: true }),
          }}
        />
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
