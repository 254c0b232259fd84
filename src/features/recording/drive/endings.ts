import { latestTime, withPile } from "@/features/piles/record";
import type { PileRecord, Reading } from "@/features/piles/types";

import { driveFrom, logEvent, type Drive } from "./drive";
import { closeWindow, stopCounting } from "./windows";

/** The record as Finish leaves it. */
export function finishedRecord(drive: Drive, now: number): PileRecord {
  // A sensor that was never adopted may have driven the rest of the pile.
  const stopped = drive.stranger
    ? logEvent(closeWindow(drive), "stoppedWithoutSignal", now)
    : stopCounting(drive, now);
  return withPile(stopped.record, { status: "completed", endedAt: now });
}

/** Completes a recording that was cut off, at its last stored reading. The pile may have gone on. */
export function cutOffRecord(record: PileRecord, readings: readonly Reading[]): PileRecord {
  const endedAt = Math.max(latestTime(record), readings.at(-1)?.t ?? -Infinity);
  const logged = logEvent(closeWindow(driveFrom(record, readings)), "interrupted", endedAt);
  return withPile(logged.record, { status: "completed", endedAt });
}
