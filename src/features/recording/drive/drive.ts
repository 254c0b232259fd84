import { isNote } from "@/features/piles/phrases";
import { codeKey } from "@/features/piles/pileCode";
import { latestTime, withEvent } from "@/features/piles/record";
import { openWindow } from "@/features/piles/rotations";
import { highestTorqueNm } from "@/features/piles/summary";
import type { Pile, PileEvent, PileRecord, Reading } from "@/features/piles/types";
import type { DeviceMessage } from "@/features/sensor/message";
import { GAP_MS } from "@/lib/limits";

/** The count moved during a long break, and only the crew knows on which pile. */
export type BreakTurns = {
  from: { t: number; count: number };
  to: { t: number; count: number };
  /** The first reading after the break. */
  readingSeq: number;
  fallenTurnsBefore: number;
};

/** A pile on its way into the ground. All times are on the pile's own clock, in UTC. */
export type Drive = {
  record: PileRecord;
  /** The latest valid message from this pile's sensor. */
  last: { t: number; arrivedAt: number; count: number } | null;
  /** The slot being filled. Its row is null when there was no room to keep it. */
  slot: { connection: number; originT: number; index: number; row: Reading | null } | null;
  nextSeq: number;
  maxTorqueNm: number | null;
  lastPress: { at: number; count: number } | null;
  /** Another sensor is answering. Its counter is unrelated, so nothing of it is stored. */
  stranger: Pick<DeviceMessage, "serial" | "model"> | null;
  /** No reading has come since Resume. */
  resuming: boolean;
  breakTurns: BreakTurns | null;
};

export type NewPile = Pick<Pile, "jobId" | "pileCode" | "plannedDepthM" | "depthStepM">;

export function blankRecord(
  pile: NewPile & Pick<Pile, "id" | "startedAt" | "timeZone">,
): PileRecord {
  return {
    pile: {
      ...pile,
      codeKey: codeKey(pile.pileCode),
      status: "recording",
      deviceType: null,
      deviceSerial: null,
      depthM: null,
      groundElevationM: null,
      latitude: null,
      longitude: null,
      gpsAccuracyM: null,
      endedAt: null,
      totalRotations: 0,
      maxTorqueNm: null,
      finalTorqueNm: null,
      droppedCount: 0,
      lostCount: 0,
      notes: null,
    },
    windows: [],
    marks: [],
    events: [],
  };
}

/** Picks a record up where its stored readings end. */
export function driveFrom(record: PileRecord, readings: readonly Reading[]): Drive {
  const row = readings.at(-1);
  const open = openWindow(record.windows);
  const count = open && row?.windowIndex !== open.index ? open.startCount : row?.rotationCount;
  const t = Math.max(row?.t ?? -Infinity, open?.startedAt ?? record.pile.startedAt);
  return {
    record,
    last: count === undefined ? null : { t, count, arrivedAt: -Infinity },
    slot: null,
    nextSeq: readings.length,
    maxTorqueNm: highestTorqueNm(record, readings),
    lastPress: null,
    stranger: null,
    resuming: false,
    breakTurns: null,
  };
}

export function hasSignal(drive: Drive, now: number): boolean {
  return !drive.stranger && drive.last !== null && now - drive.last.arrivedAt < GAP_MS;
}

/** A press belongs with the reading on screen when it was made; without one, with the clock. */
export function momentOf(drive: Drive, now: number): number {
  const t = drive.last && hasSignal(drive, now) ? drive.last.t : now;
  return Math.max(t, latestTime(drive.record));
}

export function logEvent(drive: Drive, kind: PileEvent["kind"], now: number): Drive {
  const event = { kind, t: momentOf(drive, now), readingSeq: drive.nextSeq };
  return { ...drive, record: withEvent(drive.record, event) };
}

/** Only the crew's own note can be taken back, and only while nothing is logged after it. */
export function undoNote(drive: Drive): Drive {
  const { events } = drive.record;
  if (!events.slice(-1).some(isNote)) return drive;
  return { ...drive, record: { ...drive.record, events: events.slice(0, -1) } };
}
