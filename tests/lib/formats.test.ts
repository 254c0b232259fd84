import * as fc from "fast-check";

import { createFormats, stopwatch } from "@/lib/formats";

const american = createFormats("en-US", { torqueUnit: "ftlbf", depthUnit: "ft" });
const metricIn = (locale: string) => createFormats(locale, { torqueUnit: "Nm", depthUnit: "m" });
const german = metricIn("de-DE");

test("figures follow the chosen unit and the locale", () => {
  expect(american.withUnit("torque", 10_000)).toBe("7,376\u00a0ft·lbf");
  expect(american.withUnit("depth", 100)).toBe("328.08\u00a0ft");
  expect(german.withUnit("torque", 5200.5)).toBe("5.201\u00a0N·m");
  expect(german.withUnit("angle", 2)).toBe("2,0°");
});

test("a missing figure is a dash without a unit, and zero is a figure", () => {
  expect([null, 0].map((si) => american.withUnit("depth", si))).toEqual(["—", "0\u00a0ft"]);
});

test("halves round away from zero, and nothing prints as minus zero", () => {
  const angles = [1.25, -1.25, -0.04];
  expect(angles.map((deg) => american.figure("angle", deg))).toEqual(["1.3", "-1.3", "0.0"]);
  expect(angles.map((deg) => german.plain(deg, 1))).toEqual(["1,3", "-1,3", "0,0"]);
});

test("files and form fields get the decimal mark and no grouping", () => {
  expect(german.plain(5200.5, 1)).toBe("5200,5");
  expect(german.editable("torque", 5200)).toBe("5200");
  expect([2.5, null].map((si) => german.editable("depth", si))).toEqual(["2,5", ""]);
});

test("a time is printed as it was at the site, with its offset", () => {
  const ms = Date.UTC(2026, 0, 15, 3, 4, 5);
  expect(german.date(ms, "America/Vancouver")).toBe("14. Jan. 2026");
  expect(german.time(ms, "America/Vancouver", "second")).toBe("19:04:05");
  expect(german.offset(ms, "America/Vancouver")).toBe("UTC-8");
  expect(german.offset(ms, "America/St_Johns")).toBe("UTC-3:30");
});

test("French groups with a space that the bundled fonts have", () => {
  expect(metricIn("fr-FR").figure("torque", 52_000)).toBe("52\u00a0000");
});

test("the stopwatch shows hours only when there are some", () => {
  expect([-5, 448_999, 4_048_000].map(stopwatch)).toEqual(["0:00", "7:28", "1:07:28"]);
});

test("a file's plain number is the screen's number, without its grouping", () => {
  const { plain, number } = createFormats("de", { torqueUnit: "Nm", depthUnit: "m" });
  const values = fc.oneof(
    fc.double({ min: -1e9, max: 1e9, noNaN: true }),
    fc.integer().map((steps) => steps / 2000),
  );
  fc.assert(
    fc.property(values, fc.nat(6), (value, decimals) => {
      expect(plain(value, decimals)).toBe(number(value, decimals, true).replaceAll(".", ""));
    }),
    { seed: 7, numRuns: 2000 },
  );
});
