import { createListeners } from "@/lib/listeners";
import type { DeviceLink, SensorAddress } from "@/services/types";

/** Longer than the app takes to redial. */
const REDIAL_MS = 2000;

/** The sensor's end of the link. */
export type FarEnd = {
  /** Delivers at once. Between connections it waits briefly for the next, so no test races a redial. */
  write(bytes: Uint8Array): void;
  hangUp(): void;
  /** Refusing also ends the open connection. */
  refuse(refusing: boolean): void;
  isRefusing(): boolean;
  isConnected(): boolean;
  /** Whether the app is connected, or has been trying to be within one redial. */
  isWanted(): boolean;
  lastDialled(): SensorAddress | null;
};

export function createFakeLink(): { link: DeviceLink; farEnd: FarEnd } {
  const messages = createListeners<Uint8Array>();
  const endings = createListeners();
  let attempt: { open: boolean } | null = null;
  let dialled: SensorAddress | null = null;
  let refusing = false;
  let closedAtMs = -Infinity;
  let held: { bytes: Uint8Array; sentAtMs: number }[] = [];

  const isRecent = (timeMs: number): boolean => performance.now() - timeMs < REDIAL_MS;

  function close(): void {
    if (attempt) closedAtMs = performance.now();
    attempt = null;
  }

  function hangUp(): void {
    if (!attempt) return;
    close();
    endings.emit();
  }

  function write(bytes: Uint8Array): void {
    if (attempt?.open) messages.emit(bytes);
    else if (!refusing) held.push({ bytes, sentAtMs: performance.now() });
  }

  function connect(address: SensorAddress): void {
    const dial = { open: false };
    attempt = dial;
    dialled = address;
    // A socket never answers inside the call that opens it.
    queueMicrotask(() => {
      if (attempt !== dial) return;
      if (refusing) return hangUp();
      dial.open = true;
      const waiting = held.filter(({ sentAtMs }) => isRecent(sentAtMs));
      held = [];
      for (const { bytes } of waiting) write(bytes);
    });
  }

  return {
    link: { connect, close, onMessage: messages.add, onEnd: endings.add },
    farEnd: {
      write,
      hangUp,
      refuse(next) {
        refusing = next;
        if (refusing) hangUp();
      },
      isRefusing: () => refusing,
      isConnected: () => attempt?.open ?? false,
      isWanted: () => attempt !== null || isRecent(closedAtMs),
      lastDialled: () => dialled,
    },
  };
}
