import type { SqlAccess } from "@/db/database";
import { readingsFrom, ROWS_PER_PAGE } from "@/features/piles/repositories/readingRepository";
import type { Reading } from "@/features/piles/types";

/** Time for a statement to be prepared and reach SQLite's own thread. */
const HEAD_START_MS = 2;

/** Hands a pile's readings over a page at a time, so that memory does not grow with the pile. */
export type ReadPages = (take: (page: Reading[]) => Promise<void> | void) => Promise<void>;

/** Each call goes through the next of the piles. SQLite reads on while a page is being taken. */
export function readAhead(db: SqlAccess, pileIds: readonly string[]): ReadPages {
  const waiting = [...pileIds];
  const read = async (fromSeq: number): Promise<Reading[]> =>
    waiting[0] ? readingsFrom(db, waiting[0], fromSeq, ROWS_PER_PAGE) : [];
  let ahead: Promise<Reading[]> | undefined;

  return async (take) => {
    for (let nextSeq = ROWS_PER_PAGE, isLast = false; !isLast; nextSeq += ROWS_PER_PAGE) {
      const page = await (ahead ?? read(0));
      isLast = page.length < ROWS_PER_PAGE;
      if (isLast) waiting.shift();
      ahead = read(isLast ? 0 : nextSeq);
      // A race, since Android stops timers while the app is in the background.
      await Promise.race([ahead, new Promise((resolve) => setTimeout(resolve, HEAD_START_MS))]);
      await take(page);
    }
  };
}
