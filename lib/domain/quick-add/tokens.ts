/** Finds the quantity and the price in a typed line whose white space is collapsed. */
import { CURRENCY_MARKER_PATTERN } from "../currencies";
import { normalizeNumberText } from "../decimal-text";
import { ITEM_UNITS, type ItemUnit } from "../entities";

const UNIT_WORDS: Record<ItemUnit, string[]> = {
  pcs: ["pcs", "pc", "piece", "pieces"],
  kg: ["kg", "kgs", "kilo", "kilos", "kilogram", "kilograms"],
  g: ["g", "gr", "gm", "gram", "grams"],
  l: ["l", "ltr", "litre", "litres", "liter", "liters"],
  ml: ["ml", "millilitre", "millilitres", "milliliter", "milliliters"],
  pack: ["pack", "packs", "pk", "packet", "packets"],
};

/** A number before one of these is part of the name: "2 lb beef" is not 2 pcs. */
const UNSUPPORTED_MEASURE =
  "(?:lb|pound|oz|ounce|fl|gal|gallon|pint|pt|quart|qt|cup|tbsp|tsp|dozen|doz|cl|dl|mg|mm|cm|m|metre|meter|inch|inches|in|ft|foot|feet|watt|volt|percent|ply)s?";

const NUMBER = "[.,]?\\p{Nd}+(?:[.,٫'’]\\p{Nd}+)*";
const UNIT = [...Object.values(UNIT_WORDS).flat(), "x", "×"].join("|");
const CURRENCY = CURRENCY_MARKER_PATTERN;

/** A measure, a fraction, a range or a thousands group: the number before it is not a count. */
const NUMBER_CONTINUATION = `(?:${UNSUPPORTED_MEASURE}|${UNIT}|\\d{3})\\.?(?: |$)|[%½¼¾]|\\d+/\\d|(?:-|to|or) \\d`;

const QUANTITY_PATTERNS = [
  `^(?<number>${NUMBER}) ?(?<unit>${UNIT})\\.? (?:of )?(?<rest>.+)$`,
  `^[x×]?(?!0\\d)(?<number>${NUMBER}) (?!${NUMBER_CONTINUATION})(?<rest>.+)$`,
  `^(?<rest>.+) [x×] ?(?<number>${NUMBER})$`,
  `^(?<rest>.*[^\\d\\s].*) (?!0\\d)(?<number>${NUMBER}) ?(?<unit>${UNIT})\\.?$`,
].map((source) => new RegExp(source, "iu"));

const TRAILING_PRICE = new RegExp(
  `^(?<rest>.+?)(?<lead> ?@ ?| [Ff]or | FOR | at | )` +
    `(?<prefix>${CURRENCY} ?)?(?<number>${NUMBER})(?<suffix> ?${CURRENCY})?` +
    `(?:(?: ?/ ?| per )(?<unit>[A-Za-z]+)| (?<each>each|ea))?$`,
  "u",
);

export type QuantityToken = {
  remainingText: string;
  numberText: string;
  /** Null for a bare count or a multiplier: "2 milk", "milk x2". */
  unit: ItemUnit | null;
};

export type PriceToken = {
  remainingText: string;
  numberText: string;
  /** What the text says the price is for, or null for a bare price. */
  pricedPer: ItemUnit | "total" | null;
  /** In "TV 1 299.00", the number before the price could be its thousands. */
  isAmbiguous: boolean;
};

function findUnit(word: string): ItemUnit | undefined {
  return ITEM_UNITS.find((unit) => UNIT_WORDS[unit].includes(word.toLowerCase()));
}

/** Removes the punctuation that separated a name from a token: "milk - 1.20", "milk, 2 l". */
function trimSeparators(text: string): string {
  return text.replace(/^[-–—:] | ?[-–—:,=]$/g, "");
}

export function findQuantityToken(text: string): QuantityToken | null {
  for (const pattern of QUANTITY_PATTERNS) {
    const { rest, number, unit = "" } = pattern.exec(text)?.groups ?? {};
    if (rest && number)
      return {
        remainingText: trimSeparators(rest),
        numberText: number,
        unit: findUnit(unit) ?? null,
      };
  }
  return null;
}

/** A trailing number is a price only with "@", a currency marker, or exactly two decimals. */
export function findPriceToken(text: string): PriceToken | null {
  const {
    rest,
    lead = "",
    prefix,
    number,
    suffix,
    unit,
    each,
  } = TRAILING_PRICE.exec(text)?.groups ?? {};
  if (!rest || !number) return null;
  const hasTwoDecimals = /[.,]\d\d$/.test(normalizeNumberText(number));
  if (!lead.includes("@") && !prefix && !suffix && !hasTwoDecimals) return null;

  const isAmbiguous =
    lead === " " && !prefix && /[ @]\p{Sc}?\d{1,3}$/u.test(rest) && /^\d{3}\b/.test(number);
  const token = { remainingText: trimSeparators(rest), numberText: number, isAmbiguous };
  if (each) return { ...token, pricedPer: "pcs" };
  if (!unit) return { ...token, pricedPer: lead.toLowerCase() === " for " ? "total" : null };
  const pricedPer = findUnit(unit);
  return pricedPer ? { ...token, pricedPer } : null;
}
