import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { WriteFault } from "@/components/common/WriteFault";
import { Button } from "@/components/ui/button";
import { Prompt } from "@/components/ui/prompt";
import { useJob } from "@/features/jobs/hooks/useJobs";
import { useWording } from "@/i18n/wording";

import { useRecorder } from "../hooks/useRecorder";
import type { RecorderState } from "../types";

type Props = NonNullable<RecorderState["stranded"]> & { onResumed(): void; onFinished(): void };

/** Asked at launch when a crash or a flat battery left a pile recording. */
export function StrandedPrompt({
  record: { pile },
  lastReadingT,
  onResumed,
  onFinished,
}: Props): ReactElement {
  const { t, formats } = useWording();
  const recorder = useRecorder();
  const job = useJob(pile.jobId).data?.name ?? "…";
  const { mutate, isPending, isError } = useMutation({
    mutationFn: (answer: () => Promise<void>) => answer(),
  });

  const message =
    lastReadingT === null
      ? t("recording.strandedEmptyHint", { job })
      : t("recording.strandedHint", {
          job,
          time: `${formats.date(lastReadingT, pile.timeZone)} ${formats.time(lastReadingT, pile.timeZone, "second")}`,
        });

  return (
    <Prompt title={t("recording.stranded", { code: pile.pileCode })} message={message}>
      {isError && <WriteFault />}
      <Button
        look="next"
        label={t("recording.resume")}
        disabled={isPending}
        onPress={() => mutate(() => recorder.resumeStranded().then(onResumed))}
      />
      <Button
        label={t("recording.finish")}
        disabled={isPending}
        onPress={() => mutate(() => recorder.finishStranded().then(onFinished))}
      />
    </Prompt>
  );
}
