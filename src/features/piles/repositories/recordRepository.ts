import { and, eq, getTableColumns, gte } from "drizzle-orm";

import type { SqlAccess } from "@/db/database";
import { depthMarks, pileDigests, pileEvents, piles, rotationWindows } from "@/db/schema";
import { emptyTrace, extendTrace } from "@/features/charts/trace";

import { withPile } from "../record";
import { summarisePile } from "../summary";
import type { CompletedPile, PileRecord, Reading } from "../types";

const { pileId: _windowPile, ...windowColumns } = getTableColumns(rotationWindows);
const { pileId: _markPile, seq: markSeq, ...markColumns } = getTableColumns(depthMarks);
const { pileId: _eventPile, seq: eventSeq, ...eventColumns } = getTableColumns(pileEvents);

export async function findRecord({ orm }: SqlAccess, pileId: string): Promise<PileRecord | null> {
  const [[pile], windows, marks, events] = await Promise.all([
    orm.select().from(piles).where(eq(piles.id, pileId)),
    orm
      .select(windowColumns)
      .from(rotationWindows)
      .where(eq(rotationWindows.pileId, pileId))
      .orderBy(rotationWindows.index),
    orm.select(markColumns).from(depthMarks).where(eq(depthMarks.pileId, pileId)).orderBy(markSeq),
    orm
      .select(eventColumns)
      .from(pileEvents)
      .where(eq(pileEvents.pileId, pileId))
      .orderBy(eventSeq),
  ]);
  return pile ? { pile, windows, marks, events } : null;
}

/** All that a screen or report shows of a pile, without touching its readings. */
export async function findCompletedPile(
  db: SqlAccess,
  pileId: string,
): Promise<CompletedPile | null> {
  const [record, [digest]] = await Promise.all([
    findRecord(db, pileId),
    db.orm.select().from(pileDigests).where(eq(pileDigests.pileId, pileId)),
  ]);
  if (!record || !digest) return null;
  return { ...record, summary: digest.summary, trace: digest.trace } as CompletedPile;
}

/** Writes what differs between two states of a record. A part that is the same object is skipped. */
export async function saveRecord(
  { orm }: SqlAccess,
  before: PileRecord | null,
  after: PileRecord,
): Promise<void> {
  const { id: pileId, ...pile } = after.pile;
  if (!before) await orm.insert(piles).values(after.pile);
  else if (after.pile !== before.pile)
    await orm.update(piles).set(pile).where(eq(piles.id, pileId));

  if (before?.pile.status === "completed" && pile.status === "recording") {
    await orm.delete(pileDigests).where(eq(pileDigests.pileId, pileId));
  }
  for (const window of after.windows) {
    if (window === before?.windows[window.index]) continue;
    await orm
      .insert(rotationWindows)
      .values({ ...window, pileId })
      .onConflictDoUpdate({ target: [rotationWindows.pileId, rotationWindows.index], set: window });
  }
  if (after.marks !== before?.marks) {
    const firstChanged = after.marks.findIndex((mark, seq) => mark !== before?.marks[seq]);
    const kept = firstChanged < 0 ? after.marks.length : firstChanged;
    await orm.delete(depthMarks).where(and(eq(depthMarks.pileId, pileId), gte(markSeq, kept)));
    const marks = after.marks.map((mark, seq) => ({ ...mark, pileId, seq })).slice(kept);
    if (marks.length > 0) await orm.insert(depthMarks).values(marks);
  }
  const events = after.events
    .map((event, seq) => ({ ...event, pileId, seq }))
    .slice(before?.events.length);
  if (events.length > 0) await orm.insert(pileEvents).values(events);
}

/** Saves a completed record with the summary and chart that its readings give. */
export async function saveCompletedRecord(
  tx: SqlAccess,
  before: PileRecord | null,
  after: PileRecord,
  readings: readonly Reading[],
): Promise<void> {
  const summary = summarisePile(after, readings);
  const trace = emptyTrace();
  for (const { t, torqueNm, peakTorqueNm } of readings)
    extendTrace(trace, t, torqueNm, peakTorqueNm);

  const { totalRotations, maxTorqueNm, finalTorqueNm } = summary;
  await saveRecord(tx, before, withPile(after, { totalRotations, maxTorqueNm, finalTorqueNm }));
  const digest = { summary, trace: trace.columns };
  await tx.orm
    .insert(pileDigests)
    .values({ ...digest, pileId: after.pile.id })
    .onConflictDoUpdate({ target: pileDigests.pileId, set: digest });
}
