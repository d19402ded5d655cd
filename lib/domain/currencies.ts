import currencyTable from "./currency-table.json";
import { buildNameKey } from "./text";

export type Currency = { code: string; name: string; symbol: string; digits: number };

const FALLBACK_CURRENCY_CODE = "USD";

const currencies: Currency[] = currencyTable;

// One-letter symbols are excluded: "5 K" and "1.50 L" usually mean thousands and litres.
const alphabeticMarkers = currencies
  .flatMap(({ code, symbol }) => [code, symbol.replace(".", "")])
  .filter((marker) => marker.length > 1 && !marker.includes("$"));

/**
 * Source of a Unicode regular expression for a currency sign ("€", "R$"), symbol ("kr") or code.
 * The cent sign is excluded, because "50¢" is not 50.00.
 */
export const CURRENCY_MARKER_PATTERN = `(?:[A-Z]{0,2}(?![¢￠])\\p{Sc}|(?:${[...new Set(alphabeticMarkers)].join("|")})\\.?|[円元원])`;

/** A stored code that has since left the table is shown as the code itself. */
export function getCurrency(code: string): Currency {
  return (
    currencies.find((currency) => currency.code === code) ?? {
      code,
      name: code,
      symbol: code,
      digits: 2,
    }
  );
}

/** Returns the code in place of a symbol that the app's font cannot draw. */
export function getDisplaySymbol({ code, symbol }: Currency): string {
  return /^[!-ž฿₪€₱₴₹₽]{1,3}$/.test(symbol) ? symbol : code;
}

export function getDefaultCurrencyCode(localeCurrencyCode: string | null): string {
  return currencies.find(({ code }) => code === localeCurrencyCode)?.code ?? FALLBACK_CURRENCY_CODE;
}

/** Returns the matches in name order, except that an exact code comes first. */
export function searchCurrencies(searchText: string): Currency[] {
  const searchKey = buildNameKey(searchText);
  const searchCode = searchKey.toUpperCase();
  const matches = currencies.filter(({ code, name, symbol }) =>
    buildNameKey(`${code} ${name} ${symbol}`).includes(searchKey),
  );
  return [
    ...matches.filter(({ code }) => code === searchCode),
    ...matches.filter(({ code }) => code !== searchCode),
  ];
}
