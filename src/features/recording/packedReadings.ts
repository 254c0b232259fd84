import type { Reading } from "@/features/piles/types";

const FIELDS = 7;
const NO_WINDOW = -1;

export type PackedReadings = { put(reading: Reading): void; unpack(fromSeq?: number): Reading[] };

/**
 * The recording pile's rows in one flat array, so that Finish need not read them back and the
 * garbage collector has no more to trace in the tenth hour than in the first minute.
 */
export function packReadings(): PackedReadings {
  let cells = new Float64Array(4096 * FIELDS);
  let length = 0;

  return {
    put({ seq, t, torqueNm, peakTorqueNm, angleDeg, rpm, rotationCount, windowIndex }) {
      if ((seq + 1) * FIELDS > cells.length) {
        const larger = new Float64Array(cells.length * 2);
        larger.set(cells);
        cells = larger;
      }
      cells.set(
        [t, torqueNm, peakTorqueNm, angleDeg, rpm, rotationCount, windowIndex ?? NO_WINDOW],
        seq * FIELDS,
      );
      length = Math.max(length, seq + 1);
    },
    unpack(fromSeq = 0) {
      const readings: Reading[] = [];
      for (let seq = fromSeq, at = seq * FIELDS; seq < length; seq += 1, at += FIELDS) {
        readings.push({
          seq,
          t: cells[at]!,
          torqueNm: cells[at + 1]!,
          peakTorqueNm: cells[at + 2]!,
          angleDeg: cells[at + 3]!,
          rpm: cells[at + 4]!,
          rotationCount: cells[at + 5]!,
          windowIndex: cells[at + 6] === NO_WINDOW ? null : cells[at + 6]!,
        });
      }
      return readings;
    },
  };
}
