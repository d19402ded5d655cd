import { inferCategory } from "@/lib/domain/category-inference";
import { getProducts } from "@/lib/domain/dictionary/products";

test("the dictionary has at least 600 distinct products", () => {
  const nameKeys = getProducts().map(({ nameKey }) => nameKey);
  expect(nameKeys.filter((nameKey, index) => nameKeys.indexOf(nameKey) !== index)).toEqual([]);
  expect(nameKeys.length).toBeGreaterThanOrEqual(600);
});

test("every dictionary product gets its own category", () => {
  expect(getProducts().filter(({ name, category }) => inferCategory(name) !== category)).toEqual(
    [],
  );
});

test.each([
  ["MILK", "dairy"],
  ["creme fraiche", "dairy"],
  ["Jalapeño", "produce"],
  ["strawberry", "produce"],
  ["tomato", "produce"],
  ["cookie", "bakery"],
  ["2 loaves", "bakery"],
  ["courgette", "produce"],
  ["zucchinis", "produce"],
  ["washing up liquid", "household"],
  ["orange juice", "drinks"],
  ["peanut butter", "other"],
  ["hamper", "other"],
  ["milk chocolate", "other"],
  ["chocolate milk", "dairy"],
  ["chicken soup", "other"],
  ["strawberry yoghurts", "dairy"],
  ["coconut shampoo", "personal"],
  ["bag of apples", "produce"],
  ["tuna in olive oil", "meat"],
  ["milk (for the cake)", "dairy"],
  ["constructor", "other"],
  ["牛奶", "other"],
])("%j is %s", (name, expected) => {
  expect(inferCategory(name)).toBe(expected);
});
