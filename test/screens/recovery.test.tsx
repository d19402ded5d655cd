import { readFileSync, writeFileSync } from "node:fs";
import { screen } from "expo-router/testing-library";
import { hideAsync } from "expo-splash-screen";
import { MILK, storeList } from "../support/builders";
import { renderApp, renderHome, restartApp } from "../support/render-app";
import {
  createDatabaseWithProfile,
  createTemporaryDatabasePath,
  createTestDatabase,
} from "../support/test-database";
import { confirmAccountDeletion, getControl, pressControls } from "../support/user-actions";

jest.mock("expo-splash-screen");

const PAGE_SIZE = 4096;

async function renderCorruptFile(options) {
  const path = createTemporaryDatabasePath();
  writeFileSync(path, "SECRET".repeat(1000));
  return { path, ...(await renderApp(createTestDatabase({ path }), options)) };
}

test("a failed start hides the splash screen", async () => {
  await renderCorruptFile();

  expect(screen.getByText("Your saved data is damaged")).toBeOnTheScreen();
  expect(hideAsync).toHaveBeenCalled();
});

test.each(["loadFonts", "excludeDatabaseFromBackup"])(
  "Retry recovers from a failed %s",
  async (serviceName) => {
    await renderHome(
      {},
      { [serviceName]: jest.fn().mockRejectedValueOnce(new Error("Unavailable")) },
    );
    expect(screen.getByText("Steelcart couldn't start")).toBeOnTheScreen();

    await pressControls("Retry");

    expect(getControl(/^Weekly/)).toBeOnTheScreen();
  },
);

test("Retry recovers from a failed migration", async () => {
  const database = createTestDatabase();
  database.failStatements(/user_version = /);
  await renderApp(database);
  expect(screen.getByText("Couldn't open your lists")).toBeOnTheScreen();

  await database.clearFaults();
  await pressControls("Retry");

  expect(getControl("Start")).toBeOnTheScreen();
});

test("a database from a newer version asks for an update, in the cached theme", async () => {
  const app = await renderHome();
  await pressControls("Settings", "Dark");
  await app.queryColumn("PRAGMA user_version = 99");

  const { services } = await restartApp(app);

  expect(screen.getByText("Update Steelcart")).toBeOnTheScreen();
  expect(services.setNativeTheme.mock.calls).toEqual([["dark"]]);
});

test("a failed preference read falls back to the system's theme", async () => {
  const preferences = { readPreferences: () => Promise.reject(new Error("Unavailable")) };

  const { services } = await renderCorruptFile({ preferences, systemTheme: "dark" });

  expect(services.setNativeTheme.mock.calls).toEqual([["dark"]]);
});

test("a database that cannot be opened is erased behind the typed confirmation", async () => {
  const { path } = await renderCorruptFile();

  await pressControls("Erase and start over");
  await confirmAccountDeletion();

  expect(getControl("Start")).toBeOnTheScreen();
  expect(readFileSync(path, "latin1")).not.toContain("SECRET");
});

test("damage that startup does not read also leads to the recovery screen", async () => {
  const path = createTemporaryDatabasePath();
  const database = await createDatabaseWithProfile({ path });
  await storeList(database.repository, { items: [MILK] });
  const [rootPage] = await database.queryColumn(
    "select rootpage from sqlite_schema where name = 'items'",
  );
  await database.repository.closeDatabase();
  writeFileSync(
    path,
    readFileSync(path).fill(0xff, (rootPage - 1) * PAGE_SIZE, rootPage * PAGE_SIZE),
  );
  await renderApp(database);

  await pressControls(/^Weekly/);

  expect(getControl("Erase and start over")).toBeOnTheScreen();
});
