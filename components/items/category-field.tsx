import type { ReactElement } from "react";
import { CATEGORY_ICONS } from "@/components/common/category-icons";
import { OptionButton, OptionGroup } from "@/components/ui/option-button";
import { useAppTheme } from "@/components/ui/theme-context";
import { ITEM_CATEGORIES, type ItemCategory } from "@/lib/domain/entities";
import { CATEGORY_LABELS } from "@/lib/domain/item-labels";

type CategoryFieldProps = { value: ItemCategory; onPick: (category: ItemCategory) => void };

export function CategoryField({ value, onPick }: CategoryFieldProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <OptionGroup label="Category">
      {ITEM_CATEGORIES.map((category) => (
        <OptionButton
          key={category}
          shape="chip"
          label={CATEGORY_LABELS[category]}
          icon={CATEGORY_ICONS[category]}
          iconColor={colors.category[category]}
          isSelected={category === value}
          onPress={() => onPick(category)}
        />
      ))}
    </OptionGroup>
  );
}
