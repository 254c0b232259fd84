import type { ReactElement } from "react";
import { View } from "react-native";

import { GroupTitle } from "@/components/common/GroupTitle";
import { Line } from "@/components/common/Line";
import { Tag } from "@/components/common/Tag";
import { Text } from "@/components/ui/text";
import { useWording } from "@/i18n/wording";

import { checkOutcome, checkPhrases, determined } from "../phrases";
import type { PileView } from "./pileView";

/** Each criterion with its required and recorded value, and the capacity that the torque gives. */
export function PileChecks({ job, assessment }: PileView): ReactElement {
  const wording = useWording();
  const { t } = wording;
  return (
    <>
      {assessment.checks.length > 0 && <GroupTitle text={t("criteria.title")} />}
      {assessment.checks.map((check) => {
        const { figure, required, recorded } = checkPhrases(wording, job, check);
        const outcome = checkOutcome(wording, assessment, check);
        return (
          <View
            key={check.criterion}
            testID={`check-${check.criterion}`}
            className="gap-1 border-b border-rule px-4 py-2.5"
          >
            <View className="flex-row flex-wrap items-baseline justify-between gap-x-4">
              <Text>{figure}</Text>
              <Text variant="readout" className="font-digits-strong text-ink">
                {recorded}
              </Text>
            </View>
            <View className="flex-row flex-wrap items-center justify-between gap-x-4">
              <Text variant="aside" className="max-w-full">
                {t("result.required", { value: required })}
              </Text>
              <Tag {...outcome} icon={outcome.tone === "fault" ? "x" : undefined} />
            </View>
          </View>
        );
      })}
      {job.ktPerM !== null && (
        <>
          <GroupTitle text={t("piles.capacity")} />
          <Line
            label={t("piles.ultimate")}
            valueTestID="pile-ultimate"
            value={determined(wording, "capacity", assessment.ultimateN)}
          />
          <Line
            label={t("piles.allowable")}
            valueTestID="pile-allowable"
            value={determined(wording, "capacity", assessment.allowableN)}
          />
        </>
      )}
    </>
  );
}
