import type { Check } from "@/features/piles/assessment";
import {
  checkPhrases,
  determined,
  finalLengthPhrase,
  locationPhrase,
  sensorPhrase,
} from "@/features/piles/phrases";
import { tipElevationM } from "@/features/piles/record";
import type { Quantity } from "@/lib/units";

import type { AssessedPile, ReportOrder } from "../types";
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

function checkCell({ wording, job }: ReportOrder, check: Check, fails: boolean): Cell {
  const { figure, required, recorded } = checkPhrases(wording, job, check);
  const tone = check.met ? "good" : fails ? "fault" : "caution";
  const state = check.met ? "result.met" : check.met === null ? "result.open" : "result.notMet";
  return labelled(
    figure,
    text("body", recorded),
    text("small", required, "soft"),
    marked(tone, text("term", wording.t(state), tone)),
  );
}

/** Each criterion with its recorded and required value. A job without criteria has no panel. */
export function checkPanels(order: ReportOrder, { assessment }: AssessedPile): Cell[] {
  const { checks, shortfalls } = assessment;
  const cells = checks.map((check) => checkCell(order, check, shortfalls.includes(check)));
  return gridRows(cells, Math.max(4, cells.length), 0).map((row) => panel(row, "shaded"));
}

export function pileFields(
  { wording, job }: ReportOrder,
  { pile, summary, assessment }: AssessedPile,
): Field[] {
  const { t, formats } = wording;
  const { finalLength, checks } = assessment;
  const stamp = (ms: number | null): string | null =>
    ms === null ? null : stampPhrase(formats, { ms, zone: pile.timeZone }, "second", "\n");
  const length = (si: number | null): string | null =>
    si === null ? null : formats.withUnit("depth", si);
  const fromLog = (quantity: Quantity, si: number | null): string | null =>
    summary.depthRows.length > 0 || job.judgedTorque === "finalLength"
      ? determined(wording, quantity, si)
      : null;
  const capacity = (newtons: number | null): string | null =>
    job.ktPerM === null ? null : determined(wording, "capacity", newtons);
  const from = formats.withUnit("angle", summary.minAngleDeg);
  const to = formats.withUnit("angle", summary.maxAngleDeg);
  const readings = t("piles.readingTally", {
    kept: formats.number(summary.readingCount),
    dropped: formats.number(pile.droppedCount),
  });

  const fields: Field[] = [
    [t("piles.started"), stamp(pile.startedAt)],
    [t("piles.finished"), stamp(pile.endedAt)],
    [t("piles.location"), locationPhrase(wording, pile)],
    [t("piles.readings"), readings],
    [t("piles.sensor"), sensorPhrase(wording, pile)],
    [t("piles.angleRange"), from === to ? from : t("piles.range", { from, to })],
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
