/**
 * Every screen, sheet, dialog and state. Screenshots and the accessibility audit both visit them.
 */
import { fillField, injectFaults, longPressButton, type Scene, scrollDown } from "./scene-steps";

const WEEKLY = /^Weekly, /;
const WEDDING = /^Wedding /;
const LAST_YEAR = ["Spending", "Year", "Previous year"];
const LAST_MONTH = ["Spending", "Month", "Previous month"];
const NONZERO_BAR = /: €(?!0\.00)/;
const PASTED_TEXT =
  "12 eggs for 3.50\n- 2 kg potatoes\n2 baguettes 1.10\nToothpaste\n10000 napkins";

const typeItem = (text: string) => fillField("Add an item", text);

export const SCENES: Record<string, Scene> = {
  setup: { dataset: "none", expectedText: "Stays on this phone" },
  "setup-currency": { dataset: "none", steps: [/^Currency/], expectedText: "All currencies" },

  home: { expectedText: "Birthday dinner" },
  "home-empty": { dataset: "empty", expectedText: "No lists yet" },
  "home-archived": { steps: ["Archived"], expectedText: "Corner shop" },
  "home-archived-empty": {
    dataset: "extreme",
    steps: ["Archived"],
    expectedText: "No archived lists",
  },
  "home-extreme": { dataset: "extreme", expectedText: "Wedding" },
  "home-loading": { faults: { hasLists: "pending" }, expectedText: "Lists" },
  "home-error": {
    faults: { getListSummaries: "error", getSpendingSummaries: "error" },
    expectedText: "Retry",
  },
  "home-menu": { steps: [longPressButton(WEEKLY)], expectedText: "Duplicate" },
  "home-rename": { steps: [longPressButton(WEEKLY), "Rename"], expectedText: "Rename list" },
  "home-delete": { steps: [longPressButton(WEEKLY), "Delete"], expectedText: "Archive instead" },
  "home-duplicated": {
    steps: [longPressButton(WEEKLY), "Duplicate"],
    expectedText: "(copy) created",
  },

  list: { steps: [WEEKLY], expectedText: "Bread" },
  "list-empty": {
    steps: ["New list", fillField("Name", "Market"), "Save", /^Market/],
    expectedText: "Add your first item",
  },
  "list-over-budget": { steps: [/^Birthday/, "Sparkling wine"], expectedText: "Undo" },
  "list-all-bought": { steps: [/^Home essentials/, "Light bulbs"], expectedText: "Shop again" },
  "list-archived": { steps: ["Archived", /^Corner shop/], expectedText: "This list is archived" },
  "list-extreme": { dataset: "extreme", steps: [WEDDING], expectedText: "Over budget by" },
  "list-extreme-scrolled": {
    dataset: "extreme",
    steps: [WEDDING, scrollDown(1200)],
    expectedText: "Over by",
  },
  "list-scrolled": {
    steps: ["Archived", /^Weekly, .* · /, scrollDown(500)],
    expectedText: "Remaining",
  },
  "list-menu": { steps: [WEEKLY, "List menu", "Sort by category"], expectedText: "Keep screen on" },
  "list-purchase-date": {
    steps: [WEEKLY, "List menu", "Set purchase date"],
    expectedText: "Set date",
  },
  "list-loading": { faults: { getListDetail: "pending" }, steps: [WEEKLY], expectedText: /^List$/ },
  "list-error": {
    faults: { getListDetail: "error" },
    steps: [WEEKLY],
    expectedText: "Couldn't load",
  },
  "list-not-found": { path: "/lists/missing", expectedText: "Couldn't find this list" },

  "add-frequent": { steps: [WEEKLY, typeItem("")], expectedText: "Bananas" },
  "add-suggestions": { steps: [WEEKLY, typeItem("2 kg tom")], expectedText: "Last paid" },
  "add-preview": { steps: [WEEKLY, typeItem("12 quail eggs 3.50")], expectedText: "€42.00" },
  "add-invalid": { steps: [WEEKLY, typeItem("10000 napkins")], expectedText: "at most 9999" },
  "add-paste": { steps: [WEEKLY, typeItem(PASTED_TEXT)], expectedText: "Add 4 items?" },
  "price-sheet": {
    steps: [WEEKLY, /^Add price/, fillField("Unit price", "1.99")],
    expectedText: "left after",
  },
  "price-sheet-basis": {
    steps: [WEEKLY, scrollDown(900), /^Change price of Cheddar/],
    expectedText: "This price is",
  },
  "price-sheet-extreme": {
    dataset: "extreme",
    steps: [WEDDING, scrollDown(1200), /^Change price/],
    expectedText: "This price is",
  },
  "price-sheet-failed": {
    steps: [WEEKLY, /^Add price/, injectFaults({ updateItem: "error" }), "Save"],
    expectedText: "storage may be full",
  },

  "form-list": { steps: ["New list"], expectedText: "Groceries" },
  "form-list-invalid": {
    steps: ["New list", fillField("Budget (optional)", "0")],
    expectedText: "Must be more than 0",
  },
  "form-discard": {
    steps: ["New list", fillField("Name", "Market"), "Back"],
    expectedText: "Discard changes?",
  },
  "form-item-new": { steps: [WEEKLY, "New item with details"], expectedText: "Line total" },
  "form-item": { steps: [WEEKLY, scrollDown(900), /^Edit Cheddar/], expectedText: "This price is" },
  "form-item-scrolled": {
    steps: [WEEKLY, scrollDown(900), /^Edit Cheddar/, scrollDown(900)],
    expectedText: "Bought on",
  },
  "form-item-invalid": {
    steps: [WEEKLY, /^Edit Bread/, fillField("Quantity", "0"), fillField("Unit price", "1.234")],
    expectedText: "at most 2 decimals",
  },
  "form-item-extreme": {
    dataset: "extreme",
    steps: [WEDDING, scrollDown(1200), /^Edit W/],
    expectedText: "Line total",
  },
  "form-item-failed": {
    steps: [WEEKLY, /^Edit Bread/, injectFaults({ updateItem: "error" }), "Save"],
    expectedText: "storage may be full",
  },

  "spending-day": { steps: ["Spending"], expectedText: "Spent today" },
  "spending-month": { steps: LAST_MONTH, expectedText: "By category" },
  "spending-month-current": { steps: [/^Spent in/], expectedText: "By category" },
  "spending-year-selected": {
    steps: ["Spending", "Month", "Previous month", "Year", NONZERO_BAR],
    expectedText: "Show whole year",
  },
  "spending-scrolled": { steps: [...LAST_MONTH, scrollDown(900)], expectedText: "All purchases" },
  "spending-extreme": {
    dataset: "extreme",
    steps: ["Spending", /^Today.*: /],
    expectedText: "in 7 days",
  },
  "spending-empty": {
    steps: [...LAST_YEAR, "Previous year"],
    expectedText: "No purchases in this period",
  },
  "spending-loading": {
    faults: { getSpendingSummaries: "pending" },
    steps: ["Spending"],
    expectedText: "Month",
  },
  "spending-error": {
    faults: { getSpendingSummaries: "error" },
    steps: ["Spending"],
    expectedText: "Retry",
  },
  purchases: { steps: [...LAST_MONTH, /^Dairy/], expectedText: /^\d+ purchases$/ },
  "purchases-extreme": {
    dataset: "extreme",
    steps: ["Spending", /^All purchases/],
    expectedText: "2 purchases",
  },
  "purchases-unpriced": {
    dataset: "extreme",
    steps: ["Spending", /without price/],
    expectedText: "1 purchase",
  },
  "purchases-all-priced": {
    dataset: "extreme",
    steps: ["Spending", /without price/, /^Edit/, fillField("Unit price", "2"), "Save"],
    expectedText: "Every purchase has a price",
  },

  settings: { steps: ["Settings"], expectedText: /\d+ lists/ },
  "settings-currency": { steps: ["Settings", /^Currency/], expectedText: "Suggested" },
  "settings-currency-empty": {
    steps: ["Settings", /^Currency/, fillField("Search currencies", "zzz")],
    expectedText: "No currency found",
  },
  "settings-currency-warning": {
    steps: ["Settings", /^Currency/, /^US Dollar/],
    expectedText: "becomes $12.00",
  },
  "settings-delete": {
    steps: ["Settings", "Delete Account", fillField("Type DELETE to confirm", "DELETE")],
    expectedText: "This erases",
  },
  "settings-delete-failed": {
    faults: { deleteAccountData: "error" },
    steps: [
      "Settings",
      "Delete Account",
      fillField("Type DELETE to confirm", "DELETE"),
      "Delete everything",
    ],
    expectedText: "Nothing was erased",
  },

  "recovery-unavailable": {
    faults: { getProfile: "error" },
    expectedText: "Couldn't open your lists",
  },
  "recovery-corrupt": { faults: { getProfile: "corrupt" }, expectedText: "damaged" },
  "recovery-too-new": { faults: { getProfile: "too_new" }, expectedText: "Update Steelcart" },
  "recovery-cleanup": {
    dataset: "none",
    faults: { vacuumDatabase: "error" },
    expectedText: "Erasing isn't finished",
  },
  "unknown-link": { path: "/unknown", expectedText: "Nothing here" },
};
