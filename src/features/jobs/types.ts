import type { jobs } from "@/db/schema";

export type Job = typeof jobs.$inferSelect;

/** All that the Job form sets. */
export type JobDetails = Omit<Job, "id" | "createdAt" | "updatedAt">;

export type Criteria = Pick<
  Job,
  | "targetTorqueNm"
  | "minDepthM"
  | "ratingNm"
  | "plannedAngleDeg"
  | "angleToleranceDeg"
  | "helixPitchM"
  | "ktPerM"
  | "safetyFactor"
  | "judgedTorque"
  | "finalLengthM"
>;

export type ListedJob = Job & { pileCount: number };
