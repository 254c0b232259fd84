import { sum } from "d3-array";

import { GAP_MS } from "@/lib/limits";
import { roundTo } from "@/lib/units";

import type { DepthLog } from "./depthLog";
import type { WeighedReading } from "./load";
import { turnsSeenDespiteReset } from "./rotations";
import type { DepthRow, Flag, FlagCode, PileEvent, PileRecord } from "./types";

export const POOR_GPS_M = 50;
/** Fewer uncounted turns than these only line up a bolt hole. */
export const DOUBTFUL_TURNS = 2;

/** These are worth printing, but cast no doubt on a figure. */
const REMARKS: readonly FlagCode[] = ["continued", "depthEdited", "poorGps"];

export const castsDoubt = (flag: Flag): boolean => !REMARKS.includes(flag.code);

/** Rounded, since a hundred steps of 0.02 do not add up to exactly 2. */
const sumTurns = (entries: WeighedReading[], turnsOf: (entry: WeighedReading) => number): number =>
  roundTo(sum(entries, turnsOf), 6);

/** Far beyond what any helix does, so that only a slip of the finger gets there. */
const outrunsItsTurns = ({ fromM, toM, turns }: DepthRow): boolean =>
  toM - fromM > 1.5 + 0.5 * turns;

function silentMsInWindows(record: PileRecord, weighed: readonly WeighedReading[]): number {
  return sum(weighed, ({ reading: { t } }, index) => {
    const fromT = weighed[index - 1]?.reading.t ?? record.pile.startedAt;
    if (t - fromT < GAP_MS) return 0;
    return sum(record.windows, ({ startedAt, stoppedAt }) => {
      const silentMs = Math.min(t, stoppedAt ?? t) - Math.max(fromT, startedAt);
      return silentMs >= GAP_MS ? silentMs : 0;
    });
  });
}

/** Every doubt about a pile, in the order in which they are shown. */
export function raiseFlags(
  record: PileRecord,
  weighed: readonly WeighedReading[],
  { rows, backedOut }: DepthLog,
): Flag[] {
  const { pile, windows, events } = record;
  const flags: Flag[] = [];
  function raise(code: FlagCode, applies: boolean, amount?: number): void {
    if (applies) flags.push(amount === undefined ? { code } : { code, amount });
  }
  function raiseIfLogged(code: FlagCode & PileEvent["kind"]): void {
    raise(
      code,
      events.some((event) => event.kind === code),
    );
  }

  const inWindow = (entry: WeighedReading): boolean => entry.reading.windowIndex !== null;
  const lastLoaded = weighed.findLastIndex((entry) => entry.loaded);
  const afterLoad = lastLoaded < 0 ? [] : weighed.slice(lastLoaded + 1);
  const outside = weighed.filter((entry) => !inWindow(entry));
  const outsideTurns = sumTurns(outside, (entry) => entry.loadedTurns);
  const unseenTurns = sumTurns(outside, (entry) => entry.unseenTurns);
  const unloadedTurns = sumTurns(
    afterLoad.filter(inWindow),
    (entry) => entry.turns - entry.loadedTurns,
  );
  // However short, load that was never counted after a break may be another pile's.
  const lastBreak = weighed.findLastIndex((entry, at) => entry.followsBreak && at <= lastLoaded);
  const endsUncounted =
    lastBreak >= 0 && !weighed.slice(lastBreak).some((entry) => entry.loaded && inWindow(entry));
  const seenTurns = turnsSeenDespiteReset(windows);
  const silentMs = silentMsInWindows(record, weighed);
  // The first row may have gone into a hole that was bored for it.
  const jump = rows.slice(1).find(outrunsItsTurns);
  const accuracyM = pile.gpsAccuracyM ?? 0;

  raise("counterReset", seenTurns !== null, seenTurns ?? 0);
  raiseIfLogged("stoppedWithoutSignal");
  raise("signalGap", silentMs > 0, silentMs / 1000);
  raiseIfLogged("sensorChanged");
  raiseIfLogged("resumed");
  raiseIfLogged("interrupted");
  raiseIfLogged("begunLate");
  raise("loadOutsideWindow", outsideTurns >= DOUBTFUL_TURNS || endsUncounted, outsideTurns);
  raise("unseenTurns", unseenTurns >= DOUBTFUL_TURNS, unseenTurns);
  raise("unloadedTurns", unloadedTurns > 1, unloadedTurns);
  raise("noStart", windows.length === 0);
  raise("readingsLost", pile.lostCount > 0, pile.lostCount);
  raise("backedOut", backedOut);
  raise("depthJump", jump !== undefined, jump?.toM);
  raiseIfLogged("refusal");
  raiseIfLogged("continued");
  raiseIfLogged("depthEdited");
  raise("poorGps", accuracyM > POOR_GPS_M, accuracyM);
  return flags;
}
