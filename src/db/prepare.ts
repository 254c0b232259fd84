import type { SqlConnection } from "./connection";
import { atomically, queueStatements, type Database } from "./database";
import { MIGRATIONS } from "./migrations";

/** "PILE" in ASCII. SQLite keeps it in the file's header, which tells our files from others. */
export const APPLICATION_ID = 0x50494c45;

export class NewerDatabaseError extends Error {
  constructor() {
    super("The database was written by a newer version of Pilewright.");
  }
}

async function upgrade(connection: SqlConnection, migrations: readonly string[]): Promise<void> {
  const version = Number((await connection.query("PRAGMA user_version", []))[0]?.[0]);
  if (version > migrations.length) throw new NewerDatabaseError();
  if (version === migrations.length) return;

  // With foreign keys on, rebuilding a table cascades into its children and empties them.
  // The pragma does nothing inside a transaction, so a migration cannot turn them back on.
  await connection.exec("PRAGMA foreign_keys = OFF");
  await atomically(connection, async () => {
    for (const script of migrations.slice(version)) await connection.exec(script);
    const orphans = await connection.query("PRAGMA foreign_key_check", []);
    if (orphans.length > 0) throw new Error("A migration left rows without their parent.");
    await connection.exec(
      `PRAGMA application_id = ${APPLICATION_ID}; PRAGMA user_version = ${migrations.length}`,
    );
  });
}

/** Brings a connection to today's schema. On any failure it is closed with its data as it was. */
export async function prepareDatabase(
  connection: SqlConnection,
  migrations: readonly string[] = MIGRATIONS,
): Promise<Database> {
  try {
    // FULL, because a commit has to outlast a flat battery as well as a crash.
    await connection.exec(`
      PRAGMA busy_timeout = 2000;
      PRAGMA journal_mode = WAL;
      PRAGMA synchronous = FULL;
      PRAGMA cache_size = -32000;
    `);
    await upgrade(connection, migrations);
    await connection.exec("PRAGMA foreign_keys = ON");
    return queueStatements(connection);
  } catch (error) {
    await connection.close().catch(() => undefined);
    throw error;
  }
}
