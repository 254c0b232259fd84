import { sum } from "d3-array";

import type { AssessedPile, ReportContent } from "../types";

/** A web view holds the whole document in memory while it prints. */
export const MAX_PDF_PAGES = 1200;

const SECONDS_PER_PAGE = 320;
const DEPTH_ROWS_PER_PAGE = 60;

function roughPages({ pile, summary }: AssessedPile, withReadings: boolean): number {
  const { readingCount, depthRows } = summary;
  // A pile that was continued the next day has far fewer rows than seconds.
  const seconds = Math.min(
    readingCount,
    ((pile.endedAt ?? pile.startedAt) - pile.startedAt) / 1000,
  );
  return (
    1 +
    depthRows.length / DEPTH_ROWS_PER_PAGE +
    (withReadings ? 0.5 + seconds / SECONDS_PER_PAGE : 0)
  );
}

/** Judged from the stored summaries, so that a refusal comes before any work. */
export function fitsOneFile(
  { format, withReadings }: ReportContent,
  piles: readonly AssessedPile[],
): boolean {
  return format === "csv" || sum(piles, (pile) => roughPages(pile, withReadings)) <= MAX_PDF_PAGES;
}
