import { quantile } from "d3-array";

import { GAP_MS } from "@/lib/limits";

import type { PileEvent, PileRecord, Reading } from "./types";

/** Torque under this share of the pile's working torque is free spinning, not load. */
export const LOAD_SHARE = 0.05;

/** After these the count does not carry on from the reading before. */
const COUNTER_BREAKS: readonly PileEvent["kind"][] = ["sensorChanged", "continued", "turnsLeftOut"];

/** A reading, with what the rest of the pile says about it. */
export type WeighedReading = {
  reading: Reading;
  loaded: boolean;
  /** How far the count rose since the reading before. */
  turns: number;
  loadedTurns: number;
  /** Turns that a gap hid, with no load on either side to say what they were. */
  unseenTurns: number;
  /** The first reading after a change of sensor or a break in the recording. */
  followsBreak: boolean;
};

const isTurning = (reading: Reading): boolean => reading.rpm > 0 && reading.torqueNm > 0;

export function weighReadings(record: PileRecord, readings: readonly Reading[]): WeighedReading[] {
  // The 90th percentile rather than the maximum, so that one spike cannot unload a whole pile.
  const workingNm = quantile(readings.filter(isTurning), 0.9, (reading) => reading.torqueNm) ?? 0;
  const isLoaded = (reading: Reading): boolean =>
    isTurning(reading) && reading.torqueNm >= workingNm * LOAD_SHARE;
  const breaks = new Set(
    record.events
      .filter((event) => COUNTER_BREAKS.includes(event.kind))
      .map((event) => event.readingSeq),
  );

  return readings.map((reading, index) => {
    const followsBreak = breaks.has(reading.seq);
    const before = followsBreak ? undefined : readings[index - 1];
    const fromCount =
      before?.rotationCount ?? record.windows[reading.windowIndex ?? -1]?.startCount ?? Infinity;
    const turns = Math.max(0, reading.rotationCount - fromCount);
    const loaded = isLoaded(reading);
    const endsGap = before !== undefined && reading.t - before.t >= GAP_MS;
    // Leaving out turns that a gap hid would overstate the advance per turn.
    const loadedTurns = loaded || (endsGap && isLoaded(before)) ? turns : 0;
    const unseenTurns = endsGap ? turns - loadedTurns : 0;
    return { reading, loaded, turns, loadedTurns, unseenTurns, followsBreak };
  });
}

/** The readings under load within one turn of the last such reading, latest first. */
export function lastTurn<T extends { rotationCount: number }>(
  weighed: readonly { reading: T; loaded: boolean }[],
): T[] {
  const turn: T[] = [];
  for (let index = weighed.findLastIndex((entry) => entry.loaded); index >= 0; index -= 1) {
    const { reading, loaded } = weighed[index]!;
    const turnsBack = (turn[0] ?? reading).rotationCount - reading.rotationCount;
    if (turnsBack < 0 || turnsBack > 1 + 1e-9) break;
    if (loaded) turn.push(reading);
  }
  return turn;
}
