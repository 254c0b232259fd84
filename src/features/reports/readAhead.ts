import { range } from "d3-array";

import type { SqlAccess } from "@/db/database";
import { readingsFrom, ROWS_PER_PAGE } from "@/features/piles/repositories/readingRepository";
import type { Reading } from "@/features/piles/types";

import type { AssessedPile } from "./types";

/** Time for a statement to be prepared and reach SQLite's own thread. */
const HEAD_START_MS = 2;

export const pageStarts = ({ summary }: AssessedPile): number[] =>
  range(0, summary.readingCount, ROWS_PER_PAGE);

/** Each call gives the piles' next page of readings. SQLite reads on while the caller works on it. */
export function readAhead(db: SqlAccess, piles: readonly AssessedPile[]): () => Promise<Reading[]> {
  const reads = piles.flatMap((assessed) =>
    pageStarts(assessed).map((seq) => () => readingsFrom(db, assessed.pile.id, seq, ROWS_PER_PAGE)),
  );
  let ahead: Promise<Reading[]> | undefined;

  return async () => {
    const page = await (ahead ?? reads.shift()?.());
    ahead = reads.shift()?.();
    // A race, since Android stops timers while the app is in the background.
    await Promise.race([ahead, new Promise((resolve) => setTimeout(resolve, HEAD_START_MS))]);
    return page ?? [];
  };
}
