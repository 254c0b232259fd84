import type { Criteria } from "@/features/jobs/types";
import type { CompletedPile, FlagCode, PileSummary } from "@/features/piles/types";
import { createFormats } from "@/lib/formats";

import { assess, ft, ftlbf } from "../../support/figures";
import { startedPile } from "../../support/site";

const customary = createFormats("en-US", { torqueUnit: "ftlbf", depthUnit: "ft" });
const metric = createFormats("en-US", { torqueUnit: "Nm", depthUnit: "m" });

async function pileAt(torqueFtlbf: number, feet = 3) {
  const site = await startedPile();
  for (let foot = 0; foot < feet; foot += 1) {
    site.turn(4, torqueFtlbf, { rpm: 60, angle: 2.3 });
    site.step();
  }
  return site.finish();
}

let pile: CompletedPile;
beforeAll(async () => void (pile = await pileAt(5000)));

const altered = (change: Partial<PileSummary>) => ({
  ...pile,
  summary: { ...pile.summary, ...change },
});
const TARGET = { targetTorqueNm: ftlbf(5000) };

test.each([
  [10, 6500, "65.0"],
  [10, 10_000, "100.0"],
  [9, 5600, "50.4"],
  [9, 7900, "71.1"],
  [7, 13_000, "91.0"],
  [7, 16_000, "112.0"],
])("Kt %i and %i ft·lbf give Supportworks' published %s kips", async (kt, torque, kips) => {
  const { ultimateN } = assess(await pileAt(torque), { ktPerM: kt / customary.units.kt.perSi });
  expect(customary.figure("capacity", ultimateN)).toBe(kips);
});

test.each([
  [5440, 20],
  [4663, 17],
])("the City of Edmonds' pile of %i ft·lbf at %i ft is within its limits", async (torque, feet) => {
  const limits = { targetTorqueNm: ftlbf(3100), ratingNm: ftlbf(5500), minDepthM: ft(feet) };
  expect(assess(await pileAt(torque, feet), limits).verdict).toBe("meets");
});

test.each<[string, Partial<Criteria>, Partial<Criteria>]>([
  ["target", TARGET, { targetTorqueNm: ftlbf(5001) }],
  ["target", { targetTorqueNm: ftlbf(5000.49) }, { targetTorqueNm: ftlbf(5000.51) }],
  ["rating", { ratingNm: ftlbf(5000) }, { ratingNm: ftlbf(4999) }],
  ["rating", { ratingNm: 6779 }, { ratingNm: 6778 }],
  ["minDepth", { minDepthM: ft(3) }, { minDepthM: ft(3.01) }],
  ["minDepth", { minDepthM: 0.916 }, { minDepthM: 0.917 }],
  [
    "angle",
    { plannedAngleDeg: 0.3, angleToleranceDeg: 2 },
    { plannedAngleDeg: 0.2, angleToleranceDeg: 2 },
  ],
  [
    "angle",
    { plannedAngleDeg: 4.4, angleToleranceDeg: 2.1 },
    { plannedAngleDeg: 4.5, angleToleranceDeg: 2.1 },
  ],
])("a pile on its %s limit meets %j and falls short of %j", (criterion, on, past) => {
  expect(assess(pile, on).verdict).toBe("meets");
  expect(assess(pile, past)).toMatchObject({ verdict: "fallsShort", shortfalls: [{ criterion }] });
});

test("an advance of exactly 85% of the pitch meets it, and less needs review", () => {
  expect(assess(pile, { helixPitchM: ft(0.25) / 0.85 }).verdict).toBe("meets");
  expect(assess(pile, { helixPitchM: ft(0.25) / 0.84 }).verdict).toBe("review");
});

test("the rating is compared with the maximum, and the target with the judged torque", () => {
  const uneven = altered({ maxTorqueNm: ftlbf(8000), finalTorqueNm: ftlbf(4000) });
  const shortOf = (criteria: Partial<Criteria>) =>
    assess(uneven, { ...TARGET, ...criteria }).shortfalls.map((check) => check.criterion);
  expect(shortOf({ ratingNm: ftlbf(7000) })).toEqual(["target", "rating"]);
  expect(shortOf({ judgedTorque: "finalLength" })).toEqual([]);
});

test("a needed figure that is missing needs review, and a shortfall comes before it", () => {
  const unmeasured = altered({ finalTorqueNm: null });
  expect(assess(unmeasured, TARGET)).toMatchObject({
    verdict: "review",
    doubts: [{ criterion: "target", met: null }],
  });
  expect(assess(unmeasured, { ...TARGET, minDepthM: 5 }).verdict).toBe("fallsShort");
});

test.each<[FlagCode, string, string]>([
  ["counterReset", "review", "completed"],
  ["stoppedWithoutSignal", "review", "completed"],
  ["signalGap", "review", "completed"],
  ["sensorChanged", "review", "completed"],
  ["resumed", "review", "completed"],
  ["interrupted", "review", "completed"],
  ["loadOutsideWindow", "review", "completed"],
  ["unloadedTurns", "review", "completed"],
  ["noStart", "review", "completed"],
  ["readingsLost", "review", "completed"],
  ["backedOut", "review", "completed"],
  ["refusal", "review", "review"],
  ["continued", "meets", "completed"],
  ["depthEdited", "meets", "completed"],
  ["poorGps", "meets", "completed"],
])("the flag %s gives %s with criteria, and %s with none", (code, judged, unjudged) => {
  const flagged = altered({ flags: [{ code }] });
  expect([assess(flagged, TARGET).verdict, assess(flagged).verdict]).toEqual([judged, unjudged]);
});

test("capacity needs Kt, is held to the rating, and is divided by the safety factor", () => {
  const kilonewtons = (criteria: Partial<Criteria>) => {
    const { ultimateN, allowableN } = assess(altered({ finalTorqueNm: 8000 }), criteria);
    return [ultimateN, allowableN].map((newtons) => metric.figure("capacity", newtons));
  };
  expect(kilonewtons({})).toEqual(["—", "—"]);
  expect(kilonewtons({ ktPerM: 33 })).toEqual(["264.0", "132.0"]);
  expect(kilonewtons({ ktPerM: 33, ratingNm: 6000, safetyFactor: 3 })).toEqual(["198.0", "66.0"]);
});
