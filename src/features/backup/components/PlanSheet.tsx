import { sum } from "d3-array";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Panel } from "@/components/common/Panel";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useWording } from "@/i18n/wording";
import { useServices } from "@/services/context";

import type { RestorePlan, SharedSetting } from "../types";
import { JobChanges } from "./JobChanges";

const SETTING_LABELS = {
  companyName: "settings.companyName",
  companyLogo: "settings.logo",
  defaultRecipient: "settings.recipient",
} as const;

type TallyProps = { label: string; jobs: number; piles: number; testID: string };

function Tally({ label, jobs, piles, testID }: TallyProps): ReactElement {
  const { t } = useWording();
  return (
    <Panel accessible testID={testID} className="flex-1">
      <Text variant="stencil">{label}</Text>
      <Text variant="heading">{t("jobs.pileCount", { count: piles })}</Text>
      <Text variant="aside">{t("backup.jobCount", { count: jobs })}</Text>
    </Panel>
  );
}

type Props = {
  plan: RestorePlan;
  /** Left out once the plan has been carried out. */
  onRestore?(): void;
  onClose(): void;
};

/** What a backup holds and adds: first as a question, then as the account of what was done. */
export function PlanSheet({ plan, onRestore, onClose }: Props): ReactElement {
  const { t, formats } = useWording();
  const zone = useServices().clock.timeZone();
  const newJobs = plan.jobs.filter((job) => !job.here).length;
  const newPiles = sum(plan.jobs, (job) => job.arrivals.length);
  const newSettings = Object.keys(plan.settings) as SharedSetting[];
  const adds = newJobs + newPiles + newSettings.length > 0;
  const asks = adds && onRestore !== undefined;
  const made = { date: formats.date(plan.madeAt, zone), time: formats.time(plan.madeAt, zone) };

  return (
    <Sheet
      title={t(asks ? "backup.confirm" : adds ? "backup.restored" : "backup.nothingNew")}
      onDismiss={onClose}
      footer={
        <>
          <Button
            className="flex-1"
            label={t(asks ? "common.cancel" : "common.close")}
            onPress={onClose}
          />
          {asks && (
            <Button
              className="flex-1"
              look="next"
              label={t("backup.confirmVerb")}
              onPress={onRestore}
            />
          )}
        </>
      }
    >
      <View className="gap-3 pb-2">
        <Text variant="aside">
          {t("backup.madeAt", made)} {asks && t("backup.confirmHint")}
          {!adds && t("backup.nothingNewHint")}
        </Text>
        <View className="flex-row gap-3">
          <Tally
            testID="backup-holds"
            label={t("backup.inBackup")}
            jobs={plan.jobs.length}
            piles={plan.pileCount}
          />
          <Tally
            testID="backup-adds"
            label={t(onRestore ? "backup.toAdd" : "backup.added")}
            jobs={newJobs}
            piles={newPiles}
          />
        </View>
        {newSettings.length > 0 && (
          <View>
            <Text variant="strong">{t("settings.title")}</Text>
            <Text variant="aside">
              {newSettings.map((key) => t(SETTING_LABELS[key])).join(" · ")}
            </Text>
          </View>
        )}
        {plan.jobs.map((job) => (
          <JobChanges key={job.inBackup.id} job={job} />
        ))}
      </View>
    </Sheet>
  );
}
