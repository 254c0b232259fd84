import { findJob } from "@/features/jobs/repositories/jobRepository";
import { listPiles } from "@/features/piles/repositories/pileRepository";
import { allReadings } from "@/features/piles/repositories/readingRepository";
import { composeDocument } from "@/features/reports/pdf/document";
import { paperFor } from "@/features/reports/pdf/paper";
import type { ReadingsLayout } from "@/features/reports/pdf/readingBlocks";
import { openPileSource } from "@/features/reports/source";
import type { ReportOrder } from "@/features/reports/types";
import { i18n } from "@/i18n";
import { createFormats } from "@/lib/formats";
import { runtimeFor } from "@/shell/runtime";

import { services } from "./services";

const ROW_PT = 13.5;

/** A table row for each second, with a cell for each figure. */
const plainTable: ReadingsLayout = ({ columns, rows }) => {
  const line = (cells: string[] | string): string => `<tr><td>${[cells].flat().join("<td>")}`;
  const head = line(columns.map(({ title, unit }) => `${title} ${unit}`));
  return {
    headPt: ROW_PT,
    itemsPt: rows.map(() => ROW_PT),
    render: (from, to) =>
      `<table class="digits" style="--padding:1.5pt">${head}${rows.slice(from, to).map(line).join("")}</table>`,
  };
};

/** The plain ways that the benchmark holds the app against, on its own database and printer. */
export const baselines = {
  /** Reads every reading of a job and does nothing with them. Gives their number. */
  async readRows(jobId: string): Promise<number> {
    const { db } = await runtimeFor(services);
    let count = 0;
    for (const { pile } of await listPiles(db, jobId)) {
      count += (await allReadings(db, pile.id)).length;
    }
    return count;
  },

  /** Prints the job's report with plain readings tables. Gives its number of pages. */
  async printPlainTables(jobId: string): Promise<number> {
    const { db, settings } = await runtimeFor(services);
    const company = settings.store.getState();
    const order: ReportOrder = {
      content: { format: "pdf", withReadings: true, sheet: "readings" },
      job: (await findJob(db, jobId))!,
      pileIds: (await listPiles(db, jobId)).map(({ pile }) => pile.id),
      company,
      wording: { language: "en", t: i18n.t, formats: createFormats("en", company) },
      paper: paperFor(services.phone.locales()),
    };
    const watch = { signal: new AbortController().signal, onProgress: () => undefined };
    const made = { ms: services.clock.wallMs(), zone: services.clock.timeZone() };
    const source = await openPileSource(db, order, watch);
    const { html, pageCount } = await composeDocument(order, source, made, plainTable);
    await (await services.printer.print(html, order.paper)).discard();
    return pageCount;
  },
};
