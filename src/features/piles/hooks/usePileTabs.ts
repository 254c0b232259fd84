import type { UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";

import type { CompletedPile, Reading } from "../types";
import { READINGS_PER_PAGE, useReadingsPage } from "./usePiles";

export type PileTab = "summary" | "byDepth" | "readings";

export type PileTabs = {
  tabs: PileTab[];
  tab: PileTab;
  setTab(tab: PileTab): void;
  pager: { page: number; pageCount: number; onChange(page: number): void };
  readings: UseQueryResult<Reading[]>;
};

/** Readings are fetched only once their tab is open, and then a page at a time. */
export function usePileTabs({ pile, summary }: CompletedPile): PileTabs {
  const [chosen, setTab] = useState<PileTab>("summary");
  const [page, onChange] = useState(0);
  const tabs: PileTab[] =
    summary.depthRows.length > 0 ? ["summary", "byDepth", "readings"] : ["summary", "readings"];
  const tab = tabs.includes(chosen) ? chosen : "summary";
  return {
    tabs,
    tab,
    setTab,
    pager: { page, pageCount: Math.ceil(summary.readingCount / READINGS_PER_PAGE), onChange },
    readings: useReadingsPage(pile.id, page, tab === "readings"),
  };
}
