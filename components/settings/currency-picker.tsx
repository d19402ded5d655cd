import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { GroupedList } from "@/components/common/grouped-list";
import { IconTile } from "@/components/ui/icon-tile";
import { CheckIcon, SearchIcon, SearchXIcon } from "@/components/ui/icons";
import { KeyboardSpacer } from "@/components/ui/keyboard-spacer";
import { RowText } from "@/components/ui/row-text";
import { Screen } from "@/components/ui/screen";
import { StatusPage } from "@/components/ui/status-message";
import { TextField } from "@/components/ui/text-field";
import { useAppTheme } from "@/components/ui/theme-context";
import { Touchable } from "@/components/ui/touchable";
import { navigateBack } from "@/hooks/navigation";
import { useServices } from "@/hooks/use-services";
import { type Currency, getDefaultCurrencyCode, getDisplaySymbol } from "@/lib/domain/currencies";
import { buildCurrencyRows } from "@/lib/domain/grouped-rows";
import { SCREEN_GUTTER } from "@/lib/theme/tokens";

type CurrencyPickerProps = { selectedCode: string; onSelect: (currencyCode: string) => void };

export function CurrencyPicker({ selectedCode, onSelect }: CurrencyPickerProps): ReactElement {
  const { colors } = useAppTheme();
  const { locale } = useServices();
  const [searchText, setSearchText] = useState("");
  const rows = buildCurrencyRows(searchText, [
    selectedCode,
    getDefaultCurrencyCode(locale.currencyCode),
  ]);

  function renderCurrency(currency: Currency): ReactElement {
    const { code, name } = currency;
    return (
      <Touchable
        role="radio"
        aria-label={`${name}, ${code}`}
        aria-checked={code === selectedCode}
        onPress={() => onSelect(code)}
        feedback="highlight"
        className="min-h-[58px] flex-row items-center gap-3 px-4 py-2"
      >
        <IconTile icon={getDisplaySymbol(currency)} />
        <RowText title={name} subtitle={code} />
        {code === selectedCode && <CheckIcon size={22} color={colors.link} />}
      </Touchable>
    );
  }

  return (
    <Screen title="Currency" onBack={navigateBack}>
      <View className="px-5 pb-1">
        <TextField
          label="Search currencies"
          isLabelHidden
          placeholder="Search name or code"
          leading={<SearchIcon size={20} color={colors.mutedForeground} />}
          value={searchText}
          onChangeText={setSearchText}
          autoCorrect={false}
          returnKeyType="search"
        />
      </View>
      {rows.length === 0 ? (
        <StatusPage
          icon={SearchXIcon}
          title="No currency found"
          description="Try its name, such as Euro, or its code, such as EUR."
        />
      ) : (
        // The key starts a search at the top of its results.
        <GroupedList
          key={rows[0]?.key}
          rows={rows}
          renderValue={renderCurrency}
          contentContainerStyle={{ paddingHorizontal: SCREEN_GUTTER, paddingBottom: SCREEN_GUTTER }}
        />
      )}
      <KeyboardSpacer />
    </Screen>
  );
}
