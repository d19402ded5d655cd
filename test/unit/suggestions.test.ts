import { buildSuggestions } from "@/lib/domain/quick-add/suggestions";
import { parseTypedLine } from "@/lib/domain/quick-add/typed-line";
import { buildDraft, CHEDDAR, LEMONS, MILK } from "../support/builders";

const TOMATOES = buildDraft("Tomatoes", { quantityMilli: 800, unit: "kg", unitPrice: 280 });

function suggestDrafts(text, paidDraft) {
  const history = {
    ...paidDraft,
    category: "produce",
    lastPaidPrice: { ...paidDraft, boughtAt: "2027-01-02T10:00:00.000Z" },
  };
  return buildSuggestions({ text, draft: parseTypedLine(text, ".").value }, [history]).map(
    ({ draft }) => draft,
  );
}

test("puts history before the dictionary, without repeating a name", () => {
  const names = suggestDrafts("tom", TOMATOES).map(({ name }) => name);
  expect(names.lastIndexOf("Tomatoes")).toBe(0);
  expect(names).toContain("Cherry tomatoes");
});

test.each([
  [
    "applies the remembered unit and price",
    "tom",
    TOMATOES,
    { quantityMilli: 1000, unit: "kg", unitPrice: 280 },
  ],
  [
    "applies the price to a typed quantity in the same unit",
    "2 kg tom",
    TOMATOES,
    { quantityMilli: 2000, unitPrice: 280 },
  ],
  ["withholds the price from another unit", "500 g tom", TOMATOES, { unit: "g", unitPrice: null }],
  ["does not read a bare count as a weight", "6 tom", TOMATOES, { unit: "pcs", unitPrice: null }],
  ["repeats a total with its quantity", "lem", LEMONS, LEMONS],
  [
    "withholds a total from another quantity",
    "6 lem",
    LEMONS,
    { quantityMilli: 6000, unitPrice: null },
  ],
  ["repeats the quantity of an item in g", "ched", CHEDDAR, CHEDDAR],
  ["prefers a typed price", "mil 0.99", MILK, { name: "Milk", unitPrice: 99 }],
])("%s", (_title, text, paidDraft, expected) => {
  expect(suggestDrafts(text, paidDraft)[0]).toMatchObject(expected);
});
