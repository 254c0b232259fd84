import type { Clock, Phone } from "@/services/types";

/**
 * Milliseconds that setting the phone's clock cannot move. The monotonic clock stops while the
 * phone sleeps, so on return it is caught up by what the wall clock saw, and only ever forward.
 */
export function createSteadyClock(
  clock: Clock,
  phone: Pick<Phone, "onActiveChange">,
): () => number {
  let sleptMs = 0;
  let leadOnLeaving: number | null = null;

  phone.onActiveChange((active) => {
    const lead = clock.wallMs() - clock.monotonicMs();
    if (!active) {
      leadOnLeaving ??= lead;
    } else if (leadOnLeaving !== null) {
      sleptMs += Math.max(0, lead - leadOnLeaving);
      leadOnLeaving = null;
    }
  });

  return () => clock.monotonicMs() + sleptMs;
}
