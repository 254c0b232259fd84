import { gridRows, stack, text, type Cell } from "./boxes";
import { cellRun, textRun, type Frame, type Run } from "./flow";
import { breakLines } from "./lines";

/** A field without a value is left out. */
export type Field = [label: string, value: string | null];

const FIELD_GAP_PT = 4.5;
const MAX_LINES_IN_COLUMN = 4;
/** In brackets, or after a figure. */
const UNITS = /(\(.*?\)|\d\u00a0\S+|^Kt$)/;

/** Capitals, but for units and symbols, whose case is their meaning. */
export function stencil(label: string): string {
  return label
    .split(UNITS)
    .map((part, index) => (index % 2 === 0 ? part.toUpperCase() : part))
    .join("");
}

export const labelled = (label: string, ...content: Cell[]): Cell =>
  stack(text("label", stencil(label)), ...content);

export function fieldRows(fields: readonly Field[], columns: number): Cell[] {
  const cells = fields.flatMap(([label, value]) =>
    value?.trim() ? [labelled(label, text("body", value))] : [],
  );
  return gridRows(cells, columns, FIELD_GAP_PT);
}

/** A field over the page's whole width, and as many pages as it needs. */
export function wideField(frame: Frame, [label, value]: Field): Run {
  return textRun(frame, "body", value ?? "", labelled(label));
}

/** A grid of fields, followed by those that are too long for a column. */
export function fieldRuns(frame: Frame, fields: readonly Field[], columns: number): Run[] {
  const long = fields.filter(
    ([, value]) =>
      breakLines(value ?? "", "body", frame.widthPt / columns).length > MAX_LINES_IN_COLUMN,
  );
  const short = fields.filter((field) => !long.includes(field));
  return [
    cellRun(frame, fieldRows(short, columns)),
    ...long.map((field) => wideField(frame, field)),
  ];
}
