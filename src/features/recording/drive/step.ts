import { withPile } from "@/features/piles/record";
import type { NoteKind } from "@/features/piles/types";
import type { Signal } from "@/features/sensor/types";
import type { LocationFix } from "@/services/types";

import { logEvent, undoNote, type Drive } from "./drive";
import { markDepth, stepDepth, undoMark } from "./marks";
import { takeSignal } from "./signals";
import { adoptStranger, leaveOutBreak, pressStart, pressStop } from "./windows";

/** What the crew can do to a pile while it records. */
export type Press =
  | { kind: "start" | "stop" | "undoMark" | "undoNote" }
  | { kind: "adoptStranger" | "keepBreak" | "leaveOutBreak" }
  | { kind: "stepDepth"; stepM: number }
  | { kind: "typeDepth"; depthM: number }
  | { kind: "note"; note: NoteKind };

export type DriveInput =
  | Press
  | { kind: "signal"; signal: Signal; hasRoom: boolean }
  | { kind: "drop" }
  | { kind: "fix"; fix: LocationFix };

/** Every message and press passes through here, in one order. One that is ignored changes nothing. */
export function step(drive: Drive, input: DriveInput, now: number, newId: () => string): Drive {
  const { record } = drive;
  switch (input.kind) {
    case "signal":
      return takeSignal(drive, input.signal, input.hasRoom);
    case "drop":
      return { ...drive, record: withPile(record, { droppedCount: record.pile.droppedCount + 1 }) };
    case "fix": {
      const { latitude, longitude, accuracyM } = input.fix;
      return {
        ...drive,
        record: withPile(record, { latitude, longitude, gpsAccuracyM: accuracyM }),
      };
    }
    case "start":
      return pressStart(drive, newId(), now);
    case "stop":
      return pressStop(drive, now);
    case "stepDepth":
      return stepDepth(drive, input.stepM, now);
    case "typeDepth":
      return markDepth(drive, input.depthM, "keypad", now);
    case "undoMark":
      return undoMark(drive);
    case "note":
      return logEvent(drive, input.note, now);
    case "undoNote":
      return undoNote(drive);
    case "adoptStranger":
      return adoptStranger(drive, now);
    case "keepBreak":
      return { ...drive, breakTurns: null };
    case "leaveOutBreak":
      return leaveOutBreak(drive, newId());
  }
}
