import { createMoneyFormat } from "@/lib/domain/money-format";

export const PREFERENCES = { currencyCode: "EUR", theme: "light", largeText: false };

export const EURO_FORMAT = createMoneyFormat(
  { languageTag: "en-US", decimalSeparator: "." },
  "EUR",
);

export function buildDraft(name, fields = {}) {
  return {
    name,
    quantityMilli: 1000,
    unit: "pcs",
    unitPrice: null,
    priceBasis: "per_unit",
    ...fields,
  };
}

export const MILK = buildDraft("Milk", { quantityMilli: 2000, unitPrice: 120 });
export const BREAD = buildDraft("Bread", { unitPrice: 250 });
export const LEMONS = buildDraft("Lemons", {
  quantityMilli: 3000,
  unitPrice: 100,
  priceBasis: "total",
});
export const CHEDDAR = buildDraft("Cheddar", {
  quantityMilli: 350_000,
  unit: "g",
  unitPrice: 1290,
  priceBasis: "per_thousand",
});

export function buildListInput(fields = {}) {
  return { name: "Weekly", type: "groceries", budget: null, note: null, ...fields };
}

/**
 * Stores a list. An item with `boughtAt`, a Date or a local date string, is stored as bought then.
 */
export async function storeList(repository, { items = [], ...fields } = {}) {
  const list = await repository.createList(buildListInput(fields));
  const storedItems = await repository.addItems(
    list.id,
    items.map(({ boughtAt: _boughtAt, ...input }) => input),
  );
  for (const [index, { boughtAt }] of items.entries()) {
    if (boughtAt)
      await repository.updateItem(storedItems[index].id, {
        bought: true,
        boughtAt: new Date(boughtAt).toISOString(),
      });
  }
  return repository.getListDetail(list.id);
}
