import { createStore, type StoreApi } from "zustand/vanilla";

import type { Database } from "@/db/database";

import { saveSettings } from "./repositories/settingsRepository";
import type { Settings } from "./types";

/** A store rather than a query, since the sensor and the alerts follow it outside React. */
export type SettingsStore = {
  store: StoreApi<Settings>;
  /** Applies once saved, so what the screen shows is what the next launch finds. */
  change(change: Partial<Settings>): Promise<void>;
};

export function createSettingsStore(db: Database, stored: Settings): SettingsStore {
  const store = createStore(() => stored);
  return {
    store,
    async change(change) {
      await saveSettings(db, change);
      store.setState(change);
    },
  };
}
