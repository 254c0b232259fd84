import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, type ReactElement } from "react";

import { GroupTitle } from "@/components/common/GroupTitle";
import { PileSketch } from "@/components/common/PileSketch";
import { Placard } from "@/components/common/Placard";
import { JobCard } from "@/features/jobs/components/JobCard";
import type { Job } from "@/features/jobs/types";
import { useWording } from "@/i18n/wording";
import { MOTION_MS } from "@/lib/theme";

import { assessPile, type Assessment } from "../assessment";
import type { ListedPile, Pile } from "../types";
import { PileRow } from "./PileRow";
import { ResultTag } from "./ResultTag";

type Row = { pile: Pile; flagCount: number; assessment: Assessment | null };

type Props = {
  job: Job;
  piles: readonly ListedPile[];
  /** The pile that was just finished. Its result is brought into view before the machine moves. */
  finishedId?: string;
  /** The row of the pile that is recording, whose figures are live. */
  recordingRow: ReactElement;
  onOpen(pile: Pile): void;
};

export function PileList({ job, piles, finishedId, recordingRow, onOpen }: Props): ReactElement {
  const { t } = useWording();
  const rows = piles.map(({ pile, summary }) => ({
    pile,
    flagCount: summary?.flags.length ?? 0,
    assessment: summary && assessPile(job, pile, summary),
  }));
  const judged = rows.filter(({ assessment }) => assessment?.checks.length);
  const meeting = judged.filter(({ assessment }) => assessment?.verdict === "meets").length;

  const list = useRef<FlashListRef<Row>>(null);
  const index = piles.findIndex(({ pile }) => pile.id === finishedId);
  useEffect(() => {
    if (index < 0) return;
    // The list has no size until its screen is back in front.
    const timer = setTimeout(
      () => void list.current?.scrollToIndex({ index, viewPosition: 1 }),
      MOTION_MS,
    );
    return () => clearTimeout(timer);
  }, [finishedId, index]);

  return (
    <FlashList
      ref={list}
      data={rows}
      keyExtractor={({ pile }) => pile.id}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <>
          <JobCard
            job={job}
            tally={judged.length > 0 ? { meeting, completed: judged.length } : null}
          />
          {rows.length > 0 && <GroupTitle text={t("piles.title")} className="pb-0 pt-4" />}
        </>
      }
      ListEmptyComponent={
        <Placard picture={<PileSketch />} title={t("piles.none")} hint={t("piles.noneHint")} />
      }
      renderItem={({ item: { pile, assessment, flagCount } }) => {
        if (!assessment) return recordingRow;
        const flags = flagCount > 0 ? t("result.flagCount", { count: flagCount }) : undefined;
        return (
          <PileRow
            pile={pile}
            remark={assessment.verdict === "completed" ? flags : t("result.completed")}
            tag={<ResultTag assessment={assessment} />}
            onOpen={() => onOpen(pile)}
          />
        );
      }}
    />
  );
}
