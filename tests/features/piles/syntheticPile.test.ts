import { range } from "d3-array";

import { createFormats } from "@/lib/formats";

import { assess, flagsOf, ftlbf, inFtlbf, logOf } from "../../support/figures";
import { startedPile, type Site } from "../../support/site";

const torqueInFoot = (foot: number) => 500 + 250 * foot;

/** 21 ft in three sections at 12 RPM and 4 turns a foot, with 80 s at rest after each. */
async function syntheticPile(ending?: (site: Site) => void, midway?: (site: Site) => void) {
  const site = await startedPile();
  for (const section of [0, 1, 2]) {
    if (section > 0) site.press("start");
    if (section === 1) midway?.(site);
    site.driveFeet(...range(section * 7, section * 7 + 7).map(torqueInFoot));
    if (section === 2) ending?.(site);
    site.press("stop");
    site.run(80_000);
  }
  return site.finish();
}

const verdicts = (pile: Awaited<ReturnType<typeof syntheticPile>>) =>
  (["final", "finalLength"] as const).map(
    (judgedTorque) => assess(pile, { targetTorqueNm: ftlbf(5000), judgedTorque }).verdict,
  );

test("the synthetic pile gives its known figures in both unit systems", async () => {
  const pile = await syntheticPile();
  const { maxTorqueNm, finalTorqueNm, averageTorqueNm } = pile.summary;
  const { averageNm, advancePerTurnM } = assess(pile).finalLength;
  const figures = ({ figure }: ReturnType<typeof createFormats>) => [
    ...[maxTorqueNm, finalTorqueNm, averageTorqueNm, averageNm].map((nm) => figure("torque", nm)),
    figure("pitch", advancePerTurnM),
    figure("depth", pile.pile.depthM),
  ];
  const customary = createFormats("en-US", { torqueUnit: "ftlbf", depthUnit: "ft" });
  const metric = createFormats("en-US", { torqueUnit: "Nm", depthUnit: "m" });

  expect(pile.summary).toMatchObject({ totalRotations: 84, flags: [] });
  expect(figures(customary)).toEqual(["5,500", "5,500", "3,000", "5,250", "3", "21"]);
  expect(figures(metric)).toEqual(["7,457", "7,457", "4,067", "7,118", "76.2", "6.4"]);
  expect(logOf(pile)).toEqual(range(21).map((foot) => [foot, foot + 1, torqueInFoot(foot)]));
  expect(verdicts(pile)).toEqual(["meets", "meets"]);
});

test.each<[string, (site: Site) => void]>([
  [
    "a 1 s wind-down",
    (site) =>
      range(9, -1, -1).forEach((left) =>
        site.run(100, { torque: ftlbf(550 * left + 45), rpm: 1.2 * left + 0.1 }),
      ),
  ],
  ["a half-second nudge at 1,800", (site) => (site.run(5000), site.turn(0.1, 1800))],
  ["free spinning at 45", (site) => site.turn(10, 45)],
  ["a stall at 7,000 and 0 RPM", (site) => site.run(10_000, { torque: ftlbf(7000) })],
])("the final torque stays within 2%% when the pile ends with %s", async (_, ending) => {
  const { summary } = await syntheticPile(ending);
  expect(Math.abs(inFtlbf(summary.finalTorqueNm)! - 5500)).toBeLessThanOrEqual(110);
});

test("one spike to 100,000 on the way is the maximum, and unloads nothing", async () => {
  const pile = await syntheticPile(undefined, (site) => site.turn(0.02, 100_000));
  expect(inFtlbf(pile.summary.maxTorqueNm)).toBe(100_000);
  expect(inFtlbf(pile.summary.finalTorqueNm)).toBe(5500);
  expect(logOf(pile)[0]).toEqual([0, 1, 500]);
});

describe("a 5,000 target is not met, whichever figure is judged, after", () => {
  test("20 more turns at 1,500 with no advance", async () => {
    const pile = await syntheticPile((site) => site.turn(20, 1500));
    expect(verdicts(pile)).toEqual(["fallsShort", "fallsShort"]);
  });

  test("7 more feet at 2,000 with START forgotten", async () => {
    const pile = await syntheticPile((site) => {
      site.press("stop");
      site.driveFeet(...Array(7).fill(2000));
    });
    expect(verdicts(pile)).toEqual(["fallsShort", "fallsShort"]);
    expect(pile.summary.flags).toEqual([{ code: "loadOutsideWindow", amount: 28 }]);
  });

  test("3 more marked feet at 200", async () => {
    const pile = await syntheticPile((site) => site.driveFeet(200, 200, 200));
    expect(verdicts(pile)).toEqual(["review", "review"]);
    expect([pile.summary.finalTorqueNm, flagsOf(pile)]).toEqual([null, ["unloadedTurns"]]);
  });
});
