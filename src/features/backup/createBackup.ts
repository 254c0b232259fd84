import { DateTime } from "luxon";

import type { Database } from "@/db/database";
import { prepareDatabase } from "@/db/prepare";
import type { SavedFile, Services } from "@/services/types";

import { seal } from "./repositories/seal";
import { listPileIds, listTables, usedBytes } from "./repositories/tables";
import { copyOut, whileAttached } from "./repositories/transfer";
import { checkRoom, checkSize } from "./room";
import { inSteps, stretchOf } from "./steps";
import type { Progress } from "./types";

const COPYING_SHARE = 0.7;

/** A transaction to each pile, so one that is recording is caught between two of its commits. */
async function copyEverything(db: Database, onProgress: Progress): Promise<void> {
  const tables = await listTables(db);
  const pileIds = await db.transaction(async (tx) => {
    for (const table of tables) if (!table.pileKey) await copyOut(tx, table);
    return listPileIds(tx);
  });
  await inSteps(pileIds, onProgress, (pileId) =>
    db.transaction(async (tx) => {
      // The tables come in the order of their names, so some come before their pile.
      await tx.query("PRAGMA defer_foreign_keys = ON", []);
      for (const table of tables) if (table.pileKey) await copyOut(tx, table, pileId);
    }),
  );
}

/** One file with all of this phone's data. A backup that fails or is stopped leaves none. */
export async function createBackup(
  db: Database,
  { backupFiles, clock }: Pick<Services, "backupFiles" | "clock">,
  onProgress: Progress,
): Promise<SavedFile> {
  const expectedBytes = await usedBytes(db);
  checkSize(expectedBytes, "tooMuchData");
  await checkRoom(backupFiles, expectedBytes);

  const madeAt = Math.round(clock.wallMs());
  const scratch = await backupFiles.startEmpty();
  try {
    const backup = await prepareDatabase(await scratch.open());
    try {
      const whileCopying = stretchOf(onProgress, 0, COPYING_SHARE);
      await whileAttached(db, backup, () => copyEverything(db, whileCopying));
      await seal(backup, madeAt, stretchOf(onProgress, COPYING_SHARE, 1));
      // Folds the write-ahead log in, so that the one file is the whole backup.
      await backup.query("PRAGMA journal_mode = DELETE", []);
      // No file is handed over that a restore would refuse.
      checkSize(await usedBytes(backup), "tooMuchData");
    } finally {
      await backup.close();
    }
    const moment = DateTime.fromMillis(madeAt, { zone: clock.timeZone(), locale: "en" });
    return await scratch.keepAs(
      `Pilewright_${moment.toFormat("yyyyMMdd_HHmm")}.pilewright`,
      "backup",
    );
  } catch (error) {
    await scratch.discard();
    throw error;
  }
}
