import type { Database } from "@/db/database";
import type { CompletedPile, PileRecord } from "@/features/piles/types";
import type { Sensor } from "@/features/sensor/sensor";
import type { Phone, Services } from "@/services/types";

import type { Drive } from "./drive/drive";
import type { LiveDepthLog } from "./liveDepthLog";

export type RecorderState = {
  /** The pile being recorded. It changes with every message, so components select from it. */
  drive: Drive | null;
  /** The pile's clock, moved on a few times a second. It paces the chart. */
  beatT: number;
  depthLog: LiveDepthLog;
  /** Readings that wait behind a failed write; null while writes work. */
  unsavedCount: number | null;
  locationUnavailable: boolean;
  /** The recording pile as it was finished, if it has been continued since the app was launched. */
  continuedFrom: CompletedPile | null;
  /** A pile found recording at launch. Nothing is added to it until the crew has chosen. */
  stranded: { record: PileRecord; lastReadingT: number | null } | null;
};

export type RecorderParts = {
  db: Database;
  sensor: Sensor;
  services: Pick<Services, "clock" | "newId" | "locator" | "cues"> & {
    phone: Pick<Phone, "keepAwake" | "onActiveChange">;
  };
  /** A pile was added, finished, reopened or removed, so stored lists are out of date. */
  onPilesChanged(): Promise<void> | void;
};
