/**
 * Writes the table of legal-tender currencies from CLDR, because Hermes has no Intl.DisplayNames.
 */
import { writeFileSync } from "node:fs";
import currencyData from "cldr-core/supplemental/currencyData.json";
import englishCurrencies from "cldr-numbers-full/main/en/currencies.json";

type CurrencyUsage = { _from?: string; _to?: string; _tender?: string };
type CurrencyNames = { displayName?: string; symbol?: string; "symbol-alt-narrow"?: string };

const regions: Record<string, Record<string, CurrencyUsage | undefined>[]> =
  currencyData.supplemental.currencyData.region;
const fractions: Record<string, { _digits: string }> =
  currencyData.supplemental.currencyData.fractions;
const names: Record<string, CurrencyNames> = englishCurrencies.main.en.numbers.currencies;

const currentCodes = Object.values(regions)
  .flat()
  .flatMap((usageByCode) => Object.entries(usageByCode))
  .filter(([, usage]) => usage?._to === undefined && usage?._tender !== "false")
  .map(([code]) => code);

const currencies = [...new Set(currentCodes)]
  .map((code) => ({
    code,
    name: names[code]?.displayName ?? code,
    symbol: names[code]?.["symbol-alt-narrow"] ?? names[code]?.symbol ?? code,
    digits: Number(fractions[code]?._digits ?? 2),
  }))
  .sort((left, right) => left.name.localeCompare(right.name, "en"));

writeFileSync("lib/domain/currency-table.json", JSON.stringify(currencies));
