import { sum } from "d3-array";

import {
  eventPhrase,
  pinnedNotes,
  resultPhrase,
  VERDICT_TONES,
  windowPhrases,
} from "@/features/piles/phrases";
import { pileTimeChart } from "@/features/piles/pileCharts";
import { stopwatch } from "@/lib/formats";

import { reportedDoubts } from "../phrases";
import type { ReportedPile, ReportOrder } from "../types";
import { depthRun } from "./depthSection";
import { across, gridRows, panel, stack, text, type Cell } from "./layout/boxes";
import { fieldRuns, labelled, stencil, wideField } from "./layout/fields";
import { caption, cellRun, RUN_GAP_PT, runPt, type Frame, type Run } from "./layout/flow";
import { shortened } from "./layout/lines";
import { marked } from "./marks";
import { checkPanels, pileFields, tiles } from "./pileFigures";
import { chart } from "./svg";
import { stampPhrase } from "./times";

/** It gives way where that keeps the section on one page. */
const TIME_CHART_PT = { least: 96, most: 190 };

function titleCell({ wording }: ReportOrder, { pile, assessment }: ReportedPile): Cell {
  const tone = VERDICT_TONES[assessment.verdict];
  const result = marked(tone, text("strong", resultPhrase(wording, assessment)));
  const title = text("title", wording.t("reports.pileTitle", { code: pile.pileCode }));
  return across([title, panel(result, `verdict ${tone}`)], [4, 3]);
}

function doubtCells({ wording, job }: ReportOrder, reported: ReportedPile): Cell[] {
  const lines = reportedDoubts(wording, job, reported).map((doubt) =>
    marked("caution", text("body", doubt)),
  );
  return lines.length > 0 ? [panel(stack(...lines), "caution")] : [];
}

function windowCells({ wording }: ReportOrder, { pile, windows }: ReportedPile): Cell[] {
  return windows.map((window) => {
    const { times, counts, turns } = windowPhrases(wording, pile, window);
    return text("small", `${times} · ${counts} (${turns})`);
  });
}

function logCells({ wording }: ReportOrder, frame: Frame, { pile, events }: ReportedPile): Cell[] {
  const pins = pinnedNotes(events);
  return events.map((event) => {
    // An edit may come days later, beyond the chart's time axis.
    const time =
      event.kind === "depthEdited"
        ? stampPhrase(wording.formats, { ms: event.t, zone: pile.timeZone }, "minute")
        : stopwatch(event.t - pile.startedAt);
    // A cell cannot run on to the next page, and a faulty sensor's serial can fill several.
    const phrase = shortened(eventPhrase(wording, event), "small", 3 * frame.widthPt);
    const entry = text("small", `${time} · ${phrase}`);
    return across([text("label", pins.get(event) ?? "", "pin"), entry], [1, 12]);
  });
}

function timeChartCell({ wording, job }: ReportOrder, record: ReportedPile, roomPt: number): Cell {
  const { t, formats } = wording;
  if (record.summary.readingCount === 0)
    return panel(text("body", t("piles.noReadings")), "shaded");
  const title = stencil(t("piles.overTime", { unit: formats.units.torque.symbol }));
  const head = across([caption(title), text("fine", t("reports.chartKey"), "soft right")], [1, 2]);
  return (widthPt) => {
    const { least, most } = TIME_CHART_PT;
    const leftPt = Math.floor(roomPt - RUN_GAP_PT - head(widthPt).heightPt);
    const picture = chart(leftPt < least ? most : Math.min(most, leftPt), (canvas) =>
      pileTimeChart({ wording, job, record }, record.trace, canvas),
    );
    return stack(head, picture)(widthPt);
  };
}

/** A pile's section, up to its readings table. */
export function pileRuns(order: ReportOrder, frame: Frame, reported: ReportedPile): Run[] {
  const { t } = order.wording;
  const above = [
    cellRun(frame, [titleCell(order, reported)]),
    cellRun(frame, [tiles(order, reported)]),
    cellRun(frame, doubtCells(order, reported)),
    cellRun(frame, checkPanels(order, reported)),
    ...fieldRuns(frame, pileFields(order, reported), 4),
    cellRun(frame, gridRows(windowCells(order, reported), 3, 1.5), labelled(t("reports.windows"))),
    wideField(frame, [t("jobs.notes"), reported.pile.notes]),
  ];
  const below = [
    cellRun(
      frame,
      gridRows(logCells(order, frame, reported), 3, 1.5),
      caption(stencil(t("piles.log"))),
    ),
    depthRun(order, frame, reported),
  ];
  const roomPt = frame.heightPt - sum([...above, ...below], runPt);
  return [...above, cellRun(frame, [timeChartCell(order, reported, roomPt)]), ...below];
}
