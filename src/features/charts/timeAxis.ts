import { cumsum, pairs, range, sum } from "d3-array";
import { scaleLinear } from "d3-scale";

import { stopwatch } from "@/lib/formats";

const TICK_STEPS_S = [1, 2, 5, 10, 15, 30, 60, 120, 300, 600, 900, 1800, 3600, 7200, 21_600];
/** A longer silence, such as the night before a pile is continued, is drawn narrow. */
const LONG_BREAK_MS = 30 * 60_000;
const BREAK_SHARE = 0.08;

export type Stretch = [fromT: number, toT: number];

type TimeAxis = { x(t: number): number; ticks: { at: number; text: string }[] };

/** Ticks give the time since the start, breaks included. `character` is the width of one of theirs. */
export function timeAxis(
  [startT, endT]: Stretch,
  silences: readonly Stretch[],
  [left, right]: [number, number],
  character: number,
): TimeAxis {
  const breaks = silences.filter(([fromT, toT]) => toT - fromT > LONG_BREAK_MS);
  const edges = [startT, ...breaks.flat(), endT];
  const shown = pairs(edges).filter((_, index) => index % 2 === 0);
  const shownMs = Math.max(
    1,
    sum(shown, ([fromT, toT]) => toT - fromT),
  );
  const reachedMs = cumsum(pairs(edges), ([fromT, toT], index) =>
    index % 2 === 0 ? toT - fromT : shownMs * BREAK_SHARE,
  );
  const pxPerMs = (right - left) / reachedMs[reachedMs.length - 1]!;
  const x = scaleLinear(
    edges,
    [0, ...reachedMs].map((ms) => left + ms * pxPerMs),
  ).clamp(true);

  const tickPx = (stopwatch(endT - startT).length + 4) * character;
  const wantedS = tickPx / pxPerMs / 1000;
  const stepMs =
    1000 * (TICK_STEPS_S.find((step) => step >= wantedS) ?? Math.ceil(wantedS / 43_200) * 43_200);
  const ticks: TimeAxis["ticks"] = [];
  for (const [fromT, toT] of shown) {
    for (const ms of range(
      Math.ceil((fromT - startT) / stepMs) * stepMs,
      toT - startT + 1,
      stepMs,
    )) {
      const at = x(startT + ms);
      if (at - (ticks.at(-1)?.at ?? -Infinity) > tickPx - character)
        ticks.push({ at, text: stopwatch(ms) });
    }
  }
  return { x, ticks };
}
