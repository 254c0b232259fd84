import { useEffect, useState } from "react";
import { useStore } from "zustand";

import { requiredContext } from "@/lib/requiredContext";
import { useServices } from "@/services/context";

import type { Sensor } from "../sensor";
import type { SensorState } from "../types";

const AGE_REFRESH_MS = 250;

export const [SensorProvider, useSensor] = requiredContext<Sensor>("Sensor");

export function useSensorState<T>(select: (state: SensorState) => T): T {
  return useStore(useSensor().store, select);
}

/** Keeps the link up for as long as the component is mounted. */
export function useHeldLink(): void {
  const sensor = useSensor();
  useEffect(() => sensor.hold(), [sensor]);
}

/** How old the latest valid message is, or null before the first. */
export function useSignalAgeMs(): number | null {
  const sensor = useSensor();
  const { clock } = useServices();
  const arrivedAt = useSensorState((state) => state.latest?.arrivedAt);
  const [now, setNow] = useState(sensor.now);
  useEffect(() => clock.every(AGE_REFRESH_MS, () => setNow(sensor.now())), [clock, sensor]);
  return arrivedAt === undefined ? null : Math.max(0, now - arrivedAt);
}
