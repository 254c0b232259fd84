import { pairs } from "d3-array";

import { deriveDepthLog } from "@/features/piles/depthLog";
import { weighReadings } from "@/features/piles/load";
import type { DepthMark, DepthRow, PileRecord, Reading } from "@/features/piles/types";
import { DEPTH_TOLERANCE_M } from "@/lib/units";

import type { PackedReadings } from "./packedReadings";

/** A new mark closes the last row and adds one. The rows above those two stay as they are. */
const OPEN_ROWS = 2;

type Log = Pick<PileRecord, "marks" | "windows"> & { rows: DepthRow[] };

const onlyDeepen = (marks: readonly DepthMark[]): boolean =>
  pairs(marks).every(([above, below]) => below.depthM - above.depthM > DEPTH_TOLERANCE_M);

const rowsOf = (record: PileRecord, readings: Reading[]): DepthRow[] =>
  deriveDepthLog(record, weighReadings(record, readings)).rows;

/**
 * The depth log as of the latest mark, START or STOP. While the pile only goes deeper, a press costs
 * the readings of two rows however long the pile is. Load is then judged by those readings alone, so
 * the log that Finish derives from the whole pile can differ by a reading of a wind-down.
 */
export function liveDepthLog(packed: PackedReadings): (record: PileRecord) => DepthRow[] {
  let log: Log = { marks: [], windows: [], rows: [] };

  function extended(record: PileRecord): DepthRow[] | null {
    const at = record.marks.length - OPEN_ROWS - 1;
    const anchor = at > 0 ? record.marks[at] : undefined;
    const deepens = [log, record].every(({ marks }) => onlyDeepen(marks.slice(at - 1)));
    if (!anchor || anchor !== log.marks[at] || !deepens) return null;

    const settled = log.rows.findIndex((row) => row.fromM === anchor.depthM);
    const open = rowsOf(record, packed.unpack(packed.seqAt(anchor.t))).filter(
      (row) => row.fromM >= anchor.depthM && row.averageNm !== null,
    );
    return settled >= 0 && open.length === OPEN_ROWS
      ? [...log.rows.slice(0, settled), ...open]
      : null;
  }

  return (record) => {
    const { marks, windows } = record;
    if (marks !== log.marks || windows !== log.windows) {
      const rows = marks.length < 2 ? [] : (extended(record) ?? rowsOf(record, packed.unpack()));
      log = { marks, windows, rows };
    }
    return log.rows;
  };
}
