import type { SqlConnection } from "@/db/connection";

import type { PendingFile } from "./types";

/** A temporary SQLite file that the app's own connection can attach. */
export type ScratchDatabase = PendingFile & {
  /** Called once. The connection is closed before the file is kept or discarded. */
  open(): Promise<SqlConnection>;
};

/** It may hold anything, so its first bytes are looked at before it is opened. */
export type PrivateCopy = ScratchDatabase & {
  sizeBytes: number;
  firstBytes(count: number): Promise<Uint8Array>;
};

export type PickedFile = {
  /** Null where the app that provides the file does not say. */
  sizeBytes: number | null;
  /** The user's own file is never opened as a database. */
  copy(): Promise<PrivateCopy>;
};

/** One temporary file is in use at a time. */
export type BackupFiles = {
  freeBytes(): Promise<number>;
  startEmpty(): Promise<ScratchDatabase>;
  /** Null on cancel. */
  pick(): Promise<PickedFile | null>;
};
