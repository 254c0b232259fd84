import { max, pairs, range } from "d3-array";

import type { Reading } from "@/features/piles/types";

import { GROUNDS } from "../../../dev/simulator/ground";
import { noise } from "../../../dev/simulator/noise";
import type { WireReading } from "../../../dev/simulator/simulator";
import { flagsOf } from "../../support/figures";
import { openTcpSite, type TcpSite } from "../../support/tcpSite";

type Arrival = WireReading & { arrivedAt: number; connection: number };
/** What happens, by beats from the trouble's start. */
type Trouble = Record<number, () => unknown>;

let site: TcpSite;
/** Spans of arrival time whose readings a kill may have taken. */
let forfeits: [number, number][];

beforeAll(async () => void (site = await openTcpSite({ seed: 41, plannedDepthM: 0.3 })));
afterAll(() => site.close());

async function kill(unsavedMs = 0) {
  forfeits.push([site.handset.now() - unsavedMs - 250, site.handset.now()]);
  await site.kill();
}
const resume = () => site.relaunch().then(() => site.recorder.resumeStranded());
const setDiskFull = (full: boolean) => () => (site.handset.disk.full = full);

const LINK_TROUBLES: Trouble[] = [
  {},
  { 0: () => site.server.stall(1500) },
  { 0: () => site.server.stall(6000) },
  { 0: () => site.server.stall(9000) },
  { 0: () => site.server.goSilent(1500) },
  { 0: () => site.server.goSilent(9000) },
  { 0: () => site.server.hangUp(), 3: () => site.server.hangUp() },
  { 0: () => (site.server.send('{"type":"reading","tor'), site.server.hangUp()) },
  { 0: () => site.server.refuse(true), 40: () => site.server.refuse(false) },
  { 0: () => site.server.sendGarbage(), 9: () => site.server.send([0, 255, 123, 34, 10]) },
  { 20: () => site.server.simulator.resetCounter() },
  { 15: () => site.server.stall(2000), 20: () => site.server.simulator.resetCounter() },
];
const PHONE_TROUBLES: Trouble[] = [
  {},
  { 0: setDiskFull(true), 50: setDiskFull(false) },
  { 0: kill, 10: resume },
  { 0: kill, 50: resume },
  { 0: setDiskFull(true), 20: () => kill(2000), 24: setDiskFull(false), 25: resume },
];

/** The valid readings on the wire, read without the app's framer or check. */
function arrivals(): Arrival[] {
  return site.tap.chunks.flatMap(({ text, ...when }) =>
    (text.match(/\{"type":"reading","serial".*\}/g) ?? [])
      .map((line) => ({ ...JSON.parse(line), ...when }))
      .filter(({ torque, rpm }) => torque <= 200_000 && typeof rpm === "number"),
  );
}

/** Pairs rows with arrivals in order, and gives what is left over with no excuse. */
function reconcile(arrived: Arrival[], rows: Reading[]) {
  const kept: Arrival[] = [];
  const lost = arrived.filter((arrival) => {
    const row = rows[kept.length];
    const { torque, rotations, rpm, angle, arrivedAt, connection } = arrival;
    const stored = row && [row.torqueNm, row.rotationCount, row.rpm, row.angleDeg];
    if (String(stored) === String([torque, rotations, rpm, angle])) return !kept.push(arrival);
    // A backlog that opens a connection has no earlier time to be spaced from, so it shares a slot.
    const opening = arrived.find((other) => other.connection === connection)!;
    const outdone = arrivedAt === opening.arrivedAt && row?.peakTorqueNm >= torque;
    return !outdone && !forfeits.some(([from, to]) => arrivedAt > from && arrivedAt <= to);
  });
  return { kept, lost, invented: rows.slice(kept.length) };
}

async function drivePile(number: number, troubles: Trouble[]) {
  const { simulator } = site.server;
  const startsAt = troubles.map((_, index) => 20 + Math.round(10 * noise(number, index)));
  forfeits = [];
  site.tap.chunks = [];
  simulator.nextPile({ ground: GROUNDS[number % 3], leadInMs: 0 });
  site.begin();
  await site.run(100);
  const turnsBefore = simulator.record().pile.turns;
  site.press("start");
  for (let beat = 0; simulator.record().pile.phase !== "done"; beat += 1) {
    for (const [index, trouble] of troubles.entries()) await trouble[beat - startsAt[index]]?.();
    await site.run(100);
  }
  site.press("stop");
  return { done: await site.finish(), trueTurns: simulator.record().pile.turns - turnsBefore };
}

test("60 piles, each with another mix of troubles, lose nothing that goes unflagged", async () => {
  const tally = { exact: 0, clean: 0, reset: 0, gap: 0 };
  for (const number of range(60)) {
    const troubles = [LINK_TROUBLES[number % 12], PHONE_TROUBLES[number % 5]];
    const { done, trueTurns } = await drivePile(number, troubles);
    const rows = await site.rows();
    const { kept, lost, invented } = reconcile(arrivals(), rows);

    const steps = pairs(kept);
    const reset = steps.some(([before, after]) => after.rotations < before.rotations);
    const gap = steps.some(([before, after]) => after.ts - before.ts >= 3000);
    const due = [reset && "counterReset", gap && "signalGap", forfeits.length > 0 && "resumed"];
    const exact = Math.abs(done.summary.totalRotations - trueTurns) < 1e-6;

    expect({ number, lost, invented, flags: flagsOf(done), exact }).toEqual({
      number,
      lost: [],
      invented: [],
      flags: due.filter(Boolean),
      exact: !reset,
    });
    expect(done.summary.maxTorqueNm).toBeGreaterThanOrEqual(max(kept, ({ torque }) => torque)!);
    for (const [name, applies] of Object.entries({
      exact,
      reset,
      gap,
      clean: !due.some(Boolean),
    })) {
      tally[name as keyof typeof tally] += Number(applies);
    }
  }
  expect(tally).toMatchObject({ exact: 50, reset: 10 });
  expect(Math.min(tally.clean, tally.gap)).toBeGreaterThan(10);
  expect([site.tap.mostOpen, site.handset.count("piles")]).toEqual([1, 60]);
}, 240_000);
