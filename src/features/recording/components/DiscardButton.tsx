import { useState, type ReactElement } from "react";

import { RemovalPrompt } from "@/components/common/RemovalPrompt";
import { Button } from "@/components/ui/button";
import { useWording } from "@/i18n/wording";

import { useRecorder, useRecording } from "../hooks/useRecorder";

type Props = { code: string; onDiscarded(): void };

/** It never takes what was once finished. After a restart that part is not known, so it is not offered. */
export function DiscardButton({ code, onDiscarded }: Props): ReactElement | null {
  const { t } = useWording();
  const { discard } = useRecorder();
  const reverts = useRecording(({ continuedFrom }) => continuedFrom !== null);
  const wasFinished = useRecording(({ drive }) =>
    drive?.record.events.some(({ kind }) => kind === "continued"),
  );
  const [asking, setAsking] = useState(false);
  if (wasFinished && !reverts) return null;

  return (
    <>
      <Button
        iconOnly
        look="bare"
        icon="trash-2"
        label={t("common.discard")}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <RemovalPrompt
          title={t(reverts ? "recording.revertTitle" : "recording.discardTitle", { code })}
          message={t(reverts ? "recording.revertHint" : "piles.deleteHint")}
          verb={t("common.discard")}
          onRemove={() => discard().then(onDiscarded)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
