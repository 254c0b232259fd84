import { pairs } from "d3-array";

import { deriveDepthLog } from "@/features/piles/depthLog";
import { weighReadings } from "@/features/piles/load";
import type { DepthMark, DepthRow, PileRecord, Reading } from "@/features/piles/types";
import { oneAtATime } from "@/lib/oneAtATime";
import { DEPTH_TOLERANCE_M } from "@/lib/units";

import type { Drive } from "./drive/drive";

/** A new mark closes the last row and adds one. The rows above those two stay as they are. */
const OPEN_ROWS = 2;

/** It follows a press by a moment, so it names the marks that its rows come from. */
export type LiveDepthLog = { marks: readonly DepthMark[]; rows: readonly DepthRow[] };

export const NO_DEPTH_LOG: LiveDepthLog = { marks: [], rows: [] };

type Parts = {
  /** From the last reading up to this time, or else from the first of all. */
  readingsSince(t: number): Promise<Reading[]>;
  onLog(log: LiveDepthLog): void;
};

type DepthLogger = { follow(drive: Drive): void; stop(): void };

const onlyDeepen = (marks: readonly DepthMark[]): boolean =>
  pairs(marks).every(([above, below]) => below.depthM - above.depthM > DEPTH_TOLERANCE_M);

/**
 * The depth log as of the latest mark, START or STOP. While the pile only goes deeper, a press costs
 * the readings of two rows however long the pile is. Load is then judged by those readings alone, so
 * the log that Finish derives from the whole pile can differ by a reading of a wind-down.
 */
export function logDepthLive({ readingsSince, onLog }: Parts): DepthLogger {
  const inTurn = oneAtATime();
  let log = NO_DEPTH_LOG;
  let wanted: PileRecord | null = null;

  async function rowsSince(t: number, { record, nextSeq }: Drive): Promise<DepthRow[]> {
    const readings = (await readingsSince(t)).filter(({ seq }) => seq < nextSeq);
    return deriveDepthLog(record, weighReadings(record, readings)).rows;
  }

  async function extended(drive: Drive): Promise<DepthRow[] | null> {
    const { record } = drive;
    // After presses in quick succession, the log is several marks behind.
    const at = Math.min(record.marks.length, log.marks.length + 1) - OPEN_ROWS - 1;
    const anchor = at > 0 ? record.marks[at] : undefined;
    const deepens = [log, record].every(({ marks }) => onlyDeepen(marks.slice(at - 1)));
    const settled = log.rows.findIndex((row) => row.fromM === anchor?.depthM);
    if (!anchor || anchor !== log.marks[at] || !deepens || settled < 0) return null;

    const open = (await rowsSince(anchor.t, drive)).filter(
      (row) => row.fromM >= anchor.depthM && row.averageNm !== null,
    );
    const isWhole = open.length === record.marks.length - at - 1;
    return isWhole ? [...log.rows.slice(0, settled), ...open] : null;
  }

  async function rowsOf(drive: Drive): Promise<DepthRow[]> {
    if (drive.record.marks.length < 2) return [];
    return (await extended(drive)) ?? rowsSince(0, drive);
  }

  return {
    follow(drive) {
      const { record } = drive;
      if (record.marks === wanted?.marks && record.windows === wanted.windows) return;
      wanted = record;
      void inTurn(async () => {
        if (wanted !== record) return;
        // After a failed read there is no log until the next press, rather than a stale one.
        log = { marks: record.marks, rows: await rowsOf(drive).catch(() => []) };
        if (wanted) onLog(log);
      });
    },
    stop() {
      wanted = null;
    },
  };
}
