import { createListeners } from "@/lib/listeners";
import { phone as realPhone } from "@/services/native/phone";
import type { Phone } from "@/services/types";

const activeChanges = createListeners<boolean>();
let keptAwake = false;
let wifiSettingsVisits = 0;

realPhone.onActiveChange(activeChanges.emit);

export const phone: Phone = {
  locales: realPhone.locales,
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
  setActive: activeChanges.emit,
  isKeptAwake: (): boolean => keptAwake,
  wifiSettingsVisits: (): number => wifiSettingsVisits,
};
