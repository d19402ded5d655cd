import { screen } from "expo-router/testing-library";
import { PALETTES } from "@/lib/theme/tokens";
import { BREAD, MILK } from "../support/builders";
import { NOW, renderApp, renderListDetail } from "../support/render-app";
import { createDatabaseWithProfile, createTestDatabase } from "../support/test-database";
import { enterText, getControl, pressControls } from "../support/user-actions";

async function addItemByForm(name, quantity, price) {
  await pressControls("New item with details");
  await enterText("Name", name);
  await enterText("Quantity", quantity);
  await enterText("Unit price", price);
  await pressControls("Save");
}

test("1. first run with EUR leads to the empty Home", async () => {
  const { repository } = await renderApp(createTestDatabase());

  await pressControls(/^Currency/);
  await enterText("Search currencies", "eur");
  await pressControls("Euro, EUR", "Start");

  expect(screen.getByText("No lists yet")).toBeOnTheScreen();
  expect(await repository.getProfile()).toMatchObject({ currencyCode: "EUR" });
});

test("2. a new list shows 0/0, €0.00 and an empty budget bar", async () => {
  await renderApp(await createDatabaseWithProfile());

  await pressControls("Create list");
  await enterText("Name", "Weekly");
  await enterText("Budget (optional)", "50.00");
  await pressControls("Save");

  expect(screen.getByText("0/0 bought")).toBeOnTheScreen();
  expect(getControl("Weekly, 0/0 bought, €0.00, of €50.00")).toBeOnTheScreen();
  expect(screen.getByLabelText("Budget used")).toHaveAccessibilityValue({ now: 0 });
});

test("3. Milk and Bread give a planned total of €4.90", async () => {
  await renderListDetail({ budget: 5000 });

  await addItemByForm("Milk", "2", "1.20");
  await addItemByForm("Bread", "1", "2.50");

  expect(screen.getByLabelText("Planned €4.90")).toBeOnTheScreen();
});

test("5. exceeding the budget shows the amount in the warning colour", async () => {
  await renderListDetail({ budget: 5000, items: [MILK, BREAD] });

  await addItemByForm("Roast", "1", "60");

  expect(screen.getByText("Over budget by €14.90")).toHaveStyle({ color: PALETTES.light.warning });
  expect(screen.getByText("−€14.90")).toHaveStyle({ color: PALETTES.light.heroWarning });
});

test("7. Share passes both kinds of item and the Total line to the share sheet", async () => {
  const { services } = await renderListDetail({
    budget: 5000,
    items: [{ ...MILK, boughtAt: NOW }, BREAD],
  });

  await pressControls("Share");

  expect(services.shareText).toHaveBeenCalledWith(
    "Weekly\n[ ] Bread — 1 pcs — €2.50\n[x] Milk — 2 pcs — €2.40\nTotal: €4.90 (Budget: €50.00)",
  );
});

test("9. quantity 0 and price 1.234 show errors and disable Save", async () => {
  await renderListDetail({ items: [MILK] });
  await pressControls(/^Edit Milk/);

  await enterText("Quantity", "0");
  await enterText("Unit price", "1.234");

  expect(screen.getByText("Must be more than 0")).toBeOnTheScreen();
  expect(screen.getByText(/^Use at most 2 decimals/)).toBeOnTheScreen();
  expect(getControl("Save")).toBeDisabled();
});
