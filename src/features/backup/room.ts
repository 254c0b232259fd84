import type { BackupFiles } from "@/services/backupFiles";

import { BackupRefusal } from "./refusal";

export const BACKUP_MAX_BYTES = 1_000_000_000;

/** Left free, so that a backup is never the reason why a recording cannot be saved. */
const RESERVE_BYTES = 50_000_000;

export function checkSize(sizeBytes: number, reason: "tooMuchData" | "tooLarge"): void {
  if (sizeBytes > BACKUP_MAX_BYTES) throw new BackupRefusal(reason, BACKUP_MAX_BYTES);
}

export async function checkRoom(files: BackupFiles, neededBytes: number): Promise<void> {
  const missingBytes = neededBytes + RESERVE_BYTES - (await files.freeBytes());
  if (missingBytes > 0) throw new BackupRefusal("noRoom", missingBytes);
}
