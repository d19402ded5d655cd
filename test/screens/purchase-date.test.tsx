import { screen } from "expo-router/testing-library";
import { BREAD, buildDraft, MILK } from "../support/builders";
import { NOW, renderListDetail } from "../support/render-app";
import { enterText, getControl, pickDate, pressControls } from "../support/user-actions";

const DECEMBER_NOON = new Date("2026-12-31T12:00").toISOString();

let items;
let getStoredItems;

beforeEach(async () => {
  ({ items, getStoredItems } = await renderListDetail({
    items: [
      { ...MILK, boughtAt: NOW },
      { ...BREAD, boughtAt: "2027-01-08T09:30" },
      buildDraft("Soap"),
    ],
  }));
});

async function getStoredDates() {
  return (await getStoredItems()).map(({ boughtAt }) => boughtAt);
}

test("Bought on moves one purchase", async () => {
  await pressControls(/^Edit Milk/, "Bought on, Today");
  await pickDate("2026-12-31");
  await pressControls("Save");

  expect(await getStoredDates()).toEqual([DECEMBER_NOON, items[1].boughtAt, null]);
});

test("a future date is refused", async () => {
  await pressControls(/^Edit Milk/, "Bought on, Today");
  await pickDate("2027-01-10");

  expect(screen.getByText(/^That date is in the future/)).toBeOnTheScreen();
  expect(getControl("Bought on, Today")).toBeOnTheScreen();
});

test("another edit keeps boughtAt", async () => {
  await pressControls(/^Edit Bread/);
  await enterText("Unit price", "3");
  await pressControls("Save");

  expect((await getStoredItems())[1]).toEqual({ ...items[1], unitPrice: 300 });
});

test("the list menu moves every bought item", async () => {
  await pressControls("List menu", "Set purchase date");
  await pickDate("2026-12-31");

  expect(await getStoredDates()).toEqual([DECEMBER_NOON, DECEMBER_NOON, null]);
});

test("Undo gives each item its own date back", async () => {
  await pressControls("List menu", "Set purchase date");
  await pickDate("2026-12-31");
  await pressControls("Undo");

  expect(await getStoredItems()).toEqual(items);
});
