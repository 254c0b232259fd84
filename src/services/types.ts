import type { SqlConnection } from "@/db/connection";
import type { PhoneLocale } from "@/lib/locale";

import type { BackupFiles } from "./backupFiles";

export type Unsubscribe = () => void;

export type Clock = {
  /** Ignores changes to the phone's clock, but pauses while the phone sleeps. */
  monotonicMs(): number;
  wallMs(): number;
  /** An IANA name, such as "America/Toronto". */
  timeZone(): string;
  every(intervalMs: number, task: () => void): Unsubscribe;
};

export type SensorAddress = { host: string; port: number };

/** One socket at a time. Framing, checks, the watchdog and redial sit above it. */
export type DeviceLink = {
  /** Starts one attempt, closing any earlier one. */
  connect(address: SensorAddress): void;
  /** Raw bytes, split or joined anywhere. */
  onMessage(listener: (bytes: Uint8Array) => void): Unsubscribe;
  /** At most once an attempt, when it is refused, fails or is hung up on. Never after `close`. */
  onEnd(listener: () => void): Unsubscribe;
  close(): void;
};

export type LocationFix = {
  latitude: number;
  longitude: number;
  accuracyM: number | null;
  /** Wall-clock time at which the position was measured. */
  takenAt: number;
};

export type Locator = {
  /** Asks for permission, then reports fixes until stopped. A refusal or fault is `onUnavailable`. */
  watch(onFix: (fix: LocationFix) => void, onUnavailable: () => void): Unsubscribe;
};

export type Network = {
  /** Unknown counts as online. */
  isOnline(): boolean;
  onChange(listener: () => void): Unsubscribe;
  /** The sensor answered on the current network, which is how iOS learns that it has no internet. */
  noteSensorAnswered(): void;
};

export type FileKind = "pdf" | "csv" | "backup";
export type SavedFile = { uri: string; name: string; kind: FileKind; sizeBytes: number };

/** A file under a temporary name. Only a whole file ever gets its real one. */
export type PendingFile = {
  /** Replaces any earlier file of that name. */
  keepAs(name: string, kind: FileKind): Promise<SavedFile>;
  discard(): Promise<void>;
};

export type Files = {
  /** An empty UTF-8 file, to be written a page at a time. */
  startText(): Promise<PendingFile & { append(text: string): Promise<void> }>;
};

/** The HTML's own `@page` rule states the same size and margin. */
export type Paper = { widthPt: number; heightPt: number; marginPt: number };
export type Printer = { print(html: string, paper: Paper): Promise<PendingFile> };

export type ShareSheet = { share(file: SavedFile): Promise<void> };

export type MailDraft = { recipients: string[]; subject: string; body: string; file: SavedFile };
export type Mailer = {
  /** No phone says reliably whether the mail was sent, only whether a composer opened. */
  compose(draft: MailDraft): Promise<"opened" | "unavailable">;
};

export type LogoPicker = {
  /** A PNG data URI, scaled down for a report's header. Null on cancel; rejects a non-image. */
  pick(): Promise<string | null>;
};

export type AlertCue =
  "goalReached" | "nearRating" | "overRating" | "connectionLost" | "notCounting";
export type TouchCue = "start" | "stop" | "tick" | "refused";

/** Never throws: a cue that fails must not disturb a recording. */
export type Cues = {
  sound(cue: AlertCue): void;
  vibrate(cue: AlertCue | TouchCue): void;
};

export type Phone = {
  /** The user's languages, most preferred first. */
  locales(): PhoneLocale[];
  onActiveChange(listener: (active: boolean) => void): Unsubscribe;
  keepAwake(awake: boolean): void;
  /** The WiFi settings where the platform allows it, else the app's page in Settings. */
  openWifiSettings(): void;
};

/** All that the app needs from outside. An entry builds it and hands it to the root component. */
export type Services = {
  clock: Clock;
  newId(): string;
  /** Opens the app's database file, creating it on first use. */
  openDatabase(): Promise<SqlConnection>;
  deviceLink: DeviceLink;
  locator: Locator;
  network: Network;
  files: Files;
  backupFiles: BackupFiles;
  printer: Printer;
  shareSheet: ShareSheet;
  mailer: Mailer;
  logoPicker: LogoPicker;
  cues: Cues;
  phone: Phone;
};
