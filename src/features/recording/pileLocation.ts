import type { Clock, LocationFix, Locator, Unsubscribe } from "@/services/types";

const IMPROVE_FOR_MS = 60_000;
/** A fix and the pile are timed on different clocks, read a moment apart. */
const CLOCK_SLACK_MS = 50;

type Options = {
  locator: Locator;
  clock: Clock;
  pileAgeMs(): number;
  onFix(fix: LocationFix): void;
  onUnavailable(): void;
};

/** Keeps the most accurate fix of the pile's first minute, or else the first one after it. */
export function locatePile({
  locator,
  clock,
  pileAgeMs,
  onFix,
  onUnavailable,
}: Options): Unsubscribe {
  let bestM: number | null = null;
  let stopped = false;
  const isSettled = (): boolean => bestM !== null && pileAgeMs() > IMPROVE_FOR_MS;

  const stopWatch = locator.watch((fix) => {
    // A phone first offers its last known position, which may be the pile before.
    const isStale = clock.wallMs() - fix.takenAt > pileAgeMs() + CLOCK_SLACK_MS;
    const accuracyM = fix.accuracyM ?? Infinity;
    if (stopped || isStale || isSettled() || (bestM !== null && accuracyM >= bestM)) return;
    bestM = accuracyM;
    onFix(fix);
  }, onUnavailable);

  const stopTimer = clock.every(1000, () => {
    if (isSettled()) stop();
  });

  function stop(): void {
    if (stopped) return;
    stopped = true;
    stopTimer();
    stopWatch();
  }
  return stop;
}
