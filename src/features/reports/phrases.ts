import { DateTime } from "luxon";

import type { Job } from "@/features/jobs/types";
import { doubtPhrases } from "@/features/piles/phrases";
import type { Pile } from "@/features/piles/types";
import type { Wording } from "@/i18n/wording";

import type { PileSource } from "./source";
import type { AssessedPile } from "./types";

/** Such as "3 of 12 piles: 2 meet the criteria, 1 needs review". */
export function tallyPhrase({ t }: Wording, { piles, jobPileCount }: PileSource): string {
  const scope =
    piles.length === jobPileCount
      ? t("jobs.pileCount", { count: jobPileCount })
      : t("reports.somePiles", { count: piles.length, total: jobPileCount });
  const results = (["meets", "fallsShort", "review"] as const).flatMap((verdict) => {
    const count = piles.filter(({ assessment }) => assessment.verdict === verdict).length;
    return count > 0 ? [t(`reports.${verdict}`, { count })] : [];
  });
  return results.length > 0 ? t("reports.tally", { scope, results: results.join(", ") }) : scope;
}

export function hasOldCalibration({ calibratedOn }: Job, pile: Pile): boolean {
  if (calibratedOn === null) return false;
  const lastDay = DateTime.fromISO(calibratedOn, { zone: pile.timeZone }).plus({ months: 12 });
  return pile.startedAt > lastDay.endOf("day").toMillis();
}

export function reportedDoubts(wording: Wording, job: Job, assessed: AssessedPile): string[] {
  const calibration = hasOldCalibration(job, assessed.pile)
    ? [wording.t("reports.oldCalibration")]
    : [];
  return [...doubtPhrases(wording, job, assessed), ...calibration];
}
