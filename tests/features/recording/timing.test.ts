import { pairs, range } from "d3-array";

import { noise } from "../../../dev/simulator/noise";
import { flagsOf } from "../../support/figures";
import { MORNING, settle } from "../../support/handset";
import { openSite, startedPile } from "../../support/site";

type Timing = (sentAt: number) => number;

const onTime: Timing = (at) => at;
const jitter =
  (ms: number, seed = 1): Timing =>
  (at) =>
    at + ms + Math.round(ms * noise(seed, at));
const bursts =
  (everyMs: number): Timing =>
  (at) =>
    Math.ceil(at / everyMs) * everyMs;
/** Every 20 s nothing gets through for a while, and the backlog then drains at this speed. */
const stalls =
  (ms: number, speed = Infinity): Timing =>
  (at) => {
    const intoStallMs = (at % 20_000) - 5000;
    return intoStallMs < 0 ? at : Math.max(at, at - intoStallMs + ms + intoStallMs / speed);
  };

const DELIVERIES: Record<string, Timing> = {
  "3 ms of jitter": jitter(3),
  "40 ms of jitter": jitter(40),
  "150 ms of jitter": jitter(150),
  "half-second bursts": (at) => bursts(500)(at + 100),
  "two-second bursts": bursts(2000),
  "2 s stalls": stalls(2000),
  "7 s stalls": stalls(7000),
  "5 s stalls that drain at double speed": stalls(5000, 2),
};

const CLOCKS: Record<string, Timing> = {
  "is frozen": () => 0,
  "runs backward": (at) => -at,
  "runs at half speed": (at) => at / 2,
  "runs 3% slow": (at) => at * 0.97,
  "counts whole seconds": (at) => Math.floor(at / 1000),
  "counts fractions of a second": (at) => at / 1000,
  "counts microseconds": (at) => at * 1000,
  "ticks once a second": (at) => at - (at % 1000),
  "jumps an hour ahead every 15 s": (at) => at + Math.floor(at / 15_000) * 3_600_000,
  "wraps to zero every 15 s": (at) => at % 15_000,
};

async function expectMinuteKept(arrival: Timing, clock: Timing) {
  const site = await openSite();
  site.begin();
  for (const beat of range(600)) {
    const fields = { ts: clock(beat * 100), torque: 4000, rpm: 12, rotations: beat / 50 };
    site.send(fields, arrival(beat * 100) - site.handset.now());
    if (beat === 0) site.press("start");
  }
  const pile = await site.finish();
  const rows = await site.rows();

  expect(rows.length).toBeGreaterThanOrEqual(588);
  expect(pairs(rows).filter(([before, after]) => after.t < before.t)).toEqual([]);
  expect(rows.at(-1)!.t).toBeLessThanOrEqual(site.handset.wallMs());
  expect(rows.at(-1)!.t).toBeGreaterThan(site.handset.wallMs() - 1500);
  expect(pile.summary.totalRotations).toBe(599 / 50);
  expect(flagsOf(pile)).toEqual([]);
}

describe("a 10 Hz sensor keeps 98% of its readings, with no flag,", () => {
  describe.each(Object.keys(DELIVERIES))("under %s,", (name) => {
    test("when its clock is exact", () => expectMinuteKept(DELIVERIES[name], onTime));
    test("when its clock wobbles by 3 ms", () => expectMinuteKept(DELIVERIES[name], jitter(3, 99)));
  });

  test.each(Object.keys(CLOCKS))("under 40 ms of jitter, when its clock %s", async (name) => {
    for (const seed of [1, 2, 3]) await expectMinuteKept(jitter(40, seed), CLOCKS[name]);
  });

  test.each([1.03, 2])(
    "under 20 ms of jitter, when its clock runs at %d times the speed",
    (speed) => expectMinuteKept(jitter(20), (at) => at * speed),
  );
});

test.each([1, 5, 12.5, 20, 50])(
  "a %d Hz sensor keeps its true times through a stall",
  async (hz) => {
    const site = await openSite();
    site.begin();
    for (const ts of range(0, 15_000, 1000 / hz)) {
      site.send({ ts, torque: ts }, stalls(5000)(ts) - site.handset.now());
    }
    const rows = await site.rows();
    expect(rows.length).toBeGreaterThanOrEqual(15 * Math.min(hz, 10));
    expect(rows.filter(({ t, torqueNm }) => Math.abs(t - MORNING - torqueNm) > 50)).toEqual([]);
  },
);

test.each(["is frozen", "counts whole seconds"])(
  "a 1 Hz sensor whose clock %s is timed by arrival",
  async (name) => {
    const site = await openSite();
    site.begin();
    const times = range(1000, 10_000, 1000);
    for (const at of times) site.send({ ts: CLOCKS[name](at) }, 1000);
    expect((await site.rows()).map(({ t }) => t - MORNING)).toEqual(times);
  },
);

test("the phone gives the date and the sensor the spacing, never later than arrival", async () => {
  const site = await openSite();
  site.begin();
  site.send({ ts: 5000 }, 1000);
  site.send({ ts: 5200 }, 700);
  site.send({ ts: 5500 }, 0);
  site.send({ ts: 9999 }, 300);
  site.send({ ts: 9999 }, 400);
  expect((await site.rows()).map(({ t }) => t - MORNING)).toEqual([1000, 1200, 1500, 2000, 2400]);
});

test("a flow that has stayed over 1 s late for 3 s is timed by its arrival again", async () => {
  const site = await startedPile();
  site.handset.wait(1500);
  const lateness = range(32).map((beat) => {
    site.send({ ts: 200 + beat * 100 });
    return site.handset.wallMs() - site.state().drive!.last!.t;
  });
  expect(lateness).toEqual([...Array(30).fill(1500), 0, 0]);
});

test("slots are centred again on each connection", async () => {
  const site = await startedPile();
  site.far().end();
  site.handset.wait(1050);
  const from = site.handset.now();
  for (const beat of range(100)) site.send({}, from + jitter(3)(beat * 100) - site.handset.now());
  expect(await site.rows()).toHaveLength(101);
});

test("1,000 messages a second store 10 rows a second, each its slot's latest, and keep the peak", async () => {
  const site = await openSite();
  site.begin();
  for (const ms of range(5000)) {
    site.send({ torque: ms === 2020 ? 9000 : 4000, rpm: 12, rotations: ms }, 1);
    if (ms % 10 === 0) await settle();
  }
  expect(site.handset.commits).toBeLessThanOrEqual(52);
  const { summary, trace } = await site.finish();
  const rows = await site.rows();

  expect(rows.map((row) => row.rotationCount)).toEqual([...range(49, 5000, 100), 4999]);
  expect(rows[20]).toMatchObject({ torqueNm: 4000, peakTorqueNm: 9000 });
  expect(summary.maxTorqueNm).toBe(9000);
  expect(Math.max(...trace.map((column) => column[3]))).toBe(9000);
});

test.each([-3_600_000, 3_600_000])(
  "setting the phone's clock by %i ms changes nothing in mid-pile",
  async (shiftMs) => {
    const site = await startedPile();
    site.turn(1, 3000);
    site.handset.wallLeadMs = shiftMs;
    site.turn(1, 3000);
    const done = await site.finish();

    expect((await site.rows()).map(({ t }) => t - MORNING)).toEqual(range(100, 10_200, 100));
    expect(done.pile).toMatchObject({
      startedAt: MORNING,
      endedAt: MORNING + 10_100,
      timeZone: "America/Vancouver",
    });
    expect(flagsOf(done)).toEqual([]);
  },
);

test("time asleep shows as a gap of its true length", async () => {
  const site = await startedPile();
  site.phone.setActive(false);
  site.handset.wallLeadMs = 60_000;
  site.phone.setActive(true);
  expect(site.status()).toBe("lost");
  site.send();
  expect((await site.finish()).summary.flags).toEqual([{ code: "signalGap", amount: 60.1 }]);
});

test("a clock set back while the app was away does not move the pile's time", async () => {
  const site = await startedPile();
  site.phone.setActive(false);
  site.handset.wallLeadMs = -60_000;
  site.phone.setActive(true);
  site.send();
  expect((await site.finish()).pile.endedAt).toBe(MORNING + 200);
});
