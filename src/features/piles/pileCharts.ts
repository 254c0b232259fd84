import { drawDepthChart } from "@/features/charts/depthChart";
import type { Canvas, Drawing, Target } from "@/features/charts/drawing";
import { drawTimeChart } from "@/features/charts/timeChart";
import type { TraceColumn } from "@/features/charts/trace";
import type { Criteria } from "@/features/jobs/types";
import type { Wording } from "@/i18n/wording";

import { pinnedNotes } from "./phrases";
import type { DepthRow, PileRecord } from "./types";

const LIVE_MIN_SPAN_MS = 60_000;

export type ChartSubject = { wording: Wording; job: Criteria; record: PileRecord };

function targetOf({ wording, job }: ChartSubject): Target | null {
  return job.targetTorqueNm === null
    ? null
    : { torqueNm: job.targetTorqueNm, label: wording.t("criteria.targetShort") };
}

/** `liveT` is the present moment of a pile that is still recording. */
export function pileTimeChart(
  subject: ChartSubject,
  columns: readonly TraceColumn[],
  canvas: Canvas,
  liveT = 0,
): Drawing {
  const { pile, windows, events } = subject.record;
  const chart = {
    columns,
    windows,
    startT: pile.startedAt,
    endT: Math.max(columns.at(-1)?.[1] ?? pile.startedAt, pile.endedAt ?? liveT),
    minSpanMs: pile.endedAt === null ? LIVE_MIN_SPAN_MS : undefined,
    pins: [...pinnedNotes(events)].map(([{ t }, text]) => ({ t, text })),
    target: targetOf(subject),
  };
  return drawTimeChart(chart, canvas, subject.wording.formats);
}

export function pileDepthChart(
  subject: ChartSubject,
  rows: readonly DepthRow[],
  canvas: Canvas,
): Drawing {
  const { pile, events } = subject.record;
  const chart = {
    rows,
    plannedDepthM: pile.endedAt === null ? pile.plannedDepthM : null,
    finalLengthM: subject.job.finalLengthM,
    pins: [...pinnedNotes(events)].map(([{ depthM }, text]) => ({ depthM: depthM ?? 0, text })),
    target: targetOf(subject),
  };
  return drawDepthChart(chart, canvas, subject.wording.formats);
}
