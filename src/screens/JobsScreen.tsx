import { useState, type ReactElement } from "react";

import { Awaiting } from "@/components/common/Awaiting";
import { Emblem } from "@/components/common/Emblem";
import { Page } from "@/components/common/Page";
import { PileSketch } from "@/components/common/PileSketch";
import { Placard } from "@/components/common/Placard";
import { Button } from "@/components/ui/button";
import { JobList } from "@/features/jobs/components/JobList";
import { useJobs } from "@/features/jobs/hooks/useJobs";
import type { Job } from "@/features/jobs/types";
import { DeleteJobPrompt } from "@/features/recording/components/DeleteJobPrompt";
import { useWording } from "@/i18n/wording";

import type { ScreenProps } from "./routes";

export function JobsScreen({ navigation }: ScreenProps<"Jobs">): ReactElement {
  const { t } = useWording();
  const query = useJobs();
  const [doomed, setDoomed] = useState<Job | null>(null);
  const jobs = query.data ?? [];
  const newJob = (
    <Button
      look="next"
      icon="plus"
      label={t("jobs.new")}
      onPress={() => navigation.navigate("JobForm", {})}
    />
  );

  return (
    <Page
      title={t("jobs.title")}
      emblem={<Emblem />}
      actions={
        <Button
          iconOnly
          look="bare"
          icon="settings"
          label={t("settings.title")}
          onPress={() => navigation.navigate("Settings")}
        />
      }
      scrolls={jobs.length === 0}
      footer={jobs.length > 0 && newJob}
    >
      {!query.data ? (
        <Awaiting queries={[query]} />
      ) : jobs.length === 0 ? (
        <Placard picture={<PileSketch />} title={t("jobs.none")} hint={t("jobs.noneHint")}>
          {newJob}
        </Placard>
      ) : (
        <JobList
          jobs={jobs}
          onOpen={({ id }) => navigation.navigate("JobDetail", { jobId: id })}
          onDelete={setDoomed}
        />
      )}
      {doomed && jobs.length > 0 && (
        <DeleteJobPrompt job={doomed} onClose={() => setDoomed(null)} />
      )}
    </Page>
  );
}
