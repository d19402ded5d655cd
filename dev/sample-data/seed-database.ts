import { createDatabase, type DatabaseOptions } from "@/lib/db/database";
import { insertItems } from "@/lib/db/item-rows";
import { createProfile, getProfile } from "@/lib/db/profile-queries";
import { lists } from "@/lib/db/schema";
import type { ListDetail, Preferences } from "@/lib/domain/entities";
import { createSeededRandom } from "./seeded-random";

/** Stores a profile and `dataset` in one transaction. Does nothing when a profile exists. */
export async function seedDatabase(
  options: Pick<DatabaseOptions, "driver" | "migrations">,
  dataset: Iterable<ListDetail>,
  preferences?: Partial<Preferences>,
): Promise<void> {
  const database = createDatabase({
    ...options,
    getCurrentTime: () => new Date(),
    generateId: createSeededRandom(0).drawId,
  });
  await database.runTransaction(async (context) => {
    if (await getProfile(context)) return;
    // Up to 500 MB of page cache keeps a large seeding transaction in memory.
    await context.connection.executeScript("PRAGMA cache_size = -500000");
    await createProfile(context, {
      currencyCode: "EUR",
      theme: "light",
      largeText: false,
      ...preferences,
    });
    for (const { list, items } of dataset) {
      await context.db.insert(lists).values(list);
      await insertItems(context, items);
    }
  });
  await database.close();
}
