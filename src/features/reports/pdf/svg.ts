import type { Canvas, Drawing, Shape } from "@/features/charts/drawing";
import { PALETTE } from "@/lib/theme";

import { escaped, type Cell } from "./layout/boxes";

/** Charts are drawn in a screen's measures, and printed this much smaller. */
const PT_PER_UNIT = 0.625;
const FONT_SIZE = 11;

function element(shape: Shape): string {
  const fill = shape.fill ? PALETTE.day[shape.fill] : "none";
  if (shape.kind === "text") {
    return `<text x="${shape.x}" y="${shape.y}" fill="${fill}" text-anchor="${shape.anchor}">${escaped(shape.text)}</text>`;
  }
  const ends = shape.dash ? `stroke-dasharray="${shape.dash}"` : `stroke-linecap="round"`;
  const stroke = shape.stroke
    ? ` stroke="${PALETTE.day[shape.stroke]}" stroke-width="${(shape.strokeWidth ?? 1).toFixed(2)}" ${ends}`
    : "";
  return `<path d="${shape.d}" fill="${fill}"${stroke}/>`;
}

export function chart(heightPt: number, draw: (canvas: Canvas) => Drawing): Cell {
  return (widthPt) => {
    const { width, height, fontSize, shapes } = draw({
      width: Math.floor(widthPt / PT_PER_UNIT),
      height: Math.floor(heightPt / PT_PER_UNIT),
      fontSize: FONT_SIZE,
    });
    const size = `width="${widthPt}pt" height="${heightPt}pt" viewBox="0 0 ${width} ${height}"`;
    return {
      html: `<svg ${size} font-size="${fontSize}">${shapes.map(element).join("")}</svg>`,
      heightPt,
    };
  };
}
