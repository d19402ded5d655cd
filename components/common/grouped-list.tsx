import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactElement, Ref } from "react";
import { CardSegment } from "@/components/ui/card";
import { GroupHeading } from "@/components/ui/group-heading";
import { useMoneyFormat } from "@/hooks/use-settings";
import type { GroupedRow } from "@/lib/domain/grouped-rows";

/** FlashList mounts extra rows during a fast scroll. Without a bound it keeps them all. */
const MAX_RECYCLED_ROW_COUNT = 16;

type GroupedListProps<T> = Omit<FlashListProps<GroupedRow<T>>, "data" | "renderItem"> & {
  ref?: Ref<FlashListRef<GroupedRow<T>>>;
  rows: GroupedRow<T>[];
  renderValue: (value: T) => ReactElement;
};

/** A virtualized list that draws each group as one card under a heading. */
export function GroupedList<T>({ rows, renderValue, ...props }: GroupedListProps<T>): ReactElement {
  const { formatAmount } = useMoneyFormat();

  function renderRow({ item: row }: { item: GroupedRow<T> }): ReactElement {
    if (row.type === "heading") {
      return (
        <GroupHeading
          title={row.title}
          amount={row.total === undefined ? undefined : formatAmount(row.total)}
        />
      );
    }
    return (
      <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
        {renderValue(row.value)}
      </CardSegment>
    );
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      // FlashList would otherwise scroll after the first visible row when it moves to
      // another group.
      maintainVisibleContentPosition={{ disabled: true }}
      maxItemsInRecyclePool={MAX_RECYCLED_ROW_COUNT}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
