import { screen } from "expo-router/testing-library";
import { setBackgroundColorAsync } from "expo-system-ui";
import { PALETTES } from "@/lib/theme/tokens";
import { MILK } from "../support/builders";
import { renderHome, restartApp } from "../support/render-app";
import { enterText, getControl, pressControls } from "../support/user-actions";

jest.mock("expo-system-ui");

let app;

beforeEach(async () => {
  app = await renderHome({ items: [MILK] });
  await pressControls("Settings");
});

test("shows the app version", () => {
  expect(screen.getByText("Steelcart 1.2.3")).toBeOnTheScreen();
});

describe("changing the currency", () => {
  beforeEach(async () => {
    await pressControls(/^Currency/);
    await enterText("Search currencies", "usd");
    await pressControls("US Dollar, USD");
  });

  test("warns with an example before anything changes", async () => {
    expect(screen.getByText(/not converted.*€12\.00 becomes \$12\.00/)).toBeOnTheScreen();
    expect(await app.repository.getProfile()).toMatchObject({ currencyCode: "EUR" });
  });

  test("changes only the display", async () => {
    await pressControls("Change currency", "Back");
    expect(getControl("Weekly, 0/1 bought, $2.40")).toBeOnTheScreen();
  });
});

test("the theme applies at once to text, the root background and native controls", async () => {
  await pressControls("Dark");

  expect(screen.getByText("Settings")).toHaveStyle({ color: PALETTES.dark.foreground });
  expect(setBackgroundColorAsync).toHaveBeenLastCalledWith(PALETTES.dark.background);
  expect(app.services.setNativeTheme).toHaveBeenLastCalledWith("dark");
});

test("a restart never applies the other theme", async () => {
  await pressControls("Dark");
  setBackgroundColorAsync.mockClear();

  await restartApp(app);

  expect(setBackgroundColorAsync.mock.calls).toEqual([[PALETTES.dark.background]]);
});

test("large text scales text, inputs and buttons by 1.3", async () => {
  await pressControls("Large", "Delete Account");

  expect(screen.getByText("Delete Account?")).toHaveStyle({ fontSize: 24.7, lineHeight: 32.5 });
  expect(screen.getByLabelText("Type DELETE to confirm")).toHaveStyle({ fontSize: 20.8 });
  expect(screen.getByText("Cancel")).toHaveStyle({ fontSize: 20.8 });
});

test("large text survives a restart", async () => {
  await pressControls("Large");
  await restartApp(app);
  expect(screen.getByText("Weekly")).toHaveStyle({ fontSize: 20.8 });
});
