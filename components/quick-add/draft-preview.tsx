import type { ReactElement } from "react";
import { View } from "react-native";
import { LineTotal } from "@/components/common/line-total";
import { ErrorText } from "@/components/ui/field";
import { OptionButton } from "@/components/ui/option-button";
import { RowText } from "@/components/ui/row-text";
import { useMoneyFormat } from "@/hooks/use-settings";
import type { ItemDraft } from "@/lib/domain/entities";
import { formatPriceBasis, formatQuantityAndPrice } from "@/lib/domain/item-labels";
import { INPUT_ERROR_MESSAGES, type InputErrorCode } from "@/lib/domain/parse-result";
import { getAlternativePriceBasis } from "@/lib/domain/price-basis";
import { parseLiteralLine } from "@/lib/domain/quick-add/typed-line";
import { collapseWhitespace } from "@/lib/domain/text";

type DraftPreviewProps = {
  text: string;
  draft: ItemDraft | null;
  error: InputErrorCode | null;
  onAdd: (draft: ItemDraft) => void;
};

function AlternativeBasisButton({
  draft,
  onAdd,
}: {
  draft: ItemDraft;
  onAdd: (draft: ItemDraft) => void;
}): ReactElement | null {
  const money = useMoneyFormat();
  const priceBasis = getAlternativePriceBasis(draft);
  if (!priceBasis || draft.unitPrice === null) return null;
  const alternative = { ...draft, priceBasis };
  const basisLabel = priceBasis === "total" ? "for all" : formatPriceBasis(alternative, money);
  return (
    <OptionButton
      shape="chip"
      label={`Add at ${money.formatAmount(draft.unitPrice)} ${basisLabel}`}
      onPress={() => onAdd(alternative)}
    />
  );
}

/** Shows what Enter would add, or why it cannot, whenever the text is more than a name. */
export function DraftPreview({
  text,
  draft,
  error,
  onAdd,
}: DraftPreviewProps): ReactElement | null {
  const money = useMoneyFormat();
  const isMoreThanName = draft !== null && draft.name !== collapseWhitespace(text);
  if (!isMoreThanName && !error) return null;
  const literalDraft = parseLiteralLine(text);

  return (
    <View
      testID="draft-preview"
      className="mx-5 mt-3 flex-row flex-wrap items-center gap-2 rounded-[14px] bg-background px-3 py-2.5"
    >
      {isMoreThanName && (
        <View accessible className="grow basis-36 flex-row">
          <RowText title={draft.name} subtitle={formatQuantityAndPrice(draft, money)}>
            <LineTotal item={draft} />
          </RowText>
        </View>
      )}
      {error && (
        <View className="grow basis-36">
          <ErrorText message={INPUT_ERROR_MESSAGES[error]} />
        </View>
      )}
      {literalDraft.ok && (
        <View className="max-w-full flex-row flex-wrap gap-2">
          {draft && <AlternativeBasisButton draft={draft} onAdd={onAdd} />}
          <OptionButton
            shape="chip"
            label="Add as typed"
            onPress={() => onAdd(literalDraft.value)}
          />
        </View>
      )}
    </View>
  );
}
