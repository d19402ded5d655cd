import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { CATEGORY_ICONS } from "@/components/common/category-icons";
import { LineTotal } from "@/components/common/line-total";
import { Checkbox } from "@/components/ui/checkbox";
import { useRowTitleStyle } from "@/components/ui/row-text";
import { SwipeToDelete } from "@/components/ui/swipe-to-delete";
import { Text } from "@/components/ui/text";
import { useAppTheme } from "@/components/ui/theme-context";
import { Touchable } from "@/components/ui/touchable";
import { useMoneyFormat } from "@/hooks/use-settings";
import type { Write } from "@/hooks/use-write";
import type { Item } from "@/lib/domain/entities";
import { CATEGORY_LABELS, formatLineTotal, formatQuantityAndPrice } from "@/lib/domain/item-labels";
import { joinParts } from "@/lib/domain/text";

type ItemRowProps = {
  item: Item;
  onBoughtChange: (itemId: string, bought: boolean) => void;
  onPricePress: (item: Item) => void;
  onDelete: Write<string, Item>;
};

export const ItemRow = memo(function ItemRow({
  item,
  onBoughtChange,
  onPricePress,
  onDelete,
}: ItemRowProps): ReactElement {
  const { colors } = useAppTheme();
  const money = useMoneyFormat();
  const titleStyle = useRowTitleStyle(item.name);
  const CategoryIcon = CATEGORY_ICONS[item.category];
  const quantityAndPrice = formatQuantityAndPrice(item, money);
  const lineTotal = formatLineTotal(item, money);

  return (
    <SwipeToDelete recordId={item.id} onDelete={() => onDelete(item.id)}>
      <View className="min-h-[58px] flex-row">
        <Checkbox
          label={item.name}
          isChecked={item.bought}
          onChange={(bought) => onBoughtChange(item.id, bought)}
        />
        <View className="flex-1 flex-row flex-wrap">
          <Touchable
            aria-label={joinParts(
              [`Edit ${item.name}`, quantityAndPrice, CATEGORY_LABELS[item.category], item.note],
              ", ",
            )}
            accessibilityActions={[{ name: "delete", label: "Delete" }]}
            onAccessibilityAction={() => onDelete(item.id)}
            onPress={() => router.navigate(`/items/${item.id}`)}
            className="justify-center py-2.5 pr-2"
            style={titleStyle}
          >
            <Text
              variant="row"
              tone={item.bought ? "muted" : "default"}
              className={item.bought ? "font-medium line-through" : undefined}
            >
              {item.name}
            </Text>
            <View className="flex-row items-center gap-1">
              <CategoryIcon size={14} color={colors.category[item.category]} />
              <Text variant="caption" tone="muted" className="flex-1">
                {quantityAndPrice}
              </Text>
            </View>
            {item.note !== null && (
              <Text variant="caption" tone="muted" numberOfLines={3}>
                {item.note}
              </Text>
            )}
          </Touchable>
          <Touchable
            aria-label={
              lineTotal
                ? `Change price of ${item.name}, ${lineTotal}`
                : `Add price for ${item.name}`
            }
            onPress={() => onPricePress(item)}
            className="ml-auto max-w-full justify-center pr-4"
          >
            <LineTotal item={item} promptsForPrice />
          </Touchable>
        </View>
      </View>
    </SwipeToDelete>
  );
});
