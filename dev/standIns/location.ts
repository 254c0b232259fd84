import type { Locator } from "@/services/types";

import { flags } from "../flags";
import { clock } from "./clock";

type Whereabouts = { latitude: number; longitude: number; accuracy: number } | "denied";

export const ON_SITE: Whereabouts = { latitude: 47.807215, longitude: -122.379064, accuracy: 4 };

const watches = new Set<() => void>();
let whereabouts: Whereabouts | null = flags.bare ? null : ON_SITE;

export const locator: Locator = {
  watch(onFix, onUnavailable) {
    function report(): void {
      if (whereabouts === null || !watches.has(report)) return;
      if (whereabouts === "denied") return onUnavailable();
      const { latitude, longitude, accuracy } = whereabouts;
      onFix({ latitude, longitude, accuracyM: accuracy, takenAt: clock.wallMs() });
    }
    watches.add(report);
    queueMicrotask(report);
    return () => void watches.delete(report);
  },
};

export const locationControls = {
  /** Reaches the open watches now, and later ones as they start, each time as a fresh fix. */
  set(next: Whereabouts): void {
    whereabouts = next;
    [...watches].forEach((report) => report());
  },
  isDenied: (): boolean => whereabouts === "denied",
  isWatched: (): boolean => watches.size > 0,
};
