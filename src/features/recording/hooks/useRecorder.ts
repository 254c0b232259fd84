import { useStore } from "zustand";

import { totalRotations } from "@/features/piles/rotations";
import { useSensorState } from "@/features/sensor/hooks/useSensor";
import { requiredContext } from "@/lib/requiredContext";

import type { Recorder } from "../recorder";
import type { RecorderState } from "../types";

export const [RecorderProvider, useRecorder] = requiredContext<Recorder>("Recorder");

/** Select one small value: the state changes with every reading. */
export function useRecording<T>(select: (state: RecorderState) => T): T {
  return useStore(useRecorder().store, select);
}

/** Whether readings are arriving that would be stored. */
export function useIsLive(): boolean {
  const isConnected = useSensorState((state) => state.status === "connected");
  return useRecording((state) => !state.drive?.stranger) && isConnected;
}

/** Null whenever the latest value is stale, or comes from a sensor that is not this pile's. */
export function useLiveValue(field: "torque" | "angle" | "rpm" | "rotations"): number | null {
  const isLive = useIsLive();
  return useSensorState((state) => (isLive ? (state.latest?.message[field] ?? null) : null));
}

/** The closed windows plus the open one. */
export function useLiveTotal(): number {
  return useRecording(({ drive }) =>
    drive ? totalRotations(drive.record.windows, drive.last?.count) : 0,
  );
}
