import { sensorsPhrase } from "@/features/piles/phrases";
import type { SensorRecord } from "@/features/piles/record";

import type { PileSource } from "../source";
import type { Moment, ReportOrder } from "../types";
import { escaped } from "./layout/boxes";
import { cutPages } from "./layout/flow";
import { openingRuns } from "./opening";
import { framePages, type PageBody } from "./page";
import { frameOf } from "./paper";
import { pileRuns } from "./pileSection";
import { readingBlocks, type ReadingsLayout } from "./readingBlocks";
import { tableOfSeconds } from "./seconds";
import { styleSheet } from "./styleSheet";

const NOTHING_REMOTE = "default-src 'none'; style-src 'unsafe-inline'; img-src data:";

/** The report as HTML, cut into pages. `layOutReadings` is open so that layouts can be compared. */
export async function composeDocument(
  order: ReportOrder,
  source: PileSource,
  made: Moment,
  layOutReadings: ReadingsLayout = readingBlocks,
): Promise<{ html: string; pageCount: number }> {
  const { content, wording, job, paper } = order;
  const frame = frameOf(paper);
  const pilePages: PageBody[] = [];
  const pagesBefore = new Map<string, number>();
  const measured: SensorRecord[] = [];

  await source.forEachPile(async (reported, readPages) => {
    const { pile, events } = reported;
    measured.push({ pile, events });
    const runs = pileRuns(order, frame, reported);
    if (content.withReadings) {
      runs.push(layOutReadings(await tableOfSeconds(wording, pile, readPages), frame));
    }
    const topic = wording.t("reports.pileTitle", { code: pile.pileCode });
    pagesBefore.set(pile.id, pilePages.length);
    for (const html of cutPages(runs, frame)) pilePages.push({ html, topic });
  });

  const sensors = sensorsPhrase(wording, measured);
  function cutOpening(firstPilePage: number): string[] {
    const pageOf = (pileId: string): number => firstPilePage + (pagesBefore.get(pileId) ?? 0);
    return cutPages(openingRuns(order, frame, source, sensors, pageOf), frame);
  }
  // The page column is as wide for one number as for another, so a first cut gives the length.
  const opening = cutOpening(cutOpening(1).length + 1);

  const bodies = [...opening.map((html) => ({ html, topic: "" })), ...pilePages];
  const html = `<!doctype html>
<html lang="${wording.language}"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${NOTHING_REMOTE}">
<title>${escaped(job.name)}</title><style>${styleSheet(paper)}</style></head>
<body>${framePages(order, made, bodies)}</body></html>`;
  return { html, pageCount: bodies.length };
}
