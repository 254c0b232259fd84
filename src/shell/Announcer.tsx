import { useEffect, type ReactElement } from "react";
import { AccessibilityInfo } from "react-native";

import { useJob } from "@/features/jobs/hooks/useJobs";
import { alertPhrase } from "@/features/recording/guidance/alertPhrase";
import { useAlerts, useGuidanceFor } from "@/features/recording/hooks/useGuidance";
import { useRecording } from "@/features/recording/hooks/useRecorder";
import { useSensorState } from "@/features/sensor/hooks/useSensor";
import { useWording } from "@/i18n/wording";

function useAnnouncement(text: string | false | null | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}

function PileAnnouncer({ jobId }: { jobId: string }): null {
  const wording = useWording();
  const job = useJob(jobId).data;
  const [alert] = useAlerts();
  useGuidanceFor(job);
  useAnnouncement(job && alert && alertPhrase(wording, job, alert));
  useAnnouncement(
    useRecording((state) => state.unsavedCount !== null) && wording.t("common.saveFailed"),
  );
  return null;
}

/** Keeps alerts sounding, and screen readers told of the link, whichever screen is showing. */
export function Announcer(): ReactElement | null {
  const { t } = useWording();
  const status = useSensorState((state) => state.status);
  const jobId = useRecording(({ drive }) => drive?.record.pile.jobId);
  useAnnouncement(status !== "disconnected" && t(`sensor.${status}`));
  return jobId ? <PileAnnouncer jobId={jobId} /> : null;
}
