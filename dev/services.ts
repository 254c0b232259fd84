import { randomUUID } from "expo-crypto";

import { logoPicker } from "@/services/native/logoPicker";
import type { Services } from "@/services/types";

import { backupFiles } from "./standIns/backupFiles";
import { clock } from "./standIns/clock";
import { cues } from "./standIns/cues";
import { files } from "./standIns/files";
import { locator } from "./standIns/location";
import { network } from "./standIns/network";
import { mailer, shareSheet } from "./standIns/outputs";
import { phone } from "./standIns/phone";
import { printer } from "./standIns/printer";
import { deviceLink } from "./standIns/sensor";
import { openDatabase } from "./standIns/storage";

export const services: Services = {
  clock,
  newId: randomUUID,
  openDatabase,
  deviceLink,
  locator,
  network,
  files,
  backupFiles,
  printer,
  shareSheet,
  mailer,
  logoPicker,
  cues,
  phone,
};
