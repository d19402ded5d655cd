import { expect, type Page } from "@playwright/test";
import type { PreviewOptions } from "@/dev/preview-options";
import {
  getButton,
  getField,
  openPreview,
  performTouchGesture,
  setFaults,
  tapControls,
} from "./preview";

/** A name taps the control of that name. */
type Step = string | RegExp | ((page: Page) => Promise<unknown>);

export type Scene = {
  /** Defaults to "demo". */
  dataset?: "demo" | "extreme" | "empty" | "none";
  path?: string;
  faults?: PreviewOptions["faults"];
  steps?: Step[];
  expectedText: string | RegExp;
};

export const APPEARANCES = {
  light: {
    theme: "light",
    largeText: false,
    viewport: { width: 390, height: 844 },
    insets: { top: 47, bottom: 34 },
  },
  dark: {
    theme: "dark",
    largeText: false,
    viewport: { width: 390, height: 844 },
    insets: { top: 47, bottom: 34 },
  },
  large: {
    theme: "light",
    largeText: true,
    viewport: { width: 320, height: 568 },
    insets: { top: 20, bottom: 0 },
  },
} as const;

const ANIMATION_SETTLE_MS = 500;

export function fillField(name: string, text: string): Step {
  return (page) => getField(page, name).fill(text);
}

export function injectFaults(faults: PreviewOptions["faults"]): Step {
  return (page) => setFaults(page, faults);
}

export function longPressButton(name: RegExp): Step {
  return (page) => performTouchGesture(getButton(page, name), { holdMs: 700 });
}

export function scrollDown(distance: number): Step {
  return async (page) => {
    await page.waitForTimeout(ANIMATION_SETTLE_MS);
    await page.mouse.move(10, 300);
    await page.mouse.wheel(0, distance);
  };
}

export async function showScene(
  page: Page,
  scene: Scene,
  appearanceName: keyof typeof APPEARANCES,
): Promise<void> {
  const { dataset = "demo", path, faults, steps = [], expectedText } = scene;
  const { viewport, insets, ...preferences } = APPEARANCES[appearanceName];
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme: preferences.theme });
  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
  await page.addInitScript(
    (json) => localStorage.setItem("preferences", json),
    JSON.stringify({ currencyCode: "EUR", ...preferences }),
  );
  await openPreview(
    page,
    { dataset: dataset === "none" ? undefined : { name: dataset }, preferences, faults },
    path,
  );
  for (const step of steps)
    await (typeof step === "function" ? step(page) : tapControls(page, step));
  await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
}
