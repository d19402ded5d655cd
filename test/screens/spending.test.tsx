import { screen } from "expo-router/testing-library";
import { BREAD, buildDraft, CHEDDAR, MILK } from "../support/builders";
import { NOW, renderHome } from "../support/render-app";
import { enterText, getControl, getControlLabels, pressControls } from "../support/user-actions";

const DECEMBER = ["Month", "Previous month"];
const LAST_YEAR = ["Year", "Previous year"];

beforeEach(async () => {
  await renderHome({
    items: [
      { ...MILK, boughtAt: NOW },
      { ...BREAD, boughtAt: "2026-12-05T10:00" },
      { ...CHEDDAR, boughtAt: "2026-12-20T10:00" },
      { ...MILK, name: "Yoghurt", boughtAt: "2026-12-20T11:00" },
      { ...BREAD, name: "Bagels", boughtAt: "2026-08-01T10:00" },
      buildDraft("Soap", { boughtAt: "2026-11-10T10:00" }),
    ],
  });
  await pressControls("Spending");
});

test("Home's card opens the current month", async () => {
  await pressControls("Back", /^Spent in January/);
  expect(screen.getByLabelText("Spent in January €2.40")).toBeOnTheScreen();
});

test("Next is disabled only at the current period", async () => {
  expect(getControl("Next day")).toBeDisabled();
  await pressControls("Previous day");
  expect(getControl("Next day")).toBeEnabled();
});

test("an unfinished month is compared with the same number of days", async () => {
  await pressControls("Month");
  expect(screen.getByText("€0.10 less than the first 9 days of December")).toBeOnTheScreen();
});

test("categories are listed largest first", async () => {
  await pressControls(...DECEMBER);
  expect(getControlLabels("button", /%$/)).toEqual(["Dairy, €6.92, 73%", "Bakery, €2.50, 27%"]);
});

test("a period without purchases shows the empty state", async () => {
  await pressControls("Previous day");

  expect(screen.getByText("No purchases in this period")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Spending chart")).toBeNull();
});

test("an empty day keeps its chart when another of the 7 days has purchases", async () => {
  await pressControls(...DECEMBER, /^Mon, 21 Dec:/, /^Open /);

  expect(screen.getByLabelText("Spent on Mon 21 Dec €0.00")).toBeOnTheScreen();
  expect(getControlLabels("button", /: €/)).toHaveLength(7);
});

test("a period with only unpriced purchases shows a zero total", async () => {
  await pressControls(...DECEMBER, "Previous month");

  expect(screen.getByLabelText("Spent in November €0.00")).toBeOnTheScreen();
  expect(screen.getByText("1 items without price")).toBeOnTheScreen();
});

describe("a pressed bar", () => {
  beforeEach(() => pressControls(...LAST_YEAR, /^August 2026:/));

  test("moves the total and the categories to its period", () => {
    expect(screen.getByLabelText("Spent in August €2.50")).toBeOnTheScreen();
    expect(getControlLabels("button", /%$/)).toEqual(["Bakery, €2.50, 100%"]);
  });

  test.each(["Open August 2026", "August 2026: €2.50"])(
    "opens in its own segment from %j",
    async (label) => {
      await pressControls(label);

      expect(getControl("Month")).toBeChecked();
      expect(screen.getByText("August 2026")).toBeOnTheScreen();
    },
  );

  test("is released by the link to the whole period", async () => {
    await pressControls("Show whole year");
    expect(screen.getByLabelText("Spent in 2026 €11.92")).toBeOnTheScreen();
  });
});

describe("Purchases", () => {
  test("lists a category's purchases with their list's name", async () => {
    await pressControls(...DECEMBER, /^Dairy/);
    expect(getControlLabels("button", /^Edit/)).toEqual([
      "Edit Yoghurt, Weekly · 2 pcs, €2.40",
      "Edit Cheddar, Weekly · 350 g, €4.52",
    ]);
  });

  test("groups purchases by day, with subtotals", async () => {
    await pressControls(...DECEMBER, /^All purchases/);

    expect(screen.getByText("Sun 20 Dec").parent).toHaveTextContent(/€6\.92$/);
    expect(screen.getByText("Sat 5 Dec").parent).toHaveTextContent(/€2\.50$/);
  });

  test("shows updated figures after Save", async () => {
    await pressControls(...DECEMBER, /^All purchases/, /^Edit Bread/);
    await enterText("Unit price", "3.08");
    await pressControls("Save");

    expect(screen.getByText("€10.00")).toBeOnTheScreen();
  });

  test("a price added from the unpriced line reaches Spending", async () => {
    await pressControls(...LAST_YEAR, /without price/, /^Edit Soap/);
    await enterText("Unit price", "1");
    await pressControls("Save", "Back");

    expect(screen.getByLabelText("Spent in 2026 €12.92")).toBeOnTheScreen();
  });
});
