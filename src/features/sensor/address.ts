import type { Settings } from "@/features/settings/types";
import type { SensorAddress } from "@/services/types";

/** A placeholder: no real sensor's address is known. Device connect lets the user change it. */
export const DEFAULT_SENSOR_ADDRESS: SensorAddress = { host: "192.168.4.1", port: 5000 };

export function sensorAddress({ sensorHost, sensorPort }: Settings): SensorAddress {
  return {
    host: sensorHost ?? DEFAULT_SENSOR_ADDRESS.host,
    port: sensorPort ?? DEFAULT_SENSOR_ADDRESS.port,
  };
}
