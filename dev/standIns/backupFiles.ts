import { getDocumentAsync } from "expo-document-picker";
import {
  backupDatabaseAsync,
  deleteDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from "expo-sqlite";

import type { BackupFiles, PrivateCopy, ScratchDatabase } from "@/services/backupFiles";
import { openSqliteFile } from "@/services/native/sqlite";

import { pendingFileOf } from "./files";

/** Always the same: the browser's SQLite has room for six files, and a reload can strand two. */
const NAME = "scratch.db";

let freeBytes = Infinity;

async function discard(): Promise<void> {
  await deleteDatabaseAsync(NAME);
  await deleteDatabaseAsync(`${NAME}-journal`);
}

async function withScratch<T>(work: (file: SQLiteDatabase) => Promise<T>): Promise<T> {
  const file = await openDatabaseAsync(NAME, { useNewConnection: true });
  return work(file).finally(() => file.closeAsync());
}

// The browser's SQLite hides its files, so their bytes go in and out through memory.
async function startEmpty(): Promise<ScratchDatabase> {
  await discard();
  return {
    open: () => openSqliteFile(NAME),
    discard,
    async keepAs(name, kind) {
      const bytes = await withScratch((file) => file.serializeAsync());
      await discard();
      return pendingFileOf([new Blob([bytes as Uint8Array<ArrayBuffer>])]).keepAs(name, kind);
    },
  };
}

async function copyOf(file: File): Promise<PrivateCopy> {
  const scratch = await startEmpty();
  return {
    ...scratch,
    sizeBytes: file.size,
    firstBytes: async (count) => new Uint8Array(await file.slice(0, count).arrayBuffer()),
    async open() {
      const bytes = new Uint8Array(await file.arrayBuffer());
      const sourceDatabase = await deserializeDatabaseAsync(bytes);
      await withScratch((destDatabase) =>
        backupDatabaseAsync({ sourceDatabase, destDatabase }),
      ).finally(() => sourceDatabase.closeAsync());
      return scratch.open();
    },
  };
}

export const backupFiles: BackupFiles = {
  freeBytes: async () => freeBytes,
  startEmpty,
  async pick() {
    const file = (await getDocumentAsync()).assets?.[0]?.file;
    return file ? { sizeBytes: file.size, copy: () => copyOf(file) } : null;
  },
};

export const backupFileControls = {
  /** The free storage that the phone reports. */
  setFreeBytes(bytes: number): void {
    freeBytes = bytes;
  },
};
