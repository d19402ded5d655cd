// DefaultTheme is MD3LightTheme. Paper's Babel plugin bundles every component for the latter name.
import { configureFonts, DefaultTheme, type MD3Theme } from "react-native-paper";
import { FONT_FAMILIES, type Palette, TYPE_SCALE } from "@/lib/theme/tokens";

/** Overrides every colour that the Paper components in this directory read. */
export function buildPaperTheme(colors: Palette, isDark: boolean, textScale: number): MD3Theme {
  const { card } = colors;
  return {
    ...DefaultTheme,
    dark: isDark,
    fonts: configureFonts({
      config: {
        fontFamily: FONT_FAMILIES.semibold,
        fontWeight: undefined,
        fontSize: TYPE_SCALE.row.fontSize * textScale,
        lineHeight: TYPE_SCALE.row.lineHeight * textScale,
        letterSpacing: 0,
      },
    }),
    colors: {
      ...DefaultTheme.colors,
      primary: colors.primary,
      onPrimary: colors.primaryForeground,
      primaryContainer: colors.primary,
      onPrimaryContainer: colors.primaryForeground,
      background: colors.background,
      surface: card,
      onSurface: colors.foreground,
      surfaceVariant: colors.muted,
      onSurfaceVariant: colors.foreground,
      surfaceDisabled: colors.muted,
      onSurfaceDisabled: colors.mutedForeground,
      outline: colors.outline,
      backdrop: colors.scrim,
      elevation: {
        level0: "transparent",
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}
