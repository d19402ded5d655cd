import { onlineManager } from "@tanstack/react-query";
import { PermissionsAndroid } from "react-native";
import { BREAD, MILK, storeList } from "../support/builders";
import { renderApp, restartApp } from "../support/render-app";
import {
  createDatabaseWithProfile,
  createTemporaryDatabasePath,
  createTestDatabase,
} from "../support/test-database";
import {
  addItemByLine,
  confirmAccountDeletion,
  enterText,
  getControl,
  pressControls,
} from "../support/user-actions";

afterEach(() => onlineManager.setOnline(true));

test("11. Delete Account shows first run, and no data remains after a restart", async () => {
  const database = await createDatabaseWithProfile({ path: createTemporaryDatabasePath() });
  await storeList(database.repository, { items: [MILK] });
  await storeList(database.repository, { name: "Party", items: [BREAD] });
  await renderApp(database);

  await pressControls("Settings", "Dark", "Delete Account");
  await confirmAccountDeletion();
  expect(getControl("Start")).toBeOnTheScreen();

  const { repository, services } = await restartApp(database);
  expect(getControl("Start")).toBeOnTheScreen();
  expect(await repository.getRecordCounts()).toEqual({ listCount: 0, itemCount: 0 });
  expect(await repository.getProfile()).toBeNull();
  expect(await services.preferences.readPreferences()).toBeNull();
});

test("12. every screen works offline, with no request and no permission prompt", async () => {
  const accessNetwork = jest.fn();
  Object.assign(globalThis, {
    fetch: accessNetwork,
    XMLHttpRequest: accessNetwork,
    WebSocket: accessNetwork,
  });
  const requestPermission = jest.spyOn(PermissionsAndroid, "request");
  const requestPermissions = jest.spyOn(PermissionsAndroid, "requestMultiple");
  onlineManager.setOnline(false);
  const { services } = await renderApp(createTestDatabase());

  await pressControls(/^Currency/, "Back", "Start", "Create list");
  await enterText("Name", "Weekly");
  await pressControls("Save", /^Weekly,/);
  await addItemByLine("2 Milk 1.20");
  await pressControls("Milk", "Share", /^Edit Milk/, "Save", "Back", "Spending", /^Dairy,/);
  expect(getControl("Edit Milk, Weekly · 2 pcs, $2.40")).toBeOnTheScreen();
  await pressControls("Back", "Back", "Settings", /^Currency/, "Back", "Delete Account");
  await confirmAccountDeletion();

  expect(getControl("Start")).toBeOnTheScreen();
  expect(services.shareText).toHaveBeenCalledTimes(1);
  expect(accessNetwork).not.toHaveBeenCalled();
  expect(requestPermission).not.toHaveBeenCalled();
  expect(requestPermissions).not.toHaveBeenCalled();
});
