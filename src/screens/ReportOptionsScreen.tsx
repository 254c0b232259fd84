import type { ReactElement } from "react";

import { Awaiting } from "@/components/common/Awaiting";
import { Page } from "@/components/common/Page";
import { Placard } from "@/components/common/Placard";
import { useJob } from "@/features/jobs/hooks/useJobs";
import { usePiles } from "@/features/piles/hooks/usePiles";
import { ReportOptions } from "@/features/reports/components/ReportOptions";
import { useWording } from "@/i18n/wording";

import type { ScreenProps } from "./routes";

export function ReportOptionsScreen({ route }: ScreenProps<"ReportOptions">): ReactElement {
  const { t } = useWording();
  const job = useJob(route.params.jobId);
  const piles = usePiles(route.params.jobId);

  if (job.data && piles.data?.some(({ summary }) => summary !== null)) {
    return <ReportOptions job={job.data} piles={piles.data} />;
  }
  return (
    <Page scrolls title={t("reports.title")} subtitle={job.data?.name}>
      {job.data && piles.data ? (
        <Placard picture="file-text" title={t("reports.none")} hint={t("reports.noneHint")} />
      ) : (
        <Awaiting queries={[job, piles]} />
      )}
    </Page>
  );
}
