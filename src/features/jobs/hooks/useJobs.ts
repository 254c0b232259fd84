import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useDatabase } from "@/services/context";

import { jobKeys } from "../queryKeys";
import { findJob, listJobs } from "../repositories/jobRepository";
import type { Job, ListedJob } from "../types";

export function useJobs(): UseQueryResult<ListedJob[]> {
  const db = useDatabase();
  return useQuery({ queryKey: jobKeys.list, queryFn: () => listJobs(db) });
}

export function useJob(jobId: string): UseQueryResult<Job | null> {
  const db = useDatabase();
  return useQuery({ queryKey: jobKeys.one(jobId), queryFn: () => findJob(db, jobId) });
}
