import { greatest, least } from "d3-array";

import { judgedPhrase, rangePhrase } from "@/features/piles/phrases";
import type { Quantity } from "@/lib/units";

import { hasOldCalibration, tallyPhrase } from "../phrases";
import type { PileSource } from "../source";
import type { AssessedPile, ReportOrder } from "../types";
import { closingRun } from "./closing";
import { panel, stack } from "./layout/boxes";
import { fieldRows, fieldRuns, wideField, type Field } from "./layout/fields";
import { cellRun, textRun, type Frame, type Run } from "./layout/flow";
import { breakLines } from "./layout/lines";
import { headName } from "./page";
import { summaryRun } from "./summaryTable";

const MAX_TITLE_LINES = 3;

function installedPhrase({ wording }: ReportOrder, piles: readonly AssessedPile[]): string | null {
  const moments = piles.flatMap(({ pile }) =>
    [pile.startedAt, pile.endedAt ?? pile.startedAt].map((ms) => ({ ms, zone: pile.timeZone })),
  );
  const first = least(moments, ({ ms }) => ms);
  const last = greatest(moments, ({ ms }) => ms);
  if (!first || !last) return null;
  const from = wording.formats.date(first.ms, first.zone);
  const to = wording.formats.date(last.ms, last.zone);
  return rangePhrase(wording, from, to);
}

function calibrationPhrase(
  { job, wording }: ReportOrder,
  piles: readonly AssessedPile[],
): string | null {
  if (job.calibratedOn === null) return null;
  const day = wording.formats.date(Date.parse(job.calibratedOn), "utc");
  const count = piles.filter(({ pile }) => hasOldCalibration(job, pile)).length;
  return count === 0 ? day : `${day}\n${wording.t("reports.oldCalibrationFor", { count })}`;
}

function jobFields(
  order: ReportOrder,
  piles: readonly AssessedPile[],
  sensors: string | null,
): Field[] {
  const { job, wording } = order;
  const { t } = wording;
  const { companyName } = order.company;
  return [
    [t("settings.companyName"), headName(order) === companyName ? null : companyName],
    [t("jobs.client"), job.client],
    [t("jobs.siteAddress"), job.siteAddress],
    [t("jobs.jobNumber"), job.jobNumber],
    [t("jobs.contractor"), job.contractor],
    [t("jobs.installer"), job.installer],
    [t("reports.installed"), installedPhrase(order, piles)],
    [t("jobs.engineer"), job.engineer],
    [t("jobs.permitNumber"), job.permitNumber],
    [t("jobs.depthDatum"), job.depthDatum],
    [t("jobs.pileSpec"), job.pileSpec],
    [t("jobs.equipment"), job.equipment],
    [t("piles.sensor"), sensors],
    [t("jobs.calibratedOn"), calibrationPhrase(order, piles)],
  ];
}

function criteriaFields({ job, wording }: ReportOrder): Field[] {
  const { t, formats } = wording;
  const set = (quantity: Quantity, si: number | null): string | null =>
    si === null ? null : formats.withUnit(quantity, si);
  const angle = set("angle", job.plannedAngleDeg);
  const judged = judgedPhrase(wording, job);
  return [
    [t("criteria.target"), set("torque", job.targetTorqueNm)],
    [t("criteria.judged"), (job.targetTorqueNm ?? job.ktPerM) === null ? null : judged],
    [t("criteria.minDepth"), set("depth", job.minDepthM)],
    [t("criteria.rating"), set("torque", job.ratingNm)],
    [t("criteria.angle"), angle && `${angle} ± ${set("angle", job.angleToleranceDeg ?? 0)}`],
    [t("criteria.pitch"), set("pitch", job.helixPitchM)],
    [t("criteria.kt"), set("kt", job.ktPerM)],
    [t("criteria.safetyFactor"), set("factor", job.ktPerM === null ? null : job.safetyFactor)],
  ];
}

/** The pages that are signed: the job, its criteria, a row for each pile, and the definitions. */
export function openingRuns(
  order: ReportOrder,
  frame: Frame,
  source: PileSource,
  sensors: string | null,
  pageOf: (pileId: string) => number,
): Run[] {
  const { job, wording } = order;
  const { piles } = source;
  const isLong = breakLines(job.name, "title", frame.widthPt).length > MAX_TITLE_LINES;
  const criteria = fieldRows(criteriaFields(order), 4);
  return [
    textRun(frame, isLong ? "heading" : "title", job.name),
    ...fieldRuns(frame, jobFields(order, piles, sensors), 3),
    cellRun(frame, criteria.length > 0 ? [panel(stack(...criteria), "shaded")] : []),
    summaryRun(order, frame, tallyPhrase(wording, source), piles, pageOf),
    wideField(frame, [wording.t("jobs.notes"), job.notes]),
    closingRun(order, frame, piles),
  ];
}
