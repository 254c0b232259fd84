import type { ReactElement } from "react";

import { Banner } from "@/components/common/Banner";
import { Button } from "@/components/ui/button";
import { flagPhrase } from "@/features/piles/phrases";
import { turnsSeenDespiteReset } from "@/features/piles/rotations";
import { useSensorState } from "@/features/sensor/hooks/useSensor";
import { useWording } from "@/i18n/wording";

import { useRecorder, useRecording } from "../hooks/useRecorder";

/** What is wrong with the counter: it belongs to another sensor, or it was reset. */
export function SensorBanners(): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const { press } = useRecorder();
  const stranger = useRecording(({ drive }) => drive?.stranger);
  const isAnswering = useSensorState((state) => state.status === "connected");
  const ownSerial = useRecording(({ drive }) => drive?.record.pile.deviceSerial ?? "");
  const seenTurns = useRecording(
    ({ drive }) => drive && turnsSeenDespiteReset(drive.record.windows, drive.last?.count),
  );

  return (
    <>
      {stranger && isAnswering && (
        <Banner
          tone="fault"
          title={t("recording.stranger", { serial: stranger.serial })}
          hint={t("recording.strangerHint", { serial: ownSerial })}
          action={
            <Button
              look="next"
              label={t("recording.adopt")}
              onPress={() => press({ kind: "adoptStranger" })}
            />
          }
        />
      )}
      {seenTurns !== null && (
        <Banner
          tone="caution"
          role="group"
          icon="flag"
          title={flagPhrase(wording, { code: "counterReset", amount: seenTurns })}
        />
      )}
    </>
  );
}
