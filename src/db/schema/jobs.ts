import { sql } from "drizzle-orm";
import { check, customType, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { LIMITS } from "@/lib/limits";

import { oneOf, within } from "./constraints";

export const JUDGED_TORQUES = ["final", "finalLength"] as const;

/** ISO text in the file; milliseconds in code, like every other time. */
const isoTime = customType<{ data: number; driverData: string }>({
  dataType: () => "text",
  toDriver: (ms) => new Date(ms).toISOString(),
  fromDriver: (iso) => Date.parse(iso),
});

export const jobs = sqliteTable(
  "jobs",
  {
    id: text().primaryKey(),
    name: text().notNull(),
    client: text(),
    siteAddress: text(),
    jobNumber: text(),
    contractor: text(),
    installer: text(),
    pileSpec: text(),
    notes: text(),
    equipment: text(),
    /** A calendar day, yyyy-MM-dd. */
    calibratedOn: text(),
    engineer: text(),
    permitNumber: text(),
    /** Where depth is measured from. */
    depthDatum: text(),
    targetTorqueNm: real(),
    minDepthM: real(),
    ratingNm: real(),
    plannedAngleDeg: real(),
    angleToleranceDeg: real(),
    helixPitchM: real(),
    ktPerM: real(),
    safetyFactor: real().notNull(),
    judgedTorque: text({ enum: JUDGED_TORQUES }).notNull(),
    /** Fixed when the job is saved, so that a change of units never changes a result. */
    finalLengthM: real().notNull(),
    createdAt: isoTime().notNull(),
    updatedAt: isoTime().notNull(),
  },
  (job) => [
    check("job_name", sql`length(trim(${job.name})) > 0`),
    within("job_target", job.targetTorqueNm, LIMITS.criterionTorqueNm),
    within("job_min_depth", job.minDepthM, LIMITS.depthM),
    within("job_rating", job.ratingNm, LIMITS.criterionTorqueNm),
    within("job_angle", job.plannedAngleDeg, LIMITS.angleDeg),
    within("job_tolerance", job.angleToleranceDeg, LIMITS.angleToleranceDeg),
    within("job_pitch", job.helixPitchM, LIMITS.helixPitchM),
    within("job_kt", job.ktPerM, LIMITS.ktPerM),
    within("job_safety_factor", job.safetyFactor, LIMITS.safetyFactor),
    within("job_final_length", job.finalLengthM, LIMITS.finalLengthM),
    oneOf("job_judged_torque", job.judgedTorque, JUDGED_TORQUES),
  ],
);
