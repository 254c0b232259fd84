import { registerRootComponent } from "expo";
import { randomUUID } from "expo-crypto";
import { createElement } from "react";
import TcpSocket from "react-native-tcp-socket";

import { backupFiles } from "@/services/native/backupFiles";
import { clock } from "@/services/native/clock";
import { cues } from "@/services/native/cues";
import { createDeviceLink } from "@/services/native/deviceLink";
import { files, tidyCache } from "@/services/native/files";
import { locator } from "@/services/native/locator";
import { logoPicker } from "@/services/native/logoPicker";
import { mailer } from "@/services/native/mailer";
import { createNetwork } from "@/services/native/network";
import { phone } from "@/services/native/phone";
import { printer } from "@/services/native/printer";
import { shareSheet } from "@/services/native/shareSheet";
import { openDatabase } from "@/services/native/sqlite";
import type { Services } from "@/services/types";
import { Pilewright } from "@/shell/Pilewright";

const services: Services = {
  clock,
  newId: randomUUID,
  openDatabase,
  deviceLink: createDeviceLink(TcpSocket.createConnection),
  locator,
  network: createNetwork(),
  files,
  backupFiles,
  printer,
  shareSheet,
  mailer,
  logoPicker,
  cues,
  phone,
};

tidyCache();
registerRootComponent(() => createElement(Pilewright, { services }));
