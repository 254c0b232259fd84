import { prepareDatabase } from "@/db/prepare";
import { blankJob } from "@/features/jobs/blankJob";
import { saveJob } from "@/features/jobs/repositories/jobRepository";
import { allReadings } from "@/features/piles/repositories/readingRepository";
import { findCompletedPile, findRecord } from "@/features/piles/repositories/recordRepository";
import type { NoteKind } from "@/features/piles/types";
import type { Press } from "@/features/recording/drive/step";
import { createRecorder } from "@/features/recording/recorder";
import { createSensor } from "@/features/sensor/sensor";
import type { DeviceLink, SensorAddress } from "@/services/types";

import { ft } from "./figures";
import { openHandset, settle } from "./handset";

export const JOB_ID = "job";

/** The real sensor, recorder and database on a handset, with one job. Each launch gets a new link. */
export async function openApp(newLink: () => DeviceLink, address: SensorAddress) {
  const handset = await openHandset();

  async function launch() {
    const { services, connection, ...phone } = handset.startProcess();
    const deviceLink = newLink();
    const db = await prepareDatabase(connection);
    const sensor = createSensor({ ...services, deviceLink }, address);
    const recorder = createRecorder({ db, sensor, services, onPilesChanged() {} });
    await recorder.findStranded();
    return { phone, deviceLink, db, sensor, recorder };
  }

  let piles = 0;
  const app = {
    ...(await launch()),
    handset,
    pileId: "",
    state: () => app.recorder.store.getState(),
    status: () => app.sensor.store.getState().status,
    begin(pileCode = `P-${(piles += 1)}`) {
      app.recorder.begin({ jobId: JOB_ID, pileCode, plannedDepthM: null, depthStepM: ft(1) });
      app.pileId = app.state().drive!.record.pile.id;
    },
    press: (kind: Press["kind"]) => app.recorder.press({ kind } as Press),
    step: (stepM = ft(1)) => app.recorder.press({ kind: "stepDepth", stepM }),
    type: (depthM: number) => app.recorder.press({ kind: "typeDepth", depthM }),
    note: (note: NoteKind) => app.recorder.press({ kind: "note", note }),
    rows: () => settle().then(() => allReadings(app.db, app.pileId)),
    liveRows: () => settle().then(() => app.state().depthLog.rows),
    stored: () => settle().then(async () => (await findRecord(app.db, app.pileId))!),
    completed: async () => (await findCompletedPile(app.db, app.pileId))!,
    finish: () => app.recorder.finish().then(app.completed),
    async kill() {
      await app.phone.kill();
      app.deviceLink.close();
    },
    relaunch: async () => void Object.assign(app, await launch()),
    async crash(downMs = 1000) {
      await app.kill();
      handset.skip(downMs);
      await app.relaunch();
    },
  };
  await saveJob(app.db, JOB_ID, { ...blankJob("ft"), name: "Harbour Road" }, handset.wallMs());
  return app;
}
