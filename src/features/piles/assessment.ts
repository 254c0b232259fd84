import type { Criteria } from "@/features/jobs/types";
import { DEPTH_TOLERANCE_M, TORQUE_TOLERANCE_NM } from "@/lib/units";

import { overFinalLength, type FinalLength } from "./finalLength";
import { castsDoubt } from "./flags";
import type { Flag, Pile, PileSummary } from "./types";

/** A pile that advances less than this share of its pitch per turn is churning the soil. */
const MIN_ADVANCE_SHARE = 0.85;
/** Under half of the last digit shown, so that figures which print alike compare alike. */
const ANGLE_SLACK_DEG = 0.049;
const ADVANCE_SLACK_M = 0.00005;

export type Criterion = "target" | "minDepth" | "rating" | "angle" | "advance";

/** `met` is null when the recorded figure is not determined. */
export type Check = {
  criterion: Criterion;
  required: number;
  recorded: number | null;
  met: boolean | null;
};

export type Assessment = {
  /** "completed" is a pile whose job has no criteria. Acceptance is the engineer's, never ours. */
  verdict: "completed" | "meets" | "review" | "fallsShort";
  checks: Check[];
  shortfalls: Check[];
  /** The checks and flags that call for review. */
  doubts: (Check | Flag)[];
  finalLength: FinalLength;
  ultimateN: number | null;
  allowableN: number | null;
};

export const reachesTorque = (torqueNm: number, targetNm: number): boolean =>
  torqueNm >= targetNm - TORQUE_TOLERANCE_NM;

export const reachesDepth = (depthM: number, minDepthM: number): boolean =>
  depthM >= minDepthM - DEPTH_TOLERANCE_M;

export const isWithinRating = (torqueNm: number, ratingNm: number): boolean =>
  torqueNm <= ratingNm + TORQUE_TOLERANCE_NM;

/** Compares a pile with its job's criteria. It is never stored, so it never goes stale. */
export function assessPile(
  job: Criteria,
  pile: Pick<Pile, "depthM">,
  summary: PileSummary,
): Assessment {
  const finalLength = overFinalLength(summary.depthRows, job.finalLengthM);
  const judgedNm = job.judgedTorque === "final" ? summary.finalTorqueNm : finalLength.averageNm;

  const checks: Check[] = [];
  function check(
    criterion: Criterion,
    required: number | null,
    recorded: number | null,
    meets: (recorded: number, required: number) => boolean,
  ): void {
    if (required === null) return;
    checks.push({
      criterion,
      required,
      recorded,
      met: recorded === null ? null : meets(recorded, required),
    });
  }
  const toleranceDeg = (job.angleToleranceDeg ?? 0) + ANGLE_SLACK_DEG;
  const minAdvanceM = job.helixPitchM === null ? null : job.helixPitchM * MIN_ADVANCE_SHARE;
  check("target", job.targetTorqueNm, judgedNm, reachesTorque);
  check("minDepth", job.minDepthM, pile.depthM, reachesDepth);
  check("rating", job.ratingNm, summary.maxTorqueNm, isWithinRating);
  check(
    "angle",
    job.plannedAngleDeg,
    summary.finalAngleDeg,
    (a, b) => Math.abs(a - b) <= toleranceDeg,
  );
  check("advance", minAdvanceM, finalLength.advancePerTurnM, (a, b) => a >= b - ADVANCE_SLACK_M);

  // A slow advance puts the torque in doubt; it does not by itself fail the pile.
  const shortfalls = checks.filter(
    ({ met, criterion }) => met === false && criterion !== "advance",
  );
  // With no criteria there is nothing to review against, unless the crew itself noted a refusal.
  const doubts = [
    ...checks.filter((entry) => !entry.met && !shortfalls.includes(entry)),
    ...summary.flags.filter((flag) =>
      checks.length > 0 ? castsDoubt(flag) : flag.code === "refusal",
    ),
  ];

  let verdict: Assessment["verdict"] = checks.length > 0 ? "meets" : "completed";
  if (doubts.length > 0) verdict = "review";
  if (shortfalls.length > 0) verdict = "fallsShort";

  const ultimateN =
    job.ktPerM === null || judgedNm === null
      ? null
      : job.ktPerM * Math.min(judgedNm, job.ratingNm ?? Infinity);
  const allowableN = ultimateN === null ? null : ultimateN / job.safetyFactor;
  return { verdict, checks, shortfalls, doubts, finalLength, ultimateN, allowableN };
}
