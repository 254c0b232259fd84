import { baselines } from "./baselines";
import { sampleControls } from "./samples/load";
import { services } from "./services";
import { backupFileControls } from "./standIns/backupFiles";
import { clockControls } from "./standIns/clock";
import { cueControls } from "./standIns/cues";
import { fileControls } from "./standIns/files";
import { locationControls } from "./standIns/location";
import { networkControls } from "./standIns/network";
import { mailerControls, outputControls } from "./standIns/outputs";
import { phoneControls } from "./standIns/phone";
import { printerControls } from "./standIns/printer";
import { sensorControls } from "./standIns/sensor";
import { storageControls } from "./standIns/storage";

/** The world outside the app, as the panel, the browser tests and the benchmark control it. */
export const rig = {
  sensor: sensorControls,
  clock: clockControls,
  location: locationControls,
  network: networkControls,
  storage: storageControls,
  files: fileControls,
  backupFiles: backupFileControls,
  printer: printerControls,
  mailer: mailerControls,
  outputs: outputControls,
  cues: cueControls,
  phone: phoneControls,
  samples: sampleControls,
  baselines,
  /** What the app was handed, for a test that has to step in between. */
  services,
};

type Rig = typeof rig;

declare global {
  var rig: Rig;
}
