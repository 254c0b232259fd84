import type { Job } from "@/features/jobs/types";

import type { Assessment } from "../assessment";
import type { CompletedPile } from "../types";

/** What every part of Pile detail is drawn from. */
export type PileView = { job: Job; record: CompletedPile; assessment: Assessment };
