import * as fc from "fast-check";

import { createBackup } from "@/features/backup/createBackup";
import { openBackup } from "@/features/backup/openBackup";
import { blankJob } from "@/features/jobs/blankJob";
import { saveJob } from "@/features/jobs/repositories/jobRepository";
import { editPile } from "@/features/piles/repositories/pileRepository";
import { findCompletedPile } from "@/features/piles/repositories/recordRepository";
import { createRecorder } from "@/features/recording/recorder";
import { createSensor } from "@/features/sensor/sensor";
import { loadSettings } from "@/features/settings/repositories/settingsRepository";
import { createSettingsStore } from "@/features/settings/settingsStore";

import { createVirtualClock } from "../../../dev/crew/virtualClock";
import { createSimulator } from "../../../dev/simulator/simulator";
import { createTransmitter } from "../../../dev/simulator/transmitter";
import { createFakeLink } from "../../../dev/standIns/deviceLink";
import { freshDatabase, openSqlite } from "../../support/sqlite";

const nothing = () => undefined;
let ids = 0;
const newId = () => fc.sample(fc.uuid(), { seed: (ids += 1), numRuns: 1, unbiased: true })[0];

/** Every row of every table, by column name. */
export async function dump({ query }) {
  const names = await query("SELECT name FROM sqlite_schema WHERE type = 'table'", []);
  const tables = {};
  for (const [name] of names) {
    const columns = await query("SELECT name FROM pragma_table_xinfo(?)", [name]);
    const rows = await query(`SELECT * FROM ${name} ORDER BY 1, 2`, []);
    tables[name] = rows.map((row) =>
      Object.fromEntries(columns.map(([key], at) => [key, row[at]])),
    );
  }
  return tables;
}

/** Real SQLite files, in the file system that all of sql.js's databases share. */
function backupFilesInMemory() {
  const storage = { freeBytes: Infinity, temporary: new Set(), kept: new Map() };
  function scratch(bytes?) {
    let sqlite;
    const file = {
      open: async () => (sqlite = await openSqlite(bytes?.slice())).connection,
      async keepAs(name, kind) {
        storage.kept.set(name, sqlite.file.export());
        await file.discard();
        return { uri: name, name, kind, sizeBytes: storage.kept.get(name).length };
      },
      async discard() {
        sqlite?.file.close();
        storage.temporary.delete(file);
      },
    };
    storage.temporary.add(file);
    return file;
  }
  return {
    storage,
    backupFiles: { freeBytes: async () => storage.freeBytes, startEmpty: async () => scratch() },
    picked: (bytes) => ({
      sizeBytes: bytes.length,
      copy: async () => ({
        ...scratch(bytes),
        sizeBytes: bytes.length,
        firstBytes: async (count) => bytes.slice(0, count),
      }),
    }),
  };
}

/** An install of the app without its screens: the real database, sensor link and recorder. */
export async function newPhone(databaseBytes?) {
  const { db, disk, file } = await freshDatabase(databaseBytes);
  const clock = createVirtualClock(Date.UTC(2027, 0, 7, 14), "America/Toronto");
  const { link, farEnd } = createFakeLink();
  const wire = createTransmitter(createSimulator(), farEnd.write);
  const { storage, backupFiles, picked } = backupFilesInMemory();
  const services = {
    clock,
    backupFiles,
    newId,
    deviceLink: link,
    cues: { sound: nothing, vibrate: nothing },
    phone: { keepAwake: nothing, onActiveChange: () => nothing },
    locator: {
      watch(onFix) {
        onFix({ latitude: 45.5019, longitude: -73.5674, accuracyM: 4, takenAt: clock.wallMs() });
        return nothing;
      },
    },
  };
  const settings = createSettingsStore(db, await loadSettings(db, []));
  const sensor = createSensor(services, { host: "simulator", port: 1 });
  const recorder = createRecorder({ db, sensor, services, onPilesChanged: nothing });
  let count = 0;

  const phone = {
    ...{ db, disk, file, clock, wire, storage, settings, recorder },
    async saveJob(details, id = newId()) {
      await saveJob(db, id, { ...blankJob("m"), ...details }, clock.wallMs());
      return id;
    },
    async begin(jobId, pileCode) {
      clock.advance(60_000);
      recorder.begin({ jobId, pileCode, plannedDepthM: 3, depthStepM: 1 });
      await recorder.flush();
      await phone.turn(1, 0);
      await phone.press({ kind: "start" });
      return recorder.store.getState().drive.record.pile.id;
    },
    /** Eight readings to a turn. */
    async turn(turns, torque = 3000) {
      for (let beat = 0; beat < turns * 8; beat += 1) {
        clock.advance(100);
        wire.sendReading({ torque, angle: 1.5, rpm: 75, rotations: (count += 0.125) });
      }
      await recorder.flush();
    },
    async press(...presses) {
      presses.forEach((press) => recorder.press(press));
      await recorder.flush();
    },
    async record(jobId, pileCode, turns = 3) {
      const pileId = await phone.begin(jobId, pileCode);
      await phone.turn(turns);
      await phone.press({ kind: "stepDepth", stepM: 1 }, { kind: "note", note: "extension" });
      await recorder.finish();
      return pileId;
    },
    async edit(pileCode, change) {
      const pile = await phone.pile(pileCode);
      await editPile(db, pile, { ...pile.pile, ...change }, clock.wallMs());
    },
    async pile(pileCode) {
      const [[id]] = await db.query("SELECT id FROM piles WHERE pile_code = ?", [pileCode]);
      return findCompletedPile(db, id);
    },
    codes: async () => (await db.query("SELECT pile_code FROM piles ORDER BY 1", [])).flat(),
    async backUp(onProgress = nothing) {
      return storage.kept.get((await createBackup(db, services, onProgress)).name);
    },
    open: (bytes, claims?) => openBackup(db, services, { ...picked(bytes), ...claims }, nothing),
    async restore(bytes, onProgress = nothing) {
      const opened = await phone.open(bytes);
      await opened.restore(settings, onProgress).finally(opened.close);
      return opened.plan;
    },
  };
  return phone;
}

/** A phone with one job and a finished pile for each ID. */
export async function phoneWith(...codes) {
  const phone = await newPhone();
  const jobId = await phone.saveJob({ name: "Fundação Müller", targetTorqueNm: 2500 });
  for (const code of codes) await phone.record(jobId, code);
  return { ...phone, jobId };
}
