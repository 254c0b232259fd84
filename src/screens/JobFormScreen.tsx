import type { ReactElement } from "react";

import { AwaitingPage } from "@/components/common/Awaiting";
import { JobEditor } from "@/features/jobs/components/JobEditor";
import { useJobs } from "@/features/jobs/hooks/useJobs";

import type { ScreenProps } from "./routes";

export function JobFormScreen({ navigation, route }: ScreenProps<"JobForm">): ReactElement {
  const jobs = useJobs();
  const editedId = route.params.jobId;
  if (!jobs.data) return <AwaitingPage queries={[jobs]} />;

  return (
    <JobEditor
      job={jobs.data.find(({ id }) => id === editedId) ?? null}
      templates={jobs.data}
      onSaved={(jobId) =>
        editedId ? navigation.goBack() : navigation.replace("JobDetail", { jobId })
      }
    />
  );
}
