import { sum } from "d3-array";

import type { RotationWindow } from "./types";

export function openWindow(windows: readonly RotationWindow[]): RotationWindow | null {
  const last = windows.at(-1);
  return last?.stopCount === null ? last : null;
}

function difference(window: RotationWindow, liveCount: number | null): number {
  return (window.stopCount ?? liveCount ?? window.startCount) - window.startCount;
}

/** STOP minus START over the windows, each at least 0. An open window runs to `liveCount`. */
export function totalRotations(
  windows: readonly RotationWindow[],
  liveCount: number | null = null,
): number {
  return sum(windows, (window) => Math.max(0, difference(window, liveCount)));
}

/** The sum of the counter's forward steps inside windows, or null when it never fell in one. */
export function turnsSeenDespiteReset(
  windows: readonly RotationWindow[],
  liveCount: number | null = null,
): number | null {
  if (!windows.some((window) => window.fallenTurns > 0)) return null;
  return sum(windows, (window) => difference(window, liveCount) + window.fallenTurns);
}
