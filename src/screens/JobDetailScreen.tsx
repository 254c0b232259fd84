import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { AwaitingPage } from "@/components/common/Awaiting";
import { Page } from "@/components/common/Page";
import { Button } from "@/components/ui/button";
import { useJob } from "@/features/jobs/hooks/useJobs";
import { PileList } from "@/features/piles/components/PileList";
import { usePiles } from "@/features/piles/hooks/usePiles";
import { DeleteJobPrompt } from "@/features/recording/components/DeleteJobPrompt";
import { RecordingRow } from "@/features/recording/components/RecordingRow";
import { useRecording } from "@/features/recording/hooks/useRecorder";
import { useWording } from "@/i18n/wording";
import { useSettled } from "@/lib/useSettled";

import type { ScreenProps } from "./routes";

export function JobDetailScreen({ navigation, route }: ScreenProps<"JobDetail">): ReactElement {
  const { t } = useWording();
  const { jobId, finishedId } = route.params;
  const job = useJob(jobId);
  const piles = usePiles(jobId);
  const recordingJobId = useRecording(({ drive }) => drive?.record.pile.jobId);
  const [deleting, setDeleting] = useState(false);
  // Delete job lies where Finish pile was.
  const isSettled = useSettled(finishedId);
  if (!job.data || !piles.data) return <AwaitingPage queries={[job, piles]} />;

  // One pile records at a time, so while one does, the way to a new pile leads to it.
  const openRecording = (): void =>
    navigation.navigate("PileRecording", { jobId: recordingJobId ?? jobId });

  return (
    <Page
      title={job.data.name}
      subtitle={[job.data.client, job.data.jobNumber].filter(Boolean).join(" · ")}
      actions={
        <>
          <Button
            iconOnly
            look="bare"
            icon="trash-2"
            label={t("jobs.delete")}
            disabled={!isSettled}
            onPress={() => setDeleting(true)}
          />
          <Button
            iconOnly
            look="bare"
            icon="edit-2"
            label={t("jobs.edit")}
            onPress={() => navigation.navigate("JobForm", { jobId })}
          />
        </>
      }
      footer={
        <View className="flex-row gap-3">
          <Button
            className="shrink grow px-2"
            label={t("jobs.generateReport")}
            onPress={() => navigation.navigate("ReportOptions", { jobId })}
          />
          <Button
            className="shrink grow px-2"
            look="next"
            icon={recordingJobId ? undefined : "plus"}
            label={t(recordingJobId ? "recording.backToPile" : "piles.new")}
            onPress={openRecording}
          />
        </View>
      }
    >
      <PileList
        job={job.data}
        piles={piles.data}
        finishedId={finishedId}
        recordingRow={<RecordingRow onOpen={openRecording} />}
        onOpen={({ id }) => navigation.navigate("PileDetail", { jobId, pileId: id })}
      />
      {deleting && (
        <DeleteJobPrompt
          job={job.data}
          onDeleted={() => navigation.popToTop()}
          onClose={() => setDeleting(false)}
        />
      )}
    </Page>
  );
}
