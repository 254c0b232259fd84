import { sum } from "d3-array";

import { measuredTurns } from "@/features/piles/depthLog";
import { pileDepthChart } from "@/features/piles/pileCharts";
import type { DepthRow } from "@/features/piles/types";

import type { ReportedPile, ReportOrder } from "../types";
import { figureColumns } from "./columns";
import { across, COLUMN_GAP_PT, stack, type Cell } from "./layout/boxes";
import { stencil } from "./layout/fields";
import { caption, cellRun, runPt, type Frame, type Run } from "./layout/flow";
import { tableRun, type TableColumn } from "./layout/table";
import { chart } from "./svg";

const MIN_HEIGHT_PT = 150;

/** The depth chart beside the depth log. A log of several pages has the chart beside each part. */
export function depthRun({ wording, job }: ReportOrder, frame: Frame, record: ReportedPile): Run {
  const { t, formats } = wording;
  const { depthRows } = record.summary;
  if (depthRows.length === 0) return cellRun(frame, []);

  const figure = figureColumns(formats, depthRows);
  const columns: TableColumn<DepthRow>[] = [
    figure(t("piles.depth"), "depth", (row) => row.toM),
    figure(t("piles.average"), "torque", (row) => row.averageNm),
    figure(t("piles.max"), "torque", (row) => row.maxNm),
    figure(t("piles.turns"), "turns", measuredTurns),
    figure(t("piles.rpm"), "rpm", (row) => row.rpm),
    figure(t("piles.angleShort"), "angle", (row) => row.angleDeg),
  ];
  const halfPt = (frame.widthPt - COLUMN_GAP_PT) / 2;
  const table = tableRun(halfPt, columns, depthRows, 0);
  const units = { unit: formats.units.torque.symbol, depthUnit: formats.units.depth.symbol };
  const title = caption(stencil(t("piles.overDepth", units)));

  function part(from: number, to: number, minPt = 0): Cell {
    const heightPt = table.headPt + sum(table.itemsPt.slice(from, to));
    const chartPt = Math.max(minPt, heightPt);
    const drawn = chart(chartPt - title(halfPt).heightPt, (canvas) =>
      pileDepthChart({ wording, job, record }, depthRows, canvas),
    );
    const picture = chartPt < MIN_HEIGHT_PT ? stack() : stack(title, drawn);
    return across([picture, () => ({ html: table.render(from, to), heightPt })]);
  }

  if (runPt(table) <= frame.heightPt) {
    return cellRun(frame, [part(0, depthRows.length, MIN_HEIGHT_PT)]);
  }
  return {
    ...table,
    needsPt: MIN_HEIGHT_PT * 1.5,
    render: (from, to) => part(from, to)(frame.widthPt).html,
  };
}
