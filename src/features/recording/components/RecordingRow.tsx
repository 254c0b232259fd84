import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Tag } from "@/components/common/Tag";
import { PileRow } from "@/features/piles/components/PileRow";
import { totalRotations } from "@/features/piles/rotations";
import { useWording } from "@/i18n/wording";

import { useRecorder, useRecording } from "../hooks/useRecorder";

export function RecordingRow({ onOpen }: { onOpen(): void }): ReactElement | null {
  const { t } = useWording();
  // Job detail stays mounted under the recording screen, where following the pile would be waste.
  const isFocused = useIsFocused();
  useRecording(({ drive }) => (isFocused ? drive : drive?.record.pile.id));
  const { drive } = useRecorder().store.getState();
  if (!drive) return null;

  const pile = {
    ...drive.record.pile,
    maxTorqueNm: drive.maxTorqueNm,
    totalRotations: totalRotations(drive.record.windows, drive.last?.count),
  };
  return (
    <PileRow
      pile={pile}
      tag={<Tag tone="neutral" icon="activity" text={t("result.recording")} />}
      onOpen={onOpen}
    />
  );
}
