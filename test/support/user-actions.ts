import { act, fireEvent, screen } from "expo-router/testing-library";
import { Platform } from "react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

const CONTROL_ROLES = /^(button|checkbox|radio|switch)$/;

/** A write, its refetch, a navigation and the next screen's query each take one round. */
const UPDATE_ROUND_COUNT = 5;

export async function advanceTime(milliseconds) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function flushUpdates() {
  for (let round = 0; round < UPDATE_ROUND_COUNT; round++) await advanceTime(20);
}

export async function runAction(action) {
  await act(action);
  await flushUpdates();
}

/**
 * Matches the accessibility label alone. A role query would also match any text inside a control.
 */
function queryControls(label, rolePattern = CONTROL_ROLES) {
  return screen
    .queryAllByLabelText(label)
    .filter(({ props }) => rolePattern.test(props.role ?? props.accessibilityRole));
}

export function queryControl(label) {
  return queryControls(label)[0] ?? null;
}

/** Returns the labels of the matching controls, in tree order. */
export function getControlLabels(role, label = /./) {
  return queryControls(label, new RegExp(role)).map(
    ({ props }) => props.accessibilityLabel ?? props["aria-label"],
  );
}

export function getControl(label) {
  const controls = queryControls(label);
  if (controls.length === 1) return controls[0];
  throw new Error(
    `Expected one control: label=${label}, match_count=${controls.length}, labels=${getControlLabels(CONTROL_ROLES).join(" | ")}`,
  );
}

/** Presses each named control in turn. */
export async function pressControls(...names) {
  for (const name of names) {
    await fireEvent.press(getControl(name), { nativeEvent: {} });
    await flushUpdates();
  }
}

/** Presses twice before the app has handled the first press. */
export async function doublePressControl(name) {
  const { onClick } = getControl(name).props;
  await runAction(() => {
    onClick({ nativeEvent: {} });
    onClick({ nativeEvent: {} });
  });
}

export async function longPressList(listId) {
  await runAction(() => fireGestureHandler(getByGestureTestId(`list-long-press-${listId}`)));
}

export async function fireControlEvent(element, eventName, ...values) {
  await fireEvent(element, eventName, ...values);
  await flushUpdates();
}

export function enterText(label, text) {
  return fireControlEvent(screen.getByLabelText(label), "changeText", text);
}

export function focusField(label) {
  return fireControlEvent(screen.getByLabelText(label), "focus");
}

export function pressEnter(label) {
  return fireControlEvent(screen.getByLabelText(label), "submitEditing");
}

export async function addItemByLine(line) {
  await enterText("Add an item", line);
  await pressEnter("Add an item");
}

/**
 * `dateText` is yyyy-MM-dd. Android's dialog confirms by itself; iOS's inline picker needs the
 * button.
 */
export async function pickDate(dateText) {
  await enterText("Date", dateText);
  if (Platform.OS === "ios") await pressControls("Set date");
}

export async function confirmAccountDeletion() {
  await enterText("Type DELETE to confirm", "DELETE");
  await pressControls("Delete everything");
}
