import { showsFinalLength } from "@/features/piles/finalLength";
import {
  angleRangePhrase,
  checkOutcome,
  checkPhrases,
  determined,
  finalLengthPhrase,
  locationPhrase,
  readingsPhrase,
  sensorsPhrase,
} from "@/features/piles/phrases";
import { tipElevationM } from "@/features/piles/record";
import type { Quantity } from "@/lib/units";

import type { AssessedPile, ReportedPile, ReportOrder } from "../types";
import { across, escaped, gridRows, panel, text, type Cell } from "./layout/boxes";
import { labelled, type Field } from "./layout/fields";
import { TYPE, widestPt } from "./layout/type";
import { marked } from "./marks";
import { stampPhrase } from "./times";

/** The five figures that an engineer looks for first. */
export function tiles(
  { wording: { t, formats } }: ReportOrder,
  { pile, summary }: AssessedPile,
): Cell {
  function tile(label: string, quantity: Quantity, si: number | null): Cell {
    const digits = formats.figure(quantity, si);
    const unit = si === null ? "" : ` ${formats.units[quantity].symbol}`;
    const html = `<p class="figure">${escaped(digits)}<span class="small soft">${escaped(unit)}</span></p>`;
    const value: Cell = (widthPt) =>
      widestPt(digits, "figure") + widestPt(unit, "small") <= widthPt
        ? { html, heightPt: TYPE.figure.linePt }
        : text("heading", digits + unit)(widthPt);
    return panel(labelled(label, value), "tile");
  }
  return across([
    tile(t("piles.finalTorque"), "torque", summary.finalTorqueNm),
    tile(t("piles.maxTorque"), "torque", summary.maxTorqueNm),
    tile(t("piles.average"), "torque", summary.averageTorqueNm),
    tile(t("piles.totalRotations"), "turns", summary.totalRotations),
    tile(t("piles.depth"), "depth", pile.depthM),
  ]);
}

/** Each criterion with its recorded and required value. A job without criteria has no panel. */
export function checkPanels({ wording, job }: ReportOrder, { assessment }: AssessedPile): Cell[] {
  const cells = assessment.checks.map((check) => {
    const { figure, required, recorded } = checkPhrases(wording, job, check);
    const outcome = checkOutcome(wording, assessment, check);
    return labelled(
      figure,
      text("body", recorded),
      text("small", required, "soft"),
      marked(outcome.tone, text("term", outcome.text, outcome.tone)),
    );
  });
  return gridRows(cells, Math.max(4, cells.length), 0).map((row) => panel(row, "shaded"));
}

export function pileFields(
  { wording, job }: ReportOrder,
  { pile, events, summary, assessment }: ReportedPile,
): Field[] {
  const { t, formats } = wording;
  const { finalLength, checks } = assessment;
  const stamp = (ms: number | null): string | null =>
    ms === null ? null : stampPhrase(formats, { ms, zone: pile.timeZone }, "second", "\n");
  const length = (si: number | null): string | null =>
    si === null ? null : formats.withUnit("depth", si);
  const fromLog = (quantity: Quantity, si: number | null): string | null =>
    showsFinalLength(job, summary.depthRows) ? determined(wording, quantity, si) : null;
  const capacity = (newtons: number | null): string | null =>
    job.ktPerM === null ? null : determined(wording, "capacity", newtons);

  const fields: Field[] = [
    [t("piles.started"), stamp(pile.startedAt)],
    [t("piles.finished"), stamp(pile.endedAt)],
    [t("piles.location"), locationPhrase(wording, pile)],
    [t("piles.readings"), readingsPhrase(wording, pile, summary)],
    [t("piles.sensor"), sensorsPhrase(wording, [{ pile, events }])],
    [t("piles.angleRange"), angleRangePhrase(wording, summary)],
    [t("piles.finalAngle"), formats.withUnit("angle", summary.finalAngleDeg)],
    [t("piles.plannedDepth"), length(pile.plannedDepthM)],
    [finalLengthPhrase(wording, job), fromLog("torque", finalLength.averageNm)],
    [t("criteria.advance"), fromLog("pitch", finalLength.advancePerTurnM)],
    [t("reports.ultimate"), capacity(assessment.ultimateN)],
    [t("reports.allowable"), capacity(assessment.allowableN)],
    [t("piles.groundElevation"), length(pile.groundElevationM)],
    [t("piles.tipElevation"), length(tipElevationM(pile))],
  ];
  // A figure that is checked is printed beside its criterion.
  const checked = checks.map((check) => checkPhrases(wording, job, check).figure);
  return fields.filter(([label]) => !checked.includes(label));
}
