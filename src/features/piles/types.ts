import type {
  depthMarks,
  NOTE_KINDS,
  pileEvents,
  piles,
  readings,
  rotationWindows,
} from "@/db/schema";
import type { TraceColumn } from "@/features/charts/trace";

export type Pile = typeof piles.$inferSelect;
export type Reading = Omit<typeof readings.$inferSelect, "id" | "pileId">;
export type RotationWindow = Omit<typeof rotationWindows.$inferSelect, "pileId">;
export type DepthMark = Omit<typeof depthMarks.$inferSelect, "pileId" | "seq">;
export type PileEvent = Omit<typeof pileEvents.$inferSelect, "pileId" | "seq">;
export type NoteKind = (typeof NOTE_KINDS)[number];

/** Everything recorded about a pile but its readings. Never changed in place. */
export type PileRecord = {
  pile: Pile;
  windows: readonly RotationWindow[];
  marks: readonly DepthMark[];
  events: readonly PileEvent[];
};

export type FlagCode =
  | "counterReset"
  | "stoppedWithoutSignal"
  | "signalGap"
  | "sensorChanged"
  | "resumed"
  | "interrupted"
  | "begunLate"
  | "loadOutsideWindow"
  | "unseenTurns"
  | "unloadedTurns"
  | "noStart"
  | "readingsLost"
  | "backedOut"
  | "depthJump"
  | "refusal"
  | "continued"
  | "depthEdited"
  | "poorGps";

/** `amount` is what the flag's sentence counts: turns, seconds, readings or metres. */
export type Flag = { code: FlagCode; amount?: number };

/** The figures are null where the row has no reading to give them. */
export type DepthRow = {
  fromM: number;
  toM: number;
  averageNm: number | null;
  maxNm: number | null;
  turns: number;
  rpm: number | null;
  angleDeg: number | null;
};

/** What the record itself says. Nothing here depends on the job, so editing one stales none. */
export type PileSummary = {
  totalRotations: number;
  maxTorqueNm: number | null;
  finalTorqueNm: number | null;
  averageTorqueNm: number | null;
  finalAngleDeg: number | null;
  minAngleDeg: number | null;
  maxAngleDeg: number | null;
  readingCount: number;
  /** Empty with fewer than two depth marks. */
  depthRows: DepthRow[];
  flags: Flag[];
};

/** The summary is null while the pile is recording. */
export type ListedPile = { pile: Pile; summary: PileSummary | null };

export type CompletedPile = PileRecord & { summary: PileSummary; trace: TraceColumn[] };
