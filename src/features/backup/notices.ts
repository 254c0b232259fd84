import { isJobNumber, JOB_NUMBERS } from "@/features/jobs/jobRules";
import type { JobDetails } from "@/features/jobs/types";
import type { Wording } from "@/i18n/wording";

import type { Arrival, JobPlan } from "./types";

const CRITERIA_LABELS = {
  targetTorqueNm: "criteria.target",
  minDepthM: "criteria.minDepth",
  ratingNm: "criteria.rating",
  plannedAngleDeg: "criteria.angle",
  angleToleranceDeg: "criteria.tolerance",
  helixPitchM: "criteria.pitch",
  ktPerM: "criteria.kt",
  safetyFactor: "criteria.safetyFactor",
  judgedTorque: "criteria.judged",
  finalLengthM: "criteria.finalLength",
} as const;

function labelOf(key: keyof JobDetails, { t }: Wording): string {
  return t(isJobNumber(key) || key === "judgedTorque" ? CRITERIA_LABELS[key] : `jobs.${key}`);
}

function valueOf(job: JobDetails | null, key: keyof JobDetails, { t, formats }: Wording): string {
  const value = job?.[key] ?? null;
  if (value === null) return t("common.notSet");
  if (key === "judgedTorque") {
    return t(value === "final" ? "piles.finalTorque" : "criteria.finalLengthAverage");
  }
  return isJobNumber(key) ? formats.withUnit(JOB_NUMBERS[key][0], Number(value)) : String(value);
}

type Notice = {
  kind: "clash" | "differs" | "wasRecording" | "detailsDiffer" | "renamed";
  lines: string[];
};

/** All about a job that does not arrive just as the backup has it. */
export function noticesOf(job: JobPlan, wording: Wording): Notice[] {
  const { t } = wording;
  const copies = (because: Arrival["copyBecause"]): string[] =>
    job.arrivals
      .filter((pile) => pile.copyBecause === because)
      .map((pile) => `${pile.inBackup.pileCode} → ${pile.pileCode}`);
  const details = job.differingDetails.flatMap((key) => [
    labelOf(key, wording),
    `· ${t("backup.valueHere", { value: valueOf(job.here, key, wording) })}`,
    `· ${t("backup.valueInBackup", { value: valueOf(job.inBackup, key, wording) })}`,
  ]);
  const notices: Notice[] = [
    { kind: "clash", lines: copies("clash") },
    { kind: "differs", lines: copies("differs") },
    {
      kind: "wasRecording",
      lines: job.arrivals.filter((pile) => pile.wasRecording).map((pile) => pile.pileCode),
    },
    { kind: "detailsDiffer", lines: details },
    { kind: "renamed", lines: job.renamed.map((pile) => `${pile.inBackup} → ${pile.here}`) },
  ];
  return notices.filter(({ lines }) => lines.length > 0);
}
