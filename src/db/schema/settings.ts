import { sql } from "drizzle-orm";
import { check, integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { LIMITS } from "@/lib/limits";
import { LANGUAGES } from "@/lib/locale";
import { DEPTH_UNITS, TORQUE_UNITS } from "@/lib/units";

import { oneOf, within } from "./constraints";

export const LANGUAGE_CHOICES = ["system", ...LANGUAGES] as const;
export const APPEARANCES = ["system", "day", "night"] as const;

export const settings = sqliteTable(
  "settings",
  {
    id: integer().primaryKey(),
    language: text({ enum: LANGUAGE_CHOICES }).notNull(),
    appearance: text({ enum: APPEARANCES }).notNull(),
    torqueUnit: text({ enum: TORQUE_UNITS }).notNull(),
    depthUnit: text({ enum: DEPTH_UNITS }).notNull(),
    /** One step for each depth unit, so that each stays a round number. */
    depthStepFt: real().notNull(),
    depthStepM: real().notNull(),
    sounds: integer({ mode: "boolean" }).notNull(),
    companyName: text(),
    /** A PNG data URI. */
    companyLogo: text(),
    defaultRecipient: text(),
    /** Null stands for the app's default address. */
    sensorHost: text(),
    sensorPort: integer(),
  },
  (row) => [
    check("settings_single_row", sql`${row.id} = 1`),
    oneOf("settings_language", row.language, LANGUAGE_CHOICES),
    oneOf("settings_appearance", row.appearance, APPEARANCES),
    oneOf("settings_torque_unit", row.torqueUnit, TORQUE_UNITS),
    oneOf("settings_depth_unit", row.depthUnit, DEPTH_UNITS),
    check("settings_depth_step", sql`${row.depthStepFt} > 0 AND ${row.depthStepM} > 0`),
    within("settings_port", row.sensorPort, LIMITS.port),
  ],
);
