import { createStore, type StoreApi } from "zustand/vanilla";

import type { Criteria } from "@/features/jobs/types";
import { overFinalLength } from "@/features/piles/finalLength";
import { DOUBTFUL_TURNS } from "@/features/piles/flags";
import { openWindow } from "@/features/piles/rotations";
import type { Sensor } from "@/features/sensor/sensor";
import type { Signal } from "@/features/sensor/types";
import type { AlertCue, Cues, Unsubscribe } from "@/services/types";

import type { Recorder } from "../recorder";
import { createLookout, type Alert } from "./lookout";

export type Guidance = {
  store: StoreApi<{ alerts: Alert[] }>;
  /** Watches against a job's criteria until released. The preview does too: START gets forgotten. */
  follow(job: Criteria): Unsubscribe;
  /** Whether the preview saw part of a pile go in. */
  missedTheStart(): boolean;
};

type Parts = { sensor: Sensor; recorder: Recorder; cues: Cues; soundsOn(): boolean };

export function createGuidance({ sensor, recorder, cues, soundsOn }: Parts): Guidance {
  const store = createStore<{ alerts: Alert[] }>(() => ({ alerts: [] }));
  const followed: Criteria[] = [];
  let lookout = createLookout();

  function cue(alert: AlertCue): void {
    cues.vibrate(alert);
    if (soundsOn()) cues.sound(alert);
  }

  function show(alerts: Alert[]): void {
    if (alerts.join() !== store.getState().alerts.join()) store.setState({ alerts });
  }

  function startOver(): void {
    lookout = createLookout();
    show([]);
  }

  function look(signal?: Signal): void {
    const job = followed.at(-1);
    const { drive, depthLog } = recorder.store.getState();
    const isLive = signal !== undefined || sensor.store.getState().status === "connected";
    if (!job || !isLive || drive?.stranger) return show([]);

    // A new depth must not be judged with the average from before it.
    const marked = drive && (job.judgedTorque === "finalLength" ? depthLog : drive.record);
    const situation = {
      job,
      depthM: marked?.marks.at(-1)?.depthM ?? null,
      counting: openWindow(drive?.record.windows ?? []) !== null,
      finalLengthNm: (): number | null =>
        drive && overFinalLength(depthLog.rows, job.finalLengthM).averageNm,
    };
    if (signal) lookout.take(signal, situation);
    const { shown, raised } = lookout.judge(situation);
    if (raised[0]) cue(raised[0]);
    show(shown);
  }

  sensor.onSignal(look);
  sensor.store.subscribe(({ status }, before) => {
    if (before.status !== "connected" || status === "connected") return;
    show([]);
    if (recorder.store.getState().drive && status !== "disconnected") cue("connectionLost");
  });
  recorder.store.subscribe(({ drive, depthLog }, before) => {
    if (before.drive && !drive) startOver();
    else if (drive?.stranger && !before.drive?.stranger) cue("connectionLost");
    else if (drive?.record !== before.drive?.record || depthLog !== before.depthLog) look();
  });

  return {
    store,
    missedTheStart: () => lookout.uncountedTurns() >= DOUBTFUL_TURNS,
    follow(job) {
      followed.push(job);
      return () => {
        followed.splice(followed.indexOf(job), 1);
        if (!recorder.store.getState().drive) startOver();
      };
    },
  };
}
