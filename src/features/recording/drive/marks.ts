import { withMarks, withPile } from "@/features/piles/record";
import { openWindow } from "@/features/piles/rotations";
import type { DepthMark } from "@/features/piles/types";
import { LIMITS } from "@/lib/limits";
import { DEPTH_TOLERANCE_M } from "@/lib/units";

import { hasSignal, momentOf, type Drive } from "./drive";

const CORRECTION_MS = 30_000;
const CORRECTION_TURNS = 2;

/** One typed depth straight after another is the same measurement, typed again. */
function corrects(mark: DepthMark, drive: Drive, now: number): boolean {
  const earlier = drive.record.marks.at(-1);
  if (mark.source !== "keypad" || earlier?.source !== "keypad") return false;
  // Without a signal the count stands still, though the pile goes on down.
  const drivesUnseen = openWindow(drive.record.windows) && !hasSignal(drive, now);
  if (drivesUnseen && mark.depthM > earlier.depthM) return false;
  const turns = Math.abs(
    (mark.rotationCount ?? 0) - (earlier.rotationCount ?? mark.rotationCount ?? 0),
  );
  return mark.t - earlier.t <= CORRECTION_MS && turns <= CORRECTION_TURNS;
}

export function markDepth(
  drive: Drive,
  depthM: number,
  source: DepthMark["source"],
  now: number,
): Drive {
  // A row that the database refuses would hold up every write behind it.
  if (!(depthM >= LIMITS.depthM.min && depthM <= LIMITS.depthM.max + DEPTH_TOLERANCE_M))
    return drive;
  const mark = {
    t: momentOf(drive, now),
    depthM: Math.min(depthM, LIMITS.depthM.max),
    source,
    rotationCount: drive.last?.count ?? null,
  };
  const { marks } = drive.record;
  const kept = corrects(mark, drive, now) ? marks.slice(0, -1) : marks;
  return { ...drive, record: withMarks(drive.record, [...kept, mark]) };
}

export function stepDepth(drive: Drive, depthStepM: number, now: number): Drive {
  const stepped = markDepth(drive, (drive.record.pile.depthM ?? 0) + depthStepM, "step", now);
  return stepped === drive
    ? drive
    : { ...stepped, record: withPile(stepped.record, { depthStepM }) };
}

export function undoMark(drive: Drive): Drive {
  const { marks } = drive.record;
  return marks.length === 0
    ? drive
    : { ...drive, record: withMarks(drive.record, marks.slice(0, -1)) };
}
