import { screen } from "expo-router/testing-library";
import { AppState } from "react-native";
import { BREAD, MILK } from "../support/builders";
import { NOW, renderHome, restartApp } from "../support/render-app";
import {
  advanceTime,
  enterText,
  fireControlEvent,
  getControl,
  getControlLabels,
  longPressList,
  pressControls,
  queryControl,
  runAction,
} from "../support/user-actions";

const BOUGHT_MILK = { ...MILK, boughtAt: NOW };

test("the spending card shows this month and today", async () => {
  await renderHome({
    items: [
      BOUGHT_MILK,
      { ...BREAD, boughtAt: "2027-01-02T10:00" },
      { ...BREAD, boughtAt: "2026-12-31T10:00" },
    ],
  });
  expect(getControl("Spent in January, €4.90, €2.40 today")).toBeOnTheScreen();
});

test("today moves at midnight", async () => {
  await renderHome({ items: [BOUGHT_MILK] });

  await advanceTime(9 * 60 * 60 * 1000);

  expect(await screen.findByText("€0.00 today")).toBeOnTheScreen();
});

test("today moves when the app returns to the foreground", async () => {
  await renderHome({ items: [BOUGHT_MILK] });

  jest.setSystemTime(new Date("2027-02-01T08:00"));
  await runAction(() => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener("active");
  });

  expect(getControl("Spent in February, €0.00, €0.00 today")).toBeOnTheScreen();
});

test("a row over its budget says so in words", async () => {
  await renderHome({ budget: 200, items: [MILK] });
  expect(screen.getByText("€0.40 over")).toBeOnTheScreen();
});

test("the menu opens from an accessibility action", async () => {
  await renderHome();

  await fireControlEvent(getControl(/^Weekly/), "accessibilityAction");

  expect(getControl("Rename")).toBeOnTheScreen();
});

describe("long-press menu", () => {
  beforeEach(async () => {
    const { list } = await renderHome({ items: [BOUGHT_MILK, BREAD] });
    await longPressList(list.id);
  });

  test("Rename changes the row", async () => {
    await pressControls("Rename");
    await enterText("Name", " Market ");
    await pressControls("Save");

    expect(getControl("Market, 1/2 bought, €4.90")).toBeOnTheScreen();
  });

  test("Duplicate adds an unbought copy", async () => {
    await pressControls("Duplicate");
    expect(getControlLabels("button", /^Weekly/).sort()).toEqual([
      "Weekly (copy), 0/2 bought, €4.90",
      "Weekly, 1/2 bought, €4.90",
    ]);
  });

  test("Archive moves the row under Archived, with its date", async () => {
    await pressControls("Archive");
    expect(screen.getByText("No active lists")).toBeOnTheScreen();

    await pressControls("Archived");
    expect(screen.getByText("1/2 bought · 9 Jan")).toBeOnTheScreen();
  });

  test("Undo reverses Archive", async () => {
    await pressControls("Archive", "Undo");
    expect(getControl(/^Weekly/)).toBeOnTheScreen();
  });

  test("Delete names the amount that leaves Spending", async () => {
    await pressControls("Delete");
    expect(
      screen.getByText(/Its 2 items go with it, and €2\.40 leaves your spending/),
    ).toBeOnTheScreen();
  });

  test("Archive instead keeps the spending", async () => {
    await pressControls("Delete", "Archive instead");

    expect(queryControl(/^Weekly/)).toBeNull();
    expect(screen.getByText("€2.40 today")).toBeOnTheScreen();
  });
});

test("a pending read shows the loading state, not the empty one", async () => {
  const app = await renderHome();

  await restartApp(app, {
    repository: { ...app.repository, hasLists: () => new Promise(() => {}) },
  });

  expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
  expect(screen.queryByText("No lists yet")).toBeNull();
});

test("a failed read offers Retry, which loads the lists", async () => {
  const app = await renderHome();
  app.failStatements(/from "lists"/, "disk I/O error");
  await restartApp(app);
  expect(screen.getByText("Couldn't load your lists")).toBeOnTheScreen();

  await app.clearFaults();
  await pressControls("Retry");

  expect(getControl(/^Weekly/)).toBeOnTheScreen();
});

test.each([
  ["/lists/missing", "Couldn't find this list", "Go back"],
  ["/items/missing", "Couldn't find this item", "Go back"],
  ["/spending/purchases?date=invalid", "Nothing here", "Go to lists"],
  ["/unknown", "Nothing here", "Go to lists"],
])("a link to %s says %j and leads to Home", async (initialUrl, title, buttonLabel) => {
  await renderHome({}, { initialUrl });
  expect(screen.getByText(title)).toBeOnTheScreen();

  await pressControls(buttonLabel);

  expect(getControl(/^Weekly/)).toBeOnTheScreen();
});
