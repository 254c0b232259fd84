import { bstr as crc32 } from "crc-32";

import type { SqlValue } from "@/db/connection";

import { BackupRefusal } from "../refusal";
import { inSteps } from "../steps";
import type { Progress } from "../types";
import { listPileIds, listTables, quoted, type RawSql, type Table } from "./tables";

/** Text goes as hex, since Android, iOS and browsers do not decode odd characters alike. */
const exactly = (column: string): string =>
  `iif(typeof(${column}) = 'text', hex(${column}), ${column})`;

/** Readings are summed inside SQLite, to a millionth and in integers, which every build adds alike. */
const summed = (column: string): string =>
  `sum(CAST(${column} * 1000000 AS INTEGER) % 2147483647), sum(${column} < 1e300)`;

function selectFrom({ name, columns, pileKey }: Table): string {
  return `SELECT ${columns.map(name === "readings" ? summed : exactly).join()} FROM ${quoted(name)}
    ${pileKey ? `WHERE ${pileKey} = ?` : ""} ORDER BY 1, 2`;
}

/**
 * SQLite's own integrity check passes a changed digit; this does not. It is part of the file
 * format: old backups carry its result, so what it reads, and in which order, must never change.
 */
async function checksumOf(file: RawSql, madeAt: number, onProgress: Progress): Promise<number> {
  let checksum = crc32(String(madeAt));
  async function take(sql: string, params: SqlValue[] = []): Promise<void> {
    checksum = crc32(JSON.stringify(await file.query(sql, params)), checksum);
  }

  await take("PRAGMA user_version");
  await take("SELECT hex(sql) FROM sqlite_schema ORDER BY name");
  const tables = await listTables(file);
  for (const table of tables) if (!table.pileKey) await take(selectFrom(table));
  await inSteps(await listPileIds(file), onProgress, async (pileId) => {
    for (const table of tables) if (table.pileKey) await take(selectFrom(table), [pileId]);
  });
  return checksum;
}

export async function seal(file: RawSql, madeAt: number, onProgress: Progress): Promise<void> {
  await file.query("CREATE TABLE backup_seal (made_at integer, checksum integer)", []);
  const checksum = await checksumOf(file, madeAt, onProgress);
  await file.query("INSERT INTO backup_seal VALUES (?, ?)", [madeAt, checksum]);
}

/** Reads all that the file holds, and gives the time at which it was sealed. */
export async function checkSeal(file: RawSql, onProgress: Progress): Promise<number> {
  const query: RawSql["query"] = (sql, params) =>
    file.query(sql, params).catch(() => Promise.reject(new BackupRefusal("damaged")));
  const [[madeAt, checksum] = []] = await query("SELECT made_at, checksum FROM backup_seal", []);
  if (checksum !== (await checksumOf({ query }, Number(madeAt), onProgress))) {
    throw new BackupRefusal("damaged");
  }
  // The checksum reads a key from its index, and so misses damage to the row's own copy of it.
  const [mismatch] = await query(
    `SELECT 1 FROM (SELECT DISTINCT tbl_name FROM sqlite_schema WHERE type = 'index'),
     pragma_integrity_check(tbl_name) WHERE integrity_check <> 'ok'`,
    [],
  );
  if (mismatch) throw new BackupRefusal("damaged");
  return Number(madeAt);
}
