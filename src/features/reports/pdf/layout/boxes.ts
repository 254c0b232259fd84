import { max, range, sum } from "d3-array";

import { breakLines } from "./lines";
import { TYPE, type TypeName } from "./type";

/** Markup, and a height that it does not exceed. */
export type Box = { html: string; heightPt: number };

/** A box that is yet to learn its width. */
export type Cell = (widthPt: number) => Box;

export const COLUMN_GAP_PT = 6;
export const PANEL = { sidePt: 8.25, endPt: 5.25, borderPt: 0.75 };

export const escaped = (text: string): string =>
  text.replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);

export function linesBox(type: TypeName, lines: readonly string[], classes = ""): Box {
  return {
    html: `<p class="${type} ${classes}">${lines.map(escaped).join("<wbr>")}</p>`,
    heightPt: lines.length * TYPE[type].linePt,
  };
}

export function text(type: TypeName, content: string, classes?: string): Cell {
  return (widthPt) => linesBox(type, breakLines(content, type, widthPt), classes);
}

export const htmlOf = (boxes: readonly Box[]): string => boxes.map((box) => box.html).join("");

export const tallestPt = (boxes: readonly Box[]): number => max(boxes, (box) => box.heightPt) ?? 0;

export function space(heightPt: number, classes = ""): Cell {
  return () => ({ html: `<div class="${classes}" style="height:${heightPt}pt"></div>`, heightPt });
}

export function stack(...cells: Cell[]): Cell {
  return (widthPt) => {
    const boxes = cells.map((cell) => cell(widthPt));
    return { html: htmlOf(boxes), heightPt: sum(boxes, (box) => box.heightPt) };
  };
}

/** Cells side by side, with the width shared out in proportion to `shares`. */
export function across(cells: readonly Cell[], shares = cells.map(() => 1)): Cell {
  return (widthPt) => {
    const sharePt = (widthPt - COLUMN_GAP_PT * (shares.length - 1)) / sum(shares);
    const boxes = cells.map((cell, index) => {
      const cellPt = Math.floor(sharePt * (shares[index] ?? 1) * 10) / 10;
      const box = cell(cellPt);
      return { ...box, html: `<div style="width:${cellPt}pt">${box.html}</div>` };
    });
    return { html: `<div class="across">${htmlOf(boxes)}</div>`, heightPt: tallestPt(boxes) };
  };
}

/** Rows of equal columns, `gapPt` apart. */
export function gridRows(cells: readonly Cell[], columns: number, gapPt: number): Cell[] {
  return range(0, cells.length, columns).map((from) => {
    const row = across(cells.slice(from, from + columns), Array<number>(columns).fill(1));
    return from === 0 ? row : stack(space(gapPt), row);
  });
}

export function panel(content: Cell, classes = ""): Cell {
  const { sidePt, endPt, borderPt } = PANEL;
  return (widthPt) => {
    const { html, heightPt } = content(widthPt - 2 * (sidePt + borderPt));
    return {
      html: `<div class="panel ${classes}">${html}</div>`,
      heightPt: heightPt + 2 * (endPt + borderPt),
    };
  };
}
