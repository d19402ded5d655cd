import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Card, Divider } from "@/components/ui/card";
import { CoinsIcon, type LucideIcon, SunMoonIcon, TypeIcon } from "@/components/ui/icons";
import { LinkRow } from "@/components/ui/link-row";
import { SegmentedPicker } from "@/components/ui/segmented-picker";
import { Text } from "@/components/ui/text";
import { useAppTheme, useCombinedTextScale } from "@/components/ui/theme-context";
import { useSettings, useUpdateProfile } from "@/hooks/use-settings";
import { THEME_NAMES } from "@/lib/domain/entities";

const OPTION_LABELS = { light: "Light", dark: "Dark", normal: "Normal", large: "Large" };
const TITLE_WIDTH = 120;
const PICKER_WIDTH = 160;

function PickerRow({
  icon: Icon,
  title,
  children,
}: {
  icon: LucideIcon;
  title: string;
  children: ReactNode;
}): ReactElement {
  const { colors } = useAppTheme();
  const textScale = useCombinedTextScale();
  return (
    <View className="flex-row flex-wrap items-center gap-2 px-4 py-2">
      <View
        className="grow-[100] flex-row items-center gap-3"
        style={{ flexBasis: TITLE_WIDTH * textScale }}
      >
        <Icon size={20} color={colors.mutedForeground} />
        <Text variant="row">{title}</Text>
      </View>
      <View className="shrink grow" style={{ flexBasis: PICKER_WIDTH * textScale }}>
        {children}
      </View>
    </View>
  );
}

export function PreferencesCard(): ReactElement {
  const { currencyCode, theme, largeText, money } = useSettings();
  const updateProfile = useUpdateProfile();
  return (
    <Card>
      <LinkRow
        icon={CoinsIcon}
        title="Currency"
        value={
          money.currencySymbol === currencyCode
            ? currencyCode
            : `${currencyCode} ${money.currencySymbol}`
        }
        onPress={() => router.navigate("/settings/currency")}
      />
      <Divider />
      <PickerRow icon={SunMoonIcon} title="Theme">
        <SegmentedPicker
          label="Theme"
          options={THEME_NAMES}
          getOptionLabel={(option) => OPTION_LABELS[option]}
          value={theme}
          onChange={(option) => updateProfile({ theme: option })}
        />
      </PickerRow>
      <Divider />
      <PickerRow icon={TypeIcon} title="Text size">
        <SegmentedPicker
          label="Text size"
          options={["normal", "large"]}
          getOptionLabel={(option) => OPTION_LABELS[option]}
          value={largeText ? "large" : "normal"}
          onChange={(option) => updateProfile({ largeText: option === "large" })}
        />
      </PickerRow>
    </Card>
  );
}
