import { useStore } from "zustand";

import { requiredContext } from "@/lib/requiredContext";

import type { SettingsStore } from "../settingsStore";
import type { Settings } from "../types";

export const [SettingsProvider, useSettingsStore] = requiredContext<SettingsStore>("Settings");

export function useSettings(): Settings {
  return useStore(useSettingsStore().store);
}
