import { test as baseTest, expect, type Locator, type Page } from "@playwright/test";
import type { PreviewOptions } from "@/dev/preview-options";

/**
 * Every test fails on a request beyond the app's own files, an uncaught error or a console error.
 */
export const test = baseTest.extend({
  page: async ({ page, context, baseURL }, use) => {
    const violations: string[] = [];
    context.on("request", (request) => {
      const isOwnFile = request.method() === "GET" && request.url().startsWith(`${baseURL}/`);
      if (!isOwnFile) violations.push(`request: ${request.method()} ${request.url()}`);
    });
    page.on("websocket", (socket) => violations.push(`websocket: ${socket.url()}`));
    page.on("pageerror", (error) => violations.push(`uncaught: ${error.message}`));
    page.on("console", (message) => {
      if (message.type() === "error") violations.push(`console: ${message.text()}`);
    });
    await use(page);
    expect(violations).toEqual([]);
  },
});

export async function openPreview(
  page: Page,
  options: PreviewOptions = {},
  path = "/",
): Promise<void> {
  await page.addInitScript((previewOptions) => {
    globalThis.steelcartPreview = previewOptions;
  }, options);
  await page.goto(path);
}

export function setFaults(page: Page, faults: PreviewOptions["faults"]): Promise<void> {
  return page.evaluate((newFaults) => {
    globalThis.steelcartPreview = { faults: newFaults };
  }, faults);
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole("button", { name, exact: true }).first();
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole("textbox", { name, exact: true });
}

/** Taps each named button, radio button, checkbox or switch in turn. */
export async function tapControls(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    const controls = (["button", "radio", "checkbox", "switch"] as const).map((role) =>
      page.getByRole(role, { name, exact: true }),
    );
    await controls
      .reduce((union, control) => union.or(control))
      .first()
      .tap();
  }
}

type TouchGesture = { deltaX?: number; deltaY?: number; holdMs?: number };

/** Touches the centre of `target`, holds, drags by the deltas, and releases. */
export async function performTouchGesture(
  target: Locator,
  { deltaX = 0, deltaY = 0, holdMs = 0 }: TouchGesture,
): Promise<void> {
  await target.tap({ trial: true });
  const box = await target.boundingBox();
  if (!box) throw new Error("Gesture target has no bounding box");
  const session = await target.page().context().newCDPSession(target.page());
  const getTouchPoints = (progress: number) => [
    { x: box.x + box.width / 2 + deltaX * progress, y: box.y + box.height / 2 + deltaY * progress },
  ];
  await session.send("Input.dispatchTouchEvent", {
    type: "touchStart",
    touchPoints: getTouchPoints(0),
  });
  await target.page().waitForTimeout(holdMs);
  for (let step = 1; step <= 12; step++) {
    await session.send("Input.dispatchTouchEvent", {
      type: "touchMove",
      touchPoints: getTouchPoints(step / 12),
    });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}
