import { screen } from "expo-router/testing-library";
import { buildDraft, CHEDDAR, MILK, storeList } from "../support/builders";
import { renderListDetail } from "../support/render-app";
import { enterText, getControl, pressControls, queryControl } from "../support/user-actions";

const SOAP = buildDraft("Soap");

test("prices and marks an item bought in 2 taps", async () => {
  const { getStoredItems } = await renderListDetail({ items: [SOAP] });

  await pressControls("Add price for Soap");
  expect(screen.getByLabelText("Unit price")).toHaveProp("autoFocus", true);
  await enterText("Unit price", "1,99");
  await pressControls("Save and tick");

  expect(await getStoredItems()).toMatchObject([{ unitPrice: 199, bought: true }]);
});

test("Save leaves the item to buy", async () => {
  const { getStoredItems } = await renderListDetail({ items: [SOAP] });

  await pressControls("Add price for Soap");
  await enterText("Unit price", "1.99");
  await pressControls("Save");

  expect(await getStoredItems()).toMatchObject([{ unitPrice: 199, bought: false }]);
});

test("shows the budget left with the new price in place of the old one", async () => {
  await renderListDetail({ budget: 1000, items: [MILK] });

  await pressControls(/^Change price/);
  await enterText("Unit price", "2");

  expect(screen.getByText("€6.00 left after")).toBeOnTheScreen();
});

test("shows the last price paid", async () => {
  const { repository } = await renderListDetail({ items: [SOAP] });
  await storeList(repository, {
    items: [{ ...SOAP, unitPrice: 179, boughtAt: "2026-12-12T10:00" }],
  });

  await pressControls("Add price for Soap");

  expect(screen.getByText("Last paid €1.79 · 12 Dec")).toBeOnTheScreen();
});

test("a bought item has only Save, which keeps its boughtAt", async () => {
  const { items, getStoredItems } = await renderListDetail({
    items: [{ ...MILK, boughtAt: "2027-01-02T10:00" }],
  });

  await pressControls(/^Change price/);
  expect(queryControl("Save and tick")).toBeNull();
  await enterText("Unit price", "2");
  await pressControls("Save");

  expect(await getStoredItems()).toEqual([{ ...items[0], unitPrice: 200 }]);
});

test("a first price in g takes a third tap, for the basis", async () => {
  const { getStoredItems } = await renderListDetail({ items: [{ ...CHEDDAR, unitPrice: null }] });

  await pressControls("Add price for Cheddar");
  await enterText("Unit price", "12.90");
  expect(getControl("Save and tick")).toBeDisabled();
  await pressControls("per kg, €4.52", "Save and tick");

  expect(await getStoredItems()).toMatchObject([{ ...CHEDDAR, bought: true }]);
});

test("closing it with a typed price asks first", async () => {
  await renderListDetail({ items: [SOAP] });
  await pressControls("Add price for Soap");
  await enterText("Unit price", "1.99");

  await pressControls("Close", "Keep editing");

  expect(screen.getByLabelText("Unit price")).toHaveDisplayValue("1.99");
});
