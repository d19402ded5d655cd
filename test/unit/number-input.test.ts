import * as fc from "fast-check";
import { MAX_BUDGET } from "@/lib/domain/limits";
import {
  formatMoneyInput,
  formatQuantityInput,
  parseBudgetInput,
  parseMoneyInput,
  parsePriceInput,
  parseQuantityInput,
} from "@/lib/domain/number-input";
import { priceArbitrary, quantityArbitrary, SEED } from "../support/arbitraries";

const separatorArbitrary = fc.constantFrom(".", ",", "٫");

describe("parseMoneyInput", () => {
  test.each([
    "1.20",
    "1,20",
    " 1.2 ",
    "€1.20",
    "1,20 €",
    "١٫٢٠",
    "۱٫۲۰",
    "１．２０",
    "R$ 1,20",
    "1,20\u00a0kr.",
    "EUR 1.20",
    "\u200f1.20",
  ])("reads %j as 120", (text) => {
    expect(parseMoneyInput(text)).toEqual({ ok: true, value: 120 });
  });

  test.each([
    ["80.60", 8060],
    [".5", 50],
    ["5.", 500],
    ["1,234.56", 123_456],
    ["1.234,56", 123_456],
    ["1 234,56", 123_456],
    ["1\u202f234,56", 123_456],
    ["1’234.56", 123_456],
    ["1,000,000", 100_000_000],
    ["1,00,000", 10_000_000],
  ])("reads %j as %d", (text, value) => {
    expect(parseMoneyInput(text)).toEqual({ ok: true, value });
  });

  test.each([
    ["1.234", "money_ambiguous"],
    ["1,234", "money_ambiguous"],
    ["0.125", "money_too_many_decimals"],
    ["-1", "number_negative"],
    ["1e3", "number_invalid_character"],
    ["abc", "number_invalid_character"],
    ["5K", "number_invalid_character"],
    ["50¢", "number_invalid_character"],
    ["1€20", "number_invalid_character"],
    ["1.2.3", "number_invalid_separators"],
    ["1,234,56", "number_invalid_separators"],
    ["1 20", "number_invalid_separators"],
    [".", "number_empty"],
  ])("rejects %j with %s", (text, error) => {
    expect(parseMoneyInput(text)).toEqual({ ok: false, error });
  });

  test("reads back every amount that formatMoneyInput shows", async () => {
    const amountArbitrary = fc.oneof(priceArbitrary, fc.integer({ min: 0, max: MAX_BUDGET }));
    await fc.assert(
      fc.property(amountArbitrary, separatorArbitrary, (value, separator) => {
        expect(parseMoneyInput(formatMoneyInput(value, separator))).toEqual({ ok: true, value });
      }),
      { seed: SEED, numRuns: 5000 },
    );
  });
});

test.each([
  ["", { ok: true, value: null }],
  ["0", { ok: true, value: 0 }],
  ["1000000.00", { ok: true, value: 100_000_000 }],
  ["1000000.01", { ok: false, error: "price_too_large" }],
  ["99999999999999999999", { ok: false, error: "price_too_large" }],
])("parsePriceInput(%j) returns %j", (text, expected) => {
  expect(parsePriceInput(text)).toEqual(expected);
});

test.each([
  [" ", { ok: true, value: null }],
  ["0", { ok: false, error: "number_not_positive" }],
  ["1000000000", { ok: true, value: MAX_BUDGET }],
  ["1000000000.01", { ok: false, error: "budget_too_large" }],
])("parseBudgetInput(%j) returns %j", (text, expected) => {
  expect(parseBudgetInput(text)).toEqual(expected);
});

describe("parseQuantityInput", () => {
  test.each([
    ["0.350", ".", 350],
    ["0,350", ".", 350],
    ["0.350", ",", 350],
    ["0,350", ",", 350],
    ["1.250", ".", 1250],
    ["1,250", ",", 1250],
    ["1,5", ".", 1500],
    ["9999", ".", 9_999_000],
  ])("reads %j with separator %j as %d", (text, separator, value) => {
    expect(parseQuantityInput(text, separator)).toEqual({ ok: true, value });
  });

  test.each([
    ["1,250", ".", "quantity_ambiguous"],
    ["1.250", ",", "quantity_ambiguous"],
    ["0", ".", "number_not_positive"],
    ["0.0001", ".", "quantity_too_many_decimals"],
    ["10000", ".", "quantity_too_large"],
    ["", ".", "number_empty"],
  ])("rejects %j with separator %j with %s", (text, separator, error) => {
    expect(parseQuantityInput(text, separator)).toEqual({ ok: false, error });
  });

  test("reads back every quantity that formatQuantityInput shows", async () => {
    await fc.assert(
      fc.property(quantityArbitrary, separatorArbitrary, (value, separator) => {
        expect(parseQuantityInput(formatQuantityInput(value, separator), separator)).toEqual({
          ok: true,
          value,
        });
      }),
      { seed: SEED, numRuns: 5000 },
    );
  });
});
