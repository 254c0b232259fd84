import { DateTime } from "luxon";

import type { Job } from "@/features/jobs/types";
import { assessPile } from "@/features/piles/assessment";
import type { ListedPile } from "@/features/piles/types";

import type { AssessedPile, Moment } from "./types";

/** Only completed piles go into a report. */
export function reportable(job: Job, piles: readonly ListedPile[]): AssessedPile[] {
  return piles.flatMap(({ pile, summary }) =>
    summary ? [{ pile, summary, assessment: assessPile(job, pile, summary) }] : [],
  );
}

/** Today is the phone's, wherever the pile was driven. */
export function finishedToday(
  piles: readonly AssessedPile[],
  { ms, zone }: Moment,
): AssessedPile[] {
  const now = DateTime.fromMillis(ms, { zone });
  const [fromMs, toMs] = [now.startOf("day").toMillis(), now.endOf("day").toMillis()];
  return piles.filter(
    ({ pile: { endedAt } }) => endedAt !== null && endedAt >= fromMs && endedAt <= toMs,
  );
}
