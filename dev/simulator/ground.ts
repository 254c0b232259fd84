import { scaleLinear } from "d3-scale";

import { FTLBF_PER_NM } from "@/lib/units";

export const GROUNDS = ["firm", "soft", "cobble", "refusal"] as const;
export type Ground = (typeof GROUNDS)[number];

/** The share of the planned depth at which refusal ground turns to rock. */
export const ROCK_AT_SHARE = 0.72;
export const COBBLE_SHARES = [0.48, 0.71];

function profile(shares: number[], torquesFtlbf: number[]): (share: number) => number {
  const torquesNm = torquesFtlbf.map((ftlbf) => ftlbf / FTLBF_PER_NM);
  return scaleLinear(shares, torquesNm).clamp(true);
}

/** Torque by share of the planned depth, so that a pile of any length ends in its bearing layer. */
export const RESISTANCE_NM: Record<Ground, (share: number) => number> = {
  firm: profile([0, 0.15, 0.45, 0.65, 0.85, 1], [400, 1100, 1800, 3000, 5100, 5500]),
  soft: profile([0, 0.2, 0.4, 0.7, 1], [300, 900, 750, 1700, 3300]),
  cobble: profile(
    [0, 0.15, ...COBBLE_SHARES.flatMap((share) => [share - 0.03, share, share + 0.04]), 0.85, 1],
    [400, 1200, 1800, 4100, 2100, 3300, 6000, 4000, 5100, 5500],
  ),
  refusal: profile([0, 0.15, 0.45, 0.64, ROCK_AT_SHARE], [400, 1100, 1800, 3100, 7200]),
};
