import { fireEvent, screen } from "expo-router/testing-library";
import { BREAD, buildDraft, MILK } from "../support/builders";
import { NOW, renderListDetail, restartApp } from "../support/render-app";
import {
  doublePressControl,
  enterText,
  fireControlEvent,
  getControl,
  getControlLabels,
  pressControls,
  queryControl,
} from "../support/user-actions";

const EARLIER_MILK = { ...MILK, boughtAt: "2027-01-05T10:00" };

describe("marking an item bought", () => {
  test("shows before the write has finished", async () => {
    const { repository } = await renderListDetail({ items: [MILK, BREAD] });
    jest.spyOn(repository, "setItemBought").mockReturnValue(new Promise(() => {}));

    await pressControls("Milk");

    expect(getControl("Milk")).toBeChecked();
    expect(screen.getByLabelText("Spent €2.40")).toBeOnTheScreen();
  });

  test("reaches a menu that was opened before the write finished", async () => {
    const { repository } = await renderListDetail({ items: [MILK] });
    const { setItemBought } = repository;
    jest.spyOn(repository, "setItemBought").mockImplementation(async (...args) => {
      await new Promise((resolve) => setTimeout(resolve, 1000));
      return setItemBought(...args);
    });

    await pressControls("Milk", "List menu");

    expect(
      await screen.findByLabelText("Set purchase date", {}, { timeout: 2000 }),
    ).toBeOnTheScreen();
  });

  test("plays a haptic", async () => {
    const { services } = await renderListDetail({ items: [MILK] });
    await pressControls("Milk");
    expect(services.playHaptic).toHaveBeenCalledTimes(1);
  });

  test("does not happen on a drag that starts on the checkbox", async () => {
    await renderListDetail({ items: [MILK] });

    await fireEvent(getControl("Milk"), "pressIn", { nativeEvent: { pageX: 40, pageY: 300 } });
    await fireControlEvent(getControl("Milk"), "press", { nativeEvent: { pageX: 40, pageY: 320 } });

    expect(getControl("Milk")).not.toBeChecked();
  });

  test("refetches Home only when it is back in view", async () => {
    const { repository } = await renderListDetail({ items: [MILK] });
    const getListSummaries = jest.spyOn(repository, "getListSummaries");

    await pressControls("Milk");
    expect(getListSummaries).not.toHaveBeenCalled();

    await pressControls("Back");
    expect(getControl("Weekly, 1/1 bought, €2.40")).toBeOnTheScreen();
  });
});

describe.each([
  [
    "deleting",
    "Milk deleted",
    () => fireControlEvent(getControl(/^Edit Milk/), "accessibilityAction"),
  ],
  ["unmarking", "Milk unticked", () => pressControls("Milk")],
])("%s an earlier purchase", (_title, message, removePurchase) => {
  test("says how much left Spending", async () => {
    await renderListDetail({ items: [EARLIER_MILK] });
    await removePurchase();
    expect(screen.getByText(`${message} · €2.40 removed from Spending`)).toBeOnTheScreen();
  });

  test("is reversed exactly by Undo", async () => {
    const { items, getStoredItems } = await renderListDetail({ items: [EARLIER_MILK, BREAD] });

    await removePurchase();
    await pressControls("Undo");

    expect(await getStoredItems()).toEqual(items);
    expect(getControl("Milk")).toBeChecked();
  });
});

test("shows the list's note, item notes and the unpriced count", async () => {
  await renderListDetail({
    note: "Market first",
    items: [buildDraft("Soap", { note: "Unscented" })],
  });

  for (const text of ["Market first", "Unscented", "0/1 bought · 1 without price"])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

test("warns at exactly 100% of the budget", async () => {
  await renderListDetail({ budget: 240, items: [MILK] });
  expect(screen.getByText("Over budget by €0.00")).toBeOnTheScreen();
});

test("Set budget leads to a remaining figure", async () => {
  await renderListDetail({ items: [MILK] });

  await pressControls("Set budget");
  await enterText("Budget (optional)", "10");
  await pressControls("Save");

  expect(screen.getByLabelText("Remaining €7.60")).toBeOnTheScreen();
});

test("an archived list says so until it is unarchived", async () => {
  await renderListDetail();

  await pressControls("List menu", "Archive");
  expect(screen.getByText("This list is archived")).toBeOnTheScreen();

  await pressControls("List menu", "Unarchive");
  expect(screen.queryByText("This list is archived")).toBeNull();
});

test("deleting the open list returns to Home", async () => {
  await renderListDetail();
  await pressControls("List menu", "Delete", "Delete list");
  expect(screen.getByText("No lists yet")).toBeOnTheScreen();
});

test("Sort by category is remembered after a restart", async () => {
  const app = await renderListDetail({ items: [BREAD, MILK, buildDraft("Apples")] });

  await pressControls("List menu", "Sort by category");
  await restartApp(app, { initialUrl: `/lists/${app.list.id}` });

  expect(getControlLabels("checkbox")).toEqual(["Apples", "Milk", "Bread"]);
});

test("Keep screen on applies only while List Detail is in view", async () => {
  const { services } = await renderListDetail({ items: [MILK] });

  await pressControls("List menu", "Keep screen on", "Edit list", "Back", "Back");

  expect(services.setKeepAwake.mock.calls.flat()).toEqual([true, false, true, false]);
});

describe("Shop again", () => {
  const BOUGHT_LIST = {
    budget: 5000,
    items: [
      { ...MILK, boughtAt: NOW },
      { ...BREAD, boughtAt: NOW },
    ],
  };

  test("has no card while an item is left to buy", async () => {
    await renderListDetail({ items: [EARLIER_MILK, BREAD] });
    expect(queryControl("Shop again")).toBeNull();
  });

  test("opens a copy with the same name, budget and prices, and nothing bought", async () => {
    await renderListDetail(BOUGHT_LIST);

    await pressControls("List menu", "Shop again");

    expect(screen.getByRole("heading", { name: "Weekly" })).toBeOnTheScreen();
    expect(screen.getByText("0/2 bought")).toBeOnTheScreen();
    expect(screen.getByLabelText("Remaining €45.10")).toBeOnTheScreen();
  });

  test("makes one copy on a double press", async () => {
    const { repository } = await renderListDetail(BOUGHT_LIST);
    await doublePressControl("Shop again");
    expect(await repository.getRecordCounts()).toMatchObject({ listCount: 2 });
  });

  test("counts two trips of €4.90 as €9.80", async () => {
    await renderListDetail(BOUGHT_LIST);
    await pressControls("Shop again", "Milk", "Bread", "Back");
    expect(screen.getByText("€9.80 today")).toBeOnTheScreen();
  });
});

describe("Share", () => {
  test("shows nothing when it is cancelled", async () => {
    await renderListDetail({}, { shareText: async () => ({ action: "dismissedAction" }) });
    await pressControls("Share");
    expect(screen.queryByText(/^Couldn't/)).toBeNull();
  });

  test("shows a toast when it fails", async () => {
    await renderListDetail({}, { shareText: () => Promise.reject(new Error("No activity")) });
    await pressControls("Share");
    expect(screen.getByText("Couldn't share the list — try again")).toBeOnTheScreen();
  });
});
