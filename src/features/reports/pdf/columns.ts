import { range } from "d3-array";

import { NO_FIGURE, type Formats } from "@/lib/formats";
import { roundTo, type Quantity } from "@/lib/units";

import type { TableColumn } from "./layout/table";

type MakeColumn<Row> = (
  title: string,
  quantity: Quantity,
  readSi: (row: Row) => number | null,
) => TableColumn<Row>;

/** Columns of figures, rounded as on the screens, with their decimal marks in line. */
export function figureColumns<Row>(formats: Formats, rows: readonly Row[]): MakeColumn<Row> {
  return (title, quantity, readSi) => {
    const { symbol, perSi, decimals, padded } = formats.units[quantity];
    if (quantity === "angle")
      return { title, value: (row) => formats.withUnit(quantity, readSi(row)) };

    const shown = rows.map((row) => roundTo((readSi(row) ?? 0) * perSi, decimals));
    const fewest = range(padded ? 0 : decimals).find((places) =>
      shown.every((value) => roundTo(value, places) === value),
    );
    return {
      title,
      unit: symbol,
      value(row) {
        const si = readSi(row);
        return si === null ? NO_FIGURE : formats.number(si * perSi, fewest ?? decimals, true);
      },
    };
  };
}
