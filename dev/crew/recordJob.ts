import type { Database } from "@/db/database";
import { blankJob } from "@/features/jobs/blankJob";
import { saveJob } from "@/features/jobs/repositories/jobRepository";
import type { JobDetails } from "@/features/jobs/types";
import { editPile } from "@/features/piles/repositories/pileRepository";
import { findCompletedPile } from "@/features/piles/repositories/recordRepository";
import { createRecorder } from "@/features/recording/recorder";
import type { RecorderParts } from "@/features/recording/types";
import { createSensor } from "@/features/sensor/sensor";
import type { LocationFix } from "@/services/types";

import { BEAT_MS, USUAL_PLAN, type PilePlan, type SimulatedPile } from "../simulator/pile";
import { createSimulator, type SensorModel } from "../simulator/simulator";
import { createTransmitter } from "../simulator/transmitter";
import { createFakeLink } from "../standIns/deviceLink";
import { CREW_STEP_M, crewPresses } from "./presses";
import { createVirtualClock } from "./virtualClock";

/** At a real crew's pace, a 21 ft pile takes about 11 minutes. */
const SITE_PLAN: PilePlan = { ...USUAL_PLAN, extensionMs: 115_000 };
const MOVE_MS = 7 * 60_000;
const BEATS_PER_FLUSH = 2000;
const GRID = { columns: 4, spacingDeg: 0.00003 };

export type PileScript = Partial<PilePlan> & {
  pileCode?: string;
  notes?: string;
  /** The signal drops for this long, a minute into the pile. */
  gapMs?: number;
};

export type JobScript = {
  job: Partial<JobDetails> & { name: string };
  piles: PileScript[];
  startedAt: number;
  seed?: number;
  model?: SensorModel;
  /** Where the first pile stands. Without it no location is recorded. */
  site?: Pick<LocationFix, "latitude" | "longitude">;
};

export type RecordedJob = { jobId: string; piles: { pileId: string; truth: SimulatedPile }[] };

export type CrewTools = { db: Database; newId(): string; timeZone: string; onPile?(): void };

/** A scripted crew records a job through the real framer, recorder and database, in virtual time. */
export async function recordJob(tools: CrewTools, script: JobScript): Promise<RecordedJob> {
  const { db, newId } = tools;
  const { seed = 1, model = "hub", site } = script;
  const recorded: RecordedJob = { jobId: newId(), piles: [] };
  const clock = createVirtualClock(script.startedAt, tools.timeZone);
  const simulator = createSimulator({ seed, model });
  const { link, farEnd } = createFakeLink();
  const transmitter = createTransmitter(simulator, farEnd.write);

  const nothing = (): void => undefined;
  const services: RecorderParts["services"] = {
    clock,
    newId,
    cues: { sound: nothing, vibrate: nothing },
    phone: { keepAwake: nothing, onActiveChange: () => nothing },
    locator: {
      watch(onFix, onUnavailable) {
        if (site) onFix({ ...placeInGrid(site, recorded.piles.length), takenAt: clock.wallMs() });
        else onUnavailable();
        return nothing;
      },
    },
  };
  const sensor = createSensor({ ...services, deviceLink: link }, { host: "simulator", port: 1 });
  const recorder = createRecorder({ db, sensor, services, onPilesChanged: nothing });

  async function recordPile({ pileCode, notes, gapMs, ...plan }: PileScript): Promise<void> {
    simulator.nextPile({ ...SITE_PLAN, ...plan });
    let truth = simulator.record().pile;
    recorder.begin({
      jobId: recorded.jobId,
      pileCode: pileCode ?? `P-${recorded.piles.length + 1}`,
      plannedDepthM: truth.plannedDepthM,
      depthStepM: CREW_STEP_M,
    });
    const pileId = recorder.store.getState().drive!.record.pile.id;

    while (truth.phase !== "done") {
      // A dial is answered only while this loop waits.
      const shouldWait = truth.beat % BEATS_PER_FLUSH === 0 || !farEnd.isConnected();
      if (shouldWait && !(await recorder.flush())) {
        throw new Error("The pile's readings could not be saved.");
      }
      if (gapMs && truth.beat * BEAT_MS === 60_000) transmitter.goSilent(gapMs);
      clock.advance(BEAT_MS);
      transmitter.step(BEAT_MS);
      const before = truth;
      truth = simulator.record().pile;
      crewPresses(before, truth).forEach((press) => recorder.press(press));
    }
    await recorder.finish();

    const finished = notes && (await findCompletedPile(db, pileId));
    if (finished) await editPile(db, finished, { ...finished.pile, notes }, clock.wallMs());
    recorded.piles.push({ pileId, truth });
  }

  await saveJob(db, recorded.jobId, { ...blankJob("ft"), ...script.job }, clock.wallMs());
  for (const pile of script.piles) {
    clock.advance(MOVE_MS);
    await recordPile(pile);
    tools.onPile?.();
  }
  return recorded;
}

function placeInGrid(
  site: Required<JobScript>["site"],
  index: number,
): Omit<LocationFix, "takenAt"> {
  return {
    latitude: site.latitude + Math.floor(index / GRID.columns) * GRID.spacingDeg,
    longitude: site.longitude + (index % GRID.columns) * GRID.spacingDeg,
    accuracyM: 3 + (index % 3),
  };
}
