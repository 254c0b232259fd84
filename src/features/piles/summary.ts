import { max, mean, median, min } from "d3-array";

import { deriveDepthLog } from "./depthLog";
import { raiseFlags } from "./flags";
import { lastTurn, weighReadings } from "./load";
import { totalRotations } from "./rotations";
import type { PileRecord, PileSummary, Reading } from "./types";

/** The pile's own maximum covers messages whose rows were lost to a full buffer. */
export function highestTorqueNm({ pile }: PileRecord, readings: readonly Reading[]): number | null {
  const peaksNm = [max(readings, (reading) => reading.peakTorqueNm), pile.maxTorqueNm];
  return max(peaksNm, (peakNm) => peakNm) ?? null;
}

/** The one source of a pile's figures, for the screens and the reports alike. */
export function summarisePile(record: PileRecord, readings: readonly Reading[]): PileSummary {
  const weighed = weighReadings(record, readings);
  const log = deriveDepthLog(record, weighed);

  const loaded = weighed.filter((entry) => entry.loaded).map((entry) => entry.reading);
  const counted = loaded.filter((reading) => reading.windowIndex !== null);
  const working = counted.length > 0 ? counted : loaded;
  // Inside a window or not, since START gets forgotten.
  const finalTurn = lastTurn(weighed);
  const finalTorqueNm = median(finalTurn, (reading) => reading.torqueNm) ?? null;

  return {
    totalRotations: totalRotations(record.windows),
    maxTorqueNm: highestTorqueNm(record, readings),
    finalTorqueNm: log.endsUnloaded ? null : finalTorqueNm,
    averageTorqueNm: mean(working, (reading) => reading.torqueNm) ?? null,
    finalAngleDeg: median(finalTurn, (reading) => reading.angleDeg) ?? null,
    minAngleDeg: min(working, (reading) => reading.angleDeg) ?? null,
    maxAngleDeg: max(working, (reading) => reading.angleDeg) ?? null,
    readingCount: readings.length,
    depthRows: log.rows,
    flags: raiseFlags(record, weighed, log),
  };
}
