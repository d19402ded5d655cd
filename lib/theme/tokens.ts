/** Design tokens. The Tailwind configuration and the Paper theme both derive from this file. */

const themeIndependentColors = {
  heroForeground: "#F6F8FA",
  heroMutedForeground: "#C6D1DC",
  heroWarning: "#FFC48A",
  heroBar: "#8FA5BA",
  heroTrack: "#FFFFFF29",
  scrim: "#00000099",
};

const lightPalette = {
  background: "#EDF0F3",
  card: "#FFFFFF",
  muted: "#E0E5EA",
  border: "#D5DCE3",
  outline: "#73808D",
  foreground: "#111921",
  mutedForeground: "#505D6A",
  primary: "#27455F",
  primaryForeground: "#FFFFFF",
  link: "#1F5584",
  chartBar: "#7A91A7",
  positive: "#15653C",
  warning: "#964000",
  warningSurface: "#FDEBDA",
  destructive: "#AE231C",
  destructiveForeground: "#FFFFFF",
  heroStart: "#3F5163",
  heroEnd: "#1C2631",
  ...themeIndependentColors,
  category: {
    produce: "#2A7343",
    dairy: "#2563A0",
    meat: "#A83A40",
    bakery: "#8C5E12",
    household: "#14706F",
    personal: "#7A48A5",
    drinks: "#A53A78",
    other: "#566472",
  },
};

export type Palette = typeof lightPalette;

const darkPalette: Palette = {
  background: "#0D1217",
  card: "#171F27",
  muted: "#252F3A",
  border: "#2A3541",
  outline: "#768492",
  foreground: "#EEF2F6",
  mutedForeground: "#A0AEBB",
  primary: "#D0DAE4",
  primaryForeground: "#10171E",
  link: "#9CC6EC",
  chartBar: "#5F7589",
  positive: "#6FD39B",
  warning: "#FFB46E",
  warningSurface: "#3A2714",
  destructive: "#FF9188",
  destructiveForeground: "#2A0705",
  heroStart: "#3B4A59",
  heroEnd: "#1D2731",
  ...themeIndependentColors,
  category: {
    produce: "#7CCB93",
    dairy: "#86BAF0",
    meat: "#F29497",
    bakery: "#E3B967",
    household: "#6CCDC8",
    personal: "#C3A2EA",
    drinks: "#EE9BC9",
    other: "#A6B3C0",
  },
};

export const PALETTES = { light: lightPalette, dark: darkPalette };

export const FONT_FAMILIES = {
  normal: "Geist_400Regular",
  medium: "Geist_500Medium",
  semibold: "Geist_600SemiBold",
  bold: "Geist_700Bold",
};

export const TYPE_SCALE = {
  display: { fontSize: 36, lineHeight: 42 },
  heading: { fontSize: 28, lineHeight: 34 },
  title: { fontSize: 19, lineHeight: 25 },
  row: { fontSize: 16, lineHeight: 21 },
  body: { fontSize: 15, lineHeight: 22 },
  control: { fontSize: 14, lineHeight: 19 },
  caption: { fontSize: 13, lineHeight: 18 },
  overline: { fontSize: 12, lineHeight: 16 },
};

export const LARGE_TEXT_SCALE = 1.3;

/** Upper bound on the product of the large-text scale and the system font scale. */
export const MAX_COMBINED_TEXT_SCALE = 2;

export const SCREEN_GUTTER = 20;

export const MOTION_DURATION_MS = { short: 150, standard: 220 };
