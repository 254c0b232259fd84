import {
  addEventListener,
  configure,
  type NetInfoState,
  refresh,
} from "@react-native-community/netinfo";
import { AppState, Platform } from "react-native";

import { createListeners } from "@/lib/listeners";

import type { Network } from "../types";

/** A WiFi's name needs an entitlement on iOS, so it is known by the address that it hands out. */
function wifiIdentity(state: NetInfoState | null): string | null {
  return state?.type === "wifi" ? `${state.details.ipAddress}/${state.details.subnet}` : null;
}

export function createNetwork(): Network {
  // Android tests each network for internet by itself. iOS tells an app nothing of the kind.
  const knowsReachability = Platform.OS === "android";
  const changes = createListeners();
  let state: NetInfoState | null = null;
  let sensorWifi: string | null = null;
  let online = true;

  function hasInternet(): boolean {
    // NetInfo calls an unknown network disconnected.
    if (!state || state.type === "unknown") return true;
    if (!state.isConnected) return false;
    return knowsReachability ? state.isInternetReachable !== false : sensorWifi === null;
  }

  function update(next: NetInfoState): void {
    state = next;
    if (wifiIdentity(state) !== sensorWifi) sensorWifi = null;
    if (online === hasInternet()) return;
    online = !online;
    changes.emit();
  }

  async function markSensorWifi(): Promise<void> {
    // The sensor can answer before NetInfo has heard of its WiFi.
    const current = await refresh();
    sensorWifi = wifiIdentity(current);
    update(current);
  }

  // Comes before any listener, or NetInfo pings a Google host on iOS.
  configure({ reachabilityShouldRun: () => false });
  addEventListener(update);
  // iOS sends no event for a change of WiFi that was made in Settings.
  AppState.addEventListener("change", (appState) => {
    if (appState === "active") void refresh();
  });

  return {
    isOnline: () => online,
    onChange: changes.add,
    noteSensorAnswered() {
      if (!knowsReachability && sensorWifi === null) void markSensorWifi();
    },
  };
}
