import { screen } from "expo-router/testing-library";
import { BREAD, buildDraft, CHEDDAR, LEMONS, MILK, storeList } from "../support/builders";
import { NOW, renderListDetail, restartApp } from "../support/render-app";
import {
  addItemByLine,
  enterText,
  fireControlEvent,
  focusField,
  getControl,
  pressControls,
  pressEnter,
  queryControl,
} from "../support/user-actions";

const FIELD = "Add an item";

let app;

beforeEach(async () => {
  app = await renderListDetail();
});

function storeEarlierPurchase(item) {
  return storeList(app.repository, {
    name: "Earlier",
    items: [{ ...item, boughtAt: "2027-01-02T10:00" }],
  });
}

test("adds an item with a quantity and a price in 2 taps", async () => {
  await focusField(FIELD);
  await enterText(FIELD, "2 Milk 1.20");
  await pressEnter(FIELD);

  expect(await app.getStoredItems()).toMatchObject([{ ...MILK, category: "dairy" }]);
});

test("Enter clears the field and keeps the keyboard open", async () => {
  await addItemByLine("Milk");

  expect(screen.getByLabelText(FIELD)).toHaveDisplayValue("");
  expect(screen.getByLabelText(FIELD)).toHaveProp("submitBehavior", "submit");
});

test("a typed line break adds the item, like Enter", async () => {
  await enterText(FIELD, "Milk");
  await enterText(FIELD, "Milk\n");

  expect(await app.getStoredItems()).toMatchObject([buildDraft("Milk")]);
});

test("an invalid line stays in the field with its reason", async () => {
  await addItemByLine("10000 napkins");

  expect(screen.getByLabelText(FIELD)).toHaveDisplayValue("10000 napkins");
  expect(screen.getByText("A quantity can be at most 9999")).toBeOnTheScreen();
});

test("unsent text is still there after leaving the list", async () => {
  await enterText(FIELD, "Milk");
  await pressControls("Back", /^Weekly/);
  expect(screen.getByLabelText(FIELD)).toHaveDisplayValue("Milk");
});

describe("preview", () => {
  beforeEach(() => enterText(FIELD, "12 eggs 3.50"));

  test("shows the result and its line total", () => {
    expect(screen.getByTestId("draft-preview")).toHaveTextContent(/^eggs12 pcs × €3\.50€42\.00/);
  });

  test("adds with the other price basis", async () => {
    await pressControls("Add at €3.50 for all");
    expect(screen.getByText("12 pcs for €3.50")).toBeOnTheScreen();
  });

  test("adds as typed", async () => {
    await pressControls("Add as typed");
    expect(await app.getStoredItems()).toMatchObject([buildDraft("12 eggs 3.50")]);
  });
});

describe("suggestions", () => {
  test("one press adds the remembered unit, price and category", async () => {
    await storeEarlierPurchase({ ...CHEDDAR, pickedCategory: "other" });

    await focusField(FIELD);
    await enterText(FIELD, "CHÉD");
    await pressControls("Add Cheddar, Last paid €12.90 per kg · 2 Jan, €4.52");

    expect(await app.getStoredItems()).toMatchObject([{ ...CHEDDAR, category: "other" }]);
  });

  test("Enter does not apply a remembered price", async () => {
    await storeEarlierPurchase(MILK);

    await focusField(FIELD);
    await addItemByLine("Milk");

    expect(await app.getStoredItems()).toMatchObject([{ unitPrice: null }]);
  });

  test("the empty field offers a frequent item until it is on the list", async () => {
    await storeEarlierPurchase(BREAD);

    await focusField(FIELD);
    await pressControls("Bread, €2.50");

    expect(await app.getStoredItems()).toMatchObject([BREAD]);
    expect(queryControl("Bread, €2.50")).toBeNull();
  });

  test("a deleted item is no longer suggested", async () => {
    await focusField(FIELD);
    await addItemByLine("Zzyzx 9.99");
    await enterText(FIELD, "zz");
    expect(getControl(/^Add Zzyzx/)).toBeOnTheScreen();

    await fireControlEvent(getControl(/^Edit Zzyzx/), "accessibilityAction");

    expect(queryControl(/^Add Zzyzx/)).toBeNull();
  });
});

describe("pasting", () => {
  test("uses a multiline field, which keeps line breaks on the phone", () => {
    expect(screen.getByLabelText(FIELD)).toHaveProp("multiline", true);
  });

  test("adds the reviewed lines in one transaction", async () => {
    await enterText(FIELD, "Milk\r\n\r\n- Eggs\nBread");
    app.statements.length = 0;

    await pressControls("Leave out Eggs", "Add 2 items");

    expect(await app.getStoredItems()).toMatchObject([{ name: "Milk" }, { name: "Bread" }]);
    expect(app.statements.filter(({ source }) => source === "COMMIT")).toHaveLength(1);
  });

  test("says why a line cannot be added", async () => {
    await enterText(FIELD, "Milk\n10000 napkins");
    expect(screen.getByText("A quantity can be at most 9999")).toBeOnTheScreen();
  });

  test("returns a rejected line to the field", async () => {
    await enterText(FIELD, "Milk\n10000 napkins");
    await pressControls("Add 1 item");

    expect(screen.getByLabelText(FIELD)).toHaveDisplayValue("10000 napkins");
  });

  test.each([
    ["1,000 lines", "Milk\n".repeat(1001)],
    ["200,000 characters", "a".repeat(200_001)],
  ])("refuses more than %s and keeps the typed text", async (limit, text) => {
    await enterText(FIELD, "Eggs");
    await enterText(FIELD, text);

    expect(
      screen.getByText(`That's more than ${limit}. Paste it in smaller parts`),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText(FIELD)).toHaveDisplayValue("Eggs");
  });

  test("a shared list gives the same planned total and no spending", async () => {
    await storeList(app.repository, {
      name: "Source",
      items: [{ ...MILK, boughtAt: NOW }, CHEDDAR, LEMONS],
    });
    await restartApp(app, app.services);
    await pressControls(/^Source/, "Share", "Back", /^Weekly/);

    await enterText(FIELD, app.services.shareText.mock.calls[0][0]);
    await pressControls("Add 3 items");

    expect(screen.getByLabelText("Planned €7.92")).toBeOnTheScreen();
    expect(screen.getByLabelText("Spent €0.00")).toBeOnTheScreen();
  });
});
