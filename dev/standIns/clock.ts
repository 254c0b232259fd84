import { clock as realClock } from "@/services/native/clock";
import type { Clock } from "@/services/types";

const STORAGE_KEY = "rig.wallLeadMs";

declare global {
  /** Set before the page loads, it holds the app's clocks at that moment. Only the rig moves them. */
  var clockHeldAtMs: number | undefined;
}

const heldAtMs = globalThis.clockHeldAtMs;
const source =
  heldAtMs === undefined ? realClock : { monotonicMs: () => 0, wallMs: () => heldAtMs };

let monotonicLeadMs = 0;
// A phone's clock does not jump back when the app restarts.
let wallLeadMs = Number(sessionStorage.getItem(STORAGE_KEY));
addEventListener("pagehide", () => sessionStorage.setItem(STORAGE_KEY, String(wallLeadMs)));

export const clock: Clock = {
  ...realClock,
  monotonicMs: () => source.monotonicMs() + monotonicLeadMs,
  wallMs: () => source.wallMs() + Math.round(wallLeadMs),
};

export const clockControls = {
  /** Moves both clocks on. Timers keep to real time, and see the step when they next run. */
  advance(ms: number): void {
    monotonicLeadMs += ms;
    wallLeadMs += ms;
  },
  /** The user sets the phone's clock. */
  shiftWall(ms: number): void {
    wallLeadMs += ms;
  },
  wallMs: clock.wallMs,
};
