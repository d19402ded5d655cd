import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { ReadBoundary } from "@/components/common/read-boundary";
import { SpendingCard } from "@/components/spending/spending-card";
import { FLOATING_BUTTON_CLEARANCE } from "@/components/ui/floating-button";
import { ArchiveIcon, ShoppingBasketIcon } from "@/components/ui/icons";
import { useScrollPadding } from "@/components/ui/screen";
import { SegmentedPicker } from "@/components/ui/segmented-picker";
import { StatusPage } from "@/components/ui/status-message";
import { selectListStatus, useHomeStore } from "@/hooks/ui-stores";
import { useListSummaries } from "@/hooks/use-lists";
import { useToday } from "@/hooks/use-today";
import { LIST_STATUSES, type ListSummary } from "@/lib/domain/entities";
import { ListCard } from "./list-card";
import { ListMenu } from "./list-menu";

const STATUS_LABELS = { active: "Active", archived: "Archived" };

const EMPTY_MESSAGES = {
  active: {
    icon: ShoppingBasketIcon,
    title: "No active lists",
    description: "Tap + to start one, or shop again from an archived list.",
  },
  archived: {
    icon: ArchiveIcon,
    title: "No archived lists",
    description: "Archive a list you're done with. Its purchases stay in Spending.",
  },
};

/** Home's content once any list exists. */
export function ListOverview(): ReactElement {
  const today = useToday();
  const listStatus = useHomeStore((state) => state.listStatus);
  const summaries = useListSummaries(listStatus);
  const [menuList, setMenuList] = useState<ListSummary | null>(null);

  return (
    <>
      <FlashList
        data={summaries.isError ? [] : summaries.data}
        keyExtractor={(list) => list.id}
        renderItem={({ item }) => <ListCard list={item} today={today} onOpenMenu={setMenuList} />}
        onEndReached={summaries.loadNextPage}
        onEndReachedThreshold={0.75}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={useScrollPadding(FLOATING_BUTTON_CLEARANCE)}
        ListHeaderComponent={
          <View className="gap-3">
            <SpendingCard today={today} />
            <SegmentedPicker
              label="Lists to show"
              options={LIST_STATUSES}
              getOptionLabel={(status) => STATUS_LABELS[status]}
              value={listStatus}
              onChange={selectListStatus}
            />
          </View>
        }
        ListEmptyComponent={
          <View className="-mx-5 min-h-64 pt-3">
            <ReadBoundary state={summaries} subject="your lists">
              {() => <StatusPage {...EMPTY_MESSAGES[listStatus]} />}
            </ReadBoundary>
          </View>
        }
      />
      {menuList && <ListMenu list={menuList} onClose={() => setMenuList(null)} />}
    </>
  );
}
