import type { ReactElement } from "react";
import { View } from "react-native";
import { CategoryTile } from "@/components/common/category-icons";
import { LineTotal } from "@/components/common/line-total";
import { IconTile } from "@/components/ui/icon-tile";
import { CircleAlertIcon, XIcon } from "@/components/ui/icons";
import { RoundButton } from "@/components/ui/round-button";
import { RowText } from "@/components/ui/row-text";
import { useAppTheme } from "@/components/ui/theme-context";
import { useMoneyFormat } from "@/hooks/use-settings";
import { inferCategory } from "@/lib/domain/category-inference";
import { formatQuantityAndPrice } from "@/lib/domain/item-labels";
import { MAX_ITEM_NAME_LENGTH } from "@/lib/domain/limits";
import { INPUT_ERROR_MESSAGES } from "@/lib/domain/parse-result";
import type { PastedLine } from "@/lib/domain/quick-add/item-lines";
import { truncateText } from "@/lib/domain/text";

type PastedLineRowProps = { line: PastedLine; onRemove: (lineIndex: number) => void };

export function PastedLineRow({
  line: { lineIndex, text, result },
  onRemove,
}: PastedLineRowProps): ReactElement {
  const { colors } = useAppTheme();
  const money = useMoneyFormat();
  const title = result.ok ? result.value.name : truncateText(text, MAX_ITEM_NAME_LENGTH);
  return (
    <View className="min-h-[61px] flex-row items-center gap-3 py-2 pr-2 pl-5">
      {result.ok ? (
        <>
          <CategoryTile category={inferCategory(title)} />
          <RowText title={title} subtitle={formatQuantityAndPrice(result.value, money)}>
            <LineTotal item={result.value} />
          </RowText>
        </>
      ) : (
        <>
          <IconTile icon={CircleAlertIcon} color={colors.destructive} />
          <RowText
            title={title}
            subtitle={INPUT_ERROR_MESSAGES[result.error]}
            subtitleTone="destructive"
          />
        </>
      )}
      <View className="-ml-2">
        <RoundButton
          label={`Leave out ${title}`}
          icon={XIcon}
          variant="plain"
          onPress={() => onRemove(lineIndex)}
        />
      </View>
    </View>
  );
}
