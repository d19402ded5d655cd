/** The rules of each form, from the text of its fields to the input of the repository. */
import * as z from "zod/mini";
import {
  ITEM_CATEGORIES,
  ITEM_UNITS,
  type ItemDraft,
  type ItemInput,
  LIST_TYPES,
  type ListInput,
  PRICE_BASES,
} from "./entities";
import type { ItemFormValues, ListFormValues } from "./form-values";
import { parseBudgetInput, parsePriceInput, parseQuantityInput } from "./number-input";
import { acceptValue, INPUT_ERROR_MESSAGES, type ParseResult, rejectInput } from "./parse-result";
import { resolvePriceBasis } from "./price-basis";
import { parseItemName, parseItemNote, parseListName, parseListNote } from "./text";

export type ItemFormOutput = ItemInput & { boughtAt: string | null };

function createTransform<Input, Output>(
  parseValue: (value: Input) => ParseResult<Output>,
  path: string[] = [],
): z.ZodMiniTransform<Awaited<Output>, Input> {
  return z.transform((input: Input, payload): Output => {
    const result = parseValue(input);
    if (result.ok) return result.value;
    payload.issues.push({
      code: "custom",
      input,
      path: [...path],
      message: INPUT_ERROR_MESSAGES[result.error],
    });
    return z.NEVER;
  });
}

function createTextSchema<Output>(
  parseText: (text: string) => ParseResult<Output>,
): z.ZodMiniType<Awaited<Output>, string> {
  return z.pipe(z.string(), createTransform(parseText));
}

export const listFormSchema: z.ZodMiniType<ListInput, ListFormValues> = z.object({
  name: createTextSchema(parseListName),
  type: z.enum(LIST_TYPES),
  budget: createTextSchema(parseBudgetInput),
  note: createTextSchema(parseListNote),
});

/** `savedItem` is the item being edited, or null for a new one. */
export function createItemFormSchema(
  savedItem: ItemDraft | null,
  decimalSeparator: string,
): z.ZodMiniType<ItemFormOutput, ItemFormValues> {
  const fieldsSchema = z.object({
    name: createTextSchema(parseItemName),
    quantity: createTextSchema((text) => parseQuantityInput(text, decimalSeparator)),
    unit: z.enum(ITEM_UNITS),
    unitPrice: createTextSchema(parsePriceInput),
    pickedBasis: z.nullable(z.enum(PRICE_BASES)),
    pickedCategory: z.nullable(z.enum(ITEM_CATEGORIES)),
    note: createTextSchema(parseItemNote),
    boughtAt: z.nullable(z.string()),
  });

  function applyPriceBasis({
    quantity: quantityMilli,
    pickedBasis,
    ...fields
  }: z.output<typeof fieldsSchema>): ParseResult<ItemFormOutput> {
    const priceBasis =
      fields.unitPrice === null
        ? "per_unit"
        : resolvePriceBasis({ quantityMilli, unit: fields.unit }, pickedBasis, savedItem);
    return priceBasis
      ? acceptValue({ ...fields, quantityMilli, priceBasis })
      : rejectInput("price_basis_required");
  }

  return z.pipe(fieldsSchema, createTransform(applyPriceBasis, ["pickedBasis"]));
}
