import { unparse } from "papaparse";

import type { Formats } from "@/lib/formats";
import type { Quantity } from "@/lib/units";

export const ROW_END = "\r\n";

// The library's own pattern misses a formula of several lines, or one after a space.
const FORMULA_START = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;

export type Column<Row> = { title: string; cell(row: Row): string };

/** Cells and columns as the locale's spreadsheets read them. */
export type Cells = {
  separator: string;
  text(value: string | null): string;
  words<Row>(title: string, read: (row: Row) => string | null): Column<Row>;
  number<Row>(title: string, decimals: number, read: (row: Row) => number | null): Column<Row>;
  /** Reads SI, and writes the user's unit, which the title gains. */
  figure<Row>(title: string, quantity: Quantity, read: (row: Row) => number | null): Column<Row>;
  join<Row>(columns: readonly Column<Row>[], row: Row): string;
};

export function cellsFor({ decimalMark, plain, units }: Formats): Cells {
  const separator = decimalMark === "," ? ";" : ",";
  const cells: Cells = {
    separator,
    text: (value) =>
      unparse([[value]], {
        delimiter: separator,
        escapeFormulae: FORMULA_START,
        // Some spreadsheets split at all of these, whichever the file uses.
        quotes: (cell: string) => /[,;\t]/.test(cell),
      }),
    words: (title, read) => ({ title, cell: (row) => cells.text(read(row)) }),
    number: (title, decimals, read) => ({
      title,
      cell(row) {
        const value = read(row);
        return value === null ? "" : plain(value, decimals);
      },
    }),
    figure(title, quantity, read) {
      const { symbol, perSi, decimals } = units[quantity];
      return cells.number(symbol ? `${title} (${symbol})` : title, Math.max(1, decimals), (row) => {
        const si = read(row);
        return si === null ? null : si * perSi;
      });
    },
    join: (columns, row) => columns.map((column) => column.cell(row)).join(separator),
  };
  return cells;
}
