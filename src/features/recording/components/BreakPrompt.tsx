import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { Prompt } from "@/components/ui/prompt";
import { useWording } from "@/i18n/wording";

import { useRecorder, useRecording } from "../hooks/useRecorder";

export function BreakPrompt(): ReactElement | null {
  const { t, formats } = useWording();
  const { press } = useRecorder();
  const breakTurns = useRecording(({ drive }) => drive?.breakTurns);
  if (!breakTurns) return null;

  const { from, to } = breakTurns;
  const message = t("recording.breakHint", {
    turns: formats.figure("turns", to.count - from.count),
    minutes: formats.number((to.t - from.t) / 60_000),
  });
  return (
    <Prompt title={t("recording.breakTitle")} message={message}>
      <Button label={t("recording.keepBreak")} onPress={() => press({ kind: "keepBreak" })} />
      <Button
        label={t("recording.leaveOutBreak")}
        onPress={() => press({ kind: "leaveOutBreak" })}
      />
    </Prompt>
  );
}
