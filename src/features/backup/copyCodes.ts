import { codeKey } from "@/features/piles/pileCode";
import { PILE_CODE_MAX_LENGTH } from "@/lib/limits";

import type { Arrival } from "./types";

/** "P-1 (2)", or the next that is free. A long ID gives up its last characters to the suffix. */
function suffixed(code: string, takenKeys: ReadonlySet<string>): string {
  for (let number = 2; ; number += 1) {
    const suffix = ` (${number})`;
    const head = [...code].slice(0, PILE_CODE_MAX_LENGTH - suffix.length).join("");
    const candidate = head.trimEnd() + suffix;
    if (!takenKeys.has(codeKey(candidate))) return candidate;
  }
}

/** Gives each of a job's arrivals an ID that is free. */
export function withFreeCodes(
  arrivals: readonly Arrival[],
  codesHere: readonly string[],
): Arrival[] {
  const keysHere = new Set(codesHere.map(codeKey));
  // A suffix never takes an ID that another arrival brings along.
  const takenKeys = new Set([...keysHere, ...arrivals.map(({ pileCode }) => codeKey(pileCode))]);
  return arrivals.map((arrival) => {
    if (!arrival.copyBecause && !keysHere.has(codeKey(arrival.pileCode))) return arrival;
    const pileCode = suffixed(arrival.pileCode, takenKeys);
    takenKeys.add(codeKey(pileCode));
    return { ...arrival, pileCode, copyBecause: arrival.copyBecause ?? "clash" };
  });
}
