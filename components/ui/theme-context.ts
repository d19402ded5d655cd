import { createContext, use } from "react";
import { useWindowDimensions } from "react-native";
import { MAX_COMBINED_TEXT_SCALE, PALETTES, type Palette } from "@/lib/theme/tokens";

const COMPACT_WIDTH = 290;

type AppTheme = { colors: Palette; textScale: number };

export const ThemeContext = createContext<AppTheme>({ colors: PALETTES.light, textScale: 1 });

export function useAppTheme(): AppTheme {
  return use(ThemeContext);
}

/** Returns the large-text scale times the system font scale, as `Text` applies them. */
export function useCombinedTextScale(): number {
  return Math.min(
    useAppTheme().textScale * useWindowDimensions().fontScale,
    MAX_COMBINED_TEXT_SCALE,
  );
}

/** True when the screen is narrow for its text size, so decorative icons should give way. */
export function useIsCompactLayout(): boolean {
  return useWindowDimensions().width / useCombinedTextScale() < COMPACT_WIDTH;
}
