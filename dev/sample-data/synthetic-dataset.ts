/** Seeded data of any size for benchmarks. More lists mean denser years, not more years. */
import { getProducts } from "@/lib/domain/dictionary/products";
import { ITEM_UNITS, LIST_TYPES, type ListDetail } from "@/lib/domain/entities";
import {
  getPriceBasisOptions,
  getThousandfoldUnit,
  normalizePriceBasis,
} from "@/lib/domain/price-basis";
import { buildSampleList, type SampleItem } from "./sample-list";
import { createSeededRandom, type SeededRandom } from "./seeded-random";

export type SyntheticOptions = { listCount: number; itemsPerList: number; seed: number };

/** With 80% of items bought, 200 lists of 500 items make 20,000 purchases a year. */
const HISTORY_DURATION_MS = 4 * 365 * 24 * 60 * 60 * 1000;
const BOUGHT_PERCENTAGE = 80;
const UNPRICED_PERCENTAGE = 5;
const NEWEST_LIST_AGE_MS = 2 * 60 * 60 * 1000;

function drawItem(random: SeededRandom): SampleItem {
  const { name, category } = random.drawElement(getProducts());
  const unit = random.drawElement(ITEM_UNITS);
  const quantityMilli = getThousandfoldUnit(unit)
    ? random.drawInteger(2, 40) * 25_000
    : random.drawInteger(1, 16) * 250;
  return normalizePriceBasis({
    name: random.drawBoolean(25)
      ? `${random.drawElement(["Organic", "Large", "Value"])} ${name.toLowerCase()}`
      : name,
    category,
    unit,
    quantityMilli,
    unitPrice: random.drawBoolean(UNPRICED_PERCENTAGE) ? null : random.drawInteger(19, 1999),
    priceBasis: random.drawElement(getPriceBasisOptions({ quantityMilli, unit }).slice(0, 2)),
    bought: random.drawBoolean(BOUGHT_PERCENTAGE),
  });
}

/** Yields the oldest list first. The newest is named "List 1". */
export function* generateSyntheticDataset(
  { listCount, itemsPerList, seed }: SyntheticOptions,
  now: Date,
): Generator<ListDetail> {
  const random = createSeededRandom(seed);
  for (let index = listCount - 1; index >= 0; index--) {
    const createdAt = new Date(
      now.getTime() - NEWEST_LIST_AGE_MS - (index * HISTORY_DURATION_MS) / listCount,
    );
    const fields = {
      name: `List ${index + 1}`,
      type: random.drawElement(LIST_TYPES),
      budget: itemsPerList * random.drawInteger(2000, 3000),
    };
    yield buildSampleList(
      random,
      createdAt,
      fields,
      Array.from({ length: itemsPerList }, () => drawItem(random)),
    );
  }
}
