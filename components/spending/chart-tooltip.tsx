import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { AmountText } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";

/**
 * How far the tooltip may reach into the card's padding, which keeps its pointer off the corner.
 */
const CARD_OVERHANG = 12;
const POINTER_SIZE = 10;

type ChartTooltipProps = {
  text: string;
  accessibilityLabel: string;
  /** The top centre of the bar, measured from the chart's bottom left corner. */
  anchor: { left: number; bottom: number };
  chartWidth: number;
  onPress: () => void;
};

export function ChartTooltip({
  text,
  accessibilityLabel,
  anchor,
  chartWidth,
  onPress,
}: ChartTooltipProps): ReactElement {
  const [width, setWidth] = useState(0);
  const left = Math.max(Math.min(anchor.left - width / 2, chartWidth - width), -CARD_OVERHANG);
  return (
    <>
      <View
        className="absolute bg-foreground"
        style={{
          left: anchor.left - POINTER_SIZE / 2,
          bottom: anchor.bottom + 5,
          width: POINTER_SIZE,
          height: POINTER_SIZE,
          transform: [{ rotate: "45deg" }],
        }}
      />
      {/* A translation, unlike `left`, does not change the width that is being measured. */}
      <View
        className="absolute left-0 max-w-full"
        style={{ bottom: anchor.bottom + 3, transform: [{ translateX: left }] }}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <Touchable aria-label={accessibilityLabel} onPress={onPress} className="py-1.5">
          <View className="rounded-[10px] bg-foreground px-3 py-[7px]">
            <AmountText variant="label" tone="inverse" className="text-center">
              {text}
            </AmountText>
          </View>
        </Touchable>
      </View>
    </>
  );
}
