import { useState, type ReactElement } from "react";
import { toast } from "sonner-native";

import { Meter } from "@/components/common/Meter";
import { RemovalPrompt } from "@/components/common/RemovalPrompt";
import type { Job } from "@/features/jobs/types";
import { deleteJobWithPiles } from "@/features/piles/repositories/pileRepository";
import { useWording } from "@/i18n/wording";
import { useDatabase } from "@/services/context";

import { useRecorder, useRecording } from "../hooks/useRecorder";

type Props = { job: Job; onDeleted?(): void; onClose(): void };

/** It belongs with the recorder, which has to be stopped before its pile's job can go. */
export function DeleteJobPrompt({ job, onDeleted, onClose }: Props): ReactElement {
  const { t } = useWording();
  const db = useDatabase();
  const recorder = useRecorder();
  const code = useRecording(({ drive }) =>
    drive?.record.pile.jobId === job.id ? drive.record.pile.pileCode : null,
  );
  const [fraction, setFraction] = useState(0);

  async function remove(): Promise<void> {
    if (code !== null) await recorder.discard();
    await deleteJobWithPiles(db, job.id, setFraction);
    toast.success(t("jobs.deleted"));
    onDeleted?.();
  }

  return (
    <RemovalPrompt
      title={t("jobs.deleteTitle", { name: job.name })}
      message={`${code === null ? "" : `${t("jobs.deleteRecording", { code })} `}${t("jobs.deleteHint")}`}
      verb={t("common.delete")}
      progress={<Meter label={t("jobs.deleting")} fraction={fraction} />}
      onRemove={remove}
      onClose={onClose}
    />
  );
}
