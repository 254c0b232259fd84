import { withEvent, withPile } from "@/features/piles/record";
import { openWindow, totalRotations } from "@/features/piles/rotations";
import type { PileRecord, RotationWindow } from "@/features/piles/types";

import { hasSignal, logEvent, momentOf, type Drive } from "./drive";

const SLIP_MS = 400;
const SLIP_TURNS = 1;

/** A glove that bounces on the button presses it twice. */
function isSlip({ lastPress, last }: Drive, now: number): boolean {
  if (!lastPress || !last) return false;
  return now - lastPress.at < SLIP_MS && Math.abs(last.count - lastPress.count) <= SLIP_TURNS;
}

function withWindows(record: PileRecord, windows: RotationWindow[]): PileRecord {
  return { ...withPile(record, { totalRotations: totalRotations(windows) }), windows };
}

export function pressStart(drive: Drive, windowId: string, now: number): Drive {
  const { record, last } = drive;
  if (!last || !hasSignal(drive, now) || openWindow(record.windows) || isSlip(drive, now))
    return drive;
  const window = {
    id: windowId,
    index: record.windows.length,
    startCount: last.count,
    startedAt: momentOf(drive, now),
    stopCount: null,
    stoppedAt: null,
    fallenTurns: 0,
  };
  return {
    ...drive,
    record: { ...record, windows: [...record.windows, window] },
    lastPress: { at: now, count: last.count },
  };
}

/** Closes any open window at the last count that this pile's sensor gave. */
export function closeWindow(drive: Drive): Drive {
  const { record, last } = drive;
  const open = openWindow(record.windows);
  if (!open || !last) return drive;
  const closed = { ...open, stopCount: last.count, stoppedAt: Math.max(last.t, open.startedAt) };
  return {
    ...drive,
    record: withWindows(record, [...record.windows.slice(0, -1), closed]),
    breakTurns: null,
  };
}

/** Without a signal the count may have run on unseen, so the pile is flagged. */
export function stopCounting(drive: Drive, now: number): Drive {
  const stopped = closeWindow(drive);
  return stopped === drive || hasSignal(drive, now)
    ? stopped
    : logEvent(stopped, "stoppedWithoutSignal", now);
}

export function pressStop(drive: Drive, now: number): Drive {
  if (!drive.last || !openWindow(drive.record.windows) || isSlip(drive, now)) return drive;
  return { ...stopCounting(drive, now), lastPress: { at: now, count: drive.last.count } };
}

export function adoptStranger(drive: Drive, now: number): Drive {
  const { stranger, last } = drive;
  if (!stranger) return drive;
  const logged = logEvent(closeWindow(drive), "sensorChanged", now);
  return {
    ...logged,
    record: withPile(logged.record, { deviceSerial: stranger.serial, deviceType: stranger.model }),
    // The old sensor's count must never become a baseline for the new one.
    last: last && { ...last, arrivedAt: -Infinity },
    slot: null,
    lastPress: null,
    stranger: null,
  };
}

/** Cuts the open window in two around the break. */
export function leaveOutBreak(drive: Drive, windowId: string): Drive {
  const open = openWindow(drive.record.windows);
  if (!open || !drive.breakTurns) return drive;
  const { from, to, readingSeq, fallenTurnsBefore } = drive.breakTurns;
  const windows = [
    ...drive.record.windows.slice(0, -1),
    { ...open, stopCount: from.count, stoppedAt: from.t, fallenTurns: fallenTurnsBefore },
    {
      ...open,
      id: windowId,
      index: open.index + 1,
      startCount: to.count,
      startedAt: to.t,
      fallenTurns: open.fallenTurns - fallenTurnsBefore,
    },
  ];
  const record = withEvent(withWindows(drive.record, windows), {
    kind: "turnsLeftOut",
    t: to.t,
    readingSeq,
  });
  return { ...drive, record, breakTurns: null };
}
