import { format } from "node:util";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);

// Any console output fails the test: it is a warning, or it could hold the user's text.
const consoleMessages = [];
for (const method of ["log", "info", "warn", "error"]) {
  console[method] = (...values) => consoleMessages.push(format(...values));
}

afterEach(() => {
  setTimeZone();
  expect(consoleMessages.splice(0)).toEqual([]);
});
