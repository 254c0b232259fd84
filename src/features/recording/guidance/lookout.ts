import { median } from "d3-array";

import type { Criteria } from "@/features/jobs/types";
import { isWithinRating, reachesDepth, reachesTorque } from "@/features/piles/assessment";
import { lastTurn, LOAD_SHARE } from "@/features/piles/load";
import type { Signal } from "@/features/sensor/types";
import { SLOT_MS } from "@/lib/limits";
import { TORQUE_TOLERANCE_NM } from "@/lib/units";
import type { AlertCue } from "@/services/types";

const NEAR_RATING_SHARE = 0.9;
/** An alert is armed again only once the torque has stayed this far under its level for a while. */
const REARM_SHARE = 0.9;
const REARM_MS = 2000;
/** The pile's working torque is not known until it is in, so live load has a floor of its own. */
const MIN_LOAD_NM = 100;
const UNCOUNTED_TURNS = 0.5;
const RECENT_READINGS = 600;

export type Alert = Exclude<AlertCue, "connectionLost">;

export type Situation = {
  job: Criteria;
  depthM: number | null;
  counting: boolean;
  finalLengthNm(): number | null;
};

export type Lookout = {
  /** Turns under load since counting last stopped, or since the watch began. */
  uncountedTurns(): number;
  take(signal: Signal, situation: Situation): void;
  /** `shown` is true right now, and `raised` has just become so. The most urgent comes first. */
  judge(situation: Situation): { shown: Alert[]; raised: Alert[] };
};

type Condition = { on: boolean; holds: boolean };

/** Watches one pile for what someone with their eyes on the machine needs to hear. */
export function createLookout(): Lookout {
  const recent: {
    reading: { rotationCount: number; torqueNm: number; t: number };
    loaded: boolean;
  }[] = [];
  const latched = new Map<Alert, { onAt: number; heldAt: number }>();
  let latest: Signal | null = null;
  let loaded = false;
  let uncountedTurns = 0;
  let freeTurns = 0;

  function goal({ job, depthM, finalLengthNm }: Situation): Condition {
    const { targetTorqueNm: targetNm, minDepthM } = job;
    const deep =
      minDepthM === null ? targetNm !== null : depthM !== null && reachesDepth(depthM, minDepthM);
    if (!deep || targetNm === null) return { on: deep, holds: deep };

    // The figure that Finish will judge, so that a spike on a cobble announces nothing.
    const turnNm = median(lastTurn(recent), (reading) => reading.torqueNm) ?? 0;
    const judgedNm = job.judgedTorque === "final" ? turnNm : (finalLengthNm() ?? 0);
    const holds = Math.min(judgedNm, turnNm) >= targetNm * REARM_SHARE;
    return { on: holds && reachesTorque(judgedNm, targetNm), holds };
  }

  function conditions(situation: Situation): [Alert, Condition][] {
    const torqueNm = latest?.message.torque ?? 0;
    const ratingNm = situation.job.ratingNm ?? Infinity;
    const nearNm = ratingNm * NEAR_RATING_SHARE - TORQUE_TOLERANCE_NM;
    const uncounted = !situation.counting && uncountedTurns >= UNCOUNTED_TURNS;
    return [
      [
        "overRating",
        { on: !isWithinRating(torqueNm, ratingNm), holds: torqueNm >= ratingNm * REARM_SHARE },
      ],
      ["nearRating", { on: torqueNm >= nearNm, holds: torqueNm >= nearNm * REARM_SHARE }],
      ["notCounting", { on: uncounted && loaded, holds: uncounted && loaded }],
      ["goalReached", goal(situation)],
    ];
  }

  return {
    uncountedTurns: () => uncountedTurns,
    take(signal, { job, counting }) {
      const { torque: torqueNm, rotations: rotationCount, rpm } = signal.message;
      const turns = Math.max(0, rotationCount - (latest?.message.rotations ?? rotationCount));
      loaded = rpm > 0 && torqueNm >= Math.max(MIN_LOAD_NM, (job.targetTorqueNm ?? 0) * LOAD_SHARE);
      uncountedTurns = counting ? 0 : uncountedTurns + (loaded ? turns : 0);
      latest = signal;

      // A pile that has broken through to no load no longer has the torque that it had.
      freeTurns = loaded ? 0 : freeTurns + turns;
      if (freeTurns > 1) recent.length = 0;

      // Idle readings are left out, so the goal still stands while the machine is at rest.
      if (loaded && signal.t - (recent.at(-1)?.reading.t ?? -Infinity) >= SLOT_MS / 2) {
        recent.push({ reading: { rotationCount, torqueNm, t: signal.t }, loaded });
        if (recent.length > RECENT_READINGS) recent.shift();
      }
    },
    judge(situation) {
      const now = latest?.t ?? 0;
      const shown: Alert[] = [];
      const raised: Alert[] = [];
      for (const [alert, { on, holds }] of conditions(situation)) {
        const latch = latched.get(alert);
        if (on) latched.set(alert, { onAt: now, heldAt: now });
        else if (latch && holds) latch.heldAt = now;
        else if (latch && now - latch.heldAt >= REARM_MS) latched.delete(alert);

        if (on && !latch) raised.push(alert);
        // A warning for one short spike stays long enough to be read.
        const lingers =
          alert.endsWith("Rating") && latch !== undefined && now - latch.onAt < REARM_MS;
        const outranked = alert === "nearRating" && shown.includes("overRating");
        if ((on || lingers) && !outranked) shown.push(alert);
      }
      return { shown, raised };
    },
  };
}
