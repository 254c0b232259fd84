import type { Reading } from "@/features/piles/types";

const FIELDS = 7;
const NO_WINDOW = -1;
const GROWTH = 1.25;

export type PackedReadings = {
  put(reading: Reading): void;
  unpack(fromSeq?: number): Reading[];
  /** The last reading up to this time, or the first of all. */
  seqAt(t: number): number;
};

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
        const larger = new Float64Array(Math.ceil(cells.length * GROWTH));
        larger.set(cells);
        cells = larger;
      }
      cells.set(
        [t, torqueNm, peakTorqueNm, angleDeg, rpm, rotationCount, windowIndex ?? NO_WINDOW],
        seq * FIELDS,
      );
      length = Math.max(length, seq + 1);
    },
    seqAt(t) {
      let seq = Math.max(0, length - 1);
      while (seq > 0 && cells[seq * FIELDS]! > t) seq -= 1;
      return seq;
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
