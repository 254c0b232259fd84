import { GAP_MS, SLOT_MS } from "@/lib/limits";

const LATE_MS = 1000;
const LATE_FOR_MS = 3000;
/** Lateness that shrinks by this much is a backlog draining, not a slow clock. */
const CATCHING_UP_MS = 500;
/** Messages that arrive about this far apart, or more, are each due a slot of their own. */
const PACED_MS = 80;
const PACE_SMOOTHING = 8;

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
  /** The running mean of the wait between messages, in which one stall counts for little. */
  let paceMs = SLOT_MS;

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
    paceMs += (Math.min(waitedMs, 2 * SLOT_MS) - paceMs) / PACE_SMOOTHING;
    const isPaced = paceMs >= PACED_MS;

    // Arrival stands in for a clock that has stopped or counts in another unit. It is held to the
    // beat, so that jitter does not straddle a slot's edge.
    const crawls = stepMs <= (isPaced ? SLOT_MS / 4 : 0);
    const races = previous.t + stepMs > arrivedAt + SLOT_MS / 2;
    if (crawls || races) {
      late = null;
      const beat = Math.min(previous.t + SLOT_MS, arrivedAt);
      return arrivedAt - beat < SLOT_MS ? beat : arrivedAt;
    }
    // A slow clock would crowd evenly paced readings into one slot.
    const t = Math.min(previous.t + (isPaced && stepMs < SLOT_MS ? SLOT_MS : stepMs), arrivedAt);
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
