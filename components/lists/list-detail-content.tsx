import type { FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { Keyboard, ScrollView, View } from "react-native";
import { GroupedList } from "@/components/common/grouped-list";
import { ItemRow } from "@/components/items/item-row";
import { PriceSheet } from "@/components/items/price-sheet";
import { QuickAddBar } from "@/components/quick-add/quick-add-bar";
import { ListPlusIcon } from "@/components/ui/icons";
import { StatusMessage } from "@/components/ui/status-message";
import { useDeleteItem } from "@/hooks/use-items";
import { useSetItemBought } from "@/hooks/use-set-item-bought";
import type { Item, ListSummary } from "@/lib/domain/entities";
import { buildItemRows, type GroupedRow } from "@/lib/domain/grouped-rows";
import { SCREEN_GUTTER } from "@/lib/theme/tokens";
import { ListDetailHeader } from "./list-detail-header";
import { TotalsStrip } from "./totals-strip";

/** Scroll offset at which the figures of the totals card have left the screen. */
const TOTALS_STRIP_OFFSET = 80;

const CONTENT_PADDING = { paddingHorizontal: SCREEN_GUTTER, paddingBottom: SCREEN_GUTTER };

export function ListDetailContent({
  list,
  items,
}: {
  list: ListSummary;
  items: Item[];
}): ReactElement {
  const listRef = useRef<FlashListRef<GroupedRow<Item>>>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const [priceSheetItem, setPriceSheetItem] = useState<Item | null>(null);
  const [addedItemId, setAddedItemId] = useState<string | null>(null);
  const setItemBought = useSetItemBought(list.id);
  const deleteItem = useDeleteItem();
  const rows = buildItemRows(items);

  // The added row exists only after the refetch that follows the write.
  const addedRowIndex =
    addedItemId === null ? -1 : rows.findIndex((row) => row.key === addedItemId);
  useEffect(() => {
    if (addedRowIndex === -1) return;
    listRef.current?.scrollToIndex({ index: addedRowIndex, viewPosition: 0.8, animated: false });
    setAddedItemId(null);
  }, [addedRowIndex]);

  return (
    <>
      <View className="flex-1 overflow-hidden">
        {rows.length === 0 ? (
          <ScrollView contentContainerClassName="grow px-5" keyboardShouldPersistTaps="handled">
            <ListDetailHeader list={list} />
            <StatusMessage
              icon={ListPlusIcon}
              title="Add your first item"
              description="Type “2 milk 1.20”, or paste a whole list from a message."
            />
          </ScrollView>
        ) : (
          <>
            <GroupedList
              ref={listRef}
              rows={rows}
              renderValue={(item) => (
                <ItemRow
                  item={item}
                  onBoughtChange={setItemBought}
                  onPricePress={setPriceSheetItem}
                  onDelete={deleteItem}
                />
              )}
              ListHeaderComponent={<ListDetailHeader list={list} />}
              contentContainerStyle={CONTENT_PADDING}
              onLoad={() => setIsScrolled(false)}
              onScroll={(event) =>
                setIsScrolled(event.nativeEvent.contentOffset.y > TOTALS_STRIP_OFFSET)
              }
              onScrollBeginDrag={Keyboard.dismiss}
            />
            {isScrolled && <TotalsStrip list={list} />}
          </>
        )}
      </View>
      <QuickAddBar
        listId={list.id}
        onAdded={([firstItem]) => setAddedItemId(firstItem?.id ?? null)}
      />
      {priceSheetItem && (
        <PriceSheet item={priceSheetItem} list={list} onClose={() => setPriceSheetItem(null)} />
      )}
    </>
  );
}
