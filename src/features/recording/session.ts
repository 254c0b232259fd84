import type { StoreApi } from "zustand/vanilla";

import { emptyTrace, extendTrace, type Trace } from "@/features/charts/trace";
import { latestTime, withPile } from "@/features/piles/record";
import type { DepthRow, PileRecord, Reading } from "@/features/piles/types";
import type { Signal } from "@/features/sensor/types";

import { driveFrom, logEvent, type Drive } from "./drive/drive";
import { follow } from "./drive/signals";
import { step, type DriveInput } from "./drive/step";
import { liveDepthLog } from "./liveDepthLog";
import { packReadings } from "./packedReadings";
import { locatePile } from "./pileLocation";
import type { RecorderParts, RecorderState } from "./types";
import { createWriteQueue, UNSAVED_LIMIT, type WriteQueue } from "./writeQueue";

const BACKSTOP_MS = 50;
const BEAT_MS = 333;

export type Opening = {
  record: PileRecord;
  readings: readonly Reading[];
  /** Why a stored pile is being picked up again; null for a new one. */
  reopenedAs: "resumed" | "continued" | null;
};

export type Session = {
  queue: WriteQueue;
  trace: Trace;
  readings(): Reading[];
  depthRows(record: PileRecord): DepthRow[];
  /** Gives whether the input changed anything. */
  apply(input: DriveInput): boolean;
  /** Stops recording once `ending` is stored. If it fails, recording goes on with nothing missed. */
  end(ending: (drive: Drive, now: number) => Promise<void>): Promise<void>;
};

/** Ties one pile to the sensor, the database and the phone for as long as it records. */
export function openSession(
  parts: RecorderParts,
  store: StoreApi<RecorderState>,
  opening: Opening,
): Session {
  const { db, sensor, services } = parts;
  const { clock, phone } = services;
  const { record, reopenedAs } = opening;
  let drive = driveFrom(withPile(record, { status: "recording", endedAt: null }), opening.readings);
  let held: [DriveInput, number][] | null = null;

  // The wall clock is read this once, so setting it in mid-pile moves nothing.
  const openedAt = Math.max(clock.wallMs(), latestTime(record), drive.last?.t ?? -Infinity);
  const offsetMs = openedAt - sensor.now();
  const now = (): number => Math.round(sensor.now() + offsetMs);
  const onPileClock = (signal: Signal): Signal => ({
    ...signal,
    t: Math.round(signal.t + offsetMs),
    arrivedAt: Math.round(signal.arrivedAt + offsetMs),
  });

  const packed = packReadings();
  const trace = emptyTrace();
  function keep(row: Reading): void {
    packed.put(row);
    extendTrace(trace, row.t, row.torqueNm, row.peakTorqueNm);
  }
  opening.readings.forEach(keep);

  const queue = createWriteQueue({
    db,
    now,
    stored: reopenedAs ? record : null,
    onAttempt: () => store.setState({ unsavedCount: queue.unsavedCount() }),
    onFirstCommit: () => void parts.onPilesChanged(),
  });

  function apply(input: DriveInput, at: number = now()): boolean {
    if (held) {
      held.push([input, at]);
      return true;
    }
    const before = drive;
    drive = step(before, input, at, services.newId);
    if (drive === before) return false;

    const row = drive.slot !== before.slot ? (drive.slot?.row ?? null) : null;
    if (row) keep(row);
    if (row || drive.record !== before.record) queue.push(drive.record, row);
    if (input.kind === "leaveOutBreak" && before.breakTurns) rewindow(before.breakTurns.readingSeq);
    store.setState({ drive, unsavedCount: queue.unsavedCount() });
    // Android freezes timers behind a dialog while data keeps coming, so the data drives the writes.
    queue.flushIfDue();
    return true;
  }

  /** Rows stored while the crew was being asked now lie in the window after the break. */
  function rewindow(fromSeq: number): void {
    for (const row of packed.unpack(fromSeq)) {
      const moved = { ...row, windowIndex: drive.record.windows.length - 1 };
      packed.put(moved);
      queue.push(drive.record, moved);
    }
  }

  const { latest, status } = sensor.store.getState();
  if (reopenedAs) drive = { ...logEvent(drive, reopenedAs, now()), resuming: true };
  // The reading in the preview is not stored, but it is the baseline of an immediate START.
  else if (latest && status === "connected") drive = follow(drive, onPileClock(latest));
  queue.push(drive.record, null);
  store.setState({ drive, beatT: now(), stranded: null, locationUnavailable: false });

  sensor.timeFromNow();
  phone.keepAwake(true);
  const stops = [
    () => phone.keepAwake(false),
    sensor.onSignal((signal) => {
      const hasRoom = (queue.unsavedCount() ?? 0) < UNSAVED_LIMIT;
      apply({ kind: "signal", signal: onPileClock(signal), hasRoom });
    }),
    sensor.onDrop(() => apply({ kind: "drop" })),
    sensor.hold(),
    phone.onActiveChange(() => void queue.flush()),
    clock.every(BACKSTOP_MS, queue.flushIfDue),
    clock.every(BEAT_MS, () => store.setState({ beatT: now() })),
  ];
  if (record.pile.latitude === null) {
    stops.push(
      locatePile({
        ...services,
        pileAgeMs: () => now() - openedAt,
        onFix: (fix) => apply({ kind: "fix", fix }),
        onUnavailable: () => store.setState({ locationUnavailable: true }),
      }),
    );
  }
  void queue.flush();

  return {
    queue,
    trace,
    readings: packed.unpack,
    depthRows: liveDepthLog(packed),
    apply,
    async end(ending) {
      const waiting: [DriveInput, number][] = (held = []);
      try {
        await ending(drive, now());
      } catch (error) {
        held = null;
        waiting.forEach(([input, at]) => apply(input, at));
        throw error;
      }
      stops.forEach((stop) => stop());
    },
  };
}
