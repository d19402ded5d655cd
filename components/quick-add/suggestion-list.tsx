import type { ReactElement } from "react";
import { ScrollView } from "react-native";
import { CategoryTile } from "@/components/common/category-icons";
import { LineTotal } from "@/components/common/line-total";
import { IconTile } from "@/components/ui/icon-tile";
import { HistoryIcon } from "@/components/ui/icons";
import { RowText } from "@/components/ui/row-text";
import { Touchable } from "@/components/ui/touchable";
import { useSuggestions } from "@/hooks/use-item-history";
import { useMoneyFormat } from "@/hooks/use-settings";
import { useToday } from "@/hooks/use-today";
import type { ItemDraft } from "@/lib/domain/entities";
import { CATEGORY_LABELS, formatLineTotal } from "@/lib/domain/item-labels";
import { formatPaidPrice, type TypedItem } from "@/lib/domain/quick-add/suggestions";
import { joinParts } from "@/lib/domain/text";

type SuggestionListProps = { typed: TypedItem; onAdd: (draft: ItemDraft) => void };

export function SuggestionList({ typed, onAdd }: SuggestionListProps): ReactElement {
  const money = useMoneyFormat();
  const today = useToday();
  const suggestions = useSuggestions(typed);

  // The height cuts the last visible row, which shows that the list scrolls.
  return (
    <ScrollView className="max-h-[200px] shrink grow-0" keyboardShouldPersistTaps="always">
      {suggestions.map(({ draft, category, source, lastPaidPrice }) => {
        const subtitle = lastPaidPrice
          ? formatPaidPrice(lastPaidPrice, money, today)
          : CATEGORY_LABELS[category];
        return (
          <Touchable
            key={draft.name}
            aria-label={joinParts(
              [`Add ${draft.name}`, subtitle, formatLineTotal(draft, money)],
              ", ",
            )}
            onPress={() => onAdd(draft)}
            feedback="highlight"
            className="flex-row items-center gap-3 px-5 pt-3 pb-1"
          >
            {source === "history" ? (
              <IconTile icon={HistoryIcon} />
            ) : (
              <CategoryTile category={category} />
            )}
            <RowText title={draft.name} subtitle={subtitle}>
              <LineTotal item={draft} />
            </RowText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}
