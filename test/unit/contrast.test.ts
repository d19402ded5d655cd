import { PALETTES } from "@/lib/theme/tokens";
import { calculateContrast } from "../support/contrast";

function buildPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

const TEXT_PAIRS = [
  ...buildPairs(
    ["foreground", "mutedForeground", "link", "warning", "destructive"],
    ["background", "card", "muted"],
  ),
  ...buildPairs(["heroForeground", "heroMutedForeground", "heroWarning"], ["heroStart", "heroEnd"]),
  ["primaryForeground", "primary"],
  ["destructiveForeground", "destructive"],
  ["warning", "warningSurface"],
  ["background", "foreground"],
];

describe.each(Object.entries(PALETTES))("%s palette", (_theme, colors) => {
  test.each(TEXT_PAIRS)("%s text on %s reaches 4.5:1", (foreground, background) => {
    expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(
    Object.entries({ ...colors.category, outline: colors.outline, chartBar: colors.chartBar }),
  )("the %s graphic on a card reaches 3:1", (_name, color) => {
    expect(calculateContrast(color, colors.card)).toBeGreaterThanOrEqual(3);
  });
});
