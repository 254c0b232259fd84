import { assess, flagsOf, ft, ftlbf, inFt, inFtlbf, logOf } from "../../support/figures";
import { startedPile } from "../../support/site";

const PITCH = { helixPitchM: ft(0.25) };

async function threeFeetDown() {
  const site = await startedPile();
  site.driveFeet(3000, 4000, 5000);
  return site;
}

test("a row holds its average under load, maximum, turns under load, RPM and angle", async () => {
  const site = await startedPile();
  site.driveFeet(1000);
  site.run(10_000, { torque: 2000, rpm: 6, angle: 1.5 });
  site.run(10_000, { torque: 10, rpm: 60, angle: 40 });
  site.run(1000, { torque: 7000 });
  site.run(10_000, { torque: 4000, rpm: 18, angle: 1.5 });
  site.step();
  const live = await site.liveRows();
  const { depthRows } = (await site.finish()).summary;

  expect(depthRows[1]).toEqual({
    fromM: ft(1),
    toM: ft(2),
    averageNm: 3000,
    maxNm: 7000,
    turns: expect.closeTo(4),
    rpm: 12,
    angleDeg: 1.5,
  });
  expect(live).toEqual(depthRows);
});

test("one depth typed at the end gives a depth and a final torque, and no log", async () => {
  const site = await startedPile();
  site.turn(8, 4000);
  site.type(6.4);
  const done = await site.finish();
  expect([done.pile.depthM, inFtlbf(done.summary.finalTorqueNm)]).toEqual([6.4, 4000]);
  expect(done.summary).toMatchObject({ depthRows: [], flags: [] });
});

describe("a mark", () => {
  test("is removed by Undo, and its readings go to the next row", async () => {
    const site = await threeFeetDown();
    await site.recorder.flush();
    site.press("undoMark");
    site.driveFeet(7000);
    expect(logOf(await site.finish()).slice(2)).toEqual([[2, 3, 6000]]);
  });

  test("of 0 is a depth, and with every mark undone the depth is not set", async () => {
    const site = await startedPile();
    site.type(0);
    expect((await site.stored()).pile.depthM).toBe(0);
    expect([site.press("undoMark"), site.press("undoMark")]).toEqual([true, false]);
    expect(await site.stored()).toMatchObject({ pile: { depthM: null }, marks: [] });
  });

  test("outside 0 to 100 m is refused, and holds up no write", async () => {
    const site = await startedPile();
    expect([-0.01, 100.01, NaN, 100].map(site.type)).toEqual([false, false, false, true]);
    expect(site.step()).toBe(false);
    expect((await site.finish()).pile.depthM).toBe(100);
  });

  test.each([
    { seconds: 30, turns: 2, feet: [17] },
    { seconds: 30.1, turns: 0, feet: [71, 17] },
    { seconds: 15, turns: 2.02, feet: [71, 17] },
  ])("typed $seconds s and $turns turns after another leaves $feet", async (typo) => {
    const site = await startedPile();
    site.type(ft(71));
    site.turn(typo.turns, 3000);
    site.run(typo.seconds * 1000 - typo.turns * 5000);
    site.type(ft(17));
    expect((await site.stored()).marks.map((mark) => inFt(mark.depthM))).toEqual(typo.feet);
  });
});

test("16, 71, 17 leaves a row from 16 to 17, with no flag", async () => {
  const site = await startedPile();
  site.turn(4, 3000);
  site.type(ft(16));
  site.turn(4, 4000);
  site.type(ft(71));
  site.run(40_000);
  site.type(ft(17));
  site.driveFeet(5000);
  const done = await site.finish();
  expect(logOf(done).slice(1)).toEqual([
    [16, 17, 4000],
    [17, 18, 5000],
  ]);
  expect(flagsOf(done)).toEqual([]);
});

test("backing out cuts the log back, starts the next row then, and needs review", async () => {
  const site = await threeFeetDown();
  site.turn(6, 1000);
  site.type(ft(1.5));
  site.driveFeet(6000);
  const done = await site.finish();
  expect(logOf(done)).toEqual([
    [0, 1, 3000],
    [1, 1.5, 4000],
    [1.5, 2.5, 6000],
  ]);
  expect(assess(done, { targetTorqueNm: 1 }).doubts).toEqual([{ code: "backedOut" }]);
});

test("a pile that ends backed out takes no credit for the ground below its tip", async () => {
  const site = await threeFeetDown();
  site.type(ft(2));
  expect(logOf(await site.finish()).at(-1)).toEqual([1, 2, 4000]);
});

describe("a spin-out after the last mark", () => {
  test("shows in the last row and in the advance per turn", async () => {
    const site = await threeFeetDown();
    site.turn(12, 1000);
    const done = await site.finish();
    expect(logOf(done).at(-1)).toEqual([2, 3, 2000]);
    expect(assess(done).finalLength.advancePerTurnM).toBeCloseTo(ft(3) / 24, 6);
    expect(assess(done, PITCH)).toMatchObject({ verdict: "review", doubts: [{ met: false }] });
  });

  test("still shows when the tape then reads a little less", async () => {
    const site = await threeFeetDown();
    site.turn(12, 1000);
    site.type(ft(2.9));
    expect(logOf(await site.finish()).at(-1)).toEqual([2, 2.9, 2000]);
  });
});

describe("closing rows without load", () => {
  test("of one step in all join the row before, as a tape correction", async () => {
    const site = await threeFeetDown();
    site.run(1000, { torque: ftlbf(7000) });
    site.type(ft(3.5));
    site.run(31_000);
    site.type(ft(4));
    const done = await site.finish();
    expect(logOf(done).slice(2)).toEqual([[2, 4, 5000]]);
    expect(inFtlbf(done.summary.depthRows[2].maxNm)).toBe(7000);
    expect(inFtlbf(done.summary.finalTorqueNm)).toBe(5000);
  });

  test("of more than a step leave final torque and capacity not determined", async () => {
    const site = await threeFeetDown();
    site.type(ft(4.1));
    const done = await site.finish();
    expect(logOf(done).at(-1)).toEqual([3, 4.1, null]);
    expect(done.summary.finalTorqueNm).toBeNull();
    for (const judgedTorque of ["final", "finalLength"] as const) {
      expect(assess(done, { ktPerM: 30, judgedTorque }).ultimateN).toBeNull();
    }
  });
});

describe("the final-length average", () => {
  const UNDETERMINED = { averageNm: null, advancePerTurnM: null };

  test("weighs each row by its share of that length", async () => {
    const site = await threeFeetDown();
    site.turn(2, 9000);
    site.type(ft(3.5));
    const { averageNm, advancePerTurnM } = assess(await site.finish()).finalLength;
    expect(inFtlbf(averageNm)).toBe((3000 / 2 + 4000 + 5000 + 9000 / 2) / 3);
    expect(advancePerTurnM).toBeCloseTo(ft(0.25), 6);
  });

  test("needs a pile at least that deep", async () => {
    const done = await (await threeFeetDown()).finish();
    expect(inFtlbf(assess(done).finalLength.averageNm)).toBe(4000);
    expect(assess(done, { finalLengthM: 1 }).finalLength).toEqual(UNDETERMINED);
  });

  test("is not determined from marks at section ends only", async () => {
    const site = await startedPile();
    for (const feet of [7, 14]) {
      site.turn(28, 5000, { rpm: 60 });
      site.type(ft(feet));
    }
    const done = await site.finish();
    const target = { targetTorqueNm: ftlbf(5000) };
    expect(assess(done, target)).toMatchObject({ verdict: "meets", finalLength: UNDETERMINED });
    expect(assess(done, { ...target, judgedTorque: "finalLength" }).verdict).toBe("review");
  });

  test("is not determined when a gap took one of the last feet", async () => {
    const site = await threeFeetDown();
    site.handset.wait(20_000);
    site.step();
    site.device.rotations += 4;
    site.driveFeet(6000);
    const done = await site.finish();
    expect(logOf(done).slice(3)).toEqual([
      [3, 4, null],
      [4, 5, 6000],
    ]);
    expect([assess(done).finalLength, flagsOf(done)]).toEqual([UNDETERMINED, ["signalGap"]]);
  });
});

test("turns that a closing gap hid still count against the advance", async () => {
  const site = await threeFeetDown();
  site.turn(1, 5000);
  site.handset.wait(15_000);
  site.step();
  site.send({ rotations: 16 });
  expect(assess(await site.finish()).finalLength.advancePerTurnM).toBeCloseTo(ft(0.25), 6);
});

test("a switch from feet to metres in mid-pile steps on from the true depth", async () => {
  const site = await threeFeetDown();
  for (const torque of [6000, 6000, 7000, 7000]) {
    site.turn(3, torque);
    site.step(0.25);
  }
  const done = await site.finish();
  expect(done.pile.depthM).toBeCloseTo(1.9144, 6);
  expect(inFtlbf(assess(done, { finalLengthM: 1 }).finalLength.averageNm)).toBe(6500);
});
