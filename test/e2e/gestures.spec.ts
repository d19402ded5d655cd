import { expect } from "@playwright/test";
import {
  getButton,
  openPreview,
  performTouchGesture,
  setFaults,
  tapControls,
  test,
} from "./support/preview";

test.beforeEach(({ page }) => openPreview(page, { dataset: { name: "demo" } }));

test("a long press opens the list's menu instead of the list", async ({ page }) => {
  await performTouchGesture(getButton(page, /^Weekly, /), { holdMs: 900 });
  await tapControls(page, "Duplicate");
  await expect(getButton(page, /^Weekly \(copy\), /)).toBeVisible();
});

test.describe("in List Detail", () => {
  const getBreadCheckbox = (page) => page.getByRole("checkbox", { name: "Bread" });

  test.beforeEach(({ page }) => tapControls(page, /^Weekly, /));

  test("a swipe deletes an item, and Undo brings its row back", async ({ page }) => {
    await performTouchGesture(getButton(page, /^Edit Bread/), { deltaX: -160 });
    await expect(getBreadCheckbox(page)).toBeHidden();

    await tapControls(page, "Undo");
    await expect(getBreadCheckbox(page)).toBeInViewport({ ratio: 0.9 });
  });

  test("a short swipe deletes nothing", async ({ page }) => {
    await performTouchGesture(getButton(page, /^Edit Bread/), { deltaX: -60 });
    await expect(getBreadCheckbox(page)).toBeInViewport({ ratio: 0.9 });
  });

  test("a swiped row slides back when the write fails", async ({ page }) => {
    await setFaults(page, { deleteItem: "error" });
    await performTouchGesture(getButton(page, /^Edit Bread/), { deltaX: -160 });

    await expect(page.getByText("storage may be full")).toBeVisible();
    await expect(getBreadCheckbox(page)).toBeInViewport({ ratio: 0.9 });
  });

  test("a drag that starts on a checkbox leaves it unchecked", async ({ page }) => {
    await performTouchGesture(getBreadCheckbox(page), { deltaY: 22 });
    await page.waitForTimeout(500);
    await expect(getBreadCheckbox(page)).not.toBeChecked();
  });
});

test("dragging across the chart moves the selection, with the tooltip inside the card", async ({
  page,
}) => {
  await tapControls(page, "Spending", "Month", "Previous month");
  await expect(page.getByText(/(than|same as) [A-Z]/)).toBeVisible();

  await performTouchGesture(page.getByLabel("Spending chart"), { deltaX: -160 });

  const tooltip = getButton(page, /^Open \w+, 1 /);
  await expect(tooltip).toBeVisible();
  expect((await tooltip.boundingBox()).x).toBeGreaterThan(20);
});
