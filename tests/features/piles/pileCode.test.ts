import { codeKey, isCodeTooLong, suggestCode, tidyCode } from "@/features/piles/pileCode";

test.each([
  ["p1", "P1 "],
  ["É-1", "e\u0301-1"],
  ["Ｐ１", "P1"],
  ["Straße 2", "STRASSE\u00a0 2"],
])("%j and %j are the same ID", (one, other) => {
  expect(codeKey(one)).toBe(codeKey(other));
});

test("IDs that differ in an accent, a hyphen or a zero stay apart", () => {
  expect(new Set(["E1", "É1", "E-1", "E01"].map(codeKey)).size).toBe(4);
});

test("a pasted ID is stored trimmed and on one line", () => {
  expect(tidyCode("\u200b North\r\n wall 3\t")).toBe("North wall 3");
});

test("an ID may have 20 characters of any script", () => {
  expect(["😀".repeat(20), "x".repeat(21)].map(isCodeTooLong)).toEqual([false, true]);
});

test.each([
  [[], "P-1"],
  [["P-09"], "P-10"],
  [["007"], "008"],
  [["B2-99a"], "B2-100a"],
  [["North"], "North-2"],
  [["p2", "P3", "P1"], "P4"],
  [["9".repeat(20)], ""],
])("after %j the next ID is %j", (codes: string[], next) => {
  expect(suggestCode(codes.at(-1) ?? null, new Set(codes.map(codeKey)))).toBe(next);
});
