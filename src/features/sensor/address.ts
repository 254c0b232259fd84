import type { SensorAddress } from "@/services/types";

/** A placeholder: no real sensor's address is known. Device connect lets the user change it. */
export const DEFAULT_SENSOR_ADDRESS: SensorAddress = { host: "192.168.4.1", port: 5000 };
