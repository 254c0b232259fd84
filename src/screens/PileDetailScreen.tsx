import type { ReactElement } from "react";

import { AwaitingPage } from "@/components/common/Awaiting";
import { useJob } from "@/features/jobs/hooks/useJobs";
import { PilePage } from "@/features/piles/components/PilePage";
import { useCompletedPile, usePiles } from "@/features/piles/hooks/usePiles";
import { ContinueButton } from "@/features/recording/components/ContinueButton";

import type { ScreenProps } from "./routes";

export function PileDetailScreen({ navigation, route }: ScreenProps<"PileDetail">): ReactElement {
  const { jobId, pileId } = route.params;
  const job = useJob(jobId);
  const piles = usePiles(jobId);
  const record = useCompletedPile(pileId);
  if (!job.data || !piles.data || !record.data)
    return <AwaitingPage queries={[job, piles, record]} />;

  return (
    <PilePage
      job={job.data}
      record={record.data}
      siblings={piles.data}
      continueAction={
        <ContinueButton
          pileId={pileId}
          onContinued={() => navigation.replace("PileRecording", { jobId })}
        />
      }
      onDeleted={() => navigation.goBack()}
    />
  );
}
