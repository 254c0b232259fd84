import { max } from "d3-array";
import { scaleLinear } from "d3-scale";

import type { Formats } from "@/lib/formats";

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

export type DepthChart = {
  rows: readonly { fromM: number; toM: number; averageNm: number | null }[];
  /** The axis runs at least this deep. */
  plannedDepthM: number | null;
  /** The bottom stretch that is shaded. */
  finalLengthM: number;
  pins: readonly { depthM: number; text: string }[];
  target: Target | null;
};

/** Each row's average torque as a step, with depth running downward. */
export function drawDepthChart(chart: DepthChart, canvas: Canvas, formats: Formats): Drawing {
  const { rows, target } = chart;
  const { width, height, fontSize } = canvas;
  const character = fontSize * CHARACTER_EM;
  const { perSi } = formats.units.depth;

  const tipM = rows.at(-1)?.toM ?? 0;
  const deepestM = Math.max(tipM, chart.plannedDepthM ?? 0, 1);
  const depthTicks = scaleLinear([0, deepestM * perSi], [0, 1])
    .ticks(Math.max(2, height / (fontSize * 5)))
    .map((value) => ({ depthM: value / perSi, text: formats.number(value, 2) }));

  const left = (max(depthTicks, (tick) => tick.text.length) ?? 0) * character + 10;
  const right = width - 2;
  const top = fontSize + 8;
  const bottom = height - fontSize / 2;
  if (right <= left || bottom <= top) return drawingOf(canvas, []);

  const highestNm = Math.max(max(rows, (row) => row.averageNm) ?? 0, target?.torqueNm ?? 0);
  const axis = torqueAxis(highestNm, width / (fontSize * 7), formats);
  const x = axis.scale.range([left, right]);
  const y = scaleLinear([0, deepestM], [top, bottom]).clamp(true);

  // A row without readings leaves a break: a line across it would invent a torque.
  const steps = rows.map(({ fromM, toM, averageNm }, index) => {
    if (averageNm === null) return "";
    const pen = (rows[index - 1]?.averageNm ?? null) === null ? "M" : "L";
    return `${pen}${point(x(averageNm), y(fromM))}L${point(x(averageNm), y(toM))}`;
  });

  const shapes: Shape[] = [
    { kind: "path", d: box(left, y(tipM - chart.finalLengthM), right, y(tipM)), fill: "band" },
    {
      kind: "path",
      d: axis.ticks.map(({ torqueNm }) => line(x(torqueNm), top, x(torqueNm), bottom)).join(""),
      stroke: "rule",
    },
    ...axis.ticks
      .filter((tick) => x(tick.torqueNm) + (tick.text.length * character) / 2 <= width)
      .map((tick) => label(tick.text, x(tick.torqueNm), fontSize, "middle")),
    ...depthTicks.map((tick) => label(tick.text, left - 7, y(tick.depthM) + fontSize / 3, "end")),
  ];
  if (target) {
    const at = x(target.torqueNm);
    const fitsLeft = at - left > (target.label.length + 1) * character;
    shapes.push(targetLine(line(at, top, at, bottom)));
    shapes.push(
      label(
        target.label,
        at + (fitsLeft ? -5 : 5),
        top + fontSize,
        fitsLeft ? "end" : "start",
        "good",
      ),
    );
  }
  shapes.push({ kind: "path", d: steps.join(""), stroke: "trace", strokeWidth: fontSize / 5.5 });
  for (const { depthM, text } of chart.pins) {
    shapes.push(
      ...pin(text, right - fontSize, Math.min(y(depthM), bottom - fontSize / 4), fontSize),
    );
  }
  return drawingOf(canvas, shapes);
}
