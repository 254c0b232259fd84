import { measuredTurns } from "@/features/piles/depthLog";
import type { DepthRow } from "@/features/piles/types";

import type { ReportOrder } from "../types";
import type { Cells, Column } from "./cells";
import type { Sheet } from "./sheet";

export function depthLogSheet({ wording: { t } }: ReportOrder, cells: Cells): Sheet {
  const columns: Column<DepthRow>[] = [
    cells.figure(t("reports.fromDepth"), "depth", (row) => row.fromM),
    cells.figure(t("reports.toDepth"), "depth", (row) => row.toM),
    cells.figure(t("reports.averageTorque"), "torque", (row) => row.averageNm),
    cells.figure(t("piles.maxTorque"), "torque", (row) => row.maxNm),
    cells.figure(t("piles.turns"), "turns", measuredTurns),
    cells.figure(t("piles.rpm"), "rpm", (row) => row.rpm),
    cells.figure(t("piles.angle"), "angle", (row) => row.angleDeg),
  ];
  return {
    columns,
    write: ({ summary }, emit) => emit(summary.depthRows.map((row) => cells.join(columns, row))),
  };
}
