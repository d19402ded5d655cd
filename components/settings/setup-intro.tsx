import { Fragment, type ReactElement } from "react";
import { Image, View } from "react-native";
import { Card, Divider } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { EyeOffIcon, SmartphoneIcon, TrashIcon } from "@/components/ui/icons";
import { RowText } from "@/components/ui/row-text";
import { Text } from "@/components/ui/text";
import { useCombinedTextScale } from "@/components/ui/theme-context";

const PRIVACY_NOTES = [
  {
    icon: SmartphoneIcon,
    title: "Stays on this phone",
    subtitle: "No cloud copy, so a new phone starts empty",
  },
  { icon: EyeOffIcon, title: "No tracking", subtitle: "No ads, analytics or permission requests" },
  { icon: TrashIcon, title: "Yours to erase", subtitle: "Delete everything at once, any time" },
];

export function SetupIntro(): ReactElement {
  const textScale = useCombinedTextScale();
  return (
    <View className="gap-3">
      <Image
        alt="Steelcart"
        source={require("@/assets/logo.png")}
        style={{ width: 76, height: 76, borderRadius: 20 }}
      />
      <Text
        role="heading"
        variant="heading"
        className={textScale > 1 ? "mt-2" : "mt-2 text-display"}
      >
        {"Your shopping,\nyour business."}
      </Text>
      <Text tone="muted">Plan lists, stay on budget and see where the money goes.</Text>
      <Card className="mt-2">
        {PRIVACY_NOTES.map(({ icon, title, subtitle }, index) => (
          <Fragment key={title}>
            {index > 0 && <Divider />}
            <View className="flex-row items-center gap-3 py-2.5 pr-3 pl-4">
              <IconTile icon={icon} />
              <RowText title={title} subtitle={subtitle} />
            </View>
          </Fragment>
        ))}
      </Card>
    </View>
  );
}
