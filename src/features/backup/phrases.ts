import type { Wording } from "@/i18n/wording";

import { BackupRefusal } from "./refusal";

/** Rounded up, since it also tells how much room to make. */
export function sizeInWords(bytes: number, { t, formats }: Wording): string {
  const steps = bytes < 10_000_000 ? 10 : 1;
  const megabytes = Math.ceil((bytes * steps) / 1_000_000) / steps;
  return t("backup.megabytes", { size: formats.number(megabytes, 1) });
}

/** Why the work failed, and what to do. */
export function faultInWords(error: Error, wording: Wording): string {
  if (!(error instanceof BackupRefusal)) return wording.t("common.storageHint");
  return wording.t(`backup.${error.reason}`, { size: sizeInWords(error.bytes, wording) });
}
