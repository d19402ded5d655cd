import { PALETTES, type Palette } from "./tokens";

/**
 * Returns [kebab-case name, colour] pairs. Category colours are passed as props, not as classes.
 */
function getColorEntries({ category: _category, ...colors }: Palette): [string, string][] {
  return Object.entries(colors).map(([name, color]) => [
    name.replace(/[A-Z]/g, "-$&").toLowerCase(),
    color,
  ]);
}

export const COLOR_VARIABLE_NAMES: string[] = getColorEntries(PALETTES.light).map(([name]) => name);

export function buildCssVariables(
  palette: Palette,
  textScale: number,
): Record<string, string | number> {
  const colorVariables = getColorEntries(palette).map(([name, color]) => [`--${name}`, color]);
  return { ...Object.fromEntries(colorVariables), "--text-scale": textScale };
}
