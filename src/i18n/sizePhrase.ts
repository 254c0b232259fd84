import type { Wording } from "./wording";

/** A file's size, rounded up, since it also tells how much room to make. */
export function sizePhrase({ t, formats }: Wording, bytes: number): string {
  return bytes < 1_000_000
    ? t("common.kilobytes", { size: formats.number(Math.ceil(bytes / 1000)) })
    : t("common.megabytes", { size: formats.number(Math.ceil(bytes / 100_000) / 10, 1) });
}
