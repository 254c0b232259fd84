import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { useWording } from "@/i18n/wording";

import { JobField } from "./JobField";
import { JudgedTorqueField } from "./JudgedTorqueField";
import { KtField } from "./KtField";

const PLAIN_FIELDS = [
  "client",
  "siteAddress",
  "jobNumber",
  "contractor",
  "installer",
  "pileSpec",
] as const;

function PartTitle({ title, hint }: { title: string; hint?: string }): ReactElement {
  return (
    <View className="-mx-4 mt-3 border-t border-rule px-4 pt-5">
      <Text variant="heading" role="heading" aria-level={2}>
        {title}
      </Text>
      {hint ? <Text variant="aside">{hint}</Text> : null}
    </View>
  );
}

export function JobFields(): ReactElement {
  const { t } = useWording();
  return (
    <View className="gap-4 p-4">
      <JobField name="name" label={t("jobs.name")} hint={t("jobs.nameHint")} />
      {PLAIN_FIELDS.map((name) => (
        <JobField key={name} name={name} label={t(`jobs.${name}`)} />
      ))}
      <JobField
        name="targetTorqueNm"
        label={t("criteria.target")}
        hint={t("criteria.targetHint")}
      />
      <JobField name="notes" label={t("jobs.notes")} multiline />

      <PartTitle title={t("criteria.title")} hint={t("criteria.intro")} />
      <JobField name="minDepthM" label={t("criteria.minDepth")} hint={t("criteria.minDepthHint")} />
      <JobField name="ratingNm" label={t("criteria.rating")} hint={t("criteria.ratingHint")} />
      <JobField name="plannedAngleDeg" label={t("criteria.angle")} hint={t("criteria.angleHint")} />
      <JobField
        name="angleToleranceDeg"
        label={t("criteria.tolerance")}
        hint={t("criteria.toleranceHint")}
      />
      <JobField name="helixPitchM" label={t("criteria.pitch")} hint={t("criteria.pitchHint")} />
      <KtField />
      <JobField
        name="safetyFactor"
        label={t("criteria.safetyFactor")}
        hint={t("criteria.safetyFactorHint")}
      />
      <JudgedTorqueField />
      <JobField
        name="finalLengthM"
        label={t("criteria.finalLength")}
        hint={t("criteria.finalLengthHint")}
      />

      <PartTitle title={t("jobs.inspection")} />
      <JobField name="equipment" label={t("jobs.equipment")} />
      <JobField
        name="calibratedOn"
        label={t("jobs.calibratedOn")}
        hint={t("jobs.calibratedOnHint")}
        keyboardType="numbers-and-punctuation"
      />
      <JobField name="engineer" label={t("jobs.engineer")} />
      <JobField name="permitNumber" label={t("jobs.permitNumber")} />
      <JobField name="depthDatum" label={t("jobs.depthDatum")} hint={t("jobs.depthDatumHint")} />
    </View>
  );
}
