import type { ReactElement } from "react";
import { View } from "react-native";

import { Banner } from "@/components/common/Banner";
import { Panel } from "@/components/common/Panel";
import { Text } from "@/components/ui/text";
import { isJobNumber, JOB_NUMBERS } from "@/features/jobs/jobRules";
import type { JobDetails } from "@/features/jobs/types";
import { useWording, type Wording } from "@/i18n/wording";

import type { JobPlan } from "../types";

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

/** Both phones' values side by side, so that the user can copy over any that is better. */
export function DifferingDetails({ job }: { job: JobPlan }): ReactElement {
  const wording = useWording();
  const { t } = wording;
  return (
    <>
      <Banner
        role="note"
        tone="caution"
        title={t("backup.detailsDiffer")}
        hint={t("backup.detailsDifferHint")}
      />
      <Panel className="gap-3">
        {job.differingDetails.map((key) => (
          <View key={key} accessible>
            <Text variant="strong">{labelOf(key, wording)}</Text>
            <View className="flex-row gap-3">
              {(["here", "inBackup"] as const).map((side) => (
                <View key={side} className="flex-1">
                  <Text variant="stencil">{t(`backup.${side}`)}</Text>
                  <Text variant="aside" className="text-ink">
                    {valueOf(job[side], key, wording)}
                  </Text>
                </View>
              ))}
            </View>
          </View>
        ))}
      </Panel>
    </>
  );
}
