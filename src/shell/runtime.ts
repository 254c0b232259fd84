import { MutationCache, QueryClient } from "@tanstack/react-query";

import type { Database } from "@/db/database";
import { prepareDatabase } from "@/db/prepare";
import { createGuidance, type Guidance } from "@/features/recording/guidance/guidance";
import { createRecorder, type Recorder } from "@/features/recording/recorder";
import { sensorAddress } from "@/features/sensor/address";
import { createSensor, type Sensor } from "@/features/sensor/sensor";
import { loadSettings } from "@/features/settings/repositories/settingsRepository";
import { createSettingsStore, type SettingsStore } from "@/features/settings/settingsStore";
import type { Services } from "@/services/types";

/** All that lives outside React, for as long as the app runs. */
export type Runtime = {
  db: Database;
  queries: QueryClient;
  settings: SettingsStore;
  sensor: Sensor;
  recorder: Recorder;
  guidance: Guidance;
};

/** Queries are local and cheap, so any write refreshes them all and none is kept unseen. */
function createQueries(): QueryClient {
  const queries: QueryClient = new QueryClient({
    mutationCache: new MutationCache({ onSettled: () => queries.invalidateQueries() }),
    defaultOptions: {
      queries: { networkMode: "always", staleTime: Infinity, gcTime: 0, retry: false },
      mutations: { networkMode: "always" },
    },
  });
  return queries;
}

async function assemble(services: Services, db: Database): Promise<Runtime> {
  const queries = createQueries();
  const settings = createSettingsStore(db, await loadSettings(db, services.phone.locales()));
  const sensor = createSensor(services, sensorAddress(settings.store.getState()));
  const recorder = createRecorder({
    db,
    sensor,
    services,
    onPilesChanged: () => queries.invalidateQueries(),
  });
  const soundsOn = (): boolean => settings.store.getState().sounds;
  const guidance = createGuidance({ sensor, recorder, cues: services.cues, soundsOn });

  settings.store.subscribe((changed) => sensor.setAddress(sensorAddress(changed)));
  sensor.store.subscribe(({ status }, before) => {
    if (status === "connected" && before.status !== status) services.network.noteSensorAnswered();
  });
  await recorder.findStranded();
  return { db, queries, settings, sensor, recorder, guidance };
}

async function start(services: Services): Promise<Runtime> {
  let db: Database | undefined;
  try {
    db = await prepareDatabase(await services.openDatabase());
    return await assemble(services, db);
  } catch (error) {
    started.delete(services);
    await db?.close();
    throw error;
  }
}

/** Android mounts the root again when it recreates its activity, while a recording runs on. */
const started = new WeakMap<Services, Promise<Runtime>>();

export function runtimeFor(services: Services): Promise<Runtime> {
  const runtime = started.get(services) ?? start(services);
  started.set(services, runtime);
  return runtime;
}
