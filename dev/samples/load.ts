import { createStore } from "zustand";

import { runtimeFor } from "@/shell/runtime";

import { recordJob, type JobScript, type PileScript, type RecordedJob } from "../crew/recordJob";
import { services } from "../services";
import { phoneControls } from "../standIns/phone";
import { storageControls } from "../standIns/storage";
import { sampleJobs } from "./jobs";

/** Set while the scripted crew has the database. The app is unmounted for that long. */
export const loadProgress = createStore<{ done: number; total: number } | null>(() => null);

async function recordJobs(scripts: JobScript[]): Promise<RecordedJob[]> {
  const { clock, newId } = services;
  // A pile can be recording without a row, when writes fail, or have a row and await Resume.
  const unfinished = await storageControls.query("SELECT 1 FROM piles WHERE status = 'recording'");
  if (phoneControls.isKeptAwake() || unfinished.length > 0) {
    throw new Error("A pile is recording. Finish or discard it first.");
  }
  if (loadProgress.getState()) throw new Error("Jobs are being loaded already.");

  const total = scripts.flatMap((script) => script.piles).length;
  let done = 0;
  const onPile = (): void => loadProgress.setState({ done: ++done, total });
  // One pile records at a time, so the screens go while the crew works.
  loadProgress.setState({ done, total });
  try {
    const { db } = await runtimeFor(services);
    const recorded: RecordedJob[] = [];
    for (const script of scripts) {
      recorded.push(await recordJob({ db, newId, timeZone: clock.timeZone(), onPile }, script));
    }
    return recorded;
  } finally {
    loadProgress.setState(null);
  }
}

export const sampleControls = {
  /** Adds the sample jobs that are not there yet. */
  async load(): Promise<RecordedJob[]> {
    const present = (await storageControls.query("SELECT name FROM jobs")).flat();
    const scripts = sampleJobs(services.clock.wallMs());
    return recordJobs(scripts.filter(({ job }) => !present.includes(job.name)));
  },

  /** Records one job: `count` piles that each follow `pile`, unless `piles` lists them. */
  async recordJob({
    count = 1,
    pile = {},
    ...script
  }: Partial<JobScript> & { count?: number; pile?: PileScript } = {}): Promise<RecordedJob> {
    const [recorded] = await recordJobs([
      {
        job: { name: "Simulated job" },
        piles: Array.from({ length: count }, () => pile),
        startedAt: services.clock.wallMs() - 24 * 3_600_000,
        ...script,
      },
    ]);
    return recorded!;
  },
};
