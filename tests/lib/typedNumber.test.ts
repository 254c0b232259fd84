import * as fc from "fast-check";

import { createFormats } from "@/lib/formats";
import { readTypedNumber } from "@/lib/typedNumber";
import type { Quantity } from "@/lib/units";

const LOCALES = ["en-US", "fr-CA", "fr-FR", "pt-BR", "pt-PT", "de-DE", "de-CH"];
const FORMATS = Object.fromEntries(
  LOCALES.map((locale) => [
    locale,
    createFormats(locale, { torqueUnit: "ftlbf", depthUnit: "ft" }),
  ]),
);

const read = (typed: string, quantity: Quantity = "depth", locale = "en-US") =>
  readTypedNumber(typed, quantity, FORMATS[locale]);

const everywhere = (typed: string) =>
  LOCALES.flatMap((locale) => [read(typed, "depth", locale), read(typed, "torque", locale)]);

test.each([
  ["2,5", 2.5],
  ["2.5", 2.5],
  [" 2.50\n", 2.5],
  [",5", 0.5],
  ["5.", 5],
  ["0,125", 0.125],
  ["5 000", 5000],
  ["5\u202f000,5", 5000.5],
  ["5,000.5", 5000.5],
  ["5.000,5", 5000.5],
  ["１２．５", 12.5],
  ["−1,5", -1.5],
  ["0", 0],
  ["-0", 0],
  ["", null],
  ["  ", null],
])("%j is %p in every language and field", (typed, value) => {
  for (const result of everywhere(typed)) expect(result).toEqual({ value });
});

test.each(["12 6", "5 00", "2,5,1", "1.000.5", "5,00,000", "1e3", "0x10", "ten", ".", "-", "1-2"])(
  "%j is refused in every language and field",
  (typed) => {
    for (const result of everywhere(typed)) expect(result).toEqual({ fault: "notANumber" });
  },
);

const BOTH = { fault: "ambiguous", grouped: 5000, fractional: 5 };

test.each([
  ["5,000", "en-US", { value: 5000 }, BOTH],
  ["5.000", "en-US", BOTH, { value: 5 }],
  ["5.000", "de-DE", { value: 5000 }, BOTH],
  ["5,000", "de-DE", BOTH, { value: 5 }],
  ["5.000", "pt-BR", { value: 5000 }, BOTH],
  ["5.000", "fr-FR", BOTH, BOTH],
  ["5,000", "fr-FR", BOTH, { value: 5 }],
])("%j in %s is %j as a torque and %j as a depth", (typed, locale, torque, depth) => {
  expect([read(typed, "torque", locale), read(typed, "depth", locale)]).toEqual([torque, depth]);
});

test("both readings of an ambiguous number keep its sign", () => {
  expect(read("-1,250")).toEqual({ fault: "ambiguous", grouped: -1250, fractional: -1.25 });
});

test.each([`12' 6"`, `12'6`, `12'-6"`, "12’ 6”", "12 ft 6 in", `150"`, "12.5'", "12,5 FT"])(
  "%s is 12.5 ft",
  (typed) => expect(read(typed)).toEqual({ value: 12.5 }),
);

test("an elevation below the datum can be given in feet and inches", () => {
  expect(read(`-12' 6"`)).toEqual({ value: -12.5 });
});

test("the field's own unit may follow the number, and another is named as the cause", () => {
  expect(read("5,000 ft-lbs", "torque")).toEqual({ value: 5000 });
  expect(read("5000 Nm", "torque")).toEqual({ fault: "otherUnit" });
  expect(read("3 m")).toEqual({ fault: "otherUnit" });
  expect(read(`12' 12"`)).toEqual({ fault: "tooManyInches" });
});

test("a torque typed as the app prints it reads back the same", () => {
  fc.assert(
    fc.property(fc.constantFrom(...LOCALES), fc.nat(147_000), (locale, value) => {
      const printed = FORMATS[locale].withUnit("torque", value / 0.737562);
      expect(read(printed, "torque", locale)).toEqual({ value });
    }),
    { seed: 21, numRuns: 500 },
  );
});

test("no text reads as NaN", () => {
  const text = fc.string({ unit: fc.constantFrom(...`0159.,'" -ft`, "000") });
  fc.assert(
    fc.property(text, (typed) => void expect(Object.values(read(typed))).not.toContainEqual(NaN)),
    { seed: 22, numRuns: 2000 },
  );
});
