import type { ReactElement } from "react";
import { View } from "react-native";

import { Banner } from "@/components/common/Banner";
import { Text } from "@/components/ui/text";
import { useWording } from "@/i18n/wording";

import { noticesOf } from "../notices";
import type { JobPlan } from "../types";
import { DifferingDetails } from "./DifferingDetails";

/** Shows nothing for a job that is the same on both phones. */
export function JobChanges({ job }: { job: JobPlan }): ReactElement | null {
  const { t } = useWording();
  const notices = noticesOf(job);
  const differs = job.differingDetails.length > 0;
  const adds = !job.here || job.arrivals.length > 0;
  if (!adds && !differs && notices.length === 0) return null;

  const piles = t("jobs.pileCount", { count: job.arrivals.length });
  return (
    <View className="gap-2 border-t border-rule pt-3">
      <View>
        <Text variant="strong" numberOfLines={2}>
          {(job.here ?? job.inBackup).name}
        </Text>
        {adds && (
          <Text variant="aside">
            {t(job.here ? "backup.morePiles" : "backup.newJob", { piles })}
          </Text>
        )}
      </View>
      {notices.map(({ kind, lines }) => (
        <Banner
          key={kind}
          role="note"
          tone={kind === "renamed" ? "neutral" : "caution"}
          title={t(`backup.${kind}`)}
          hint={lines.join("\n")}
        />
      ))}
      {differs && <DifferingDetails job={job} />}
    </View>
  );
}
