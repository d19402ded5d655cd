import { fireEvent, render, screen } from "@testing-library/react-native";
import * as Haptics from "expo-haptics";
import { Platform, Share } from "react-native";
import { createDeviceServices } from "@/lib/platform/device-services";
import { excludeDirectoryFromBackup } from "@/modules/backup-exclusion";

jest.mock("expo-sqlite", () => ({ defaultDatabaseDirectory: "/Documents/SQLite" }));
jest.mock("expo-haptics");
jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");
jest.mock("@/modules/backup-exclusion");

const isIos = Platform.OS === "ios";

test("excludes the database directory from backup on iOS only", async () => {
  await createDeviceServices().excludeDatabaseFromBackup();
  expect(excludeDirectoryFromBackup.mock.calls).toEqual(isIos ? [["/Documents/SQLite"]] : []);
});

test("plays the haptic that needs no permission", async () => {
  await createDeviceServices().playHaptic();
  expect(Haptics.impactAsync).toHaveBeenCalledTimes(isIos ? 1 : 0);
  expect(Haptics.performAndroidHapticsAsync).toHaveBeenCalledTimes(isIos ? 0 : 1);
});

test("shares through the system share sheet", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "dismissedAction" });
  await createDeviceServices().shareText("Weekly");
  expect(share).toHaveBeenCalledWith({ message: "Weekly" });
});

test("the date picker reports the date that the native picker selects", async () => {
  const { Picker } = createDeviceServices().datePicker;
  const onChange = jest.fn();
  const pickedDate = new Date("2027-01-05");
  await render(<Picker value={new Date()} onChange={onChange} />);

  await fireEvent(screen.root, "valueChange", {}, pickedDate);

  expect(onChange).toHaveBeenCalledWith(pickedDate);
});
