import { reportedDoubts } from "../phrases";
import type { ReadPages } from "../readAhead";
import type { ReportedPile, ReportOrder } from "../types";
import type { Cells, Column } from "./cells";

/** The columns that follow the job's and the pile's ID. `emit` takes rows that are joined already. */
export type Sheet = {
  /** These come first, and are the same in all of a pile's rows. */
  repeated?: readonly Column<ReportedPile>[];
  columns: readonly { title: string }[];
  write(
    pile: ReportedPile,
    emit: (rows: string[]) => Promise<void>,
    readPages: ReadPages,
  ): Promise<void>;
};

/** Every sheet has it, so that no figure travels without its doubts. */
export function flagsColumn({ wording, job }: ReportOrder, cells: Cells): Column<ReportedPile> {
  return cells.words(wording.t("reports.flags"), (row) => {
    const unlocated = row.pile.latitude === null ? [wording.t("piles.noLocation")] : [];
    return [...reportedDoubts(wording, job, row), ...unlocated].join(" · ");
  });
}

/** Where a pile stands and how it ended. */
export function outcomeColumns(
  { wording: { t } }: ReportOrder,
  cells: Cells,
): Column<ReportedPile>[] {
  return [
    cells.number(t("reports.latitude"), 6, ({ pile }) => pile.latitude),
    cells.number(t("reports.longitude"), 6, ({ pile }) => pile.longitude),
    cells.figure(t("reports.finalDepth"), "depth", ({ pile }) => pile.depthM),
    cells.figure(t("piles.totalRotations"), "turns", ({ summary }) => summary.totalRotations),
  ];
}
