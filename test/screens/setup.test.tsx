import { screen } from "expo-router/testing-library";
import { renderApp } from "../support/render-app";
import { createTestDatabase } from "../support/test-database";
import { enterText, getControl, pressControls } from "../support/user-actions";

test("the profile takes the locale's currency and the system's theme", async () => {
  const locale = { languageTag: "de-CH", decimalSeparator: ".", currencyCode: "CHF" };
  const { repository } = await renderApp(createTestDatabase(), { locale, systemTheme: "dark" });

  await pressControls("Start");

  expect(await repository.getProfile()).toMatchObject({ currencyCode: "CHF", theme: "dark" });
});

test("a currency search without a match says so", async () => {
  await renderApp(createTestDatabase());
  await pressControls(/^Currency/);

  await enterText("Search currencies", "zzz");

  expect(screen.getByText("No currency found")).toBeOnTheScreen();
});

test.each([
  "/settings",
  "/settings/currency",
  "/spending",
  "/spending/purchases",
  "/lists/new",
  "/lists/1",
  "/lists/1/edit",
  "/lists/1/new-item",
  "/items/1",
  "/unknown",
])("a link to %s cannot leave first run", async (initialUrl) => {
  await renderApp(createTestDatabase(), { initialUrl });
  expect(getControl("Start")).toBeOnTheScreen();
});
