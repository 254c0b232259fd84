import type { Clock } from "../types";

export const clock: Clock = {
  monotonicMs: () => performance.now(),
  wallMs: () => Date.now(),
  // Asked each time, since a crew's phone crosses time zones while the app stays open.
  timeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
  every(intervalMs, task) {
    const timer = setInterval(task, intervalMs);
    return () => clearInterval(timer);
  },
};
