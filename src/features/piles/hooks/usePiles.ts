import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useDatabase } from "@/services/context";

import { pileKeys } from "../queryKeys";
import { listPiles } from "../repositories/pileRepository";
import { readingsFrom } from "../repositories/readingRepository";
import { findCompletedPile } from "../repositories/recordRepository";
import type { CompletedPile, ListedPile, Reading } from "../types";

/** A minute at the full sample rate. */
export const READINGS_PER_PAGE = 600;

export function usePiles(jobId: string): UseQueryResult<ListedPile[]> {
  const db = useDatabase();
  return useQuery({ queryKey: pileKeys.ofJob(jobId), queryFn: () => listPiles(db, jobId) });
}

export function useCompletedPile(pileId: string): UseQueryResult<CompletedPile | null> {
  const db = useDatabase();
  return useQuery({ queryKey: pileKeys.one(pileId), queryFn: () => findCompletedPile(db, pileId) });
}

export function useReadingsPage(
  pileId: string,
  page: number,
  enabled: boolean,
): UseQueryResult<Reading[]> {
  const db = useDatabase();
  return useQuery({
    enabled,
    queryKey: pileKeys.readings(pileId, page),
    queryFn: () => readingsFrom(db, pileId, page * READINGS_PER_PAGE, READINGS_PER_PAGE),
    placeholderData: keepPreviousData,
  });
}
