import * as fc from "fast-check";
import { getDefaultCurrencyCode, searchCurrencies } from "@/lib/domain/currencies";
import { createMoneyFormat } from "@/lib/domain/money-format";
import { SEED } from "../support/arbitraries";
import { EURO_FORMAT } from "../support/builders";

test.each([
  ["en-US", "EUR", 1200, "€12.00"],
  ["en-US", "JPY", 1200, "¥12"],
  ["en-US", "EUR", 490, "€4.90"],
  ["en-US", "JPY", 490, "¥4.90"],
  ["en-US", "KWD", 490, "KWD\u00a04.90"],
  ["en-US", "EUR", -1490, "−€14.90"],
  ["de-DE", "EUR", 123_456, "1.234,56\u00a0€"],
])("in %s, %s %d is formatted as %s", (languageTag, currencyCode, amount, expected) => {
  expect(
    createMoneyFormat({ languageTag, decimalSeparator: "." }, currencyCode).formatAmount(amount),
  ).toBe(expected);
});

test("formatAmount keeps every digit up to 70 trillion", async () => {
  await fc.assert(
    fc.property(fc.integer({ min: 100, max: 7e15 }), (amount) => {
      expect(EURO_FORMAT.formatAmount(amount).replace(/\D/g, "")).toBe(String(amount));
    }),
    { seed: SEED, numRuns: 5000 },
  );
});

test.each([
  ["CHF", "CHF"],
  [null, "USD"],
  ["DEM", "USD"],
])("the default currency for the locale's %s is %s", (localeCode, expected) => {
  expect(getDefaultCurrencyCode(localeCode)).toBe(expected);
});

test.each([
  [" try ", "TRY"],
  ["cordoba", "NIO"],
  ["€", "EUR"],
])("searchCurrencies(%j) returns %s first", (searchText, expected) => {
  expect(searchCurrencies(searchText)[0].code).toBe(expected);
});
