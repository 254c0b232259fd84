import type { DepthMark, Pile, PileEvent, PileRecord } from "./types";

export function withPile(record: PileRecord, change: Partial<Pile>): PileRecord {
  return { ...record, pile: { ...record.pile, ...change } };
}

/** A pile's depth is always its last mark's. */
export function withMarks(record: PileRecord, marks: readonly DepthMark[]): PileRecord {
  return { ...withPile(record, { depthM: marks.at(-1)?.depthM ?? null }), marks };
}

export function withEvent(
  record: PileRecord,
  event: Pick<PileEvent, "kind" | "t" | "readingSeq">,
): PileRecord {
  const { depthM, deviceSerial } = record.pile;
  const formerSerial = event.kind === "sensorChanged" ? deviceSerial : null;
  return { ...record, events: [...record.events, { ...event, depthM, formerSerial }] };
}

/** The latest time anywhere in the record. Nothing added to it may be earlier. */
export function latestTime({ pile, windows, marks, events }: PileRecord): number {
  const window = windows.at(-1);
  return Math.max(
    pile.endedAt ?? pile.startedAt,
    window?.stoppedAt ?? window?.startedAt ?? -Infinity,
    marks.at(-1)?.t ?? -Infinity,
    events.at(-1)?.t ?? -Infinity,
  );
}

export type SensorRecord = Pick<PileRecord, "pile" | "events">;

/** Of each sensor that measured the pile, in turn. */
export function serialsOf({ pile, events }: SensorRecord): string[] {
  const serials = [...events.map((event) => event.formerSerial), pile.deviceSerial];
  return serials.filter((serial) => serial !== null);
}

export function tipElevationM({ groundElevationM, depthM }: Pile): number | null {
  return groundElevationM === null || depthM === null ? null : groundElevationM - depthM;
}
