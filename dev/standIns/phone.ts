import { getLocales } from "expo-localization";

import type { Phone } from "@/services/types";

import { createListeners } from "./listeners";

const activeChanges = createListeners<[boolean]>();
let keptAwake = false;
let wifiSettingsVisits = 0;

document.addEventListener("visibilitychange", () => activeChanges.tell(!document.hidden));

export const phone: Phone = {
  locales: getLocales,
  onActiveChange: activeChanges.add,
  keepAwake(awake) {
    keptAwake = awake;
  },
  openWifiSettings() {
    wifiSettingsVisits += 1;
  },
};

export const phoneControls = {
  /** The app leaves the screen, or comes back to it. */
  setActive: activeChanges.tell,
  isKeptAwake: (): boolean => keptAwake,
  wifiSettingsVisits: (): number => wifiSettingsVisits,
};
