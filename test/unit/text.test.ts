import {
  buildCopyName,
  buildNameKey,
  parseItemName,
  parseItemNote,
  parseListName,
} from "@/lib/domain/text";

test("trims a name", () => {
  expect(parseListName("  Weekly \n")).toEqual({ ok: true, value: "Weekly" });
});

test.each(["", "   ", "\u200b"])("rejects the blank name %j", (text) => {
  expect(parseItemName(text)).toEqual({ ok: false, error: "name_empty" });
});

test.each([
  [80, true],
  [81, false],
])("a name of %d emoji gives ok=%s", (length, expected) => {
  expect(parseItemName("🥛".repeat(length)).ok).toBe(expected);
});

test("stores a blank note as null", () => {
  expect(parseItemNote(" ")).toEqual({ ok: true, value: null });
});

test("shortens a copy's name to 60 code points", () => {
  expect(buildCopyName("🥛".repeat(60))).toBe(`${"🥛".repeat(53)} (copy)`);
});

test.each([
  ["Crème  FRAÎCHE", "creme fraiche"],
  ["Weißbrot", "weissbrot"],
  ["Masło", "maslo"],
])("the name key of %j is %j", (name, expected) => {
  expect(buildNameKey(name)).toBe(expected);
});
