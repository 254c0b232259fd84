import { bisector, max, mean, median, sum } from "d3-array";

import { DEPTH_TOLERANCE_M } from "@/lib/units";

import type { WeighedReading } from "./load";
import type { DepthMark, DepthRow, PileRecord } from "./types";

export type DepthLog = {
  rows: DepthRow[];
  /** A shallower mark removed a whole row. */
  backedOut: boolean;
  /** The pile went deeper than a tape correction without a reading under load. */
  endsUnloaded: boolean;
};

type Stretch = { fromM: number; toM: number; readings: WeighedReading[] };

const byTime = bisector((entry: WeighedReading) => entry.reading.t);

function stretchesOf(
  marks: readonly DepthMark[],
  weighed: readonly WeighedReading[],
): { stretches: Stretch[]; backedOut: boolean } {
  let stretches: Stretch[] = [];
  let backedOut = false;
  let tipM = 0;
  let next = 0;
  let deepenedAt = 0;

  for (const { depthM, t } of marks) {
    if (Math.abs(depthM - tipM) <= DEPTH_TOLERANCE_M) continue;
    const end = byTime.right(weighed, t);
    if (depthM > tipM) {
      stretches.push({ fromM: tipM, toM: depthM, readings: weighed.slice(next, end) });
      deepenedAt = end;
    } else {
      const kept = stretches.filter((stretch) => stretch.fromM < depthM - DEPTH_TOLERANCE_M);
      backedOut ||= kept.length < stretches.length;
      stretches = kept.map((stretch) => ({ ...stretch, toM: Math.min(stretch.toM, depthM) }));
    }
    tipM = depthM;
    next = end;
  }

  // The last row runs on to the last load, so that a spin-out shows in it, also when a shallower
  // reading of the tape follows.
  const last = stretches.at(-1);
  const loadEnd = weighed.findLastIndex((entry) => entry.loaded || entry.loadedTurns > 0) + 1;
  if (last) last.readings = last.readings.concat(weighed.slice(deepenedAt, loadEnd));
  return { stretches, backedOut };
}

function rowOf({ fromM, toM, readings }: Stretch): DepthRow {
  const loaded = readings.filter((entry) => entry.loaded).map((entry) => entry.reading);
  return {
    fromM,
    toM,
    averageNm: mean(loaded, (reading) => reading.torqueNm) ?? null,
    maxNm: max(readings, (entry) => entry.reading.peakTorqueNm) ?? null,
    turns: sum(readings, (entry) => entry.loadedTurns),
    rpm: mean(loaded, (reading) => reading.rpm) ?? null,
    angleDeg: median(loaded, (reading) => reading.angleDeg) ?? null,
  };
}

/** Null, not 0, for a row in which no reading arrived. */
export const measuredTurns = (row: DepthRow): number | null =>
  row.maxNm === null ? null : row.turns;

/** Derives the torque-by-depth log from the timed marks. Depth never comes from rotations. */
export function deriveDepthLog(
  { pile, marks }: PileRecord,
  weighed: readonly WeighedReading[],
): DepthLog {
  if (marks.length < 2) return { rows: [], backedOut: false, endsUnloaded: false };

  const { stretches, backedOut } = stretchesOf(marks, weighed);
  const rows = stretches.map(rowOf);
  const lastLoaded = rows.findLastIndex((row) => row.averageNm !== null);
  const loadedRow = rows[lastLoaded];
  const tipM = rows.at(-1)?.toM ?? 0;
  const endsUnloaded = tipM - (loadedRow?.toM ?? 0) > pile.depthStepM + DEPTH_TOLERANCE_M;

  if (!loadedRow || endsUnloaded) return { rows, backedOut, endsUnloaded };
  const joined = rows.slice(lastLoaded);
  const maxNm = max(joined, (row) => row.maxNm) ?? null;
  const turns = sum(joined, (row) => row.turns);
  return {
    rows: [...rows.slice(0, lastLoaded), { ...loadedRow, toM: tipM, maxNm, turns }],
    backedOut,
    endsUnloaded,
  };
}
