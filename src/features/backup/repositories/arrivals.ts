import type { Database, SqlAccess } from "@/db/database";
import { jobs } from "@/db/schema";
import { touchJob } from "@/features/jobs/repositories/jobRepository";
import { codeKey } from "@/features/piles/pileCode";
import { withPile } from "@/features/piles/record";
import { allReadings, readingsFrom } from "@/features/piles/repositories/readingRepository";
import {
  findRecord,
  saveCompletedRecord,
  saveRecord,
} from "@/features/piles/repositories/recordRepository";
import type { PileRecord, Reading } from "@/features/piles/types";
import { cutOffRecord } from "@/features/recording/drive/endings";

import { asCopy, type PileVersion } from "../pileVersions";
import { inSteps } from "../steps";
import type { JobPlan, Progress } from "../types";
import { listTables } from "./tables";
import { copyIn } from "./transfer";

export async function findVersion(db: SqlAccess, pileId: string): Promise<PileVersion> {
  const record = await findRecord(db, pileId);
  if (!record) throw new Error("The pile no longer exists.");
  const [last] = await db.query("SELECT max(seq) FROM readings WHERE pile_id = ?", [pileId]);
  const [lastReading = null] = await readingsFrom(db, pileId, Number(last?.[0]), 1);
  return { ...record, lastReading };
}

/** A backup's pile as it arrives. Only one that was recording needs its readings, to be finished. */
export async function asArriving(
  backup: SqlAccess,
  record: PileRecord,
): Promise<{ record: PileRecord; readings: Reading[] | null }> {
  if (record.pile.status === "completed") return { record, readings: null };
  const readings = await allReadings(backup, record.pile.id);
  return { record: cutOffRecord(record, readings), readings };
}

/** A transaction to each pile, so a kill or a full disk leaves only whole ones. Needs the backup attached. */
export async function addArrivals(
  db: Database,
  backup: SqlAccess,
  plans: readonly JobPlan[],
  now: number,
  onProgress: Progress,
): Promise<void> {
  const tables = await listTables(db);
  for (const { here, inBackup } of plans) if (!here) await db.orm.insert(jobs).values(inBackup);

  const steps = plans.flatMap(({ here, arrivals }) =>
    arrivals.map((arrival) => ({ arrival, here })),
  );
  await inSteps(steps, onProgress, async ({ arrival: { id, pileCode, inBackup }, here }) => {
    const { record, readings } = await asArriving(backup, await findVersion(backup, inBackup.id));
    const named = withPile(record, { pileCode, codeKey: codeKey(pileCode) });
    const arriving = id === inBackup.id ? named : asCopy(named, id);
    const bulk = readings ? ["readings"] : ["readings", "pile_digests"];

    await db.transaction(async (tx) => {
      if (readings) await saveCompletedRecord(tx, null, arriving, readings);
      else await saveRecord(tx, null, arriving);
      for (const table of tables.filter(({ name }) => bulk.includes(name))) {
        await copyIn(tx, table, { inBackup: inBackup.id, here: id });
      }
      if (here) await touchJob(tx, here.id, now);
    });
  });
}
