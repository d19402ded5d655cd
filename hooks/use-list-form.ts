import type { ListInput, ShoppingList } from "@/lib/domain/entities";
import { listFormSchema } from "@/lib/domain/form-schemas";
import { buildListFormValues, type ListFormValues } from "@/lib/domain/form-values";
import { type SchemaForm, useSchemaForm } from "./use-schema-form";
import { useMoneyFormat } from "./use-settings";

/**
 * State and validation of both the List Form and the rename dialog. `list` is null for a new list.
 */
export function useListForm(list: ShoppingList | null): SchemaForm<ListFormValues, ListInput> {
  return useSchemaForm(
    listFormSchema,
    buildListFormValues(list, useMoneyFormat().decimalSeparator),
  );
}
