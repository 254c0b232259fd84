import { roundTo } from "@/lib/units";

import type { Ground } from "./ground";
import {
  BEAT_MS,
  drivePile,
  standPile,
  USUAL_PLAN,
  type PilePlan,
  type SimulatedPile,
} from "./pile";

const SERIALS = { hub: "SIM-H042", spool: "SIM-S107" };
export type SensorModel = keyof typeof SERIALS;

/** The message as a sensor writes it, declared apart from the app's own check of it. */
export type WireReading = {
  type: "reading";
  serial: string;
  model: SensorModel;
  ts: number;
  torque: number;
  angle: number;
  rpm: number;
  rotations: number;
};

/** What truly happened. It is plain data, from which another simulator can carry on. */
export type SimulatorRecord = {
  model: SensorModel;
  ts: number;
  sinceBeatMs: number;
  /** The sensor's counter, which runs on from pile to pile until it is reset. */
  count: number;
  plan: PilePlan;
  pile: SimulatedPile;
};

export type SimulatorOptions = Partial<PilePlan> & { seed?: number; model?: SensorModel };

export type Simulator = {
  /** Lets time pass, and gives the readings that fell due in it, ten to a second. */
  step(elapsedMs: number): WireReading[];
  reading(): WireReading;
  record(): SimulatorRecord;
  carryOnFrom(record: SimulatorRecord): void;
  /** Ends a pause, and skips what is left of a wait. */
  drive(): void;
  pause(): void;
  /** What is not given stays as it was for the last pile. */
  nextPile(changes?: Partial<PilePlan>): void;
  setGround(ground: Ground): void;
  /** Another unit, with its own serial and a counter at zero. */
  setModel(model: SensorModel): void;
  resetCounter(): void;
};

export function createSimulator(options: SimulatorOptions = {}): Simulator {
  const { seed = 1, model = "hub", ...firstPlan } = { ...USUAL_PLAN, ...options };
  let now: SimulatorRecord = {
    model,
    ts: 1_718_000_000_000,
    sinceBeatMs: 0,
    count: 0,
    plan: firstPlan,
    // Spread out, so that one seed's second pile is not the next seed's first.
    pile: standPile(firstPlan, Math.imul(seed, 100_003)),
  };

  function change(changes: Partial<SimulatorRecord>): void {
    now = { ...now, ...changes };
  }

  const reading = (): WireReading => ({
    type: "reading",
    serial: SERIALS[now.model],
    model: now.model,
    ts: now.ts,
    torque: now.pile.torqueNm,
    angle: now.pile.angleDeg,
    rpm: now.pile.rpm,
    rotations: now.count,
  });

  function beat(): WireReading {
    const pile = drivePile(now.pile);
    const count = roundTo(now.count + pile.turns - now.pile.turns, 3);
    change({ pile, count, ts: now.ts + BEAT_MS });
    return reading();
  }

  return {
    step(elapsedMs) {
      const dueMs = now.sinceBeatMs + elapsedMs;
      change({ sinceBeatMs: dueMs % BEAT_MS });
      return Array.from({ length: Math.floor(dueMs / BEAT_MS) }, beat);
    },
    reading,
    record: () => now,
    carryOnFrom: change,
    drive: () => change({ pile: { ...now.pile, paused: false, waitMs: 0 } }),
    pause: () => change({ pile: { ...now.pile, paused: true } }),
    nextPile(changes) {
      const plan = { ...now.plan, ...changes };
      change({ plan, pile: standPile(plan, now.pile.seed + 1) });
    },
    setGround: (ground) => change({ plan: { ...now.plan, ground }, pile: { ...now.pile, ground } }),
    setModel: (other) => change(other === now.model ? {} : { model: other, count: 0 }),
    resetCounter: () => change({ count: 0 }),
  };
}
