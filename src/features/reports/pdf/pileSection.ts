import { sum } from "d3-array";

import { eventPhrase, pinnedNotes, resultPhrase, VERDICT_TONES } from "@/features/piles/phrases";
import { pileTimeChart } from "@/features/piles/pileCharts";
import { totalRotations } from "@/features/piles/rotations";
import { stopwatch } from "@/lib/formats";

import { doubtPhrases } from "../phrases";
import type { ReportedPile, ReportOrder } from "../types";
import { depthRun } from "./depthSection";
import { across, gridRows, panel, stack, text, type Cell } from "./layout/boxes";
import { fieldRuns, labelled, stencil, wideField } from "./layout/fields";
import { caption, cellRun, RUN_GAP_PT, runPt, type Frame, type Run } from "./layout/flow";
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
  const lines = doubtPhrases(wording, job, reported).map((doubt) =>
    marked("caution", text("body", doubt)),
  );
  return lines.length > 0 ? [panel(stack(...lines), "caution")] : [];
}

function windowCells(
  { wording: { t, formats } }: ReportOrder,
  { pile, windows }: ReportedPile,
): Cell[] {
  const turns = (count: number | null): string => formats.figure("turns", count);
  return windows.map((window) => {
    const times = [window.startedAt, window.stoppedAt ?? window.startedAt].map((ms) =>
      stopwatch(ms - pile.startedAt),
    );
    const counted = t("piles.rotationsShort", { turns: turns(totalRotations([window])) });
    const counts = `${turns(window.startCount)} → ${turns(window.stopCount)}`;
    return text("small", `${times.join("–")} · ${counts} (${counted})`);
  });
}

function logCells({ wording }: ReportOrder, { pile, events }: ReportedPile): Cell[] {
  const pins = pinnedNotes(events);
  return events.map((event) => {
    // An edit may come days later, beyond the chart's time axis.
    const time =
      event.kind === "depthEdited"
        ? stampPhrase(wording.formats, { ms: event.t, zone: pile.timeZone }, "minute")
        : stopwatch(event.t - pile.startedAt);
    const entry = text("small", `${time} · ${eventPhrase(wording, event)}`);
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
    cellRun(frame, gridRows(logCells(order, reported), 3, 1.5), caption(stencil(t("piles.log")))),
    depthRun(order, frame, reported),
  ];
  const roomPt = frame.heightPt - sum([...above, ...below], runPt);
  return [...above, cellRun(frame, [timeChartCell(order, reported, roomPt)]), ...below];
}
