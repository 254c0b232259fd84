import type { Pile, Reading } from "@/features/piles/types";
import type { Wording } from "@/i18n/wording";
import { stopwatch } from "@/lib/formats";
import { GAP_MS } from "@/lib/limits";

import type { ReadPages } from "../readAhead";
import { stampPhrase } from "./times";

/** A row is a reading's cells, or the words for a gap. */
export type SecondsTable = {
  title: string;
  key: string;
  columns: { title: string; unit: string }[];
  rows: (string[] | string)[];
};

/** Each second's last reading, and one row for each gap. A second without a reading has no row. */
export async function tableOfSeconds(
  { t, formats }: Wording,
  pile: Pile,
  readPages: ReadPages,
): Promise<SecondsTable> {
  const { plain, units } = formats;
  const rows: SecondsTable["rows"] = [];
  const secondOf = (ms: number): number => Math.max(0, Math.floor((ms - pile.startedAt) / 1000));
  let held: Reading | undefined;

  function writeUpTo(nextT: number): void {
    if (held) {
      rows.push([
        stopwatch(held.t - pile.startedAt),
        plain(held.torqueNm * units.torque.perSi, units.torque.decimals),
        plain(held.angleDeg, units.angle.decimals),
        plain(held.rpm, units.rpm.decimals),
        plain(held.rotationCount, units.turns.decimals),
      ]);
    }
    const silentMs = nextT - (held?.t ?? pile.startedAt);
    if (silentMs >= GAP_MS)
      rows.push(t("reports.gap", { seconds: formats.number(silentMs / 1000, 1) }));
  }

  await readPages((page) => {
    for (const reading of page) {
      if (!held || secondOf(held.t) !== secondOf(reading.t)) writeUpTo(reading.t);
      held = reading;
    }
  });
  if (held) writeUpTo(pile.endedAt ?? held.t);

  const start = stampPhrase(formats, { ms: pile.startedAt, zone: pile.timeZone }, "second");
  return {
    title: t("piles.readings"),
    key: t("reports.secondsKey", { start }),
    columns: [
      { title: t("piles.time"), unit: "" },
      { title: t("reports.torqueShort"), unit: units.torque.symbol },
      { title: t("piles.angleShort"), unit: units.angle.symbol },
      { title: t("piles.rpm"), unit: "" },
      { title: t("reports.countShort"), unit: "" },
    ],
    rows,
  };
}
