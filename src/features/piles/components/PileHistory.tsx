import type { ReactElement } from "react";

import { GroupTitle } from "@/components/common/GroupTitle";
import { Line } from "@/components/common/Line";
import { Text } from "@/components/ui/text";
import { useWording } from "@/i18n/wording";
import { stopwatch } from "@/lib/formats";

import { eventPhrase, pinnedNotes, windowPhrases } from "../phrases";
import type { PileView } from "./pileView";

/** What the crew did: its windows, its timed notes and whatever befell the recording. */
export function PileHistory({ record: { pile, windows, events } }: PileView): ReactElement {
  const wording = useWording();
  const { t, formats } = wording;
  const pins = pinnedNotes(events);

  return (
    <>
      {windows.length > 0 && <GroupTitle text={t("piles.windows")} />}
      {windows.map((window) => {
        const { counts, times, turns } = windowPhrases(wording, pile, window);
        return <Line key={window.id} label={counts} hint={times} value={turns} />;
      })}
      {events.length > 0 && <GroupTitle text={t("piles.log")} />}
      {events.map((event, index) => (
        <Line
          key={index}
          label={[pins.get(event), eventPhrase(wording, event)].filter(Boolean).join(". ")}
          value={
            event.kind === "depthEdited"
              ? formats.date(event.t, pile.timeZone)
              : stopwatch(event.t - pile.startedAt)
          }
        />
      ))}
      {pile.notes !== null && (
        <>
          <GroupTitle text={t("jobs.notes")} />
          <Text className="px-4 py-2">{pile.notes}</Text>
        </>
      )}
    </>
  );
}
