import type { BackupFiles } from "@/services/backupFiles";

import { BackupRefusal } from "./refusal";

/** About 19 million readings, and under the 2 GiB at which a 32-bit file size overflows. */
export const BACKUP_MAX_BYTES = 2_000_000_000;

/** Left free, so that a backup is never the reason why a recording cannot be saved. */
const RESERVE_BYTES = 50_000_000;

export function checkSize(sizeBytes: number, reason: "tooMuchData" | "tooLarge"): void {
  if (sizeBytes > BACKUP_MAX_BYTES) throw new BackupRefusal(reason, BACKUP_MAX_BYTES);
}

export async function checkRoom(files: BackupFiles, neededBytes: number): Promise<void> {
  const missingBytes = neededBytes + RESERVE_BYTES - (await files.freeBytes());
  if (missingBytes > 0) throw new BackupRefusal("noRoom", missingBytes);
}
