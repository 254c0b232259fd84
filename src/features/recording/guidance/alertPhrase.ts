import type { Criteria } from "@/features/jobs/types";
import type { Wording } from "@/i18n/wording";

import type { Alert } from "./lookout";

/** The goal names only the criteria that the job has. */
export function alertPhrase({ t }: Wording, job: Criteria, alert: Alert): string {
  if (alert === "goalReached" && job.minDepthM === null) return t("recording.targetReached");
  if (alert === "goalReached" && job.targetTorqueNm === null) return t("recording.depthReached");
  return t(`recording.${alert}`);
}
