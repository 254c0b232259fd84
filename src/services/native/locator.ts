import {
  Accuracy,
  hasServicesEnabledAsync,
  type LocationObject,
  type LocationOptions,
  type LocationSubscription,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from "expo-location";

import type { Locator } from "../types";

const WATCH_OPTIONS: LocationOptions = {
  accuracy: Accuracy.Highest,
  // Android's default filter would keep a standing phone's first and worst fix.
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

export const locator: Locator = {
  watch(onFix, onUnavailable) {
    let stopped = false;
    let subscription: LocationSubscription | undefined;

    function reportFix({ coords, timestamp }: LocationObject): void {
      const { latitude, longitude, accuracy } = coords;
      // iOS marks an invalid position with a negative accuracy, Android an unknown accuracy with 0.
      if (stopped || (accuracy ?? 0) < 0) return;
      onFix({ latitude, longitude, accuracyM: accuracy || null, takenAt: Math.round(timestamp) });
    }

    function reportUnavailable(): void {
      if (!stopped) onUnavailable();
    }

    async function start(): Promise<void> {
      const { granted } = await requestForegroundPermissionsAsync();
      if (!granted) return reportUnavailable();
      // With location switched off, Android's watch is silent until it is switched on.
      if (!(await hasServicesEnabledAsync())) reportUnavailable();
      if (stopped) return;
      subscription = await watchPositionAsync(WATCH_OPTIONS, reportFix, reportUnavailable);
      if (stopped) subscription.remove();
    }

    start().catch(reportUnavailable);
    return () => {
      stopped = true;
      subscription?.remove();
    };
  },
};
