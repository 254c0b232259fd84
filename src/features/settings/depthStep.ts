import { FT_PER_M } from "@/lib/units";

import type { Settings } from "./types";

export const DEPTH_STEPS = { ft: [0.5, 1, 2, 3], m: [0.1, 0.25, 0.5, 1] } as const;

/** What the step button adds, in metres. */
export function depthStepM(settings: Settings): number {
  return settings.depthUnit === "ft" ? settings.depthStepFt / FT_PER_M : settings.depthStepM;
}
