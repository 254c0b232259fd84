import type { ReactElement } from "react";
import { View } from "react-native";

import { Banner } from "@/components/common/Banner";
import { Button } from "@/components/ui/button";
import { NOTE_KINDS } from "@/db/schema";
import { eventPhrase, isNote } from "@/features/piles/phrases";
import { useWording } from "@/i18n/wording";
import { useSettled } from "@/lib/useSettled";

import { useRecorder, useRecording } from "../hooks/useRecorder";

/** How long a note can be taken back, should a glove have made it by accident. */
const UNDO_MS = 10_000;

export function NoteButtons(): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const { press } = useRecorder();
  const fresh = useRecording(({ drive, beatT }) => {
    const last = drive?.record.events.at(-1);
    return last && isNote(last) && beatT - last.t < UNDO_MS ? last : null;
  });
  const isSettled = useSettled(fresh);

  return (
    <>
      {fresh && (
        <Banner
          tone="neutral"
          role="status"
          icon="bookmark"
          title={eventPhrase(wording, fresh)}
          action={
            <Button
              className="min-h-12"
              label={t("recording.undoNote")}
              disabled={!isSettled}
              onPress={() => press({ kind: "undoNote" })}
            />
          }
        />
      )}
      <View role="group" aria-label={t("recording.addNote")} className="flex-row flex-wrap gap-2">
        {NOTE_KINDS.map((note) => (
          <Button
            key={note}
            className="grow px-1"
            labelClassName="text-sm"
            label={t(`recording.${note}`)}
            onPress={() => press({ kind: "note", note })}
          />
        ))}
      </View>
    </>
  );
}
