/** Text lengths count code points. */
export const MAX_LIST_NAME_LENGTH = 60;
export const MAX_LIST_NOTE_LENGTH = 500;
export const MAX_ITEM_NAME_LENGTH = 80;
export const MAX_ITEM_NOTE_LENGTH = 200;

/** `quantityMilli` of a quantity of 1. */
export const MILLI_PER_UNIT = 1000;
export const MAX_QUANTITY_MILLI = 9_999_000;

export const MAX_UNIT_PRICE = 100_000_000;
export const MAX_BUDGET = 100_000_000_000;

export const MAX_PASTE_LINE_COUNT = 1000;
export const MAX_PASTE_LENGTH = 200_000;
