import { expect } from "@playwright/test";
import { getButton, getField, openPreview, tapControls, test } from "./support/preview";

/**
 * From first run to a list "Weekly" with a budget of €50.00, 2 Milk at €1.20 and Bread at €2.50.
 */
async function planFirstList(page) {
  await openPreview(page);
  await tapControls(page, /^Currency/);
  await getField(page, "Search currencies").fill("euro");
  await tapControls(page, "Euro, EUR", "Start", "Create list");
  await getField(page, "Name").fill("Weekly");
  await getField(page, "Budget (optional)").fill("50");
  await tapControls(page, "Save", /^Weekly/);
  await getField(page, "Add an item").pressSequentially("2 Milk 1.20\nBread 2.50\n");
  await expect(page.getByLabel("Planned €4.90")).toBeVisible();
}

test("a list, its totals and today's spending survive a reload", async ({ page }) => {
  await planFirstList(page);
  await tapControls(page, "Milk", "Back");
  await expect(page.getByText("€2.40 today")).toBeVisible();

  await page.reload();

  await expect(page.getByText("€2.40 today")).toBeVisible();
  await tapControls(page, "Weekly, 1/2 bought, €4.90, of €50.00");
  await expect(page.getByLabel("Remaining €45.10")).toBeVisible();
});

test("three trips add up in Spending, with a price change carried forward", async ({ page }) => {
  await planFirstList(page);

  await tapControls(page, "Milk", "Bread", "Shop again");
  await expect(page.getByText("To buy · 2")).toBeVisible();
  await tapControls(page, /^Change price of Bread/);
  await getField(page, "Unit price").fill("2.75");
  await tapControls(page, "Save and tick", "Milk", "Shop again");
  await expect(page.getByText("To buy · 2")).toBeVisible();
  await tapControls(page, "Milk", "Bread", "Back", "Spending");

  await expect(page.getByLabel("Spent today €15.20")).toBeVisible();
});

test("Delete Account leaves no data for an old link to open", async ({ page }) => {
  await planFirstList(page);
  const listUrl = page.url();
  await tapControls(page, "Back", "Settings", "Delete Account");
  await getField(page, "Type DELETE to confirm").fill("DELETE");
  await tapControls(page, "Delete everything");
  await expect(getButton(page, "Start")).toBeVisible();

  await page.goto(listUrl);

  await tapControls(page, "Start");
  await expect(page.getByText("No lists yet")).toBeVisible();
});
