import { useMutation } from "@tanstack/react-query";
import { useEffect, type ReactElement } from "react";
import { View } from "react-native";

import { PageDock } from "@/components/common/Page";
import { WriteFault } from "@/components/common/WriteFault";
import { Button } from "@/components/ui/button";
import type { Job } from "@/features/jobs/types";
import type { ListedPile } from "@/features/piles/types";
import { useWording } from "@/i18n/wording";

import { useGuidanceFor } from "../hooks/useGuidance";
import { useNewPile } from "../hooks/useNewPile";
import { useRecorder, useRecording } from "../hooks/useRecorder";
import { DiscardButton } from "./DiscardButton";
import { RecordingLayout } from "./RecordingLayout";

type Props = {
  job: Job;
  piles: readonly ListedPile[];
  onOpenDevice(): void;
  onClosed(finishedId?: string): void;
};

/** A live preview until the pile is created; then the recording, until Finish or Discard. */
export function RecordingPage({ job, piles, onOpenDevice, onClosed }: Props): ReactElement {
  const { t } = useWording();
  const recorder = useRecorder();
  const newPile = useNewPile(job.id, piles);
  const code = useRecording(({ drive }) => drive?.record.pile.pileCode);
  const pileId = useRecording(({ drive }) => drive?.record.pile.id);
  useGuidanceFor(job);

  const finishing = useMutation({
    mutationFn: () => recorder.finish().then(() => onClosed(pileId)),
  });
  const { reset: forgetFailure } = finishing;
  const writesWork = useRecording((state) => state.unsavedCount === null);
  useEffect(() => {
    if (writesWork) forgetFailure();
  }, [writesWork, forgetFailure]);

  const actions = code !== undefined && (
    <View className="flex-row gap-1 pr-3">
      <DiscardButton code={code} onDiscarded={() => onClosed()} />
      <Button
        className="min-h-12"
        label={t("recording.finish")}
        disabled={finishing.isPending}
        onPress={() => finishing.mutate()}
      />
    </View>
  );

  return (
    <PageDock value={null}>
      <RecordingLayout
        titleBar={{ title: code ?? t("piles.new"), subtitle: job.name, actions }}
        job={job}
        newPile={newPile}
        isRecording={code !== undefined}
        fault={finishing.isError && <WriteFault title={t("recording.finishFailed")} />}
        onOpenDevice={onOpenDevice}
      />
    </PageDock>
  );
}
