import { sql } from "drizzle-orm";
import {
  check,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
  uniqueIndex,
} from "drizzle-orm/sqlite-core";

import { LIMITS } from "@/lib/limits";

import { oneOf, within } from "./constraints";
import { piles } from "./piles";

const MARK_SOURCES = ["step", "keypad"] as const;

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers it
const owningPile = () =>
  text()
    .notNull()
    .references(() => piles.id, { onDelete: "cascade" });

/** WITHOUT ROWID, which only the migration can say: a pile's rows lie together, with no index. */
export const readings = sqliteTable(
  "readings",
  {
    /** A UUID made from the key on demand, so that millions of rows spend no space on it. */
    id: text().generatedAlwaysAs(sql`substr(pile_id, 1, 28) || printf('%08x', seq)`),
    pileId: owningPile(),
    /** Counts from 0 without holes, so a page of rows is a range of keys. */
    seq: integer().notNull(),
    t: integer().notNull(),
    torqueNm: real().notNull(),
    /** The highest torque of all the messages in this row's slot. */
    peakTorqueNm: real().notNull(),
    angleDeg: real().notNull(),
    rpm: real().notNull(),
    rotationCount: real().notNull(),
    windowIndex: integer(),
  },
  (row) => [
    primaryKey({ columns: [row.pileId, row.seq] }),
    within("reading_torque", row.torqueNm, LIMITS.torqueNm),
    within("reading_peak", row.peakTorqueNm, LIMITS.torqueNm),
    within("reading_angle", row.angleDeg, LIMITS.angleDeg),
    within("reading_rpm", row.rpm, LIMITS.rpm),
    within("reading_count", row.rotationCount, LIMITS.rotationCount),
  ],
);

export const rotationWindows = sqliteTable(
  "rotation_windows",
  {
    id: text().primaryKey(),
    pileId: owningPile(),
    index: integer().notNull(),
    startCount: real().notNull(),
    stopCount: real(),
    startedAt: integer().notNull(),
    stoppedAt: integer(),
    /** The sum of the counter's falls in this window. Above 0, the counter was reset. */
    fallenTurns: real().notNull(),
  },
  (window) => [
    uniqueIndex("window_in_pile").on(window.pileId, window.index),
    check("window_end", sql`(${window.stopCount} IS NULL) = (${window.stoppedAt} IS NULL)`),
  ],
);

export const depthMarks = sqliteTable(
  "depth_marks",
  {
    pileId: owningPile(),
    seq: integer().notNull(),
    t: integer().notNull(),
    depthM: real().notNull(),
    source: text({ enum: MARK_SOURCES }).notNull(),
    rotationCount: real(),
  },
  (mark) => [
    primaryKey({ columns: [mark.pileId, mark.seq] }),
    within("mark_depth", mark.depthM, LIMITS.depthM),
    oneOf("mark_source", mark.source, MARK_SOURCES),
  ],
);

export const NOTE_KINDS = ["extension", "obstruction", "refusal"] as const;

/** The crew's timed notes, and what befell the recording that its readings cannot show. */
export const pileEvents = sqliteTable(
  "pile_events",
  {
    pileId: owningPile(),
    seq: integer().notNull(),
    t: integer().notNull(),
    kind: text({
      enum: [
        ...NOTE_KINDS,
        "begunLate",
        "stoppedWithoutSignal",
        "sensorChanged",
        "resumed",
        "turnsLeftOut",
        "interrupted",
        "continued",
        "depthEdited",
      ],
    }).notNull(),
    /** The first reading after the event. */
    readingSeq: integer().notNull(),
    /** The pile's depth up to the event. */
    depthM: real(),
    /** For a change of sensor, the serial that was given up. */
    formerSerial: text(),
  },
  (event) => [primaryKey({ columns: [event.pileId, event.seq] })],
);

/** Derived from a completed pile's record, so that lists and charts never scan its readings. */
export const pileDigests = sqliteTable("pile_digests", {
  pileId: owningPile().primaryKey(),
  summary: text({ mode: "json" }).notNull(),
  /** Last in the row, so that reading a summary does not read through it. */
  trace: text({ mode: "json" }).notNull(),
});
