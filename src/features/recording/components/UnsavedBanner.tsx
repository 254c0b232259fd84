import type { ReactElement } from "react";

import { Banner } from "@/components/common/Banner";
import { Button } from "@/components/ui/button";
import { flagPhrase } from "@/features/piles/phrases";
import { useWording } from "@/i18n/wording";

import { useRecorder, useRecording } from "../hooks/useRecorder";

export function UnsavedBanner(): ReactElement | null {
  const wording = useWording();
  const { t, formats } = wording;
  const { flush } = useRecorder();
  const unsavedCount = useRecording((state) => state.unsavedCount);
  const lostCount = useRecording(({ drive }) => drive?.record.pile.lostCount ?? 0);
  if (unsavedCount === null) return null;

  const lost =
    lostCount > 0 ? `${flagPhrase(wording, { code: "readingsLost", amount: lostCount })}. ` : "";
  return (
    <Banner
      tone="fault"
      icon="hard-drive"
      // The count changes ten times a second, which an alert would read out each time.
      role="group"
      testID="unsaved-banner"
      title={t("recording.unsaved", { readings: formats.number(unsavedCount) })}
      hint={`${lost}${t("recording.unsavedHint")}`}
      action={
        <Button
          iconOnly
          look="danger"
          icon="refresh-cw"
          label={t("common.retry")}
          onPress={() => void flush()}
        />
      }
    />
  );
}
