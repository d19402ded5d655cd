import { inferCategory } from "@/lib/domain/category-inference";
import type { Item, ItemDraft, ListDetail, ShoppingList } from "@/lib/domain/entities";
import { parseTypedLine } from "@/lib/domain/quick-add/typed-line";
import type { SeededRandom } from "./seeded-random";

export type SampleItem = ItemDraft & Partial<Item>;

const PURCHASE_INTERVAL_MS = 5000;

/** Reads a quick-add line. A leading "[x]" marks the item as bought. */
export function parseSampleItem(line: string): SampleItem {
  const result = parseTypedLine(line, ".");
  if (!result.ok) throw new Error(`Invalid sample item: line=${line}, error=${result.error}`);
  return { ...result.value, bought: line.startsWith("[x]") };
}

/** Bought items are ticked in order, starting at `createdAt`. */
export function buildSampleList(
  random: SeededRandom,
  createdAt: Date,
  fields: Partial<ShoppingList> & { name: string },
  sampleItems: SampleItem[],
): ListDetail {
  const timestamp = createdAt.toISOString();
  const list: ShoppingList = {
    id: random.drawId(),
    type: "groceries",
    budget: null,
    note: null,
    status: "active",
    createdAt: timestamp,
    updatedAt: timestamp,
    ...fields,
  };
  const items = sampleItems.map(
    (item, position): Item => ({
      id: random.drawId(),
      listId: list.id,
      category: item.category ?? inferCategory(item.name),
      categoryPickedAt: null,
      note: null,
      bought: false,
      boughtAt: item.bought
        ? new Date(createdAt.getTime() + position * PURCHASE_INTERVAL_MS).toISOString()
        : null,
      position,
      createdAt: timestamp,
      ...item,
    }),
  );
  return { list, items };
}
