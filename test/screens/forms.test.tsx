import { screen } from "expo-router/testing-library";
import { buildDraft, CHEDDAR, LEMONS, MILK } from "../support/builders";
import { renderHome, renderListDetail } from "../support/render-app";
import { doublePressControl, enterText, getControl, pressControls } from "../support/user-actions";

async function renderItemForm(item, options) {
  const app = await renderListDetail({ items: [item] }, options);
  await pressControls(/^Edit /);
  return app;
}

describe("List Form", () => {
  let repository;

  beforeEach(async () => {
    ({ repository } = await renderHome());
    await pressControls("New list");
  });

  test("rejects an empty name inline until one is typed", async () => {
    await pressControls("Save");
    expect(screen.getByText("Enter a name")).toBeOnTheScreen();

    await enterText("Name", "Party");
    await pressControls("Save");
    expect(getControl(/^Party/)).toBeOnTheScreen();
  });

  test("stores every field, after errors in several were corrected", async () => {
    await enterText("Budget (optional)", "0");
    await enterText("Budget (optional)", "1.234,56");
    await enterText("Name", "Party");
    await enterText("Note (optional)", "Six guests");
    await pressControls("Event", "Save");

    const { rows } = await repository.getListSummaries("active", null);
    expect(rows[0]).toMatchObject({
      name: "Party",
      type: "event",
      budget: 123_456,
      note: "Six guests",
    });
  });

  test("saves once on a double press", async () => {
    await enterText("Name", "Party");
    await doublePressControl("Save");
    expect(await repository.getRecordCounts()).toMatchObject({ listCount: 2 });
  });

  test("keeps its input when the user declines to discard it", async () => {
    await enterText("Name", "Party");
    await pressControls("Back", "Keep editing");
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Party");
  });

  test("closes without saving on Discard", async () => {
    await enterText("Name", "Party");
    await pressControls("Back", "Discard");

    expect(getControl("New list")).toBeOnTheScreen();
    expect(await repository.getRecordCounts()).toMatchObject({ listCount: 1 });
  });
});

describe("Item Form", () => {
  test("shows the line total while typing", async () => {
    await renderItemForm(buildDraft("Beef", { unit: "kg" }));

    await enterText("Quantity", "0,35");
    await enterText("Unit price", "12.90");

    expect(screen.getByLabelText("Line total €4.52")).toBeOnTheScreen();
  });

  test("shows numbers with the device's decimal separator", async () => {
    await renderItemForm(MILK, {
      locale: { languageTag: "de-DE", decimalSeparator: ",", currencyCode: "EUR" },
    });
    expect(screen.getByLabelText("Unit price")).toHaveDisplayValue("1,20");
  });

  test("reopens with the values that were just saved", async () => {
    await renderItemForm(MILK);

    await enterText("Unit price", "1.35");
    await pressControls("Save", /^Edit Milk/);

    expect(screen.getByLabelText("Unit price")).toHaveDisplayValue("1.35");
  });

  test("saves a first price in g only after its basis is picked", async () => {
    const { getStoredItems } = await renderItemForm({ ...CHEDDAR, unitPrice: null });

    await enterText("Unit price", "12.90");
    expect(getControl("Save")).toBeDisabled();

    await pressControls("per kg, €4.52", "Save");
    expect(await getStoredItems()).toMatchObject([CHEDDAR]);
  });

  test("asks for the basis again when the quantity of a total changes", async () => {
    await renderItemForm(LEMONS);
    await enterText("Quantity", "6");
    expect(screen.getByText("Choose what this price is for")).toBeOnTheScreen();
  });

  test("saves when a change to one field removes the error of another", async () => {
    await renderItemForm(LEMONS);

    await enterText("Quantity", "6");
    await enterText("Unit price", "");
    await pressControls("Save");

    expect(getControl("Add price for Lemons")).toBeOnTheScreen();
  });

  test("discards a picked basis when the unit moves into g", async () => {
    await renderItemForm(MILK);
    await pressControls(/^for all/, "g");
    expect(screen.getByText("Choose what this price is for")).toBeOnTheScreen();
  });

  test("updates an automatic category with the name", async () => {
    await renderItemForm(buildDraft("Mlik"));
    await enterText("Name", "Milk");
    expect(getControl("Dairy")).toBeChecked();
  });

  test("keeps a picked category when the name changes", async () => {
    const { getStoredItems } = await renderItemForm(MILK);

    await pressControls("Drinks");
    await enterText("Name", "Bread");
    await pressControls("Save");

    expect(await getStoredItems()).toMatchObject([{ name: "Bread", category: "drinks" }]);
  });

  test("offers Undo on List Detail after Delete", async () => {
    await renderItemForm(MILK);

    await pressControls("Delete");
    expect(screen.getByText("Add your first item")).toBeOnTheScreen();

    await pressControls("Undo");
    expect(getControl("Milk")).toBeOnTheScreen();
  });
});
