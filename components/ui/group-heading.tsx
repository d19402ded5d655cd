import type { ReactElement } from "react";
import { View } from "react-native";
import { AmountText, Text } from "./text";

export function GroupHeading({ title, amount }: { title: string; amount?: string }): ReactElement {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3 px-0.5 pt-4 pb-2">
      <Text role="heading" variant="overline" tone="muted">
        {title}
      </Text>
      {amount !== undefined && (
        <AmountText variant="overline" tone="muted" className="normal-case">
          {amount}
        </AmountText>
      )}
    </View>
  );
}
