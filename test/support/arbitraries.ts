import * as fc from "fast-check";
import { ITEM_UNITS } from "@/lib/domain/entities";
import { MAX_QUANTITY_MILLI, MAX_UNIT_PRICE } from "@/lib/domain/limits";
import { getPriceBasisOptions, normalizePriceBasis } from "@/lib/domain/price-basis";

export const SEED = 20_270_109;

export const TIME_ZONES = [
  "UTC",
  "Europe/Berlin",
  "America/Los_Angeles",
  "America/Santiago",
  "Asia/Kathmandu",
  "Australia/Lord_Howe",
  "Pacific/Kiritimati",
];

export const quantityArbitrary = fc.oneof(
  fc.integer({ min: 1, max: MAX_QUANTITY_MILLI }),
  fc.integer({ min: 1, max: 3000 }),
  fc.constantFrom(1000, 2000, 3000),
);

export const priceArbitrary = fc.oneof(
  fc.integer({ min: 0, max: MAX_UNIT_PRICE }),
  fc.integer({ min: 0, max: 2000 }),
);

export const draftArbitrary = fc
  .record({
    name: fc.constantFrom(
      "Milk",
      "2% milk",
      "Crème brûlée",
      "牛奶 🥛",
      "A — 2 pcs",
      "Total: 5",
      "50%_'\"",
    ),
    quantityMilli: quantityArbitrary,
    unit: fc.constantFrom(...ITEM_UNITS),
    unitPrice: fc.option(priceArbitrary),
  })
  .chain((draft) =>
    fc
      .constantFrom(...getPriceBasisOptions(draft))
      .map((priceBasis) => normalizePriceBasis({ ...draft, priceBasis })),
  );

/** Independent of the production formula: exact rational arithmetic, rounded half up. */
export function calculateReferenceLineTotal({ quantityMilli, unitPrice, priceBasis }) {
  if (unitPrice === null) return 0;
  if (priceBasis === "total") return unitPrice;
  const divisor = priceBasis === "per_unit" ? 1000n : 1_000_000n;
  return Number((2n * BigInt(quantityMilli) * BigInt(unitPrice) + divisor) / (2n * divisor));
}
