import { createStore, type StoreApi } from "zustand/vanilla";

import { GAP_MS } from "@/lib/limits";
import { createListeners } from "@/lib/listeners";
import type { Clock, DeviceLink, Phone, SensorAddress, Unsubscribe } from "@/services/types";

import { createFramer } from "./framer";
import { createStamper } from "./stamper";
import { createSteadyClock } from "./steadyClock";
import type { LinkStatus, SensorState, Signal } from "./types";

const WATCH_MS = 100;
const REDIAL_MS = 1000;
/** Longer than the gap, so that the backlog of a WiFi stall can still arrive. */
const GIVE_UP_MS = 8000;
const SETTLE_MS = 250;

export type Sensor = {
  store: StoreApi<SensorState>;
  /** The steady clock that signals are timed on. */
  now(): number;
  /** A pile is starting: messages that are running late must not be timed before it. */
  timeFromNow(): void;
  /** Keeps the link up, redialling unprompted, until every holder has let go. */
  hold(): Unsubscribe;
  retry(): void;
  setAddress(address: SensorAddress): void;
  onSignal(listener: (signal: Signal) => void): Unsubscribe;
  onDrop(listener: () => void): Unsubscribe;
};

type SensorServices = {
  deviceLink: DeviceLink;
  clock: Clock;
  phone: Pick<Phone, "onActiveChange">;
};

/** Supervises the link. A sensor that loses power sends no word, so only this watch notices. */
export function createSensor(services: SensorServices, firstAddress: SensorAddress): Sensor {
  const { deviceLink, clock, phone } = services;
  const now = createSteadyClock(clock, phone);
  const store = createStore<SensorState>(() => ({
    status: "disconnected",
    latest: null,
    droppedCount: 0,
  }));
  const signals = createListeners<Signal>();
  const drops = createListeners();

  let address = firstAddress;
  let holders = 0;
  let stopWatch: Unsubscribe | undefined;
  let socketIsUp = false;
  let failed = false;
  let connection = 0;
  let stamper = createStamper();
  let latest: Signal | null = null;
  let droppedCount = 0;
  let dialledAt = -Infinity;
  let heardAt = -Infinity;
  let droppedAt = -Infinity;

  const framer = createFramer(
    (message) => {
      const arrivedAt = now();
      latest = { message, arrivedAt, t: stamper.stamp(message.ts, arrivedAt), connection };
      signals.emit(latest);
    },
    () => {
      droppedCount += 1;
      if (socketIsUp) droppedAt = heardAt;
      drops.emit();
    },
  );

  function status(): LinkStatus {
    if (holders === 0) return "disconnected";
    if (latest && now() - latest.arrivedAt < GAP_MS) return "connected";
    if (now() - droppedAt < GAP_MS) return "invalid";
    if (latest) return "lost";
    return failed ? "error" : "connecting";
  }

  function publish(): void {
    const shown = store.getState();
    const next = status();
    if (shown.status !== next || shown.latest !== latest || shown.droppedCount !== droppedCount) {
      store.setState({ status: next, latest, droppedCount });
    }
  }

  function hangUp(): void {
    socketIsUp = false;
    deviceLink.close();
    framer.end();
  }

  function fail(): void {
    hangUp();
    failed = true;
  }

  function dial(): void {
    socketIsUp = true;
    dialledAt = heardAt = now();
    connection += 1;
    stamper = createStamper();
    deviceLink.connect(address);
  }

  function watch(): void {
    const silentMs = now() - heardAt;
    if (socketIsUp && silentMs >= SETTLE_MS) framer.settle();
    if (socketIsUp && silentMs >= GIVE_UP_MS) fail();
    if (holders > 0 && !socketIsUp && now() - dialledAt >= REDIAL_MS) dial();
    publish();
  }

  function retry(): void {
    hangUp();
    failed = false;
    watch();
  }

  deviceLink.onMessage((bytes) => {
    heardAt = now();
    failed = false;
    framer.push(bytes);
    publish();
  });
  deviceLink.onEnd(() => {
    fail();
    publish();
  });
  // Timers do not run in the background, so the signal's age is checked on the way back.
  phone.onActiveChange(watch);

  return {
    store,
    now,
    timeFromNow: () => stamper.skipTo(now()),
    hold() {
      holders += 1;
      if (holders === 1) stopWatch = clock.every(WATCH_MS, watch);
      watch();
      return () => {
        holders -= 1;
        if (holders > 0) return;
        stopWatch?.();
        hangUp();
        latest = null;
        failed = false;
        dialledAt = droppedAt = -Infinity;
        publish();
      };
    },
    retry() {
      // Hanging up on a sensor that is delivering would only cost readings.
      if (status() !== "connected") retry();
    },
    setAddress(next) {
      if (next.host === address.host && next.port === address.port) return;
      address = next;
      retry();
    },
    onSignal: signals.add,
    onDrop: drops.add,
  };
}
