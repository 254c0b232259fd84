import type { SqlAccess } from "@/db/database";
import type { PendingFile, Services } from "@/services/types";

import { writeCsv } from "./csv/writeCsv";
import { reportFileName } from "./fileName";
import { composeDocument } from "./pdf/document";
import { tallyPhrase } from "./phrases";
import { openPileSource, type Watch } from "./source";
import type { Report, ReportOrder } from "./types";

/** Gives a whole file under its real name, or rejects and leaves none. */
export async function makeReport(
  db: SqlAccess,
  { clock, files, printer }: Pick<Services, "clock" | "files" | "printer">,
  order: ReportOrder,
  watch: Watch,
): Promise<Report> {
  const { content } = order;
  const now = { ms: clock.wallMs(), zone: clock.timeZone() };
  const source = await openPileSource(db, order, watch);
  let pending: PendingFile | undefined;
  let pageCount: number | null = null;

  try {
    if (content.format === "csv") {
      const text = await files.startText();
      pending = text;
      await writeCsv(order, source, text.append);
    } else {
      const document = await composeDocument(order, source, now);
      pageCount = document.pageCount;
      watch.onProgress({ stage: "printing", fraction: 1 });
      pending = await printer.print(document.html, order.paper);
    }
    await source.confirm();
    const file = await pending.keepAs(reportFileName(order, now), content.format);
    return { file, pageCount, tally: tallyPhrase(order.wording, source) };
  } catch (error) {
    // A failure to tidy up would hide the cause.
    await pending?.discard().catch(() => undefined);
    throw error;
  }
}
