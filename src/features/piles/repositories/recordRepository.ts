import { and, eq, getTableColumns, gte } from "drizzle-orm";

import type { Orm, SqlAccess } from "@/db/database";
import { depthMarks, pileDigests, pileEvents, piles, rotationWindows } from "@/db/schema";
import { emptyTrace, extendTrace } from "@/features/charts/trace";

import { withPile } from "../record";
import { summarisePile } from "../summary";
import type { CompletedPile, DepthMark, PileEvent, PileRecord, Reading } from "../types";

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

/** Rewrites a numbered list from its first entry that was changed, added or removed. */
async function saveList(
  orm: Orm,
  table: typeof depthMarks | typeof pileEvents,
  pileId: string,
  before: readonly (DepthMark | PileEvent)[],
  after: readonly (DepthMark | PileEvent)[],
): Promise<void> {
  const firstChanged = before.findIndex((entry, seq) => entry !== after[seq]);
  const kept = firstChanged < 0 ? before.length : firstChanged;
  if (kept < before.length)
    await orm.delete(table).where(and(eq(table.pileId, pileId), gte(table.seq, kept)));
  const added = after.map((entry, seq) => ({ ...entry, pileId, seq })).slice(kept);
  if (added.length > 0) await orm.insert(table).values(added);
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
  await saveList(orm, depthMarks, pileId, before?.marks ?? [], after.marks);
  await saveList(orm, pileEvents, pileId, before?.events ?? [], after.events);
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
