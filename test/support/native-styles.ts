/** Makes NativeWind's classes take effect under Jest, where they are inert by default. */
import { readFileSync } from "node:fs";
import { cssInterop } from "nativewind";
import { Pressable, ScrollView, Text, TextInput, View } from "react-native";
import { injectData } from "react-native-css-interop/dist/runtime/native/styles";

for (const component of [Pressable, Text, TextInput, View])
  cssInterop(component, { className: "style" });
cssInterop(ScrollView, { className: "style", contentContainerClassName: "contentContainerStyle" });

injectData(JSON.parse(readFileSync("build/native-styles.json", "utf8")));
