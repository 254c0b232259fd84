import { sort } from "d3-array";
import { and, eq, gte } from "drizzle-orm";

import type { Database, SqlAccess } from "@/db/database";
import {
  depthMarks,
  jobs,
  pileDigests,
  pileEvents,
  piles,
  readings as readingRows,
  rotationWindows,
} from "@/db/schema";
import { touchJob } from "@/features/jobs/repositories/jobRepository";

import { codeKey, codeSortKey } from "../pileCode";
import { latestTime, withEvent, withMarks, withPile } from "../record";
import type { CompletedPile, ListedPile, Pile, PileRecord } from "../types";
import { allReadings } from "./readingRepository";
import { findRecord, saveCompletedRecord, saveRecord } from "./recordRepository";

/** In the order of their IDs, from stored summaries alone. */
export async function listPiles({ orm }: SqlAccess, jobId: string): Promise<ListedPile[]> {
  const rows = await orm
    .select({ pile: piles, summary: pileDigests.summary })
    .from(piles)
    .leftJoin(pileDigests, eq(pileDigests.pileId, piles.id))
    .where(eq(piles.jobId, jobId));
  return sort(rows as ListedPile[], ({ pile }) => codeSortKey(pile.codeKey));
}

export async function findRecordingPile(db: SqlAccess): Promise<PileRecord | null> {
  const [row] = await db.orm
    .select({ id: piles.id })
    .from(piles)
    .where(eq(piles.status, "recording"));
  return row ? findRecord(db, row.id) : null;
}

export type PileEdit = Pick<Pile, "pileCode" | "depthM" | "groundElevationM" | "notes">;

/** The new depth replaces the last mark's, and the old one stays in the pile's log. */
function withEditedDepth(
  record: PileRecord,
  depthM: number | null,
  readingSeq: number,
  now: number,
): PileRecord {
  const endT = latestTime(record);
  const last = record.marks.at(-1) ?? { t: endT, source: "keypad" as const, rotationCount: null };
  const marks = [...record.marks.slice(0, -1), ...(depthM === null ? [] : [{ ...last, depthM }])];
  return withMarks(
    withEvent(record, { kind: "depthEdited", t: Math.max(now, endT), readingSeq }),
    marks,
  );
}

export async function editPile(
  db: Database,
  before: CompletedPile,
  edit: PileEdit,
  now: number,
): Promise<void> {
  const { depthM, ...rest } = edit;
  const renamed = withPile(before, { ...rest, codeKey: codeKey(edit.pileCode) });
  const readings = depthM === before.pile.depthM ? null : await allReadings(db, before.pile.id);

  await db.transaction(async (tx) => {
    if (readings) {
      await saveCompletedRecord(
        tx,
        before,
        withEditedDepth(renamed, depthM, readings.length, now),
        readings,
      );
    } else {
      await saveRecord(tx, before, renamed);
    }
    await touchJob(tx, before.pile.jobId, now);
  });
}

export async function deletePile(
  db: Database,
  pile: Pick<Pile, "id" | "jobId">,
  now: number,
): Promise<void> {
  await db.transaction(async (tx) => {
    await tx.orm.delete(piles).where(eq(piles.id, pile.id));
    await touchJob(tx, pile.jobId, now);
  });
}

/** Puts a pile that was continued back as it was finished. */
export async function revertPile(db: Database, finished: CompletedPile): Promise<void> {
  const { pile, summary, trace } = finished;
  await db.transaction(async (tx) => {
    await tx.orm
      .delete(readingRows)
      .where(and(eq(readingRows.pileId, pile.id), gte(readingRows.seq, summary.readingCount)));
    for (const table of [rotationWindows, depthMarks, pileEvents, pileDigests]) {
      await tx.orm.delete(table).where(eq(table.pileId, pile.id));
    }
    await saveRecord(
      tx,
      { pile: { ...pile, status: "recording" }, windows: [], marks: [], events: [] },
      finished,
    );
    await tx.orm.insert(pileDigests).values({ pileId: pile.id, summary, trace });
  });
}

/** Pile by pile, so that a recording's writes get their turn in between. */
export async function deleteJobWithPiles(
  { orm }: Database,
  jobId: string,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const doomed = await orm.select({ id: piles.id }).from(piles).where(eq(piles.jobId, jobId));
  for (const [index, { id }] of doomed.entries()) {
    await orm.delete(piles).where(eq(piles.id, id));
    onProgress((index + 1) / doomed.length);
  }
  await orm.delete(jobs).where(eq(jobs.id, jobId));
}
