import { DEPTH_TOLERANCE_M, FT_PER_M } from "@/lib/units";

import type { SimulatedPile } from "./pile";

/** The foot marks on the shaft that have reached the ground. */
export function wholeFeet({ depthM }: SimulatedPile): number {
  return Math.floor((depthM + DEPTH_TOLERANCE_M) * FT_PER_M);
}

export function describePile(pile: SimulatedPile): string {
  if (pile.phase === "done") return pile.turnsOnRock > 0 ? "Refused on rock" : "Pile is in";
  if (pile.paused) return "Machine paused";
  if (pile.phase === "ready") return "Lining up";
  if (pile.phase === "extension") return "Bolting on an extension";
  return `Driving section ${pile.section} of ${pile.sections}`;
}
