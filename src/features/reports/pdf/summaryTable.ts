import {
  doubtPhrases,
  finalLengthPhrase,
  resultPhrase,
  VERDICT_TONES,
} from "@/features/piles/phrases";

import type { AssessedPile, ReportOrder } from "../types";
import { figureColumns } from "./columns";
import { stack, text, type Cell } from "./layout/boxes";
import type { Frame, Run } from "./layout/flow";
import { tableRun, type TableColumn } from "./layout/table";
import { marked } from "./marks";

const ROW_PADDING_PT = 2.25;
const MAX_NAMED_DOUBTS = 2;
const PAGE_DIGITS = 5;

function resultCell({ wording, job }: ReportOrder, row: AssessedPile): Cell {
  const tone = VERDICT_TONES[row.assessment.verdict];
  const doubts = doubtPhrases(wording, job, row);
  const count = doubts.length;
  const remark =
    count > MAX_NAMED_DOUBTS ? wording.t("result.flagCount", { count }) : doubts.join("\n");
  return marked(
    tone,
    stack(
      text("strong", resultPhrase(wording, row.assessment), tone),
      text("fine", remark, "soft"),
    ),
  );
}

export function summaryRun(
  order: ReportOrder,
  { widthPt }: Frame,
  title: string,
  piles: readonly AssessedPile[],
  pageOf: (pileId: string) => number,
): Run {
  const { job, wording } = order;
  const { t, formats } = wording;
  const figure = figureColumns(formats, piles);
  const overLength = figure(
    finalLengthPhrase(wording, job),
    "torque",
    ({ assessment }) => assessment.finalLength.averageNm,
  );
  const allowable = figure(t("piles.allowable"), "capacity", (row) => row.assessment.allowableN);
  const columns: TableColumn<AssessedPile>[] = [
    { title: t("reports.pile"), type: "strong", value: ({ pile }) => pile.pileCode },
    figure(t("piles.depth"), "depth", ({ pile }) => pile.depthM),
    figure(t("piles.finalTorque"), "torque", ({ summary }) => summary.finalTorqueNm),
    ...(job.judgedTorque === "finalLength" ? [overLength] : []),
    figure(t("piles.maxTorque"), "torque", ({ summary }) => summary.maxTorqueNm),
    figure(t("piles.totalRotations"), "turns", ({ summary }) => summary.totalRotations),
    figure(t("piles.finalAngle"), "angle", ({ summary }) => summary.finalAngleDeg),
    ...(job.ktPerM === null ? [] : [allowable]),
    { title: t("reports.result"), cell: (row) => resultCell(order, row) },
    { title: t("piles.page"), value: ({ pile }) => String(pageOf(pile.id)).padStart(PAGE_DIGITS) },
  ];

  const heading = text("heading", title)(widthPt);
  const table = tableRun(widthPt, columns, piles, ROW_PADDING_PT);
  return {
    ...table,
    headPt: heading.heightPt + table.headPt,
    render: (from, to) => heading.html + table.render(from, to),
  };
}
