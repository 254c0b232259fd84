import { withPile } from "@/features/piles/record";
import { openWindow } from "@/features/piles/rotations";
import type { Signal } from "@/features/sensor/types";
import { SLOT_MS } from "@/lib/limits";

import type { BreakTurns, Drive } from "./drive";

const LONG_BREAK_MS = 5 * 60_000;

function turnsInBreak(drive: Drive, to: BreakTurns["to"]): BreakTurns | null {
  const { last, resuming, nextSeq } = drive;
  const open = openWindow(drive.record.windows);
  if (!resuming || !open || !last || to.t - last.t <= LONG_BREAK_MS || to.count <= last.count)
    return null;
  return { from: last, to, readingSeq: nextSeq, fallenTurnsBefore: open.fallenTurns };
}

/** Takes the sensor's identity and count from a message, without storing it. */
export function follow(drive: Drive, { message, t: stampedT, arrivedAt }: Signal): Drive {
  let { record } = drive;
  const count = message.rotations;
  const t = Math.max(stampedT, drive.last?.t ?? record.pile.startedAt);

  if (record.pile.deviceSerial === null) {
    record = withPile(record, { deviceSerial: message.serial, deviceType: message.model });
  }
  const open = openWindow(record.windows);
  if (open && drive.last && count < drive.last.count) {
    const fallen = { ...open, fallenTurns: open.fallenTurns + drive.last.count - count };
    record = { ...record, windows: [...record.windows.slice(0, -1), fallen] };
  }
  return {
    ...drive,
    record,
    last: { t, arrivedAt, count },
    stranger: null,
    resuming: false,
    breakTurns: drive.breakTurns ?? turnsInBreak(drive, { t, count }),
  };
}

/** A row is its slot's latest message, and keeps the slot's highest torque. */
export function takeSignal(before: Drive, signal: Signal, hasRoom: boolean): Drive {
  const { message, connection } = signal;
  const serial = before.record.pile.deviceSerial ?? message.serial;
  if (message.serial !== serial) {
    if (before.stranger?.serial === message.serial) return before;
    return { ...before, stranger: { serial: message.serial, model: message.model } };
  }

  const maxTorqueNm = Math.max(before.maxTorqueNm ?? 0, message.torque);
  const drive = { ...follow(before, signal), maxTorqueNm };
  const { t } = drive.last!;

  // Slots are centred on a connection's first reading, so a 10 Hz beat stays off their edges.
  const current = drive.slot?.connection === connection ? drive.slot : null;
  const originT = current?.originT ?? t;
  const slot = { connection, originT, index: Math.round((t - originT) / SLOT_MS) };
  const earlier = current?.index === slot.index ? current.row : undefined;

  if (earlier === null || (!earlier && !hasRoom)) {
    const lostCount = drive.record.pile.lostCount + (earlier === null ? 0 : 1);
    return {
      ...drive,
      slot: { ...slot, row: null },
      record: withPile(drive.record, { lostCount, maxTorqueNm }),
    };
  }
  const row = {
    seq: earlier?.seq ?? drive.nextSeq,
    t,
    torqueNm: message.torque,
    peakTorqueNm: Math.max(earlier?.peakTorqueNm ?? 0, message.torque),
    angleDeg: message.angle,
    rpm: message.rpm,
    rotationCount: message.rotations,
    windowIndex: openWindow(drive.record.windows)?.index ?? null,
  };
  return { ...drive, slot: { ...slot, row }, nextSeq: row.seq + 1 };
}
