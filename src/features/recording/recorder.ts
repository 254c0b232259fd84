import { createStore, type StoreApi } from "zustand/vanilla";

import type { TraceColumn } from "@/features/charts/trace";
import { touchJob } from "@/features/jobs/repositories/jobRepository";
import { withEvent } from "@/features/piles/record";
import {
  deletePile,
  findRecordingPile,
  revertPile,
} from "@/features/piles/repositories/pileRepository";
import { allReadings, lastReadingTime } from "@/features/piles/repositories/readingRepository";
import {
  findCompletedPile,
  saveCompletedRecord,
} from "@/features/piles/repositories/recordRepository";
import type { CompletedPile, PileRecord, Reading } from "@/features/piles/types";
import { oneAtATime } from "@/lib/oneAtATime";

import { blankRecord, type Drive, type NewPile } from "./drive/drive";
import { cutOffRecord, finishedRecord } from "./drive/endings";
import type { Press } from "./drive/step";
import { NO_DEPTH_LOG } from "./liveDepthLog";
import { openSession, type Opening, type Session } from "./session";
import type { RecorderParts, RecorderState } from "./types";

export type Recorder = {
  store: StoreApi<RecorderState>;
  /** Starts storing at once, even while writes fail. The caller has checked that the ID is free. */
  begin(pile: NewPile, isLate?: boolean): void;
  /** Gives whether the press took effect. */
  press(press: Press): boolean;
  /** Writes all that waits, and gives whether it is saved. */
  flush(): Promise<boolean>;
  /** Rejects while anything is unsaved, and the pile then keeps recording. */
  finish(): Promise<void>;
  /** Deletes the pile. One that was just continued goes back to how it was finished. */
  discard(): Promise<void>;
  /** Looks for a pile that a crash left recording. */
  findStranded(): Promise<void>;
  resumeStranded(): Promise<void>;
  finishStranded(): Promise<void>;
  /** Reopens a pile that was finished too soon. */
  continuePile(pileId: string): Promise<void>;
  traceColumns(): readonly TraceColumn[];
};

/** Made once, outside React, so that a recording outlives its screen and any render error. */
export function createRecorder(parts: RecorderParts): Recorder {
  const { db, services } = parts;
  const { clock } = services;
  const store = createStore<RecorderState>(() => ({
    drive: null,
    beatT: 0,
    depthLog: NO_DEPTH_LOG,
    unsavedCount: null,
    locationUnavailable: false,
    stranded: null,
    continuedFrom: null,
  }));
  let session: Session | null = null;
  // A second tap waits for the first, and then finds nothing left to do.
  const inTurn = oneAtATime();

  function open(opening: Opening, continuedFrom: CompletedPile | null = null): void {
    const stranded = store.getState().stranded?.record;
    if (session || (stranded && stranded !== opening.record)) {
      throw new Error("Another pile is recording.");
    }
    store.setState({ continuedFrom });
    session = openSession(parts, store, opening);
  }

  async function complete(
    before: PileRecord,
    after: PileRecord,
    readings: Reading[],
  ): Promise<void> {
    await db.transaction(async (tx) => {
      await saveCompletedRecord(tx, before, after, readings);
      await touchJob(tx, after.pile.jobId, clock.wallMs());
    });
  }

  async function release(): Promise<void> {
    session = null;
    // The lists are fresh before the screens let go of the pile, so no row shows it still recording.
    await parts.onPilesChanged();
    if (!session) store.setState({ drive: null, stranded: null, unsavedCount: null });
  }

  function end(
    ending: (closing: Session, drive: Drive, now: number) => Promise<void>,
  ): Promise<void> {
    const closing = session;
    return inTurn(async () => {
      if (!closing || closing !== session) return;
      await closing.end((drive, now) => ending(closing, drive, now));
      await release();
    });
  }

  function settleStranded(
    choice: (record: PileRecord, readings: Reading[]) => Promise<void> | void,
  ): Promise<void> {
    return inTurn(async () => {
      const record = store.getState().stranded?.record;
      if (record) await choice(record, await allReadings(db, record.pile.id));
    });
  }

  return {
    store,
    begin(pile, isLate) {
      const identity = {
        id: services.newId(),
        startedAt: Math.round(clock.wallMs()),
        timeZone: clock.timeZone(),
      };
      const blank = blankRecord({ ...pile, ...identity });
      const record = isLate
        ? withEvent(blank, { kind: "begunLate", t: identity.startedAt, readingSeq: 0 })
        : blank;
      open({ record, readings: [], reopenedAs: null });
    },
    press(press) {
      const taken = session?.apply(press) ?? false;
      const cue = press.kind === "start" || press.kind === "stop" ? press.kind : "tick";
      services.cues.vibrate(taken ? cue : "refused");
      void session?.queue.flush();
      return taken;
    },
    flush: async () => session?.queue.flush() ?? true,
    finish: () =>
      end(async ({ queue }, drive, now) => {
        if (!(await queue.flush())) throw new Error("Some readings are not saved yet.");
        const readings = await allReadings(db, drive.record.pile.id);
        await complete(drive.record, finishedRecord(drive, now), readings);
      }),
    discard: () =>
      end(({ queue }, { record }) => {
        const { continuedFrom } = store.getState();
        return queue.abandonAfter(() =>
          continuedFrom
            ? revertPile(db, continuedFrom)
            : deletePile(db, record.pile, clock.wallMs()),
        );
      }),
    async findStranded() {
      const record = session ? null : await findRecordingPile(db);
      if (!record) return;
      store.setState({
        stranded: { record, lastReadingT: await lastReadingTime(db, record.pile.id) },
      });
    },
    resumeStranded: () =>
      settleStranded((record, readings) => open({ record, readings, reopenedAs: "resumed" })),
    finishStranded: () =>
      settleStranded(async (record, readings) => {
        await complete(record, cutOffRecord(record, readings), readings);
        await release();
      }),
    async continuePile(pileId) {
      const finished = await findCompletedPile(db, pileId);
      if (!finished || session) throw new Error("The pile cannot be continued now.");
      const readings = await allReadings(db, pileId);
      open({ record: finished, readings, reopenedAs: "continued" }, finished);
    },
    traceColumns: () => session?.trace.columns ?? [],
  };
}
