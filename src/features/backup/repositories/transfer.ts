import { quoted, type RawSql, type Table } from "./tables";

/** Lets `db` see another file as `backup`, so that rows move between them inside SQLite. */
export async function whileAttached(
  db: RawSql,
  other: RawSql,
  work: () => Promise<void>,
): Promise<void> {
  const [path = []] = await other.query("SELECT file FROM pragma_database_list WHERE seq = 0", []);
  await db.query("ATTACH ? AS backup", path);
  try {
    // A temporary file need not outlast a power cut, and waiting for it would hold the queue.
    await db.query("PRAGMA backup.synchronous = OFF", []);
    await work();
  } finally {
    await db.query("DETACH backup", []);
  }
}

/** Copies one pile's rows into the backup or, with no pile, a whole table. */
export async function copyOut(tx: RawSql, table: Table, pileId?: string): Promise<void> {
  const [name, columns] = [quoted(table.name), table.columns.join()];
  await tx.query(
    `INSERT INTO backup.${name} (${columns}) SELECT ${columns} FROM main.${name}
     ${pileId ? `WHERE ${table.pileKey} = ?` : ""}`,
    pileId ? [pileId] : [],
  );
}

/** Copies one pile's rows out of the backup, under the id that the pile has on this phone. */
export async function copyIn(
  tx: RawSql,
  table: Table,
  ids: { inBackup: string; here: string },
): Promise<void> {
  const name = quoted(table.name);
  const others = table.columns.filter((column) => column !== table.pileKey).join();
  await tx.query(
    `INSERT INTO main.${name} (${table.pileKey}, ${others})
     SELECT ?, ${others} FROM backup.${name} WHERE ${table.pileKey} = ?`,
    [ids.here, ids.inBackup],
  );
}
