import { max, sum } from "d3-array";

import { htmlOf, tallestPt, text, type Box, type Cell } from "./boxes";
import type { Run } from "./flow";
import { widestPt, type TypeName } from "./type";

/** A column of short values is as wide as they need. The one with `cell` takes the rest. */
export type TableColumn<Row> = { title: string; unit?: string } & (
  { value(row: Row): string; type?: TypeName } | { cell(row: Row): Cell }
);

export const CELL_SIDE_PT = 3;
export const TABLE_RULE_PT = 0.75;
/** A longer value wraps. */
const MAX_COLUMN_PT = 110;
const FREE_COLUMN_PT = 140;

function wantedPt<Row>(column: TableColumn<Row>, rows: readonly Row[]): number {
  if ("cell" in column) return FREE_COLUMN_PT;
  const titleWords = [...column.title.split(" "), column.unit ?? ""];
  const contentPt = max([
    ...titleWords.map((word) => widestPt(word, "label")),
    ...rows.map((row) => widestPt(column.value(row), column.type ?? "digits")),
  ]);
  return Math.min(MAX_COLUMN_PT, Math.ceil(contentPt ?? 0) + 2 * CELL_SIDE_PT);
}

function alignment<Row>(column: TableColumn<Row>): string {
  return "cell" in column || column.type ? "" : "right";
}

/** `paddingPt` lies above and below the text of each row. */
export function tableRun<Row>(
  widthPt: number,
  columns: readonly TableColumn<Row>[],
  rows: readonly Row[],
  paddingPt: number,
): Run {
  const wanted = columns.map((column) => ({ column, pt: wantedPt(column, rows) }));
  const scale = widthPt / sum(wanted, ({ pt }) => pt);
  const fitted = wanted.map(({ column, pt }) => ({ column, pt: Math.floor(pt * scale) }));

  function tableRow(tag: "th" | "td", cellOf: (column: TableColumn<Row>) => Cell): Box {
    const boxes = fitted.map(({ column, pt }) => {
      // The free column follows figures that are set flush right, and keeps its distance.
      const insetPt = "cell" in column ? 4 * CELL_SIDE_PT : CELL_SIDE_PT;
      const { html, heightPt } = cellOf(column)(pt - insetPt - CELL_SIDE_PT);
      const style = "cell" in column ? ` style="padding-left:${insetPt}pt"` : "";
      return { html: `<${tag}${style}>${html}</${tag}>`, heightPt };
    });
    return {
      html: `<tr>${htmlOf(boxes)}</tr>`,
      heightPt: tallestPt(boxes) + 2 * paddingPt + TABLE_RULE_PT,
    };
  }

  const head = tableRow("th", (column) =>
    text("label", `${column.title}\n${column.unit ?? ""}`, alignment(column)),
  );
  const body = rows.map((row) =>
    tableRow("td", (column) =>
      "cell" in column
        ? column.cell(row)
        : text(column.type ?? "digits", column.value(row), alignment(column)),
    ),
  );
  const widths = fitted.map(({ pt }) => `<col style="width:${pt}pt">`).join("");
  return {
    headPt: head.heightPt,
    itemsPt: body.map((row) => row.heightPt),
    render: (from, to) =>
      `<table style="--padding:${paddingPt}pt">${widths}${head.html}${htmlOf(body.slice(from, to))}</table>`,
  };
}
