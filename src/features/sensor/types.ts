import type { DeviceMessage } from "./message";

/** "invalid" is a sensor that sends nothing but messages that fail the check. */
export type LinkStatus = "disconnected" | "connecting" | "connected" | "invalid" | "lost" | "error";

/** A valid message with its times on the steady clock. */
export type Signal = {
  message: DeviceMessage;
  t: number;
  arrivedAt: number;
  /** Differs between connections. */
  connection: number;
};

export type SensorState = {
  status: LinkStatus;
  /** The latest valid message, however old. It is live only while the status is "connected". */
  latest: Signal | null;
  droppedCount: number;
};
