import type { Database } from "@/db/database";
import { touchJob } from "@/features/jobs/repositories/jobRepository";
import { moveToNextWindow, saveReadings } from "@/features/piles/repositories/readingRepository";
import { saveRecord } from "@/features/piles/repositories/recordRepository";
import type { PileRecord, Reading } from "@/features/piles/types";
import { SLOT_MS } from "@/lib/limits";

/** Two hours of readings. Past it new ones are counted as lost; presses are always kept. */
export const UNSAVED_LIMIT = 72_000;

const RETRY_MS = 1000;
/** Keeps a retry on a disk that is still full cheap, however long the queue has grown. */
const ENTRIES_PER_COMMIT = 2000;

/** The record as it stood after the row, so that any commit leaves a consistent pile. */
type Entry = { row: Reading | null; record: PileRecord };

/** A slot whose row changed while it was being written has two entries, and the later one counts. */
const rowsOf = (entries: readonly Entry[]): Reading[] =>
  entries.flatMap(({ row }) => row ?? []).filter((row, at, rows) => row.seq !== rows[at + 1]?.seq);

export type WriteQueue = {
  push(record: PileRecord, row: Reading | null): void;
  /** Writes now if the batch or retry interval has passed. */
  flushIfDue(): void;
  /** Resolves with whether everything pushed so far is committed. */
  flush(): Promise<boolean>;
  /** Runs `task` with no write in flight. If it succeeds, nothing more is ever written. */
  abandonAfter(task: () => Promise<void>): Promise<void>;
  /** How many readings wait behind a failed write. Null while writes work. */
  unsavedCount(): number | null;
  unsavedRows(): Reading[];
};

type Options = {
  db: Database;
  now(): number;
  /** What the database holds already; null for a new pile. */
  stored: PileRecord | null;
  onAttempt(): void;
  onFirstCommit(): void;
};

/** One pile's writes, in order. An entry leaves the queue only after its COMMIT. */
export function createWriteQueue({
  db,
  now,
  stored,
  onAttempt,
  onFirstCommit,
}: Options): WriteQueue {
  const entries: Entry[] = [];
  let saved = stored;
  let inFlight = 0;
  let draining: Promise<boolean> | null = null;
  let failing = false;
  let paused = false;
  let attemptedAt = -Infinity;

  async function commitBatch(): Promise<void> {
    const isFirst = saved === stored;
    saved = await db.transaction(async (tx) => {
      // Taken only now, so that the batch includes whatever came while it waited its turn.
      const batch = entries.slice(0, ENTRIES_PER_COMMIT);
      inFlight = batch.length;
      const { record } = batch.at(-1)!;
      await saveRecord(tx, saved, record);
      await saveReadings(tx, record.pile.id, rowsOf(batch));
      for (const event of record.events) {
        // Rows that came while the crew was being asked now lie in the window after the break.
        if (event.kind === "turnsLeftOut" && !saved?.events.includes(event))
          await moveToNextWindow(tx, record.pile.id, event.readingSeq);
      }
      if (isFirst) await touchJob(tx, record.pile.jobId, now());
      return record;
    });
    entries.splice(0, inFlight);
    inFlight = 0;
    if (isFirst) onFirstCommit();
  }

  async function drain(): Promise<boolean> {
    try {
      do await commitBatch();
      while (entries.length >= ENTRIES_PER_COMMIT);
      failing = false;
    } catch {
      failing = true;
    }
    inFlight = 0;
    draining = null;
    onAttempt();
    return !failing;
  }

  function attempt(): Promise<boolean> {
    if (!draining) attemptedAt = now();
    return (draining ??= drain());
  }

  return {
    push(record, row) {
      const tail = entries.length > inFlight ? entries.at(-1) : undefined;
      if (tail && (!row || !tail.row || tail.row.seq === row.seq)) {
        tail.record = record;
        tail.row = row ?? tail.row;
      } else {
        entries.push({ record, row });
      }
    },
    flushIfDue() {
      const due = now() - attemptedAt >= (failing ? RETRY_MS : SLOT_MS);
      if (due && !paused && entries.length > 0) void attempt();
    },
    async flush() {
      const newest = entries.at(-1);
      while (newest && entries.includes(newest)) {
        if (paused || !(await attempt())) return false;
      }
      return true;
    },
    async abandonAfter(task) {
      paused = true;
      try {
        await draining;
        await task();
      } catch (error) {
        paused = false;
        throw error;
      }
    },
    unsavedCount() {
      if (!failing) return null;
      const first = entries.find((entry) => entry.row)?.row;
      const last = entries.findLast((entry) => entry.row)?.row;
      return first && last ? last.seq - first.seq + 1 : 0;
    },
    unsavedRows: () => rowsOf(entries),
  };
}
