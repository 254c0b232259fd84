import type { Column } from "@/components/common/TableLine";
import type { Wording } from "@/i18n/wording";
import { NO_FIGURE, stopwatch, type Formats } from "@/lib/formats";

import { measuredTurns } from "./depthLog";
import type { DepthRow, Pile, Reading } from "./types";

/** Always with its decimal, so that a column's figures line up. */
const tenths = (formats: Formats, value: number | null): string =>
  value === null ? NO_FIGURE : formats.number(value, 1, true);

export function depthColumns({ t, formats }: Wording): Column[] {
  return [
    { title: formats.units.depth.symbol, flex: 6 },
    { title: t("piles.average"), flex: 8 },
    { title: t("piles.max"), flex: 8 },
    { title: t("piles.turns"), flex: 6 },
    { title: t("piles.rpm"), flex: 6 },
    { title: t("piles.angleShort"), flex: 6 },
  ];
}

export function depthCells({ formats }: Wording, row: DepthRow): string[] {
  return [
    formats.figure("depth", row.toM),
    formats.figure("torque", row.averageNm),
    formats.figure("torque", row.maxNm),
    tenths(formats, measuredTurns(row)),
    tenths(formats, row.rpm),
    formats.figure("angle", row.angleDeg),
  ];
}

export function readingColumns({ t, formats }: Wording): Column[] {
  return [
    { title: t("piles.time"), flex: 10 },
    { title: formats.units.torque.symbol, flex: 8 },
    { title: t("piles.angleShort"), flex: 7 },
    { title: t("piles.rpm"), flex: 6 },
    { title: t("piles.count"), flex: 9 },
  ];
}

export function readingCells({ formats }: Wording, pile: Pile, reading: Reading): string[] {
  const elapsedMs = reading.t - pile.startedAt;
  return [
    `${stopwatch(elapsedMs)}${formats.decimalMark}${Math.floor(elapsedMs / 100) % 10}`,
    formats.figure("torque", reading.torqueNm),
    formats.figure("angle", reading.angleDeg),
    tenths(formats, reading.rpm),
    tenths(formats, reading.rotationCount),
  ];
}
