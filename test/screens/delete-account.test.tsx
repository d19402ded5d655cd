import { router } from "expo-router";
import { screen } from "expo-router/testing-library";
import { useHomeStore } from "@/hooks/ui-stores";
import { BREAD, MILK } from "../support/builders";
import { renderHome, restartApp } from "../support/render-app";
import {
  confirmAccountDeletion,
  enterText,
  getControl,
  pressControls,
  queryControl,
  runAction,
} from "../support/user-actions";

let app;

beforeEach(async () => {
  app = await renderHome({ items: [MILK, BREAD] });
});

async function deleteAccount() {
  await pressControls("Settings", "Dark", "Delete Account");
  await confirmAccountDeletion();
}

test("the dialog names what will be erased", async () => {
  await pressControls("Settings", "Delete Account");
  expect(screen.getByText(/^This erases 1 list, 2 items, all spending history/)).toBeOnTheScreen();
});

test.each([
  ["", false],
  ["delete", false],
  ["DELETE!", false],
  [" DELETE ", true],
])("typing %j gives enabled=%s", async (text, isEnabled) => {
  await pressControls("Settings", "Delete Account");
  await enterText("Type DELETE to confirm", text);
  expect(getControl("Delete everything").props.accessibilityState.disabled).toBe(!isEnabled);
});

test("Back cannot leave first run afterwards", async () => {
  await deleteAccount();
  expect(router.canGoBack()).toBe(false);
});

test("a link cannot leave first run afterwards", async () => {
  await deleteAccount();
  await runAction(() => router.push(`/lists/${app.list.id}`));
  expect(getControl("Start")).toBeOnTheScreen();
});

test("a new profile sees no cached data", async () => {
  await deleteAccount();
  jest.spyOn(app.repository, "hasLists").mockReturnValue(new Promise(() => {}));

  await pressControls("Start");

  expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
});

test("a new profile starts with default settings", async () => {
  await pressControls(
    /^Weekly/,
    "List menu",
    "Sort by category",
    "Keep screen on",
    "Close",
    "Back",
  );
  await deleteAccount();

  await pressControls("Start");

  expect(await app.repository.getProfile()).toMatchObject({
    currencyCode: "USD",
    theme: "light",
    sortByCategory: false,
    keepScreenOn: false,
  });
});

test("the interface stores are reset", async () => {
  await pressControls("Archived");
  await deleteAccount();
  expect(useHomeStore.getState()).toEqual({ listStatus: "active" });
});

test("a pending Undo is discarded", async () => {
  await pressControls(/^Weekly/, /^Edit Milk/, "Delete", "Back");
  expect(getControl("Undo")).toBeOnTheScreen();

  await deleteAccount();
  await pressControls("Start");

  expect(queryControl("Undo")).toBeNull();
});

test("a failed transaction shows an error, and keeps the data and the preferences", async () => {
  app.failStatements(/delete from "profile"/);

  await deleteAccount();

  expect(screen.getByText(/Nothing was erased/)).toBeOnTheScreen();
  expect(await app.getStoredItems()).toEqual(app.items);
  expect(await app.services.preferences.readPreferences()).toMatchObject({ theme: "dark" });
});

describe.each([
  ["vacuumDatabase", () => app.repository],
  ["clearPreferences", () => app.services.preferences],
])("when %s fails after the commit", (methodName, getService) => {
  let cleanupStep;

  beforeEach(async () => {
    cleanupStep = jest
      .spyOn(getService(), methodName)
      .mockRejectedValueOnce(new Error("disk I/O error"));
    await deleteAccount();
  });

  test("the app says so", () => {
    expect(screen.getByText("Erasing isn't finished")).toBeOnTheScreen();
  });

  test("Retry finishes the clean-up and leads through first run to Home", async () => {
    await pressControls("Retry", "Start");

    expect(cleanupStep).toHaveBeenCalledTimes(2);
    expect(screen.getByText("No lists yet")).toBeOnTheScreen();
  });

  test("the next start finishes the clean-up", async () => {
    await restartApp(app, app.services);

    expect(cleanupStep).toHaveBeenCalledTimes(2);
    expect(getControl("Start")).toBeOnTheScreen();
  });
});
