import { getProducts } from "./dictionary/products";
import type { Item, ItemCategory } from "./entities";
import { buildNameKey } from "./text";

const MAX_PRODUCT_WORD_COUNT = 4;

/** Text after one of these qualifies the product: "tuna in olive oil", "milk (for the cake)". */
const QUALIFIER_START = / (?:with|without|in|for|from|-) |[(,]/;

/**
 * Reduces a singular and its plural to one stem, which need not be a word. The first match applies.
 */
const STEM_RULES: [RegExp, string][] = [
  [/i(?:es?|s)?$/, "y"],
  [/(lea|loa|hal)ves$/, "$1f"],
  [/knives$/, "knife"],
  [/(ch|sh|ss|x|o)es?$/, "$1"],
  [/([^s])s$/, "$1"],
];

let categoriesByPhrase: Map<string, ItemCategory> | undefined;

function stemWord(word: string): string {
  const rule = STEM_RULES.find(([pattern]) => pattern.test(word));
  return rule ? word.replace(...rule) : word;
}

function splitIntoStems(nameKey: string): string[] {
  return (nameKey.replaceAll("'", "").match(/[a-z0-9]+/g) ?? []).map(stemWord);
}

function getPhraseCategory(stems: string[]): ItemCategory | undefined {
  categoriesByPhrase ??= new Map(
    getProducts().map(({ nameKey, category }) => [splitIntoStems(nameKey).join(" "), category]),
  );
  return categoriesByPhrase.get(stems.join(" "));
}

/** English puts the product noun last, so the rightmost match wins, and then the longest. */
function findHeadNounCategory(stems: string[]): ItemCategory | undefined {
  for (let end = stems.length; end > 0; end--) {
    for (let start = Math.max(end - MAX_PRODUCT_WORD_COUNT, 0); start < end; start++) {
      const category = getPhraseCategory(stems.slice(start, end));
      if (category) return category;
    }
  }
  return undefined;
}

/** Looks `name` up in the built-in dictionary only. */
export function inferCategory(name: string): ItemCategory {
  for (const clause of buildNameKey(name).split(QUALIFIER_START)) {
    const category = findHeadNounCategory(splitIntoStems(clause));
    if (category) return category;
  }
  return "other";
}

/** A rename looks the category up again, unless the user picked it. */
export function isCategoryOutdated(item: Item, newName: string): boolean {
  return item.categoryPickedAt === null && buildNameKey(newName) !== buildNameKey(item.name);
}
