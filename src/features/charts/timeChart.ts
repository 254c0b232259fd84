import { max, pairs } from "d3-array";

import type { Formats } from "@/lib/formats";
import { GAP_MS } from "@/lib/limits";

import {
  box,
  CHARACTER_EM,
  drawingOf,
  label,
  line,
  pin,
  point,
  targetLine,
  torqueAxis,
} from "./drawing";
import type { Canvas, Drawing, Shape, Target } from "./drawing";
import { timeAxis, type Stretch } from "./timeAxis";
import { isGapBetween, joinColumns, type TraceColumn } from "./trace";

/** Each redraw makes a new bitmap on a phone, so the path is held to about 600 points. */
const MAX_DRAWN_COLUMNS = 300;

export type TimeChart = {
  columns: readonly TraceColumn[];
  startT: number;
  endT: number;
  /** Keeps the axis of a young live pile from stretching at every redraw. */
  minSpanMs?: number;
  windows: readonly { startedAt: number; stoppedAt: number | null }[];
  pins: readonly { t: number; text: string }[];
  target: Target | null;
};

type Scale = (value: number) => number;

function tracePath(columns: readonly TraceColumn[], x: Scale, y: Scale): string {
  let d = "";
  columns.forEach((column, index) => {
    const [firstT, lastT, minNm, maxNm] = column;
    const before = columns[index - 1];
    const falling = (before ?? column)[3] > (columns[index + 1] ?? column)[3];
    const pen = before && !isGapBetween(before, column) ? "L" : "M";
    d += `${pen}${point(x(firstT), y(falling ? maxNm : minNm))}`;
    d += `L${point(x(lastT), y(falling ? minNm : maxNm))}`;
  });
  return d;
}

function silences(columns: readonly TraceColumn[], endT: number): Stretch[] {
  const between = pairs(columns, (before, after): Stretch => [before[1], after[0]]);
  between.push([columns.at(-1)?.[1] ?? endT, endT]);
  return between.filter(([fromT, toT]) => toT - fromT >= GAP_MS);
}

/** Torque over time, with START/STOP windows shaded and gaps left open. */
export function drawTimeChart(chart: TimeChart, canvas: Canvas, formats: Formats): Drawing {
  const { startT, endT, target } = chart;
  const { width, height, fontSize } = canvas;
  const character = fontSize * CHARACTER_EM;
  const highestNm = Math.max(max(chart.columns, (column) => column[3]) ?? 0, target?.torqueNm ?? 0);
  const axis = torqueAxis(highestNm, height / (fontSize * 4.5), formats);

  const left = (max(axis.ticks, (tick) => tick.text.length) ?? 0) * character + 8;
  const right = width - 2;
  const top = fontSize / 2;
  const bottom = height - fontSize - 8;
  if (right <= left || bottom <= top) return drawingOf(canvas, []);

  const spanMs = Math.max(endT - startT, chart.minSpanMs ?? 1000);
  const gaps = silences(chart.columns, endT);
  const { x, ticks } = timeAxis([startT, startT + spanMs], gaps, [left, right], character);
  const y = axis.scale.range([bottom, top]);
  const columnPx = Math.max(1, (right - left) / MAX_DRAWN_COLUMNS);
  const columns = joinColumns(chart.columns, (t) => Math.floor(x(t) / columnPx));
  const band = (fromT: number, toT: number): string =>
    box(x(fromT), top, Math.max(x(toT), x(fromT) + 1), bottom);

  const shapes: Shape[] = [
    {
      kind: "path",
      d: chart.windows.map((window) => band(window.startedAt, window.stoppedAt ?? endT)).join(""),
      fill: "band",
    },
    {
      kind: "path",
      d: gaps.map(([fromT, toT]) => band(fromT, toT)).join(""),
      fill: "faultTint",
      stroke: "fault",
      dash: "3 3",
    },
    {
      kind: "path",
      d: axis.ticks.map(({ torqueNm }) => line(left, y(torqueNm), right, y(torqueNm))).join(""),
      stroke: "rule",
    },
    ...axis.ticks.map((tick) => label(tick.text, left - 6, y(tick.torqueNm) + fontSize / 3, "end")),
    ...ticks
      .filter(({ at, text }) => at + (text.length * character) / 2 <= width)
      .map(({ at, text }) => label(text, at, height - 3, "middle")),
  ];
  if (target) {
    const level = y(target.torqueNm);
    const textY = bottom - level > fontSize * 2 ? level + fontSize + 1 : level - 5;
    shapes.push(targetLine(line(left, level, right, level)));
    shapes.push(label(target.label, left + 5, textY, "start", "good"));
  }
  shapes.push({
    kind: "path",
    d: tracePath(columns, x, y),
    stroke: "trace",
    strokeWidth: fontSize / 7,
  });
  for (const { t, text } of chart.pins) {
    shapes.push({ kind: "path", d: line(x(t), top, x(t), bottom), stroke: "edge", dash: "2 3" });
    shapes.push(...pin(text, Math.min(x(t), right - fontSize / 2), top + fontSize / 4, fontSize));
  }
  return drawingOf(canvas, shapes);
}
