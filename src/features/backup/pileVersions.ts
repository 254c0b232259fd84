import { str as crc32 } from "crc-32";
import { sort } from "d3-array";

import type { PileRecord, Reading } from "@/features/piles/types";

/** A pile as one phone has it. Readings are only ever appended, so the last stands for them all. */
export type PileVersion = PileRecord & { lastReading: Reading | null };

/** A copy's UUID is its original's with this many leading digits replaced. */
const STAMP_LENGTH = 8;

/** A pile keeps its record under another id or name, and the totals follow from the rest. */
const NOT_COMPARED = new Set([
  "id",
  "pileCode",
  "codeKey",
  "totalRotations",
  "maxTorqueNm",
  "finalTorqueNm",
]);

/** Equal for a pile and every copy of it, on every phone. */
export const originOf = (pileId: string): string => pileId.slice(STAMP_LENGTH);

/** Equal for two versions that hold the same record. */
export function contentOf(version: PileVersion): string {
  return JSON.stringify(version, (_key, value: unknown) => {
    if (typeof value !== "object" || value === null || Array.isArray(value)) return value;
    const compared = Object.entries(value).filter(([key]) => !NOT_COMPARED.has(key));
    return sort(compared, ([key]) => key);
  });
}

/** It follows from the record, so a later restore knows the copy however it was edited since. */
export function copyIdOf(version: PileVersion): string {
  const stamp = (crc32(contentOf(version)) >>> 0).toString(16).padStart(STAMP_LENGTH, "0");
  return stamp + originOf(version.pile.id);
}

/** The windows' ids are unique across piles, so they take the copy's stamp too. */
export function asCopy(record: PileRecord, copyId: string): PileRecord {
  const stamp = copyId.slice(0, STAMP_LENGTH);
  return {
    ...record,
    pile: { ...record.pile, id: copyId },
    windows: record.windows.map((window) => ({ ...window, id: stamp + originOf(window.id) })),
  };
}

const isCutOff = ({ events }: PileRecord): boolean => events.at(-1)?.kind === "interrupted";

/** Whether `early` was cut off at a moment that `whole` outlasts, with nothing typed on it since. */
export function isOutlastedBy(early: PileRecord, whole: PileRecord): boolean {
  const leadMs = (whole.pile.endedAt ?? Infinity) - (early.pile.endedAt ?? Infinity);
  return (
    isCutOff(early) &&
    (isCutOff(whole) ? leadMs > 0 : leadMs >= 0) &&
    [null, whole.pile.notes].includes(early.pile.notes) &&
    [null, whole.pile.groundElevationM].includes(early.pile.groundElevationM)
  );
}
