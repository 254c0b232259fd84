import type { PileSource } from "../source";
import type { ReportedPile, ReportOrder } from "../types";
import { cellsFor, ROW_END, type Column } from "./cells";
import { depthLogSheet } from "./depthLogSheet";
import { pilesSheet } from "./pilesSheet";
import { readingsSheet } from "./readingsSheet";
import { flagsColumn } from "./sheet";

/** Without it, Excel reads the file in the computer's own code page. */
const BYTE_ORDER_MARK = "\ufeff";

const JOB_FIELDS = [
  "name",
  "jobNumber",
  "client",
  "siteAddress",
  "contractor",
  "installer",
  "pileSpec",
] as const;

const SHEETS = { readings: readingsSheet, piles: pilesSheet, depthLog: depthLogSheet };

/** Holds one page of rows at a time, however large the job. */
export async function writeCsv(
  order: ReportOrder,
  source: PileSource,
  append: (text: string) => Promise<void>,
): Promise<void> {
  const { job } = order;
  const { t, formats } = order.wording;
  const cells = cellsFor(formats);
  const sheet = SHEETS[order.content.sheet](order, cells);
  const repeated: Column<ReportedPile>[] = [
    ...JOB_FIELDS.map((field) => cells.words(t(`jobs.${field}`), () => job[field])),
    cells.words(t("piles.code"), ({ pile }) => pile.pileCode),
    flagsColumn(order, cells),
    ...(sheet.repeated ?? []),
  ];

  const titles = [...repeated, ...sheet.columns].map(({ title }) => cells.text(title));
  await append(BYTE_ORDER_MARK + titles.join(cells.separator) + ROW_END);
  await source.forEachPile((pile, readPages) => {
    const lead = cells.join(repeated, pile) + cells.separator;
    async function emit(rows: string[]): Promise<void> {
      if (rows.length > 0) await append(lead + rows.join(ROW_END + lead) + ROW_END);
    }
    return sheet.write(pile, emit, readPages);
  });
}
