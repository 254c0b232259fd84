import { count, desc, eq } from "drizzle-orm";

import type { SqlAccess } from "@/db/database";
import { jobs, piles } from "@/db/schema";

import type { Job, JobDetails, ListedJob } from "../types";

export async function listJobs({ orm }: SqlAccess): Promise<ListedJob[]> {
  const rows = await orm
    .select({ job: jobs, pileCount: count(piles.id) })
    .from(jobs)
    .leftJoin(piles, eq(piles.jobId, jobs.id))
    .groupBy(jobs.id)
    .orderBy(desc(jobs.updatedAt));
  return rows.map(({ job, pileCount }) => ({ ...job, pileCount }));
}

export async function findJob({ orm }: SqlAccess, id: string): Promise<Job | null> {
  const [job] = await orm.select().from(jobs).where(eq(jobs.id, id));
  return job ?? null;
}

/** Creates the job, or replaces its details. */
export async function saveJob(
  { orm }: SqlAccess,
  id: string,
  details: JobDetails,
  now: number,
): Promise<void> {
  await orm
    .insert(jobs)
    .values({ ...details, id, createdAt: now, updatedAt: now })
    .onConflictDoUpdate({ target: jobs.id, set: { ...details, updatedAt: now } });
}

/** Work on a job's piles brings the job to the top of the list. */
export async function touchJob({ orm }: SqlAccess, id: string, now: number): Promise<void> {
  await orm.update(jobs).set({ updatedAt: now }).where(eq(jobs.id, id));
}
