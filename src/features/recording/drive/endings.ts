import { latestTime, withPile } from "@/features/piles/record";
import type { PileRecord, Reading } from "@/features/piles/types";

import { driveFrom, logEvent, type Drive } from "./drive";
import { closeWindow, stopCounting } from "./windows";

/** The record as Finish leaves it. */
export function finishedRecord(drive: Drive, now: number): PileRecord {
  return withPile(stopCounting(drive, now).record, { status: "completed", endedAt: now });
}

/** Completes a recording that was cut off, at its last stored reading. */
export function cutOffRecord(
  record: PileRecord,
  readings: readonly Reading[],
  flagged: boolean,
): PileRecord {
  const closed = closeWindow(driveFrom(record, readings));
  const endedAt = Math.max(latestTime(record), readings.at(-1)?.t ?? -Infinity);
  const logged = flagged ? logEvent(closed, "interrupted", endedAt) : closed;
  return withPile(logged.record, { status: "completed", endedAt });
}
