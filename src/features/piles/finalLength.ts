import { sum } from "d3-array";

import type { Criteria } from "@/features/jobs/types";
import { DEPTH_TOLERANCE_M } from "@/lib/units";

import type { DepthRow } from "./types";

/** Both are null unless measured rows, none longer than the final length, cover all of it. */
export type FinalLength = { averageNm: number | null; advancePerTurnM: number | null };

/** Without a depth log these figures go unmentioned, unless the pile is judged by them. */
export const showsFinalLength = (job: Criteria, rows: readonly DepthRow[]): boolean =>
  rows.length > 0 || job.judgedTorque === "finalLength";

const lengthM = (row: DepthRow): number => row.toM - row.fromM;

export function overFinalLength(rows: readonly DepthRow[], finalLengthM: number): FinalLength {
  const topM = (rows.at(-1)?.toM ?? 0) - finalLengthM;
  const closing = rows.filter((row) => row.toM > topM + DEPTH_TOLERANCE_M);
  const measured = closing.every(
    (row) => row.averageNm !== null && lengthM(row) <= finalLengthM + DEPTH_TOLERANCE_M,
  );
  if (topM < -DEPTH_TOLERANCE_M || !measured) return { averageNm: null, advancePerTurnM: null };

  const shareM = (row: DepthRow): number => row.toM - Math.max(row.fromM, topM);
  const turns = sum(closing, (row) => row.turns);
  return {
    averageNm: sum(closing, (row) => (row.averageNm ?? 0) * shareM(row)) / sum(closing, shareM),
    advancePerTurnM: turns > 0 ? sum(closing, lengthM) / turns : null,
  };
}
