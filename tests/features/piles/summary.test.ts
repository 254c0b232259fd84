import { flagsOf, inFtlbf } from "../../support/figures";
import { openSite, startedPile } from "../../support/site";

const UNLOADED = {
  finalTorqueNm: null,
  averageTorqueNm: null,
  finalAngleDeg: null,
  minAngleDeg: null,
  maxAngleDeg: null,
};

describe("torque", () => {
  test("a pile without readings has no figures, rather than zeros", async () => {
    const site = await openSite();
    site.begin();
    const { summary } = await site.finish();
    expect(summary).toMatchObject({ ...UNLOADED, maxTorqueNm: null, flags: [{ code: "noStart" }] });
  });

  test("load takes both torque and RPM, while the maximum takes every message", async () => {
    const site = await startedPile();
    site.run(1000, { torque: 7000, rpm: 0 });
    site.run(1000, { torque: 0, rpm: 12 });
    expect((await site.finish()).summary).toMatchObject({ ...UNLOADED, maxTorqueNm: 7000 });
  });

  test.each([
    [200, 200],
    [199, 4000],
  ])("after work at 4,000 N·m, turns at %i leave a final torque of %i", async (torque, final) => {
    const site = await startedPile();
    site.run(20_000, { torque: 4000, rpm: 12 });
    site.run(10_000, { torque, rpm: 12 });
    expect((await site.finish()).summary.finalTorqueNm).toBe(final);
  });

  test("final torque and angle are the medians of the last turn, inside a window or not", async () => {
    const site = await startedPile();
    site.turn(3, 9000, { angle: 9 });
    site.press("stop");
    site.turn(0.4, 2000, { angle: 3 });
    site.turn(0.3, 3000, { angle: -1 });
    site.turn(0.3, 8000, { angle: 2 });
    const { summary, pile } = await site.finish();
    expect([inFtlbf(summary.finalTorqueNm), summary.finalAngleDeg]).toEqual([3000, 2]);
    expect(pile.finalTorqueNm).toBe(summary.finalTorqueNm);
  });

  test("the last turn does not reach back past a counter reset", async () => {
    const site = await startedPile();
    site.turn(3, 1000);
    site.device.rotations = 0;
    site.turn(0.2, 5000);
    expect(inFtlbf((await site.finish()).summary.finalTorqueNm)).toBe(5000);
  });

  test.each([
    ["the load inside windows", true, [3000, -1, 2]],
    ["the whole pile's load when START was never pressed", false, [5000, -1, 30]],
  ])("average and angle range come from %s", async (_, started, expected) => {
    const site = await openSite();
    site.begin();
    site.turn(1, 9000, { angle: 30 });
    if (started) site.press("start");
    site.turn(1, 2000, { angle: -1 });
    site.run(5000, { angle: 80 });
    site.turn(1, 4000, { angle: 2 });
    const { averageTorqueNm, minAngleDeg, maxAngleDeg } = (await site.finish()).summary;
    expect([inFtlbf(averageTorqueNm), minAngleDeg, maxAngleDeg]).toEqual(expected);
  });
});

describe("flags", () => {
  test.each([
    [1.98, 3000, []],
    [2, 3000, [{ code: "loadOutsideWindow", amount: 2 }]],
    [5, 45, []],
  ])("%d turns at %i ft·lbf after STOP raise %j", async (turns, torque, flags) => {
    const site = await startedPile();
    site.turn(4, 3000);
    site.press("stop");
    site.turn(turns, torque);
    expect((await site.finish()).summary.flags).toEqual(flags);
  });

  test.each([
    [1, []],
    [1.02, [{ code: "unloadedTurns", amount: 1.02 }]],
  ])("%d free turns after the final torque raise %j", async (turns, flags) => {
    const site = await startedPile();
    site.turn(3, 45);
    site.turn(4, 3000);
    site.turn(turns, 45);
    expect((await site.finish()).summary.flags).toEqual(flags);
  });

  test.each([
    [2999, []],
    [3000, [{ code: "signalGap", amount: 3 }]],
  ])("%i ms of silence inside a window raise %j", async (ms, flags) => {
    const site = await startedPile();
    site.send({}, ms);
    expect((await site.finish()).summary.flags).toEqual(flags);
  });

  test("a gap is flagged when STOP falls in the very slot that ends it", async () => {
    const site = await startedPile();
    site.send({}, 5000);
    site.press("stop");
    site.send({}, 10);
    expect((await site.finish()).summary.flags).toEqual([{ code: "signalGap", amount: 5 }]);
  });

  test("turns that a gap hid are not reported as turns without load", async () => {
    const site = await startedPile();
    site.turn(4, 3000);
    site.send({ rotations: 8 }, 20_000);
    expect(flagsOf(await site.finish())).toEqual(["signalGap"]);
  });
});
