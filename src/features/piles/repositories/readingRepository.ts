import type { SqlValue } from "@/db/connection";
import type { SqlAccess } from "@/db/database";

import type { Reading } from "../types";

const ROWS_PER_INSERT = 200;
/** Short enough that a recording's writes get their turn between the pages of a long read. */
export const ROWS_PER_PAGE = 4000;

const COLUMNS = "seq, t, torque_nm, peak_torque_nm, angle_deg, rpm, rotation_count, window_index";

type Row = [number, number, number, number, number, number, number, number | null];

/** A later message of a slot replaces the slot's row. Readings have no children to lose by it. */
export async function saveReadings(
  tx: SqlAccess,
  pileId: string,
  rows: readonly Reading[],
): Promise<void> {
  for (let from = 0; from < rows.length; from += ROWS_PER_INSERT) {
    const batch = rows.slice(from, from + ROWS_PER_INSERT);
    const slots = batch.map(() => "(?, ?, ?, ?, ?, ?, ?, ?, ?)").join(", ");
    const values = batch.flatMap((row): SqlValue[] => {
      const { seq, t, torqueNm, peakTorqueNm, angleDeg, rpm, rotationCount, windowIndex } = row;
      return [pileId, seq, t, torqueNm, peakTorqueNm, angleDeg, rpm, rotationCount, windowIndex];
    });
    await tx.query(`INSERT OR REPLACE INTO readings (pile_id, ${COLUMNS}) VALUES ${slots}`, values);
  }
}

/** For a window that is cut in two before this reading. */
export async function moveToNextWindow(
  tx: SqlAccess,
  pileId: string,
  fromSeq: number,
): Promise<void> {
  await tx.query(
    `UPDATE readings SET window_index = window_index + 1 WHERE pile_id = ? AND seq >= ?
     AND window_index = (SELECT window_index FROM readings WHERE pile_id = ? AND seq = ?)`,
    [pileId, fromSeq, pileId, fromSeq],
  );
}

export async function readingsFrom(
  db: SqlAccess,
  pileId: string,
  fromSeq: number,
  limit: number,
): Promise<Reading[]> {
  const rows = await db.query(
    `SELECT ${COLUMNS} FROM readings WHERE pile_id = ? AND seq >= ? AND seq < ? ORDER BY seq`,
    [pileId, fromSeq, fromSeq + limit],
  );
  return (rows as Row[]).map((row) => ({
    seq: row[0],
    t: row[1],
    torqueNm: row[2],
    peakTorqueNm: row[3],
    angleDeg: row[4],
    rpm: row[5],
    rotationCount: row[6],
    windowIndex: row[7],
  }));
}

export async function allReadings(db: SqlAccess, pileId: string, fromSeq = 0): Promise<Reading[]> {
  const pages: Reading[][] = [];
  const nextSeq = (): number => fromSeq + pages.length * ROWS_PER_PAGE;
  do pages.push(await readingsFrom(db, pileId, nextSeq(), ROWS_PER_PAGE));
  while (pages.at(-1)?.length === ROWS_PER_PAGE);
  return pages.flat();
}

/** The last reading up to this time, or else the first. It costs the rows that came since. */
export async function seqAt(db: SqlAccess, pileId: string, t: number): Promise<number> {
  const [row] = await db.query(
    "SELECT seq FROM readings WHERE pile_id = ? AND t <= ? ORDER BY seq DESC LIMIT 1",
    [pileId, t],
  );
  return Number(row?.[0] ?? 0);
}

export async function lastReadingTime(db: SqlAccess, pileId: string): Promise<number | null> {
  const [row] = await db.query(
    "SELECT t FROM readings WHERE pile_id = ? ORDER BY seq DESC LIMIT 1",
    [pileId],
  );
  return row ? Number(row[0]) : null;
}
