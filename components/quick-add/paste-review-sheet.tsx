import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Button, ButtonRow } from "@/components/ui/button";
import { Divider } from "@/components/ui/card";
import { ErrorText } from "@/components/ui/field";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useCombinedTextScale } from "@/components/ui/theme-context";
import type { ReviewedPaste } from "@/hooks/use-quick-add";
import { useMoneyFormat } from "@/hooks/use-settings";
import { useWriteOnce, type Write } from "@/hooks/use-write";
import { buildPastedLines } from "@/lib/domain/quick-add/item-lines";
import { formatCount } from "@/lib/domain/text";
import { PastedLineRow } from "./pasted-line-row";

const ROW_HEIGHT = 62;
const MAX_VISIBLE_ROW_COUNT = 6.5;

type PasteReviewSheetProps = {
  text: string;
  onAdd: Write<ReviewedPaste, unknown>;
  onClose: () => void;
};

function RowDivider(): ReactElement {
  return <Divider className="mx-5" />;
}

export function PasteReviewSheet({ text, onAdd, onClose }: PasteReviewSheetProps): ReactElement {
  const { decimalSeparator } = useMoneyFormat();
  const [lines, setLines] = useState(() => buildPastedLines(text, decimalSeparator));
  const addLines = useWriteOnce(onAdd, onClose);
  const listHeight =
    Math.min(lines.length, MAX_VISIBLE_ROW_COUNT) * ROW_HEIGHT * useCombinedTextScale();

  const drafts = lines.flatMap(({ result }) => (result.ok ? [result.value] : []));
  const rejectedLines = lines.filter(({ result }) => !result.ok).map((line) => line.text);
  const addLabel = `Add ${formatCount(drafts.length, "item")}`;

  function removeLine(lineIndex: number): void {
    setLines((currentLines) => currentLines.filter((line) => line.lineIndex !== lineIndex));
  }

  return (
    <Sheet label="Review pasted lines" onClose={onClose}>
      <View className="gap-1 px-5 pb-1">
        <Text role="heading" variant="title">
          {drafts.length > 0 ? `${addLabel}?` : "Nothing to add"}
        </Text>
        {rejectedLines.length > 0 && (
          <ErrorText message={`${formatCount(rejectedLines.length, "line")} can't be added`} />
        )}
      </View>
      <View className="shrink" style={{ height: listHeight }}>
        <FlashList
          data={lines}
          keyExtractor={(line) => String(line.lineIndex)}
          renderItem={({ item }) => <PastedLineRow line={item} onRemove={removeLine} />}
          ItemSeparatorComponent={RowDivider}
          maintainVisibleContentPosition={{ disabled: true }}
        />
      </View>
      <View className="px-5 pt-2">
        <ButtonRow>
          <Button label="Cancel" variant="outline" grow={1} onPress={onClose} />
          {drafts.length > 0 && (
            <Button label={addLabel} grow={5} onPress={() => addLines({ drafts, rejectedLines })} />
          )}
        </ButtonRow>
      </View>
    </Sheet>
  );
}
