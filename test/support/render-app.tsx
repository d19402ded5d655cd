import AsyncStorage from "@react-native-async-storage/async-storage";
import { renderRouter, screen } from "expo-router/testing-library";
import { Platform, TextInput } from "react-native";
import { resetUiStores } from "@/hooks/ui-stores";
import { ServicesContext } from "@/hooks/use-services";
import { preferenceCache } from "@/lib/platform/preference-cache";
import { storeList } from "./builders";
import "./native-styles";
import { createDatabaseWithProfile } from "./test-database";
import { flushUpdates, pressControls } from "./user-actions";

/** Saturday 9 January 2027, 15:00 local time. */
export const NOW = new Date(2027, 0, 9, 15);

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  jest.clearAllMocks();
  resetUiStores();
  await AsyncStorage.clear();
});

function TestDatePicker({ onChange }) {
  return (
    <TextInput aria-label="Date" onChangeText={(text) => onChange(new Date(`${text}T00:00`))} />
  );
}

function createTestServices(repository) {
  return {
    repository,
    preferences: { ...preferenceCache },
    datePicker: {
      presentation: Platform.OS === "ios" ? "inline" : "dialog",
      Picker: TestDatePicker,
    },
    locale: { languageTag: "en-US", decimalSeparator: ".", currencyCode: "USD" },
    systemTheme: "light",
    appVersion: "1.2.3",
    getCurrentTime: () => new Date(),
    loadFonts: jest.fn(async () => {}),
    excludeDatabaseFromBackup: jest.fn(async () => {}),
    setNativeTheme: jest.fn(),
    setKeepAwake: jest.fn(async () => {}),
    playHaptic: jest.fn(async () => {}),
    shareText: jest.fn(async () => {}),
  };
}

/** Renders the real routes over `database`. Further options replace services. */
export async function renderApp(database, { initialUrl, ...serviceOverrides } = {}) {
  const services = { ...createTestServices(database.repository), ...serviceOverrides };
  const wrapper = ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>;
  await renderRouter("./app", { initialUrl, wrapper });
  await flushUpdates();
  return { ...database, services };
}

export async function restartApp(database, options) {
  await screen.unmount();
  await database.repository.closeDatabase();
  resetUiStores();
  return renderApp(database, options);
}

/** Starts on Home with one stored list, named "Weekly" unless `listFields` says otherwise. */
export async function renderHome(listFields, options) {
  const database = await createDatabaseWithProfile();
  const detail = await storeList(database.repository, listFields);
  const getStoredItems = async () =>
    (await database.repository.getListDetail(detail.list.id)).items;
  return { ...(await renderApp(database, options)), ...detail, getStoredItems };
}

export async function renderListDetail(listFields, options) {
  const app = await renderHome(listFields, options);
  await pressControls(/, \d+\/\d+ bought/);
  return app;
}
