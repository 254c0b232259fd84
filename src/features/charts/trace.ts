import { GAP_MS, SLOT_MS } from "@/lib/limits";

const MAX_BUCKETS = 600;
/** Past this many columns, a gap narrower than a bucket no longer gets a column of its own. */
const MAX_COLUMNS = 1200;

/** The readings of a short stretch of time, reduced to their extremes. */
export type TraceColumn = [firstT: number, lastT: number, minNm: number, maxNm: number];

/** Torque over time in bounded space: the buckets double in width as the pile grows. */
export type Trace = { bucketMs: number; columns: TraceColumn[] };

export const emptyTrace = (): Trace => ({ bucketMs: SLOT_MS, columns: [] });

export const isGapBetween = (before: TraceColumn, after: TraceColumn): boolean =>
  after[0] - before[1] >= GAP_MS;

function absorb(into: TraceColumn, next: TraceColumn): void {
  into[1] = next[1];
  into[2] = Math.min(into[2], next[2]);
  into[3] = Math.max(into[3], next[3]);
}

/** Joins neighbouring columns that fall in one bucket, keeping their minimum and maximum. */
export function joinColumns(
  columns: readonly TraceColumn[],
  bucketOf: (t: number) => number,
  acrossGaps = false,
): TraceColumn[] {
  const joined: TraceColumn[] = [];
  for (const column of columns) {
    const last = joined.at(-1);
    const fits = last && bucketOf(last[0]) === bucketOf(column[0]);
    if (fits && (acrossGaps || !isGapBetween(last, column))) absorb(last, column);
    else joined.push([...column]);
  }
  return joined;
}

/** Adds a reading in place. Times must not decrease. */
export function extendTrace(trace: Trace, t: number, torqueNm: number, peakNm: number): void {
  const originT = trace.columns[0]?.[0] ?? t;
  const bucketOf = (time: number): number => Math.floor((time - originT) / trace.bucketMs);

  const tail = trace.columns.splice(-1);
  const joined = joinColumns([...tail, [t, t, torqueNm, peakNm]], bucketOf);
  trace.columns.push(...joined);

  // Only buckets with readings count, so that a night's break costs the rest no detail.
  const isCrowded = ({ columns }: Trace): boolean =>
    columns.length > MAX_BUCKETS &&
    new Set(columns.map(([firstT]) => bucketOf(firstT))).size > MAX_BUCKETS;
  while (joined.length > tail.length && isCrowded(trace)) {
    trace.bucketMs *= 2;
    trace.columns = joinColumns(trace.columns, bucketOf);
  }
  if (trace.columns.length > MAX_COLUMNS)
    trace.columns = joinColumns(trace.columns, bucketOf, true);
}
