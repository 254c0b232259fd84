import type { Job } from "@/features/jobs/types";
import type { Assessment } from "@/features/piles/assessment";
import type { CompletedPile } from "@/features/piles/types";
import type { Settings } from "@/features/settings/types";
import type { Wording } from "@/i18n/wording";
import type { Paper, SavedFile } from "@/services/types";

export type ReportFormat = "pdf" | "csv";

/** What one row of a CSV stands for. */
export type SheetKind = "readings" | "piles" | "depthLog";

/** `withReadings` is for a PDF, and `sheet` for a CSV. */
export type ReportContent = { format: ReportFormat; withReadings: boolean; sheet: SheetKind };

/** All that decides what a report says, but for the stored piles. */
export type ReportOrder = {
  content: ReportContent;
  job: Job;
  pileIds: readonly string[];
  company: Pick<Settings, "companyName" | "companyLogo">;
  wording: Wording;
  paper: Paper;
};

export type AssessedPile = Pick<CompletedPile, "pile" | "summary"> & { assessment: Assessment };
export type ReportedPile = CompletedPile & AssessedPile;

export type Moment = { ms: number; zone: string };

/** The printer tells nothing of its own progress. */
export type Progress = { stage: "piles" | "printing"; fraction: number };

/** `pageCount` is null for a CSV. */
export type Report = { file: SavedFile; pageCount: number | null; tally: string };
