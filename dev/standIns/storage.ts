import type { SqlConnection, SqlValue } from "@/db/connection";
import { openDatabase as openRealDatabase } from "@/services/native/sqlite";

import { flags } from "../flags";
import { claimDatabaseForThisTab } from "./tabClaim";

const WRITES = /\b(insert|update|delete|create|alter|drop)\b/i;
/** The last statement of the app's start-up, after its migrations. */
const PREPARED = "PRAGMA foreign_keys = ON";
const LAUNCH_PATIENCE_MS = 15_000;

let failingOpen = flags.failOpen;
let failingWrites = false;
let open: SqlConnection | undefined;
let prepared: SqlConnection | undefined;
let lastTurn = Promise.resolve();

/** The app's transactions and the rig's queries take turns. Resolves to the call that ends one. */
function takeTurn(): Promise<() => void> {
  return new Promise((begin) => {
    lastTurn = lastTurn.then(() => new Promise<void>((end) => begin(end)));
  });
}

function checkRoomFor(sql: string): void {
  if (failingWrites && WRITES.test(sql)) throw new Error("database or disk is full");
}

function withFaults(file: SqlConnection): SqlConnection {
  let endTransaction: (() => void) | undefined;
  let closed: Promise<void> | undefined;
  return {
    async query(sql, params) {
      checkRoomFor(sql);
      return file.query(sql, params);
    },
    async exec(script) {
      checkRoomFor(script);
      if (script.startsWith("BEGIN")) endTransaction = await takeTurn();
      if (script === "ROLLBACK") return file.exec(script).finally(endTransaction);
      await file.exec(script);
      if (script === "COMMIT") endTransaction?.();
      if (script === PREPARED) prepared = file;
    },
    close() {
      if (prepared === file) prepared = undefined;
      return (closed ??= file.close().finally(endTransaction));
    },
  };
}

/** The real expo-sqlite, on a disk that can be made to fail. */
export async function openDatabase(): Promise<SqlConnection> {
  if (failingOpen) throw new Error("unable to open database file");
  await claimDatabaseForThisTab();
  // In a browser SQLite has no file locks, so a connection left by an earlier mount has to go.
  await open?.close();
  open = withFaults(await openRealDatabase());
  return open;
}

async function whenPrepared(): Promise<SqlConnection> {
  const patience = AbortSignal.timeout(LAUNCH_PATIENCE_MS);
  while (!prepared) {
    if (patience.aborted) throw new Error("The app has not opened its database.");
    await new Promise((resolve) => setTimeout(resolve, 20));
  }
  return prepared;
}

export const storageControls = {
  /** As on a full disk, reads keep working. */
  failWrites(failing: boolean): void {
    failingWrites = failing;
  },
  isFailingWrites: (): boolean => failingWrites,
  failOpen(failing: boolean): void {
    failingOpen = failing;
  },
  /** Rows as arrays, in column order. It waits for the launch, and sees only committed rows. */
  async query(sql: string, params: SqlValue[] = []): Promise<SqlValue[][]> {
    const file = await whenPrepared();
    const endTurn = await takeTurn();
    return file.query(sql, params).finally(endTurn);
  },
};
