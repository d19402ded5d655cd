import { router } from "expo-router";
import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { CurrencyField } from "@/components/settings/currency-field";
import { SetupIntro } from "@/components/settings/setup-intro";
import { Button } from "@/components/ui/button";
import { Screen, useScrollPadding } from "@/components/ui/screen";
import { useCreateProfile, useSettings, useSetupCurrencyCode } from "@/hooks/use-settings";

export default function SetupRoute(): ReactElement {
  const { theme, largeText } = useSettings();
  const currencyCode = useSetupCurrencyCode();
  const createProfile = useCreateProfile();
  return (
    <Screen>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerClassName="grow justify-center px-5 pt-6 pb-3"
      >
        <SetupIntro />
      </ScrollView>
      <View className="gap-3 pt-3" style={useScrollPadding()}>
        <CurrencyField
          currencyCode={currencyCode}
          onPress={() => router.navigate("/setup/currency")}
        />
        <Button label="Start" onPress={() => createProfile({ currencyCode, theme, largeText })} />
      </View>
    </Screen>
  );
}
