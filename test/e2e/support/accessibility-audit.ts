import type { Page } from "@playwright/test";
import { calculateContrast } from "../../support/contrast";

const MIN_TARGET_SIZE = 44;
const MIN_CONTRAST = 4.5;

/** Runs in the page. Describes every element that reacts to a pointer or takes text. */
function describeControls() {
  return [
    ...document.querySelectorAll('#root [tabindex="0"], #root [role="button"], input, textarea'),
  ]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
    .map((element) => {
      const { width, height } = element.getBoundingClientRect();
      return {
        label: element.getAttribute("aria-label"),
        hasRole: element.hasAttribute("role") || element.matches("input, textarea"),
        isChartColumn: element.closest('[aria-label="Spending chart"]') !== null,
        size: Math.round(Math.min(width, height)),
      };
    });
}

/** Runs in the page. Describes every run of text, with each colour that can lie behind it. */
function describeTexts() {
  function parseOpaqueColors(cssValue) {
    return [...cssValue.matchAll(/rgb\((\d+), (\d+), (\d+)\)/g)].map(
      ([, ...channels]) =>
        `#${channels.map((channel) => Number(channel).toString(16).padStart(2, "0")).join("")}`,
    );
  }

  function findBackgrounds(element) {
    const { backgroundImage, backgroundColor } = getComputedStyle(element);
    const colors = parseOpaqueColors(backgroundImage + backgroundColor);
    if (colors.length > 0) return colors;
    // The selected segment of a SegmentedPicker lies on the thumb, which is its first sibling.
    const isSelectedSegment = element.matches('[role="radiogroup"] > [aria-checked="true"]');
    return findBackgrounds(
      isSelectedSegment ? element.parentElement.firstChild.firstChild : element.parentElement,
    );
  }

  return [...document.querySelectorAll('#root [dir="auto"]:not(input, textarea)')]
    .filter((element) => element.checkVisibility() && element.textContent !== "")
    .map((element) => {
      const { left, right } = element.getBoundingClientRect();
      const { color, fontFamily } = getComputedStyle(element);
      const scrollsSideways = element.closest('[aria-label="Frequent items"]') !== null;
      return {
        text: element.textContent,
        fontFamily,
        color: parseOpaqueColors(color)[0],
        backgrounds: findBackgrounds(element),
        overflows:
          element.scrollWidth > element.clientWidth + 1 ||
          (!scrollsSideways && (left < 0 || right > innerWidth)),
      };
    });
}

/** Returns one line per fault in labels, roles, target sizes, contrast, fonts and overflow. */
export async function findAccessibilityFaults(page: Page): Promise<string[]> {
  const faults = [];
  for (const { label, hasRole, isChartColumn, size } of await page.evaluate(describeControls)) {
    if (!label || !hasRole) faults.push(`control lacks a label or role: label=${label}`);
    if (size < MIN_TARGET_SIZE && !isChartColumn)
      faults.push(`target too small: label=${label}, size=${size}`);
  }

  const texts = await page.evaluate(describeTexts);
  if (texts.length === 0) faults.push("no text found");
  for (const { text, fontFamily, color, backgrounds, overflows } of texts) {
    const contrast = Math.min(
      ...backgrounds.map((background) => calculateContrast(color, background)),
    );
    if (contrast < MIN_CONTRAST) faults.push(`low contrast: text=${text}, contrast=${contrast}`);
    if (!fontFamily.startsWith("Geist"))
      faults.push(`wrong font: text=${text}, font=${fontFamily}`);
    if (overflows) faults.push(`horizontal overflow: text=${text}`);
  }
  return faults;
}
