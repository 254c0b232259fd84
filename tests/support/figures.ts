import { blankJob } from "@/features/jobs/blankJob";
import type { Criteria } from "@/features/jobs/types";
import { assessPile } from "@/features/piles/assessment";
import type { CompletedPile } from "@/features/piles/types";

// The factors are written out, so that a wrong one in the app cannot cancel itself.
export const ft = (feet: number) => feet / 3.28084;
export const ftlbf = (torque: number) => torque / 0.737562;
export const inFt = (metres: number) => Math.round(metres * 328.084) / 100;
export const inFtlbf = (nm: number | null) => (nm === null ? null : Math.round(nm * 0.737562));

export const flagsOf = ({ summary }: CompletedPile) => summary.flags.map((flag) => flag.code);

/** The depth log as [from ft, to ft, average ft·lbf]. */
export const logOf = ({ summary }: CompletedPile) =>
  summary.depthRows.map((row) => [inFt(row.fromM), inFt(row.toM), inFtlbf(row.averageNm)]);

export const assess = ({ pile, summary }: CompletedPile, criteria: Partial<Criteria> = {}) =>
  assessPile({ ...blankJob("ft"), ...criteria }, pile, summary);
