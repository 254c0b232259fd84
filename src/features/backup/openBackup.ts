import type { Database } from "@/db/database";
import { prepareDatabase } from "@/db/prepare";
import type { SettingsStore } from "@/features/settings/settingsStore";
import type { PickedFile, PrivateCopy } from "@/services/backupFiles";
import type { Services } from "@/services/types";

import { faultInHeader, HEADER_BYTES } from "./fileHeader";
import { planRestore } from "./planRestore";
import { BackupRefusal } from "./refusal";
import { addArrivals } from "./repositories/arrivals";
import { checkSeal } from "./repositories/seal";
import { whileAttached } from "./repositories/transfer";
import { checkRoom, checkSize } from "./room";
import { stretchOf } from "./steps";
import type { Progress, RestorePlan } from "./types";

const CHECKING_SHARE = 0.8;

export type OpenedBackup = {
  plan: RestorePlan;
  /** Carries the plan out, once. After a failure, opening the file again plans what is left. */
  restore(settings: Pick<SettingsStore, "change">, onProgress: Progress): Promise<void>;
  /** Deletes the private copy. */
  close(): Promise<void>;
};

async function checkAndMigrate(
  copy: PrivateCopy,
  onProgress: Progress,
): Promise<{ backup: Database; madeAt: number }> {
  const fault = faultInHeader(await copy.firstBytes(HEADER_BYTES), copy.sizeBytes);
  if (fault) throw new BackupRefusal(fault);
  checkSize(copy.sizeBytes, "tooLarge");

  const connection = await copy.open().catch(() => Promise.reject(new BackupRefusal("damaged")));
  const madeAt = await checkSeal(connection, onProgress).catch(async (error: unknown) => {
    await connection.close();
    throw error;
  });
  return { backup: await prepareDatabase(connection), madeAt };
}

/** Checks a private copy of the file and says what it would add. Nothing on this phone changes yet. */
export async function openBackup(
  db: Database,
  { backupFiles, clock }: Pick<Services, "backupFiles" | "clock">,
  picked: PickedFile,
  onProgress: Progress,
): Promise<OpenedBackup> {
  checkSize(picked.sizeBytes ?? 0, "tooLarge");
  // Once for the private copy, and at most once more for what it adds.
  await checkRoom(backupFiles, 2 * (picked.sizeBytes ?? 0));

  const copy = await picked.copy().catch(() => Promise.reject(new BackupRefusal("unreadable")));
  let opened: Database | undefined;
  async function close(): Promise<void> {
    await opened?.close();
    await copy.discard();
  }

  try {
    const { backup, madeAt } = await checkAndMigrate(
      copy,
      stretchOf(onProgress, 0, CHECKING_SHARE),
    );
    opened = backup;
    const plan = await planRestore(db, backup, stretchOf(onProgress, CHECKING_SHARE, 1));
    return {
      plan: { ...plan, madeAt },
      async restore(settings, whileAdding) {
        const now = clock.wallMs();
        await whileAttached(db, backup, () => addArrivals(db, backup, plan.jobs, now, whileAdding));
        if (Object.keys(plan.settings).length > 0) await settings.change(plan.settings);
      },
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
}
