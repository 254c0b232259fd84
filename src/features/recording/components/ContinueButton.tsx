import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { Banner } from "@/components/common/Banner";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useWording } from "@/i18n/wording";

import { useRecorder, useRecording } from "../hooks/useRecorder";

export function ContinueButton({
  pileId,
  onContinued,
}: {
  pileId: string;
  onContinued(): void;
}): ReactElement {
  const { t } = useWording();
  const recorder = useRecorder();
  const code = useRecording(({ drive }) => drive?.record.pile.pileCode);
  const { mutate, isPending, isError } = useMutation({
    mutationFn: () => recorder.continuePile(pileId).then(onContinued),
  });
  return (
    <>
      {isError && (
        <Banner tone="fault" title={t("common.loadFailed")} hint={t("common.loadFailedHint")} />
      )}
      <Button
        icon="play"
        label={t("recording.continue")}
        disabled={code !== undefined}
        busy={isPending}
        onPress={() => mutate()}
      />
      {code !== undefined && (
        <Text variant="aside">{t("recording.continueBlocked", { code })}</Text>
      )}
    </>
  );
}
