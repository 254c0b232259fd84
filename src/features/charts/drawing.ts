import { scaleLinear, type ScaleLinear } from "d3-scale";

import type { Formats } from "@/lib/formats";
import type palette from "@/lib/palette.json";

type Ink = keyof typeof palette.day;

/** What a chart is made of. The screens and the PDF each draw these in their own way. */
export type Shape =
  | { kind: "path"; d: string; fill?: Ink; stroke?: Ink; strokeWidth?: number; dash?: string }
  | { kind: "text"; x: number; y: number; text: string; fill: Ink; anchor: TextAnchor };

type TextAnchor = "start" | "middle" | "end";

export type Canvas = { width: number; height: number; fontSize: number };
export type Drawing = Canvas & { shapes: Shape[] };
export type Target = { torqueNm: number; label: string };

/** Labels are set in a monospaced face, whose characters are this many ems wide. */
export const CHARACTER_EM = 0.6;

export const point = (x: number, y: number): string => `${x.toFixed(1)} ${y.toFixed(1)}`;

export const line = (x1: number, y1: number, x2: number, y2: number): string =>
  `M${point(x1, y1)}L${point(x2, y2)}`;

export const box = (x1: number, y1: number, x2: number, y2: number): string =>
  `${line(x1, y1, x2, y1)}L${point(x2, y2)}L${point(x1, y2)}Z`;

export function label(
  text: string,
  x: number,
  y: number,
  anchor: TextAnchor,
  fill: Ink = "inkSoft",
): Shape {
  return { kind: "text", text, x: Math.round(x), y: Math.round(y), anchor, fill };
}

export const targetLine = (d: string): Shape => ({
  kind: "path",
  d,
  stroke: "good",
  strokeWidth: 1.5,
  dash: "6 4",
});

/** A timed note's number, as the pile's log lists it. */
export function pin(text: string, x: number, y: number, fontSize: number): Shape[] {
  const halfHeight = fontSize * 0.65;
  const halfWidth = Math.max(halfHeight, (text.length * CHARACTER_EM * fontSize) / 2 + 2);
  return [
    {
      kind: "path",
      d: box(x - halfWidth, y - halfHeight, x + halfWidth, y + halfHeight),
      fill: "ink",
    },
    label(text, x, y + fontSize * 0.35, "middle", "panel"),
  ];
}

export type TorqueAxis = {
  /** From N·m to a fraction of the axis, until the caller sets its range. */
  scale: ScaleLinear<number, number>;
  ticks: { torqueNm: number; text: string }[];
};

/** From zero to a little above the highest torque, with round ticks in the user's unit. */
export function torqueAxis(highestNm: number, tickCount: number, formats: Formats): TorqueAxis {
  const { perSi } = formats.units.torque;
  // The floor gives an idle sensor a scale, and keeps its noise looking like noise.
  const top = Math.max(highestNm * perSi * 1.2, 100);
  const ticks = scaleLinear([0, top], [0, 1]).ticks(Math.max(2, tickCount));
  return {
    scale: scaleLinear([0, top / perSi], [0, 1]),
    ticks: ticks.map((value) => ({
      torqueNm: value / perSi,
      text: value >= 1000 ? `${formats.number(value / 1000, 2)}k` : formats.number(value),
    })),
  };
}

export function drawingOf(canvas: Canvas, shapes: Shape[]): Drawing {
  return { ...canvas, shapes: shapes.filter((shape) => shape.kind === "text" || shape.d !== "") };
}
