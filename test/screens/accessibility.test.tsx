import { screen } from "expo-router/testing-library";
import { AccessibilityInfo, BackHandler } from "react-native";
import { MILK } from "../support/builders";
import { renderListDetail } from "../support/render-app";
import {
  addItemByLine,
  enterText,
  getControl,
  getControlLabels,
  pressControls,
  queryControl,
  runAction,
} from "../support/user-actions";

beforeEach(() => renderListDetail({ budget: 500, items: [MILK] }));

test("going over budget is announced", async () => {
  await addItemByLine("Wine 9.00");
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Over budget by €6.40");
});

test("a field error is announced", async () => {
  await pressControls(/^Edit Milk/);
  await enterText("Quantity", "0");
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Must be more than 0");
});

test("a toast is announced", async () => {
  await pressControls("List menu", "Archive");
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Weekly archived");
});

test("a sheet hides the screen behind it from screen readers", async () => {
  await pressControls("List menu");
  expect(queryControl("Milk")).toBeNull();
});

test("a dialog hides the sheet behind it from screen readers", async () => {
  await pressControls(/^Change price/);
  await enterText("Unit price", "2");

  await pressControls("Close");

  expect(getControlLabels("button")).toEqual(["Close", "Discard", "Keep editing"]);
});

test("Android's back key closes a sheet and stays on the screen", async () => {
  const addBackListener = jest.spyOn(BackHandler, "addEventListener");
  await pressControls("List menu");
  const [, handleBackPress] = addBackListener.mock.lastCall;

  await runAction(() => expect(handleBackPress()).toBe(true));

  expect(screen.queryByText("Duplicate")).toBeNull();
  expect(getControl("Milk")).toBeOnTheScreen();
});
