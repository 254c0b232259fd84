import { GAP_MS, SLOT_MS } from "@/lib/limits";

const LATE_MS = 1000;
const LATE_FOR_MS = 3000;
/** Lateness that shrinks by this much is a backlog draining, not a slow clock. */
const CATCHING_UP_MS = 500;
/** A message that arrives this long after the last one is not part of a burst. */
const PACED_MS = 60;
const PACED_RUN = 3;
const BEAT_SLACK_MS = 75;

export type Stamper = {
  stamp(ts: number, arrivedAt: number): number;
  /** Spaces the next messages from `t` on, so that none is timed before it. */
  skipTo(t: number): void;
};

/**
 * Gives each message of one connection its time. The phone gives the date and the sensor the
 * spacing, so readings that WiFi delivers in a burst keep their own slots.
 */
export function createStamper(): Stamper {
  let previous: { ts: number; t: number; arrivedAt: number } | null = null;
  let late: { since: number; byMs: number } | null = null;
  let pacedRun = 0;

  function hasStayedLate(byMs: number, arrivedAt: number, waitedMs: number): boolean {
    if (byMs <= LATE_MS) late = null;
    else if (!late || waitedMs >= GAP_MS || byMs < late.byMs - CATCHING_UP_MS) {
      late = { since: arrivedAt, byMs };
    }
    return late !== null && arrivedAt - late.since >= LATE_FOR_MS;
  }

  function timeOf(ts: number, arrivedAt: number): number {
    if (!previous) return arrivedAt;
    const stepMs = ts - previous.ts;
    const waitedMs = arrivedAt - previous.arrivedAt;
    pacedRun = waitedMs >= PACED_MS ? pacedRun + 1 : 0;

    // A stopped or slow sensor clock would crowd evenly paced readings into one slot. Arrival
    // stands in for it, held to the beat so that jitter does not straddle a slot's edge.
    if (!(stepMs > 0) || (stepMs < SLOT_MS && pacedRun >= PACED_RUN)) {
      late = null;
      const beat = previous.t + SLOT_MS;
      return arrivedAt >= beat && arrivedAt < beat + BEAT_SLACK_MS ? beat : arrivedAt;
    }
    const t = Math.min(previous.t + stepMs, arrivedAt);
    return hasStayedLate(arrivedAt - t, arrivedAt, waitedMs) ? arrivedAt : t;
  }

  return {
    stamp(ts, arrivedAt) {
      previous = { ts, arrivedAt, t: timeOf(ts, arrivedAt) };
      return previous.t;
    },
    skipTo(t) {
      if (previous) previous.t = t;
    },
  };
}
