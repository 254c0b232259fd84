import type { Reading } from "@/features/piles/types";

import type { ReportedPile, ReportOrder } from "../types";
import type { Cells, Column } from "./cells";
import { outcomeColumns, type Sheet } from "./sheet";
import { siteTimeWriter } from "./siteTime";

type Row = { reading: Reading; serialCell: string; time: string; elapsedS: number };

/** Readings from before a change of sensor keep the serial of the sensor that sent them. */
function serialCells({ pile, events }: ReportedPile, cells: Cells): (seq: number) => string {
  const last = cells.text(pile.deviceSerial);
  const former = events
    .filter((event) => event.kind === "sensorChanged")
    .map((event) => ({ untilSeq: event.readingSeq, cell: cells.text(event.formerSerial) }));
  return (seq) => former.find(({ untilSeq }) => seq < untilSeq)?.cell ?? last;
}

export function readingsSheet(order: ReportOrder, cells: Cells): Sheet {
  const { t } = order.wording;
  const columns: Column<Row>[] = [
    { title: t("sensor.serial"), cell: (row) => row.serialCell },
    { title: t("reports.siteTime"), cell: (row) => row.time },
    cells.number(t("reports.elapsed"), 3, (row) => row.elapsedS),
    cells.figure(t("piles.torque"), "torque", ({ reading }) => reading.torqueNm),
    cells.figure(t("reports.peak"), "torque", ({ reading }) => reading.peakTorqueNm),
    cells.figure(t("piles.angle"), "angle", ({ reading }) => reading.angleDeg),
    cells.figure(t("piles.rpm"), "rpm", ({ reading }) => reading.rpm),
    cells.figure(t("piles.count"), "count", ({ reading }) => reading.rotationCount),
    cells.number(t("reports.window"), 0, ({ reading: { windowIndex } }) =>
      windowIndex === null ? null : windowIndex + 1,
    ),
  ];

  return {
    repeated: outcomeColumns(order, cells),
    columns,
    write(reported, emit, readPages) {
      const { timeZone, startedAt } = reported.pile;
      const serialAt = serialCells(reported, cells);
      const timeAt = siteTimeWriter(timeZone);
      const rowOf = (reading: Reading): Row => ({
        reading,
        serialCell: serialAt(reading.seq),
        time: timeAt(reading.t),
        elapsedS: (reading.t - startedAt) / 1000,
      });
      return readPages((page) => emit(page.map((reading) => cells.join(columns, rowOf(reading)))));
    },
  };
}
