import { isRunningInExpoGo } from "expo";
import { Platform } from "react-native";
import type { SqlDriver } from "@/lib/db/driver";
import { MIGRATIONS } from "@/lib/db/migrations";
import { createDeviceServices } from "@/lib/platform/device-services";
import { createExpoSqliteDriver } from "@/lib/platform/sqlite-driver";
import type { AppServices } from "@/lib/services";
import { withInjectedFaults } from "./browser/fault-injection";
import { browserStandIns } from "./browser/stand-ins";
import { suppressStrayClicks } from "./browser/stray-click";
import { buildDataset, type DatasetOptions } from "./sample-data/datasets";
import { seedDatabase } from "./sample-data/seed-database";

/** Sample data lives in its own file, which is filled at launch when it has no profile. */
function createSampleDriver(dataset: DatasetOptions): SqlDriver {
  const driver = createExpoSqliteDriver(`steelcart-${dataset.name}.db`);
  const seeding = seedDatabase(
    { driver, migrations: MIGRATIONS },
    buildDataset(dataset, new Date()),
    globalThis.steelcartPreview?.preferences,
  );
  return { ...driver, openConnection: () => seeding.then(driver.openConnection) };
}

export function createDevServices(): AppServices {
  const dataset: DatasetOptions | undefined = process.env.EXPO_PUBLIC_DEMO
    ? { name: "demo" }
    : globalThis.steelcartPreview?.dataset;
  const services = createDeviceServices(dataset && createSampleDriver(dataset));

  if (Platform.OS === "web") {
    suppressStrayClicks();
    return { ...services, ...browserStandIns, repository: withInjectedFaults(services.repository) };
  }
  // Expo Go does not contain modules/backup-exclusion.
  if (isRunningInExpoGo()) return { ...services, excludeDatabaseFromBackup: async () => {} };
  return services;
}
