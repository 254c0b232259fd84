import type { SqlAccess } from "@/db/database";
import { listPiles } from "@/features/piles/repositories/pileRepository";
import { findCompletedPile } from "@/features/piles/repositories/recordRepository";
import type { ListedPile, Reading } from "@/features/piles/types";

import { pageStarts, readAhead } from "./readAhead";
import { ReportRefusal } from "./refusal";
import { reportable } from "./selection";
import type { AssessedPile, Progress, ReportedPile, ReportOrder } from "./types";

export type Watch = { signal: AbortSignal; onProgress(progress: Progress): void };

export type ReadPages = (take: (page: Reading[]) => Promise<void> | void) => Promise<void>;

/** The ordered piles. It holds no lock, so a recording writes between any two of its reads. */
export type PileSource = {
  piles: AssessedPile[];
  /** With those that were not chosen, or are still recording. */
  jobPileCount: number;
  /** `take` reads the pages of every pile, or of none. */
  forEachPile(take: (pile: ReportedPile, readPages: ReadPages) => Promise<void>): Promise<void>;
  /** Rejects if the report was cancelled, or a pile was edited, reopened or deleted meanwhile. */
  confirm(): Promise<void>;
};

export async function openPileSource(
  db: SqlAccess,
  { job, pileIds }: ReportOrder,
  { signal, onProgress }: Watch,
): Promise<PileSource> {
  const wanted = new Set(pileIds);
  const chosenOf = (listed: ListedPile[]): ListedPile[] =>
    listed.filter(({ pile }) => wanted.has(pile.id));
  function stopIfCancelled(): void {
    if (signal.aborted) throw new ReportRefusal("cancelled");
  }

  const atStart = await listPiles(db, job.id);
  const piles = reportable(job, chosenOf(atStart));
  if (piles.length !== wanted.size) throw new ReportRefusal("pilesChanged");

  function advanceTo(pilesDone: number): void {
    stopIfCancelled();
    onProgress({ stage: "piles", fraction: pilesDone / piles.length });
  }

  return {
    piles,
    jobPileCount: atStart.length,
    async forEachPile(take) {
      const nextPage = readAhead(db, piles);
      for (const [index, assessed] of piles.entries()) {
        const completed = await findCompletedPile(db, assessed.pile.id);
        if (!completed) throw new ReportRefusal("pilesChanged");
        await take({ ...assessed, ...completed }, async (takePage) => {
          for (const seq of pageStarts(assessed)) {
            advanceTo(index + seq / assessed.summary.readingCount);
            await takePage(await nextPage());
          }
        });
        advanceTo(index + 1);
      }
    },
    async confirm() {
      const now = chosenOf(await listPiles(db, job.id));
      stopIfCancelled();
      if (JSON.stringify(now) !== JSON.stringify(chosenOf(atStart))) {
        throw new ReportRefusal("pilesChanged");
      }
    },
  };
}
