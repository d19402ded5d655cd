import type { Item } from "@/lib/domain/entities";
import { createItemFormSchema, type ItemFormOutput } from "@/lib/domain/form-schemas";
import {
  buildItemFormValues,
  type ItemFormValues,
  type PricingPreview,
  previewPricing,
} from "@/lib/domain/form-values";
import { type SchemaForm, useSchemaForm } from "./use-schema-form";
import { useMoneyFormat } from "./use-settings";

export type ItemFormState = SchemaForm<ItemFormValues, ItemFormOutput> & {
  pricing: PricingPreview | null;
};

/**
 * State and validation of both the Item Form and the price sheet. `savedItem` is null for a new
 * item.
 */
export function useItemForm(savedItem: Item | null): ItemFormState {
  const { decimalSeparator } = useMoneyFormat();
  const form = useSchemaForm(
    createItemFormSchema(savedItem, decimalSeparator),
    buildItemFormValues(savedItem, decimalSeparator),
  );
  return { ...form, pricing: previewPricing(form.values, savedItem, decimalSeparator) };
}
