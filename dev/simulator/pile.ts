import { FT_PER_M, roundTo } from "@/lib/units";

import { RESISTANCE_NM, ROCK_AT_SHARE, type Ground } from "./ground";
import { drift, noise } from "./noise";

export const BEAT_MS = 100;

const SECTION_M = 7 / FT_PER_M;
/** A 3 in helix, less a little slip. */
const ADVANCE_M_PER_TURN = 0.0755;
const RAMP_BEATS = 10;
const TURNS_ON_ROCK = 5;

export type PilePlan = {
  ground: Ground;
  plannedDepthM: number;
  /** Idle time before the first section. */
  leadInMs: number;
  /** Idle time while an extension is bolted on. */
  extensionMs: number;
};

export const USUAL_PLAN: PilePlan = {
  ground: "firm",
  plannedDepthM: 3 * SECTION_M,
  leadInMs: 8000,
  extensionMs: 15_000,
};

export type Phase = "ready" | "driving" | "windDown" | "extension" | "done";

export type SimulatedPile = PilePlan & {
  seed: number;
  beat: number;
  phase: Phase;
  /** What is left of the lead-in or of an extension's pause. */
  waitMs: number;
  paused: boolean;
  /** Counted from 1. */
  section: number;
  sections: number;
  /** From 0 at rest to RAMP_BEATS at full flow. */
  throttle: number;
  depthM: number;
  turns: number;
  turnsOnRock: number;
  torqueNm: number;
  maxTorqueNm: number;
  angleDeg: number;
  rpm: number;
};

export function standPile(plan: PilePlan, seed: number): SimulatedPile {
  return {
    ...plan,
    seed,
    beat: 0,
    phase: "ready",
    waitMs: plan.leadInMs,
    paused: false,
    section: 1,
    sections: Math.max(1, Math.ceil(roundTo(plan.plannedDepthM / SECTION_M, 2))),
    throttle: 0,
    depthM: 0,
    turns: 0,
    turnsOnRock: 0,
    torqueNm: 0,
    maxTorqueNm: 0,
    angleDeg: 0,
    rpm: 0,
  };
}

function sectionEndM({ section, sections, plannedDepthM }: SimulatedPile): number {
  return section === sections ? plannedDepthM : section * SECTION_M;
}

function operate(pile: SimulatedPile): Partial<SimulatedPile> {
  const refused = pile.turnsOnRock >= TURNS_ON_ROCK;
  switch (pile.phase) {
    case "ready":
    case "extension":
      if (pile.paused) return {};
      return pile.waitMs > 0
        ? { waitMs: Math.max(0, pile.waitMs - BEAT_MS) }
        : { phase: "driving" };
    case "driving":
      return refused || pile.depthM >= sectionEndM(pile) ? { phase: "windDown" } : {};
    case "windDown":
      if (pile.throttle > 0) return {};
      if (refused || pile.section === pile.sections) return { phase: "done" };
      return { phase: "extension", waitMs: pile.extensionMs, section: pile.section + 1 };
    case "done":
      return {};
  }
}

function resistanceNm(pile: SimulatedPile): number {
  const share = pile.depthM / pile.plannedDepthM;
  const spot = 0.025 * noise(pile.seed, 1);
  const strata = 0.12 * (1 - share) * drift(pile.depthM * 2.5, pile.seed, 2);
  const ripple = 0.015 * Math.sin(2 * Math.PI * pile.turns);
  const chatter = (pile.ground === "cobble" ? 0.03 : 0.008) * noise(pile.seed, 3, pile.beat);
  return RESISTANCE_NM[pile.ground](share) * (1 + spot + strata + ripple + chatter);
}

/** The pile one beat later. */
export function drivePile(before: SimulatedPile): SimulatedPile {
  const pile = { ...before, ...operate(before), beat: before.beat + 1 };
  const pushing = pile.phase === "driving" && !pile.paused;
  pile.throttle = pushing
    ? Math.min(RAMP_BEATS, pile.throttle + 1)
    : Math.max(0, pile.throttle - 1);

  const flow = pile.throttle / RAMP_BEATS;
  const loadNm = resistanceNm(pile);
  pile.torqueNm = roundTo(flow * loadNm, 1);
  pile.maxTorqueNm = Math.max(pile.maxTorqueNm, pile.torqueNm);
  // A hydraulic drive slows under load.
  pile.rpm = roundTo(flow * (13.5 - loadNm / 2800), 1);

  const turns = roundTo((pile.rpm * BEAT_MS) / 60_000, 3);
  pile.turns = roundTo(pile.turns + turns, 3);
  if (pile.ground === "refusal" && pile.depthM >= ROCK_AT_SHARE * pile.plannedDepthM) {
    pile.turnsOnRock += turns;
  } else {
    pile.depthM = Math.min(sectionEndM(pile), pile.depthM + turns * ADVANCE_M_PER_TURN);
  }

  const leanDeg = 1.1 + 0.6 * noise(pile.seed, 4) + 0.4 * drift(pile.depthM, pile.seed, 5);
  pile.angleDeg = roundTo(leanDeg + 0.15 * Math.cos(2 * Math.PI * pile.turns), 1);
  return pile;
}
