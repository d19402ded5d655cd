import { Geist_400Regular } from "@expo-google-fonts/geist/400Regular";
import { Geist_500Medium } from "@expo-google-fonts/geist/500Medium";
import { Geist_600SemiBold } from "@expo-google-fonts/geist/600SemiBold";
import { Geist_700Bold } from "@expo-google-fonts/geist/700Bold";
import { loadAsync } from "expo-font";
import { FONT_FAMILIES } from "@/lib/theme/tokens";

/** Loads font files that are bundled with the app. */
export function loadFonts(): Promise<void> {
  return loadAsync({
    [FONT_FAMILIES.normal]: Geist_400Regular,
    [FONT_FAMILIES.medium]: Geist_500Medium,
    [FONT_FAMILIES.semibold]: Geist_600SemiBold,
    [FONT_FAMILIES.bold]: Geist_700Bold,
  });
}
