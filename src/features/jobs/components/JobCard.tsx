import type { ReactElement } from "react";
import { View } from "react-native";

import { Figure } from "@/components/common/Figure";
import { Panel } from "@/components/common/Panel";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useWording } from "@/i18n/wording";

import type { Job } from "../types";

type Props = {
  job: Job;
  /** Null when there is nothing to count: no criteria, or no completed pile. */
  tally: { meeting: number; completed: number } | null;
};

export function JobCard({ job, tally }: Props): ReactElement | null {
  const { t, formats } = useWording();
  const everyFact: [IconName, string | null][] = [
    ["map-pin", job.siteAddress],
    ["tool", job.pileSpec],
    ["users", [job.contractor, job.installer].filter(Boolean).join(" · ")],
    ["file-text", job.notes],
  ];
  const facts = everyFact.filter(([, text]) => text);
  const hasFigures = job.targetTorqueNm !== null || tally !== null;
  if (facts.length === 0 && !hasFigures) return null;

  return (
    <Panel className="mx-4 gap-2">
      {facts.map(([icon, text]) => (
        <View key={icon} className="flex-row gap-2">
          <View className="pt-0.5">
            <Icon name={icon} size={17} ink="inkSoft" />
          </View>
          <Text variant="aside" className="flex-1" numberOfLines={3}>
            {text}
          </Text>
        </View>
      ))}
      {facts.length > 0 && hasFigures && <View className="my-0.5 h-px bg-rule" />}
      {hasFigures && (
        <View className="flex-row flex-wrap justify-between gap-3">
          {job.targetTorqueNm !== null && (
            <Figure
              label={t("criteria.targetShort")}
              value={formats.figure("torque", job.targetTorqueNm)}
              unit={formats.units.torque.symbol}
            />
          )}
          {tally && (
            <Figure
              testID="job-meeting"
              label={t("result.meetCount")}
              value={formats.number(tally.meeting)}
              unit={t("piles.ofTotal", { total: formats.number(tally.completed) })}
            />
          )}
        </View>
      )}
    </Panel>
  );
}
