import type { SqlAccess } from "@/db/database";
import { listPiles } from "@/features/piles/repositories/pileRepository";
import { findCompletedPile } from "@/features/piles/repositories/recordRepository";
import type { ListedPile } from "@/features/piles/types";

import { readAhead, type ReadPages } from "./readAhead";
import { ReportRefusal } from "./refusal";
import { reportable } from "./selection";
import type { AssessedPile, Progress, ReportedPile, ReportOrder } from "./types";

export type Watch = { signal: AbortSignal; onProgress(progress: Progress): void };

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
      const readNextPile = readAhead(
        db,
        piles.map(({ pile }) => pile.id),
      );
      for (const [index, { pile, summary, assessment }] of piles.entries()) {
        const completed = await findCompletedPile(db, pile.id);
        if (!completed) throw new ReportRefusal("pilesChanged");
        await take({ ...completed, assessment }, (takePage) =>
          readNextPile((page) => {
            advanceTo(index + (page[0] ? page[0].seq / summary.readingCount : 1));
            return takePage(page);
          }),
        );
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
