/** The state of each form: its initial text, and what can be derived before it is valid. */
import type {
  Item,
  ItemCategory,
  ItemDraft,
  ItemUnit,
  ListType,
  PriceBasis,
  ShoppingList,
} from "./entities";
import { MILLI_PER_UNIT } from "./limits";
import {
  formatMoneyInput,
  formatQuantityInput,
  parsePriceInput,
  parseQuantityInput,
} from "./number-input";
import { getThousandfoldUnit, type ItemQuantity, resolvePriceBasis } from "./price-basis";
import { calculateLineTotal } from "./totals";

export type ListFormValues = { name: string; type: ListType; budget: string; note: string };

export type ItemFormValues = {
  name: string;
  quantity: string;
  unit: ItemUnit;
  unitPrice: string;
  note: string;
  /** These three are null until the user picks a value in this form. */
  pickedBasis: PriceBasis | null;
  pickedCategory: ItemCategory | null;
  boughtAt: string | null;
};

/** `priceBasis` and `lineTotal` are null while the form has to ask for the basis. */
export type PricingPreview = ItemQuantity & {
  unitPrice: number;
  priceBasis: PriceBasis | null;
  lineTotal: number | null;
};

export function buildListFormValues(
  list: ShoppingList | null,
  decimalSeparator: string,
): ListFormValues {
  return {
    name: list?.name ?? "",
    type: list?.type ?? "groceries",
    budget: formatMoneyInput(list?.budget ?? null, decimalSeparator),
    note: list?.note ?? "",
  };
}

export function buildItemFormValues(item: Item | null, decimalSeparator: string): ItemFormValues {
  return {
    name: item?.name ?? "",
    quantity: formatQuantityInput(item?.quantityMilli ?? MILLI_PER_UNIT, decimalSeparator),
    unit: item?.unit ?? "pcs",
    unitPrice: formatMoneyInput(item?.unitPrice ?? null, decimalSeparator),
    note: item?.note ?? "",
    pickedBasis: null,
    pickedCategory: null,
    boughtAt: null,
  };
}

/** A move into g or ml, or one that invalidates `per_thousand`, discards the picked basis. */
export function getPickedBasisForUnit(
  { pickedBasis }: ItemFormValues,
  newUnit: ItemUnit,
): PriceBasis | null {
  return getThousandfoldUnit(newUnit) || pickedBasis === "per_thousand" ? null : pickedBasis;
}

/** Returns null unless the quantity is valid and there is a valid price. */
export function previewPricing(
  values: ItemFormValues,
  savedItem: ItemDraft | null,
  decimalSeparator: string,
): PricingPreview | null {
  const quantityMilli = parseQuantityInput(values.quantity, decimalSeparator);
  const unitPrice = parsePriceInput(values.unitPrice);
  if (!quantityMilli.ok || !unitPrice.ok || unitPrice.value === null) return null;
  const pricing = {
    quantityMilli: quantityMilli.value,
    unit: values.unit,
    unitPrice: unitPrice.value,
  };
  const priceBasis = resolvePriceBasis(pricing, values.pickedBasis, savedItem);
  return {
    ...pricing,
    priceBasis,
    lineTotal: priceBasis && calculateLineTotal({ ...pricing, priceBasis }),
  };
}
