import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";

import { oneAtATime } from "@/lib/oneAtATime";

import type { SqlConnection, SqlValue } from "./connection";

/** Without Drizzle's own `transaction`, whose rollback would take a bystander's write with it. */
export type Orm = Omit<SqliteRemoteDatabase, "transaction">;

export type SqlAccess = {
  orm: Orm;
  /** For bulk rows, where building a statement through the ORM costs more than running it. */
  query: SqlConnection["query"];
};

/** The one way to the database. Its statements run one at a time, in the order asked. */
export type Database = SqlAccess & {
  /** Holds the queue from BEGIN to COMMIT, so `work` must use only the access that it is given. */
  transaction<T>(work: (tx: SqlAccess) => Promise<T>): Promise<T>;
  close(): Promise<void>;
};

function accessThrough(query: SqlConnection["query"]): SqlAccess {
  const orm = drizzle(
    async (sql, params: SqlValue[], method) => {
      const rows = await query(sql, params);
      return { rows: method === "get" ? (rows[0] as SqlValue[]) : rows };
    },
    // The driver reads its options only from the third argument; the second is for batches.
    undefined,
    { casing: "snake_case" },
  );
  return { orm, query };
}

export async function atomically<T>(connection: SqlConnection, work: () => Promise<T>): Promise<T> {
  try {
    await connection.exec("BEGIN IMMEDIATE");
    const result = await work();
    await connection.exec("COMMIT");
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and that complaint would hide the cause.
    await connection.exec("ROLLBACK").catch(() => undefined);
    throw error;
  }
}

export function queueStatements(connection: SqlConnection): Database {
  const inTurn = oneAtATime();
  const direct = accessThrough((sql, params) => connection.query(sql, params));
  return {
    ...accessThrough((sql, params) => inTurn(() => connection.query(sql, params))),
    transaction: (work) => inTurn(() => atomically(connection, () => work(direct))),
    close: () => inTurn(() => connection.close()),
  };
}
