import initSqlJs from "sql.js";

import type { SqlConnection, SqlValue } from "@/db/connection";
import { prepareDatabase } from "@/db/prepare";

const engine = initSqlJs();

/** Real SQLite in memory, with a switch that fails commits as a full disk does. */
export async function openSqlite(bytes?: Uint8Array) {
  const file = new (await engine).Database(bytes);
  const disk = { full: false };
  const connection: SqlConnection = {
    async query(sql, params) {
      return (file.exec(sql, params)[0]?.values ?? []) as SqlValue[][];
    },
    async exec(script) {
      if (disk.full && script === "COMMIT") throw new Error("database or disk is full");
      file.exec(script);
    },
    // The file outlives a connection, as it does on a phone.
    async close() {},
  };
  return { connection, disk, file };
}

export async function freshDatabase(bytes?: Uint8Array) {
  const sqlite = await openSqlite(bytes);
  return { ...sqlite, db: await prepareDatabase(sqlite.connection) };
}
