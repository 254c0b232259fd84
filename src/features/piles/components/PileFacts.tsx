import type { ReactElement } from "react";

import { GroupTitle } from "@/components/common/GroupTitle";
import { Line } from "@/components/common/Line";
import { useWording } from "@/i18n/wording";
import { NO_FIGURE } from "@/lib/formats";

import { showsFinalLength } from "../finalLength";
import {
  angleRangePhrase,
  determined,
  finalLengthPhrase,
  locationPhrase,
  readingsPhrase,
  sensorsPhrase,
} from "../phrases";
import { tipElevationM } from "../record";
import type { PileView } from "./pileView";

export function PileFacts({ job, record, assessment }: PileView): ReactElement {
  const { pile, summary } = record;
  const wording = useWording();
  const { t, formats } = wording;
  const { averageNm, advancePerTurnM } = assessment.finalLength;

  const moment = (ms: number): string =>
    `${formats.date(ms, pile.timeZone)} ${formats.time(ms, pile.timeZone, "second")}`;
  const depthLine = (label: string, depthM: number | null): ReactElement | null =>
    depthM === null ? null : <Line label={label} value={formats.withUnit("depth", depthM)} />;

  return (
    <>
      <GroupTitle text={t("piles.details")} />
      {showsFinalLength(job, summary.depthRows) && (
        <>
          <Line
            label={finalLengthPhrase(wording, job)}
            valueTestID="pile-final-length"
            value={determined(wording, "torque", averageNm)}
          />
          <Line
            label={t("criteria.advance")}
            valueTestID="pile-advance"
            value={determined(wording, "pitch", advancePerTurnM)}
          />
        </>
      )}
      <Line label={t("piles.angleRange")} value={angleRangePhrase(wording, summary)} />
      <Line
        label={t("piles.finalAngle")}
        value={formats.withUnit("angle", summary.finalAngleDeg)}
      />
      {depthLine(t("piles.plannedDepth"), pile.plannedDepthM)}
      {depthLine(t("piles.groundElevation"), pile.groundElevationM)}
      {depthLine(t("piles.tipElevation"), tipElevationM(pile))}
      <Line label={t("piles.location")} value={locationPhrase(wording, pile)} />
      <Line label={t("piles.started")} value={moment(pile.startedAt)} />
      <Line label={t("piles.finished")} value={moment(pile.endedAt ?? pile.startedAt)} />
      <Line label={t("piles.sensor")} value={sensorsPhrase(wording, [record]) ?? NO_FIGURE} />
      <Line label={t("piles.readings")} value={readingsPhrase(wording, pile, summary)} />
    </>
  );
}
