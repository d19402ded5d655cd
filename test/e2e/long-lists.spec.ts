import { expect } from "@playwright/test";
import { getField, openPreview, tapControls, test } from "./support/preview";
import {
  countRowRenders,
  installRenderCounter,
  ROW_SELECTORS,
  scrollThroughRows,
} from "./support/render-probes";

test.beforeEach(async ({ page }) => {
  await installRenderCounter(page);
  await openPreview(page, {
    dataset: { name: "synthetic", listCount: 1, itemsPerList: 150, seed: 1 },
  });
  await tapControls(page, /^List 1,/);
  await expect(page.getByRole("checkbox").first()).toBeVisible();
});

test("at most 50 rows are mounted while scrolling", async ({ page }) => {
  const { maxMountedRowCount, scrolledDistance } = await scrollThroughRows(
    page,
    ROW_SELECTORS.item,
  );
  expect(scrolledDistance).toBeGreaterThan(8000);
  expect(maxMountedRowCount).toBeLessThanOrEqual(50);
});

test("the totals stay in view while scrolling", async ({ page }) => {
  await scrollThroughRows(page, ROW_SELECTORS.item, 5000);
  await expect(page.getByTestId("totals-strip")).toBeInViewport();
});

test("marking a row bought re-renders no unchanged row", async ({ page }) => {
  const renders = await countRowRenders(page, () => page.getByRole("checkbox").first().tap());
  expect(renders.changed).toBeGreaterThan(0);
  expect(renders.unchanged).toBe(0);
});

test("typing re-renders no row", async ({ page }) => {
  const renders = await countRowRenders(page, () =>
    getField(page, "Add an item").pressSequentially("2 milk"),
  );
  expect(renders.unchanged).toBe(0);
});

test("marking the top visible row bought leaves the scroll position alone", async ({ page }) => {
  const getHeaderOffset = async () => (await page.getByLabel(/^Planned /).boundingBox()).y;
  const initialOffset = await getHeaderOffset();
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 600);
  await expect.poll(getHeaderOffset).toBe(initialOffset - 600);
  const spentLabel = await page.getByLabel(/^Spent €/).getAttribute("aria-label");

  await page.touchscreen.tap(50, 150);

  await expect(page.getByLabel(spentLabel)).toHaveCount(0);
  await page.waitForTimeout(500);
  expect(await getHeaderOffset()).toBe(initialOffset - 600);
});

test("Enter keeps the focus and brings the new row into view", async ({ page }) => {
  await getField(page, "Add an item").pressSequentially("Zzyzx\n");

  await expect(page.getByRole("checkbox", { name: "Zzyzx" })).toBeInViewport({ ratio: 1 });
  await expect(getField(page, "Add an item")).toBeFocused();
});
