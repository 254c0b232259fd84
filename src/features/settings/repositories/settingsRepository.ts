import type { SqlAccess } from "@/db/database";
import { settings } from "@/db/schema";
import { usesCustomaryUnits, type PhoneLocale } from "@/lib/locale";

import type { Settings } from "../types";

export function firstRunSettings(phone: readonly PhoneLocale[]): Settings {
  const customary = usesCustomaryUnits(phone);
  return {
    language: "system",
    appearance: "system",
    torqueUnit: customary ? "ftlbf" : "Nm",
    depthUnit: customary ? "ft" : "m",
    depthStepFt: 1,
    depthStepM: 0.25,
    sounds: true,
    companyName: null,
    companyLogo: null,
    defaultRecipient: null,
    sensorHost: null,
    sensorPort: null,
  };
}

/** The first run stores its defaults, so that units never change with the phone's region later. */
export async function loadSettings(
  { orm }: SqlAccess,
  phone: readonly PhoneLocale[],
): Promise<Settings> {
  const [stored] = await orm.select().from(settings);
  if (stored) return stored;
  const defaults = firstRunSettings(phone);
  await orm.insert(settings).values({ ...defaults, id: 1 });
  return defaults;
}

export async function saveSettings({ orm }: SqlAccess, change: Partial<Settings>): Promise<void> {
  await orm.update(settings).set(change);
}
