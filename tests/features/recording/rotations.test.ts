import { totalRotations, turnsSeenDespiteReset } from "@/features/piles/rotations";

import { flagsOf } from "../../support/figures";
import { openSite, startedPile } from "../../support/site";

describe("START", () => {
  test("needs a valid reading", async () => {
    const site = await openSite();
    site.begin();
    site.send({ rpm: 999 });
    expect(site.press("start")).toBe(false);
    site.send();
    site.handset.wait(2999);
    expect(site.press("start")).toBe(true);
    expect(site.phone.seen.vibrations).toEqual(["refused", "start"]);
  });

  test.each([3000, 10_000])("is refused after %i ms of silence, which adds no rows", async (ms) => {
    const site = await openSite();
    site.begin();
    site.send({ torque: 5200 });
    site.handset.wait(ms);
    expect([site.status(), site.press("start")]).toEqual(["lost", false]);
    expect(await site.rows()).toHaveLength(1);
  });

  test("from the preview takes the count on screen, and stores nothing older", async () => {
    const site = await openSite();
    site.sensor.hold();
    site.send({ rotations: 10, torque: 9000 });
    site.begin();
    site.press("start");
    site.send({ rotations: 35, torque: 100, rpm: 12 });
    const { summary } = await site.finish();
    expect(summary).toMatchObject({ totalRotations: 25, readingCount: 1, maxTorqueNm: 100 });
  });
});

test("both presses take the latest valid message, even in mid-slot", async () => {
  const site = await startedPile(10);
  site.send({ rotations: 10.5 }, 10);
  site.send({ rotations: 20.25 }, 1000);
  site.send({ rotations: 99, angle: 91 }, 10);
  site.press("stop");
  site.send({ rotations: 21 }, 10);
  const { windows, pile } = await site.finish();
  expect(windows).toMatchObject([{ startCount: 10, stopCount: 20.25 }]);
  expect(pile).toMatchObject({ totalRotations: 10.25, droppedCount: 1 });
});

test.each([
  [399, 0.9, "is a slip"],
  [400, 0, "counts"],
  [100, 1, "is a slip"],
  [100, 1.1, "counts"],
])("a second press after %i ms and %d turns %s", async (ms, turns, result) => {
  const site = await startedPile(10);
  site.send({ rotations: 10 + turns }, ms);
  expect(site.press("stop")).toBe(result === "counts");
});

test("a bounce on STOP opens no window, and neither press repeats itself", async () => {
  const site = await startedPile();
  site.turn(2, 3000);
  expect(["start", "stop", "start"].map(site.press)).toEqual([false, true, false]);
  site.run(1000);
  expect(site.press("stop")).toBe(false);
});

test("the live total is the closed total plus the open window, which Finish closes", async () => {
  const site = await startedPile();
  site.turn(3, 3000);
  site.press("stop");
  site.turn(1, 3000);
  site.press("start");
  site.turn(2, 3000);
  const { record, last } = site.state().drive!;
  expect(totalRotations(record.windows, last!.count)).toBe(5);
  expect((await site.finish()).summary).toMatchObject({ totalRotations: 5, flags: [] });
});

test.each([
  { start: 100, counts: [0, 5], total: 0, seen: 5 },
  { start: 10, counts: [50, 0, 30], total: 20, seen: 70 },
])(
  "START $start, then $counts is a total of $total, flagged with $seen turns seen",
  async ({ start, counts, total, seen }) => {
    const site = await startedPile(start);
    counts.forEach((rotations) => site.send({ rotations }));
    site.press("stop");
    expect((await site.finish()).summary).toMatchObject({
      totalRotations: total,
      flags: [{ code: "counterReset", amount: seen }],
    });
  },
);

test("a fall of the count is flagged at once, even when its slot hides it", async () => {
  const site = await startedPile(10);
  site.send({ rotations: 0 }, 10);
  site.send({ rotations: 11 }, 10);
  expect(turnsSeenDespiteReset(site.state().drive!.record.windows, 11)).toBe(11);
});

test("a window clamped at 0 takes nothing from another", async () => {
  const site = await startedPile(100);
  site.send({ rotations: 5 });
  site.press("stop");
  site.run(1000);
  site.press("start");
  site.send({ rotations: 12 });
  expect((await site.finish()).summary.totalRotations).toBe(7);
});

test("a reset and a silence between windows are no flag", async () => {
  const site = await startedPile(10);
  site.turn(2, 3000);
  site.press("stop");
  site.send({ rotations: 0 }, 60_000);
  site.press("start");
  site.send({}, 10);
  site.turn(2, 3000);
  expect((await site.finish()).summary).toMatchObject({ totalRotations: 4, flags: [] });
});

test.each(["STOP", "Finish"])("%s without signal closes at the last count, flagged", async (by) => {
  const site = await startedPile();
  site.turn(2, 3000);
  site.handset.wait(3000);
  if (by === "STOP") site.press("stop");
  const done = await site.finish();
  expect([done.summary.totalRotations, flagsOf(done)]).toEqual([2, ["stoppedWithoutSignal"]]);
});

describe("another sensor in mid-pile", () => {
  async function meetStranger() {
    const site = await startedPile(10);
    site.turn(2, 3000);
    site.device.serial = "HX-0099";
    site.send({ rotations: 500, torque: 90_000, rpm: 12 });
    return site;
  }

  test("is shown and not stored, until the pile's own sensor returns", async () => {
    const site = await meetStranger();
    expect(site.state().drive!.stranger).toEqual({ serial: "HX-0099", model: "hub" });
    site.send({ serial: "HX-0042", rotations: 12 });
    expect(site.state().drive!.stranger).toBeNull();
    const { summary } = await site.finish();
    expect(summary).toMatchObject({ totalRotations: 2, readingCount: 102, flags: [] });
    expect(summary.maxTorqueNm).toBeLessThan(5000);
  });

  test("closes the window at the old count when it is adopted, and flags the pile", async () => {
    const site = await meetStranger();
    site.press("adoptStranger");
    expect(site.press("start")).toBe(false);
    site.turn(0.02, 3000);
    site.press("start");
    site.turn(3, 3000);
    const done = await site.finish();

    expect(done.windows).toMatchObject([{ stopCount: 12 }, { startCount: 500.02 }]);
    expect(done.summary.totalRotations).toBeCloseTo(5);
    expect(flagsOf(done)).toEqual(["sensorChanged"]);
    expect([done.events[0].formerSerial, done.pile.deviceSerial]).toEqual(["HX-0042", "HX-0099"]);
  });
});
