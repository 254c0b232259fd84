import type { ReactElement } from "react";

import { AwaitingPage } from "@/components/common/Awaiting";
import { useJob } from "@/features/jobs/hooks/useJobs";
import { usePiles } from "@/features/piles/hooks/usePiles";
import { RecordingPage } from "@/features/recording/components/RecordingPage";
import { useHeldLink } from "@/features/sensor/hooks/useSensor";

import type { ScreenProps } from "./routes";

export function PileRecordingScreen({
  navigation,
  route,
}: ScreenProps<"PileRecording">): ReactElement {
  const { jobId } = route.params;
  const job = useJob(jobId);
  const piles = usePiles(jobId);
  useHeldLink();
  if (!job.data || !piles.data) return <AwaitingPage queries={[job, piles]} />;

  return (
    <RecordingPage
      job={job.data}
      piles={piles.data}
      onOpenDevice={() => navigation.navigate("DeviceConnect")}
      onClosed={(finishedId) => navigation.popTo("JobDetail", { jobId, finishedId })}
    />
  );
}
