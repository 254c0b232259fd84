import type { Press } from "@/features/recording/drive/step";
import { FT_PER_M } from "@/lib/units";

import { wholeFeet } from "../simulator/describePile";
import { COBBLE_SHARES } from "../simulator/ground";
import type { Phase, SimulatedPile } from "../simulator/pile";

export const CREW_STEP_M = 1 / FT_PER_M;

/** What a careful crew presses after one beat. It needs a lead-in, to press START before any turn. */
export function crewPresses(before: SimulatedPile, after: SimulatedPile): Press[] {
  const entered = (phase: Phase): boolean => after.phase === phase && before.phase !== phase;
  const presses: Press[] = [];
  if (before.waitMs > 0 && after.waitMs === 0) presses.push({ kind: "start" });
  if (wholeFeet(after) > wholeFeet(before)) presses.push({ kind: "stepDepth", stepM: CREW_STEP_M });
  if (entered("extension")) presses.push({ kind: "stop" }, { kind: "note", note: "extension" });
  if (entered("done")) presses.push({ kind: "stop" });
  if (entered("done") && after.turnsOnRock > 0) presses.push({ kind: "note", note: "refusal" });
  if (cobblesMet(after) > cobblesMet(before)) presses.push({ kind: "note", note: "obstruction" });
  return presses;
}

function cobblesMet({ ground, depthM, plannedDepthM }: SimulatedPile): number {
  if (ground !== "cobble") return 0;
  return COBBLE_SHARES.filter((share) => depthM >= share * plannedDepthM).length;
}
