import { useMemo, useState } from "react";

import { useServices } from "@/services/context";

import { finishedToday } from "../selection";
import type { AssessedPile } from "../types";

type Scope = "all" | "today" | "chosen";

export type PileChoice = {
  scope: Scope;
  chosen: readonly AssessedPile[];
  todayCount: number;
  setScope(scope: Scope): void;
  toggle(pileId: string): void;
};

export function usePileChoice(piles: readonly AssessedPile[]): PileChoice {
  const { clock } = useServices();
  const [scope, setScope] = useState<Scope>("all");
  const [tickedIds, setTickedIds] = useState<ReadonlySet<string>>(new Set());
  const today = useMemo(
    () => finishedToday(piles, { ms: clock.wallMs(), zone: clock.timeZone() }),
    [piles, clock],
  );
  const ticked = useMemo(
    () => piles.filter(({ pile }) => tickedIds.has(pile.id)),
    [piles, tickedIds],
  );
  const chosen = { all: piles, today, chosen: ticked }[scope];

  return {
    scope,
    chosen,
    todayCount: today.length,
    setScope,
    toggle(pileId) {
      const ids = new Set(chosen.map(({ pile }) => pile.id));
      if (!ids.delete(pileId)) ids.add(pileId);
      setTickedIds(ids);
      setScope("chosen");
    },
  };
}
