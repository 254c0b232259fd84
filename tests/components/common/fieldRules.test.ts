import { optionalText, quantityRule } from "@/components/common/fieldRules";
import type { Wording } from "@/i18n/wording";
import { LIMITS } from "@/lib/limits";

import { outcome, wordingFor } from "../../support/wording";

const american = wordingFor({ language: "en", torqueUnit: "ftlbf", depthUnit: "ft" }, []);
const german = wordingFor({ language: "de", torqueUnit: "Nm", depthUnit: "m" }, []);

const depth = (wording: Wording, typed: string, stored: number | null = null) =>
  outcome(quantityRule(wording, "depth", LIMITS.depthM, stored), typed);
const target = (typed: string) =>
  outcome(quantityRule(american, "torque", LIMITS.criterionTorqueNm, null), typed);

test.each(["2,5", "2.5"])("in German %s is 2.5 m when saved, reopened and saved again", (typed) => {
  expect(depth(german, typed)).toBe(2.5);
  expect(depth(german, german.formats.editable("depth", 2.5), 2.5)).toBe(2.5);
});

test("2,5,1 is refused with an example in the user's language and unit", () => {
  expect(depth(german, "2,5,1")).toMatch(/Zahl.*2,5\sm/);
});

test("a field that was not edited keeps its stored value exactly, whatever the units", () => {
  expect(depth(american, "4.05", 1.234567)).toBe(1.234567);
  expect(depth(german, "1,23", 1.234567)).toBe(1.234567);
  expect(depth(american, `12' 6"`, 1.234567)).toBeCloseTo(3.81, 6);
});

test("empty is not set, and depth 0 is a value", () => {
  expect([depth(american, "", 5), depth(american, "0")]).toEqual([null, 0]);
});

test("a limit is stated in the user's unit, and the stated limit is accepted", () => {
  expect(depth(american, "328.09")).toMatch(/0 and 328\.08\sft/);
  expect(depth(american, "328.08")).toBeCloseTo(100, 2);
  expect(depth(german, "-0,01")).toMatch(/0 und 100\sm/);
  expect(depth(german, "100")).toBe(100);
});

test("a target must be above 0, and no run of digits gets past the limit", () => {
  for (const typed of ["0", "-5", "9".repeat(400)])
    expect(target(typed)).toMatch(/147,512\sft·lbf/);
  expect(target("5,000")).toBeCloseTo(6779.09, 2);
});

test("an ambiguous number shows both readings, each in a form that is accepted", () => {
  expect(depth(german, "2.125")).toMatch(/2125 oder 2,1250/);
  expect(depth(german, "2,1250")).toBe(2.125);
});

test("feet and inches in a field of metres are refused as another unit", () => {
  expect(depth(german, `12' 6"`)).toMatch(/andere Einheit/);
});

test("text is trimmed, loses any NUL, and is not set when blank", () => {
  expect([" Mül\0ler\n", " "].map((typed) => optionalText.parse(typed))).toEqual(["Müller", null]);
});
