import type { ReactElement } from "react";
import { ScrollView } from "react-native";
import { PlusIcon } from "@/components/ui/icons";
import { OptionButton } from "@/components/ui/option-button";
import { useFrequentItems } from "@/hooks/use-item-history";
import { useMoneyFormat } from "@/hooks/use-settings";
import type { ItemDraft } from "@/lib/domain/entities";
import { formatLineTotal } from "@/lib/domain/item-labels";

type FrequentItemsProps = { listId: string; onAdd: (draft: ItemDraft) => void };

/** One scrolling row, so that the list stays visible above the keyboard between entries. */
export function FrequentItems({ listId, onAdd }: FrequentItemsProps): ReactElement | null {
  const money = useMoneyFormat();
  const suggestions = useFrequentItems(listId);
  if (suggestions.length === 0) return null;
  return (
    <ScrollView
      horizontal
      aria-label="Frequent items"
      className="grow-0"
      contentContainerClassName="gap-2 px-5 pt-3"
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
    >
      {suggestions.map(({ draft }) => (
        <OptionButton
          key={draft.name}
          shape="chip"
          icon={PlusIcon}
          label={draft.name}
          amount={formatLineTotal(draft, money)}
          onPress={() => onAdd(draft)}
        />
      ))}
    </ScrollView>
  );
}
