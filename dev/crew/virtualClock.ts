import type { Clock } from "@/services/types";

export type VirtualClock = Clock & {
  /** Moves time on, then runs each timer that fell due, once. */
  advance(ms: number): void;
};

export function createVirtualClock(startedAt: number, timeZone: string): VirtualClock {
  const timers = new Set<{ intervalMs: number; dueMs: number; task(): void }>();
  let nowMs = 0;
  return {
    monotonicMs: () => nowMs,
    wallMs: () => startedAt + nowMs,
    timeZone: () => timeZone,
    every(intervalMs, task) {
      const timer = { intervalMs, dueMs: nowMs + intervalMs, task };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    advance(ms) {
      nowMs += ms;
      for (const timer of timers) {
        if (timer.dueMs > nowMs) continue;
        timer.dueMs = nowMs + timer.intervalMs;
        timer.task();
      }
    },
  };
}
