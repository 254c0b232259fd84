import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { getLocales } from "expo-localization";
import { AppState, Linking } from "react-native";

import type { Phone } from "../types";

const AWAKE_TAG = "recording";

export const phone: Phone = {
  locales: () => getLocales().map(({ languageCode, regionCode }) => ({ languageCode, regionCode })),

  onActiveChange(listener) {
    // iOS's "inactive" counts as away: it is the last warning before the app is swiped shut.
    const subscription = AppState.addEventListener("change", (state) =>
      listener(state === "active"),
    );
    return () => subscription.remove();
  },

  keepAwake(awake) {
    const change = awake ? activateKeepAwakeAsync : deactivateKeepAwake;
    // Android rejects while the app has no window, and then there is no screen to keep on.
    change(AWAKE_TAG).catch(() => undefined);
  },

  openWifiSettings() {
    // iOS rejects every intent, and has no public link to its WiFi page.
    void Linking.sendIntent("android.settings.WIFI_SETTINGS").catch(() => Linking.openSettings());
  },
};
