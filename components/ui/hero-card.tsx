import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { mergeClassNames } from "./class-names";
import { useAppTheme } from "./theme-context";

export function HeroCard({ className, ...props }: ViewProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <LinearGradient
      colors={[colors.heroStart, colors.heroEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ borderRadius: 20, overflow: "hidden" }}
    >
      <View className="absolute inset-x-0 top-0 h-px bg-hero-track" />
      <View className={mergeClassNames("p-[18px]", className)} {...props} />
    </LinearGradient>
  );
}
