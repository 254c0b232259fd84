import { sql } from "drizzle-orm";
import { check, integer, real, sqliteTable, text, uniqueIndex } from "drizzle-orm/sqlite-core";

import { LIMITS, PILE_CODE_MAX_LENGTH } from "@/lib/limits";

import { oneOf, within } from "./constraints";
import { jobs } from "./jobs";

const PILE_STATUSES = ["recording", "completed"] as const;
export const DEVICE_TYPES = ["hub", "spool"] as const;

export const piles = sqliteTable(
  "piles",
  {
    id: text().primaryKey(),
    jobId: text()
      .notNull()
      .references(() => jobs.id, { onDelete: "cascade" }),
    pileCode: text().notNull(),
    /** The code without case or Unicode form. SQLite's own NOCASE knows only ASCII. */
    codeKey: text().notNull(),
    status: text({ enum: PILE_STATUSES }).notNull(),
    deviceType: text({ enum: DEVICE_TYPES }),
    deviceSerial: text(),
    plannedDepthM: real(),
    depthM: real(),
    /** The step button's size, which bounds a tape correction at the end of the depth log. */
    depthStepM: real().notNull(),
    groundElevationM: real(),
    latitude: real(),
    longitude: real(),
    gpsAccuracyM: real(),
    startedAt: integer().notNull(),
    endedAt: integer(),
    timeZone: text().notNull(),
    totalRotations: real().notNull(),
    maxTorqueNm: real(),
    finalTorqueNm: real(),
    /** Messages that were malformed or out of range. */
    droppedCount: integer().notNull(),
    /** Readings given up because writes kept failing and the buffer was full. */
    lostCount: integer().notNull(),
    notes: text(),
  },
  (pile) => [
    uniqueIndex("pile_code_in_job").on(pile.jobId, pile.codeKey),
    uniqueIndex("one_pile_recording")
      .on(pile.status)
      .where(sql`status = 'recording'`),
    check(
      "pile_code",
      sql`length(${pile.pileCode}) BETWEEN 1 AND ${sql.raw(String(PILE_CODE_MAX_LENGTH))}`,
    ),
    oneOf("pile_status", pile.status, PILE_STATUSES),
    oneOf("pile_device_type", pile.deviceType, DEVICE_TYPES),
    check("pile_end", sql`(${pile.status} = 'completed') = (${pile.endedAt} IS NOT NULL)`),
    within("pile_planned_depth", pile.plannedDepthM, LIMITS.depthM),
    within("pile_depth", pile.depthM, LIMITS.depthM),
    within("pile_elevation", pile.groundElevationM, LIMITS.elevationM),
    check("pile_position", sql`(${pile.latitude} IS NULL) = (${pile.longitude} IS NULL)`),
    check("pile_total", sql`${pile.totalRotations} >= 0`),
  ],
);
