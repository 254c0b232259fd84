import { finalLengthPhrase, resultPhrase } from "@/features/piles/phrases";
import { serialsOf, tipElevationM } from "@/features/piles/record";

import type { ReportedPile, ReportOrder } from "../types";
import type { Cells, Column } from "./cells";
import { outcomeColumns, type Sheet } from "./sheet";
import { siteTimeWriter } from "./siteTime";

const INSPECTION_FIELDS = [
  "equipment",
  "calibratedOn",
  "engineer",
  "permitNumber",
  "depthDatum",
] as const;

export function pilesSheet(order: ReportOrder, cells: Cells): Sheet {
  const { wording, job } = order;
  const { t } = wording;
  const { words, number, figure } = cells;
  const columns: Column<ReportedPile>[] = [
    words(t("reports.result"), ({ assessment }) => resultPhrase(wording, assessment)),
    words(t("piles.started"), ({ pile }) => siteTimeWriter(pile.timeZone)(pile.startedAt)),
    words(t("piles.finished"), ({ pile }) =>
      pile.endedAt === null ? null : siteTimeWriter(pile.timeZone)(pile.endedAt),
    ),
    figure(t("reports.gpsAccuracy"), "distance", ({ pile }) => pile.gpsAccuracyM),
    ...outcomeColumns(order, cells),
    figure(t("piles.finalTorque"), "torque", ({ summary }) => summary.finalTorqueNm),
    figure(t("piles.maxTorque"), "torque", ({ summary }) => summary.maxTorqueNm),
    figure(t("reports.averageTorque"), "torque", ({ summary }) => summary.averageTorqueNm),
    figure(
      finalLengthPhrase(wording, job),
      "torque",
      (row) => row.assessment.finalLength.averageNm,
    ),
    figure(t("criteria.target"), "torque", () => job.targetTorqueNm),
    figure(t("criteria.advance"), "pitch", (row) => row.assessment.finalLength.advancePerTurnM),
    figure(t("reports.ultimate"), "capacity", ({ assessment }) => assessment.ultimateN),
    figure(t("reports.allowable"), "capacity", ({ assessment }) => assessment.allowableN),
    figure(t("piles.finalAngle"), "angle", ({ summary }) => summary.finalAngleDeg),
    figure(t("reports.minAngle"), "angle", ({ summary }) => summary.minAngleDeg),
    figure(t("reports.maxAngle"), "angle", ({ summary }) => summary.maxAngleDeg),
    figure(t("piles.plannedDepth"), "depth", ({ pile }) => pile.plannedDepthM),
    figure(t("piles.groundElevation"), "depth", ({ pile }) => pile.groundElevationM),
    figure(t("piles.tipElevation"), "depth", ({ pile }) => tipElevationM(pile)),
    words(t("sensor.deviceType"), ({ pile }) => pile.deviceType && t(`sensor.${pile.deviceType}`)),
    words(t("sensor.serial"), (record) => serialsOf(record).join(", ")),
    number(t("piles.readings"), 0, ({ summary }) => summary.readingCount),
    number(t("sensor.dropped"), 0, ({ pile }) => pile.droppedCount),
    words(t("jobs.notes"), ({ pile }) => pile.notes),
    ...INSPECTION_FIELDS.map((field) => words(t(`jobs.${field}`), () => job[field])),
  ];
  return { columns, write: (pile, emit) => emit([cells.join(columns, pile)]) };
}
