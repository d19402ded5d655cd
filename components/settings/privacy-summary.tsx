import type { ReactElement } from "react";
import { View } from "react-native";
import { HeroCard } from "@/components/ui/hero-card";
import { ShieldCheckIcon } from "@/components/ui/icons";
import { RowText } from "@/components/ui/row-text";
import { Text } from "@/components/ui/text";
import { useAppTheme } from "@/components/ui/theme-context";
import type { RecordCounts } from "@/lib/domain/repository";
import { formatCount } from "@/lib/domain/text";

export function PrivacySummary({ counts }: { counts: RecordCounts | undefined }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <HeroCard className="gap-3">
      <View className="flex-row items-center gap-3">
        <ShieldCheckIcon size={32} color={colors.heroForeground} />
        <RowText
          title="Everything stays on this phone"
          titleTone="hero"
          subtitle={
            counts
              ? `${formatCount(counts.listCount, "list")} · ${formatCount(counts.itemCount, "item")}`
              : "Your lists and items"
          }
          subtitleTone="heroMuted"
        />
      </View>
      <Text variant="caption" tone="heroMuted">
        Steelcart stores your lists, prices, purchase dates and settings here and nowhere else.
        There is no cloud copy to recover from if you lose this phone or remove the app.
      </Text>
    </HeroCard>
  );
}
