import type { StoreApi } from "zustand/vanilla";

import { emptyTrace, extendTrace, type Trace } from "@/features/charts/trace";
import { latestTime, withPile } from "@/features/piles/record";
import { allReadings, seqAt } from "@/features/piles/repositories/readingRepository";
import type { PileRecord, Reading } from "@/features/piles/types";
import type { Signal } from "@/features/sensor/types";

import { driveFrom, logEvent, type Drive } from "./drive/drive";
import { follow } from "./drive/signals";
import { step, type DriveInput } from "./drive/step";
import { logDepthLive, NO_DEPTH_LOG } from "./liveDepthLog";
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

  const trace = emptyTrace();
  const plot = (row: Reading): void => extendTrace(trace, row.t, row.torqueNm, row.peakTorqueNm);
  opening.readings.forEach(plot);

  const queue = createWriteQueue({
    db,
    now,
    stored: reopenedAs ? record : null,
    onAttempt: () => store.setState({ unsavedCount: queue.unsavedCount() }),
    onFirstCommit: () => void parts.onPilesChanged(),
  });

  const depthLogger = logDepthLive({
    async readingsSince(t) {
      await queue.flush();
      // Taken before the read, so that a row which is committed meanwhile is in one of the two.
      const unsaved = queue.unsavedRows();
      const stored = await allReadings(db, record.pile.id, await seqAt(db, record.pile.id, t));
      return [...stored.filter(({ seq }) => seq < (unsaved[0]?.seq ?? Infinity)), ...unsaved];
    },
    onLog: (depthLog) => store.setState({ depthLog }),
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
    if (row) plot(row);
    if (row || drive.record !== before.record) queue.push(drive.record, row);
    if (input.kind !== "signal") depthLogger.follow(drive);
    store.setState({ drive, unsavedCount: queue.unsavedCount() });
    // Android freezes timers behind a dialog while data keeps coming, so the data drives the writes.
    queue.flushIfDue();
    return true;
  }

  const { latest, status } = sensor.store.getState();
  if (reopenedAs) drive = { ...logEvent(drive, reopenedAs, now()), resuming: true };
  // The reading in the preview is not stored, but it is the baseline of an immediate START.
  else if (latest && status === "connected") drive = follow(drive, onPileClock(latest));
  queue.push(drive.record, null);
  store.setState({
    drive,
    beatT: now(),
    depthLog: NO_DEPTH_LOG,
    stranded: null,
    locationUnavailable: false,
  });
  depthLogger.follow(drive);

  sensor.timeFromNow();
  phone.keepAwake(true);
  const stops = [
    () => phone.keepAwake(false),
    depthLogger.stop,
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
