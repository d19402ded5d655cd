import type { ReactElement } from "react";
import { View } from "react-native";

export function LoadingSkeleton(): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      aria-busy
      className="flex-1 gap-3 overflow-hidden px-5"
    >
      <View className="h-32 rounded-[20px] bg-muted" />
      <View className="h-16 rounded-2xl bg-muted opacity-80" />
      <View className="h-16 rounded-2xl bg-muted opacity-60" />
      <View className="h-16 rounded-2xl bg-muted opacity-40" />
    </View>
  );
}
