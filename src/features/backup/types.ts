import type { Job, JobDetails } from "@/features/jobs/types";
import type { Settings } from "@/features/settings/types";

/** Told the share done, from 0 to 1, between steps. It may throw, to stop the work there. */
export type Progress = (fraction: number) => void;

/** A pile that this phone lacks. */
export type Arrival = {
  inBackup: { id: string; pileCode: string };
  id: string;
  pileCode: string;
  /** Why its ID gets a suffix. */
  copyBecause: "clash" | "differs" | null;
  wasRecording: boolean;
};

export type JobPlan = {
  inBackup: Job;
  /** Null for a job that this phone lacks. */
  here: Job | null;
  /** This phone's values stay. */
  differingDetails: (keyof JobDetails)[];
  arrivals: Arrival[];
  /** Piles that this phone has under another ID. */
  renamed: { inBackup: string; here: string }[];
};

export type SharedSetting = keyof Pick<
  Settings,
  "companyName" | "companyLogo" | "defaultRecipient"
>;

/** What a backup holds, and what restoring it would add. */
export type RestorePlan = {
  madeAt: number;
  pileCount: number;
  jobs: JobPlan[];
  settings: Partial<Record<SharedSetting, string>>;
};
