import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Tag } from "@/components/common/Tag";
import { PileRow } from "@/features/piles/components/PileRow";
import { totalRotations } from "@/features/piles/rotations";
import { useWording } from "@/i18n/wording";

import { useRecording } from "../hooks/useRecorder";

export function RecordingRow({ onOpen }: { onOpen(): void }): ReactElement | null {
  const { t } = useWording();
  // Job detail stays mounted under the recording screen, where following readings would be waste.
  const isFocused = useIsFocused();
  const pile = useRecording((state) => state.drive?.record.pile);
  const drive = useRecording((state) => (isFocused ? state.drive : null));
  if (!pile) return null;

  const live = drive && {
    maxTorqueNm: drive.maxTorqueNm,
    totalRotations: totalRotations(drive.record.windows, drive.last?.count),
  };
  return (
    <PileRow
      pile={{ ...pile, ...live }}
      tag={<Tag tone="neutral" icon="activity" text={t("result.recording")} />}
      onOpen={onOpen}
    />
  );
}
