import { max, range } from "d3-array";

import { across, COLUMN_GAP_PT, escaped, space, stack, text, type Cell } from "./layout/boxes";
import { labelled } from "./layout/fields";
import type { Frame, Run } from "./layout/flow";
import { TABLE_RULE_PT } from "./layout/table";
import { MONO_EM, SMALLEST_PT } from "./layout/type";
import type { SecondsTable } from "./seconds";

export type ReadingsLayout = (table: SecondsTable, frame: Frame) => Run;

const MAX_BLOCKS = 4;
const LARGEST_PT = 7;
const LINE_PT = 7.5;
const BLOCK_GAP_PT = 2 * COLUMN_GAP_PT;

/**
 * Blocks side by side, each one piece of pre-formatted text. A printer sets these several times
 * faster than a table with a cell for every figure.
 */
export const readingBlocks: ReadingsLayout = ({ title, key, columns, rows }, { widthPt }) => {
  const heads = [columns.map((column) => column.title), columns.map((column) => column.unit)];
  const figures = [...heads, ...rows.filter((row) => typeof row !== "string")];
  const widths = columns.map((_, index) => max(figures, (row) => row[index]?.length) ?? 0);
  const padded = (cells: string[]): string =>
    cells.map((cell, index) => cell.padStart(widths[index] ?? 0)).join(" ");
  const headLines = heads.map(padded);
  const lines = rows.map((row) => (typeof row === "string" ? `-- ${row} --` : padded(row)));

  const lineEm = (max([...headLines, ...lines], (line) => line.length) ?? 1) * MONO_EM;
  const blockCount = Math.min(
    MAX_BLOCKS,
    Math.floor((widthPt + COLUMN_GAP_PT) / (lineEm * SMALLEST_PT + BLOCK_GAP_PT)),
  );
  const sizePt = Math.min(
    LARGEST_PT,
    ((widthPt + COLUMN_GAP_PT) / blockCount - BLOCK_GAP_PT) / lineEm,
  );
  const style = `font-size:${Math.floor(sizePt * 10) / 10}pt;line-height:${LINE_PT}pt`;
  const head = `<pre class="soft">${escaped(headLines.join("\n"))}</pre>`;
  const headPt = headLines.length * LINE_PT + TABLE_RULE_PT;
  const top = stack(
    across([labelled(title), text("small", key, "soft right")], [1, 7]),
    space(3),
  )(widthPt);

  function block(own: string[]): Cell {
    if (own.length === 0) return stack();
    const html = `${head}<pre>${escaped(own.join("\n"))}</pre>`;
    return () => ({ html, heightPt: headPt + own.length * LINE_PT });
  }

  return {
    headPt: top.heightPt + headPt,
    itemsPt: range(0, lines.length, blockCount).map(() => LINE_PT),
    render(from, to) {
      const depth = to - from;
      const blocks = range(from * blockCount, to * blockCount, depth).map((first) =>
        block(lines.slice(first, first + depth)),
      );
      return `${top.html}<div class="blocks" style="${style}">${across(blocks)(widthPt).html}</div>`;
    },
  };
};
