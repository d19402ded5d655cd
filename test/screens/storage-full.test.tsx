import { screen } from "expo-router/testing-library";
import { AccessibilityInfo } from "react-native";
import { BREAD, MILK } from "../support/builders";
import { NOW, renderApp, renderListDetail } from "../support/render-app";
import { createTestDatabase, dumpTables } from "../support/test-database";
import { enterText, getControl, pickDate, pressControls } from "../support/user-actions";

const MESSAGE = "Couldn't save — storage may be full";
const MANY_LINES = Array.from({ length: 40 }, (_, index) => `Item ${index}`).join("\n");

/**
 * From List Detail: the controls that lead to a write, its input, and the control that submits it.
 */
const WRITES = [
  { name: "new list", path: ["Back", "New list"], input: ["Name", "Party"], submit: "Save" },
  { name: "list edit", path: ["Set budget"], input: ["Budget (optional)", "9"], submit: "Save" },
  { name: "rename", path: ["List menu", "Rename"], input: ["Name", "Party"], submit: "Save" },
  { name: "duplicate", path: ["List menu"], submit: "Duplicate" },
  { name: "archive", path: ["List menu"], submit: "Archive" },
  { name: "Shop again", path: ["List menu"], submit: "Shop again" },
  { name: "list deletion", path: ["List menu", "Delete"], submit: "Delete list" },
  { name: "sort setting", path: ["List menu"], submit: "Sort by category" },
  { name: "quick add", input: ["Add an item", "2 eggs"], submit: "Add item" },
  { name: "paste", input: ["Add an item", MANY_LINES], submit: "Add 40 items", growsFile: true },
  { name: "new item", path: ["New item with details"], input: ["Name", "Eggs"], submit: "Save" },
  { name: "item edit", path: [/^Edit Milk/], input: ["Quantity", "3"], submit: "Save" },
  { name: "item deletion", path: [/^Edit Milk/], submit: "Delete" },
  {
    name: "price",
    path: [/^Change price of Milk/],
    input: ["Unit price", "3"],
    submit: "Save and tick",
  },
  { name: "marking bought", submit: "Milk" },
  { name: "unmarking", submit: "Bread" },
  { name: "theme", path: ["Back", "Settings"], submit: "Dark" },
];

let app;

beforeEach(async () => {
  app = await renderListDetail({ items: [MILK, { ...BREAD, boughtAt: NOW }] });
});

/** Returns the label, value and state of every control and field. */
function describeScreen() {
  return screen
    .getAllByLabelText(/./)
    .map(({ props }) =>
      JSON.stringify([
        props.accessibilityLabel ?? props["aria-label"],
        props.value,
        props.accessibilityState,
      ]),
    )
    .sort();
}

test.each(WRITES)(
  "$name shows one toast, changes nothing, and succeeds once there is space",
  async ({ path = [], input, submit, growsFile }) => {
    await pressControls(...path);
    if (input) await enterText(...input);
    const screenBefore = describeScreen();
    const tablesBefore = await dumpTables(app);
    if (growsFile) await app.limitFileSize();
    else app.failStatements(/^COMMIT/);

    await pressControls(submit);

    expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
    expect(
      AccessibilityInfo.announceForAccessibility.mock.calls.filter(([text]) => text === MESSAGE),
    ).toHaveLength(1);
    expect(describeScreen()).toEqual(screenBefore);
    expect(await dumpTables(app)).toEqual(tablesBefore);

    await app.clearFaults();
    await pressControls(submit);

    expect(await dumpTables(app)).not.toEqual(tablesBefore);
    expect(screen.queryByText(MESSAGE)).toBeNull();
  },
);

test("a failed purchase date keeps the menu open", async () => {
  app.failStatements(/^COMMIT/);

  await pressControls("List menu", "Set purchase date");
  await pickDate("2027-01-02");

  expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
  expect(getControl("Set purchase date")).toBeOnTheScreen();
});

test("a failed Undo can be retried", async () => {
  await pressControls(/^Edit Bread/, "Delete");
  app.failStatements(/^COMMIT/);
  await pressControls("Undo");

  await app.clearFaults();
  await pressControls("Retry");

  expect(await app.getStoredItems()).toEqual(app.items);
});

test("a failed Start stays on first run", async () => {
  await screen.unmount();
  const { failStatements } = await renderApp(createTestDatabase());
  failStatements(/^COMMIT/);

  await pressControls("Start");

  expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
  expect(getControl("Start")).toBeOnTheScreen();
});
