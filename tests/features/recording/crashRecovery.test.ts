import { flagsOf, logOf } from "../../support/figures";
import { MORNING, settle } from "../../support/handset";
import { openSite, startedPile } from "../../support/site";

const LAST_READING_T = MORNING + 40_100;

/** START at 10, two feet driven to 18, and a kill. */
async function crashedPile(downMs: number) {
  const site = await startedPile(10);
  site.driveFeet(3000, 4000);
  await settle();
  await site.crash(downMs);
  return site;
}

test("after a crash nothing is attached to the pile until the crew has chosen", async () => {
  const site = await crashedPile(5000);
  site.sensor.hold();
  site.turn(2, 9000);

  expect(site.state()).toMatchObject({
    drive: null,
    stranded: { record: { pile: { pileCode: "P-1" } }, lastReadingT: LAST_READING_T },
  });
  expect(site.press("stop")).toBe(false);
  expect(() => site.begin()).toThrow();
  expect(await site.rows()).toHaveLength(401);
});

test("a pile that is being recorded is never taken for a stranded one", async () => {
  const site = await startedPile();
  await site.recorder.findStranded();
  expect(site.state().stranded).toBeNull();
});

describe("Finish after a crash", () => {
  test("closes at the last stored reading, and says that the pile was cut off", async () => {
    const site = await crashedPile(3_600_000);
    await site.recorder.finishStranded();
    const done = await site.completed();
    expect(done.pile).toMatchObject({ totalRotations: 8, endedAt: LAST_READING_T });
    expect(logOf(done).at(-1)).toEqual([1, 2, 4000]);
    expect(flagsOf(done)).toEqual(["interrupted"]);
    expect(site.state().stranded).toBeNull();
  });

  test("flags a pile that was at rest too, since another section may have followed", async () => {
    const site = await startedPile();
    site.turn(2, 3000);
    site.send();
    site.press("stop");
    await settle();
    await site.crash();
    await site.recorder.finishStranded();
    expect(flagsOf(await site.completed())).toEqual(["interrupted"]);
  });

  test("closes a window that has no reading yet at 0", async () => {
    const site = await openSite();
    site.sensor.hold();
    site.send({ rotations: 10 });
    site.begin();
    site.press("start");
    await settle();
    await site.crash();
    await site.recorder.finishStranded();
    expect((await site.completed()).windows).toMatchObject([{ startCount: 10, stopCount: 10 }]);
  });

  test("leaves the choice open when it cannot be saved", async () => {
    const site = await crashedPile(1000);
    site.handset.disk.full = true;
    await expect(site.recorder.finishStranded()).rejects.toThrow("disk is full");
    site.handset.disk.full = false;
    await site.recorder.finishStranded();
    expect((await site.completed()).summary.totalRotations).toBe(8);
  });
});

describe("Resume", () => {
  async function resumed(downMs: number, rotations: number) {
    const site = await crashedPile(downMs);
    await site.recorder.resumeStranded();
    site.send({ rotations });
    return site;
  }

  test("keeps the window open, counts the turns of a short break, and flags the pile", async () => {
    const site = await resumed(299_900, 22);
    expect(site.state().drive!.breakTurns).toBeNull();
    site.turn(1, 4000);
    expect((await site.finish()).summary).toMatchObject({
      totalRotations: 13,
      flags: [{ code: "signalGap", amount: 300 }, { code: "resumed" }],
    });
  });

  test("asks nothing after a long break in which the count stood still", async () => {
    expect((await resumed(3_600_000, 18)).state().drive!.breakTurns).toBeNull();
  });

  test("notices a counter that was reset during the break", async () => {
    expect(flagsOf(await (await resumed(60_000, 0)).finish())).toContain("counterReset");
  });

  test.each([
    { answer: "keepBreak", total: 94, lastRowTurns: 86, windowIndex: 0 },
    { answer: "leaveOutBreak", total: 12, lastRowTurns: 4, windowIndex: 1 },
  ] as const)(
    "asks about turns made in over 5 minutes, and $answer gives $total",
    async ({ answer, total, lastRowTurns, windowIndex }) => {
      const site = await resumed(300_000, 100);
      const question = { from: { count: 18 }, to: { count: 100 } };
      site.driveFeet(5000);
      expect(site.state().drive!.breakTurns).toMatchObject(question);
      await settle();
      site.press(answer);
      expect(site.state().drive!.breakTurns).toBeNull();
      expect((await site.liveRows()).at(-1)!.turns).toBeCloseTo(lastRowTurns);

      const { summary } = await site.finish();
      expect(summary.totalRotations).toBe(total);
      expect(summary.depthRows.at(-1)!.turns).toBeCloseTo(lastRowTurns);
      expect((await site.rows()).at(-1)!.windowIndex).toBe(windowIndex);
    },
  );

  test("wins over a Finish tapped just after it, and the pile can still be saved", async () => {
    const site = await crashedPile(1000);
    const { resumeStranded, finishStranded } = site.recorder;
    await Promise.all([resumeStranded(), resumeStranded(), finishStranded()]);
    site.turn(1, 4000);
    const done = await site.finish();
    expect([done.summary.totalRotations, flagsOf(done)]).toEqual([9, ["resumed"]]);
  });
});
