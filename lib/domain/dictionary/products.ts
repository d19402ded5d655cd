import { ITEM_CATEGORIES, type ItemCategory } from "../entities";
import { buildNameKey, hasWordPrefix } from "../text";
import { PRODUCT_NAMES } from "./product-names";

type Product = { name: string; nameKey: string; category: ItemCategory };

let products: Product[] | undefined;

/** Returns the dictionary, the most common products of each category first. Built on first use. */
export function getProducts(): Product[] {
  products ??= ITEM_CATEGORIES.flatMap((category) =>
    PRODUCT_NAMES[category].split(",").map((entry, rank) => {
      const text = entry.trim();
      return {
        name: text.charAt(0).toUpperCase() + text.slice(1),
        nameKey: buildNameKey(text),
        category,
        rank,
      };
    }),
  ).sort((left, right) => left.rank - right.rank);
  return products;
}

/** Returns names that start with `searchText`, then names with a later word that does. */
export function searchProducts(searchText: string): Product[] {
  const searchKey = buildNameKey(searchText);
  const matches = getProducts().filter(({ nameKey }) => hasWordPrefix(nameKey, searchKey));
  return [
    ...matches.filter(({ nameKey }) => nameKey.startsWith(searchKey)),
    ...matches.filter(({ nameKey }) => !nameKey.startsWith(searchKey)),
  ];
}
