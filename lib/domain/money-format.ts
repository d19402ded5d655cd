import { getCurrency, getDisplaySymbol } from "./currencies";

export type MoneyFormat = {
  currencySymbol: string;
  decimalSeparator: string;
  formatAmount: (amount: number) => string;
  /** Omits zero fraction digits in every currency. */
  formatRoundAmount: (amount: number) => string;
};

export type NumberLocale = { languageTag: string; decimalSeparator: string };

export function createMoneyFormat(
  { languageTag, decimalSeparator }: NumberLocale,
  currencyCode: string,
): MoneyFormat {
  const currency = getCurrency(currencyCode);

  // Hermes's default fraction digits differ between iOS and Android, so both options are set.
  const createNumberFormat = (fractionDigits: number): Intl.NumberFormat =>
    new Intl.NumberFormat(languageTag, {
      style: "currency",
      currency: currencyCode,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  const integerFormat = createNumberFormat(0);
  const fractionFormat = createNumberFormat(2);

  // Hermes formats only doubles. `amount / 100` rounds back to `amount` up to 70 trillion.
  function formatHundredths(amount: number, omitsZeroFraction: boolean): string {
    const numberFormat = omitsZeroFraction && amount % 100 === 0 ? integerFormat : fractionFormat;
    return numberFormat.format(amount / 100).replace("-", "−");
  }

  return {
    currencySymbol: getDisplaySymbol(currency),
    decimalSeparator,
    formatAmount: (amount) => formatHundredths(amount, currency.digits === 0),
    formatRoundAmount: (amount) => formatHundredths(amount, true),
  };
}
