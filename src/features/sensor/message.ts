import { z } from "zod";

import { DEVICE_TYPES } from "@/db/schema";
import { LIMITS, type Limit } from "@/lib/limits";

const inRange = ({ min, max }: Limit): z.ZodNumber => z.number().min(min).max(max);

const deviceMessage = z.object({
  type: z.literal("reading"),
  serial: z.string(),
  model: z.enum(DEVICE_TYPES),
  ts: z.number(),
  torque: inRange(LIMITS.torqueNm),
  angle: inRange(LIMITS.angleDeg),
  rpm: inRange(LIMITS.rpm),
  rotations: inRange(LIMITS.rotationCount),
});

export type DeviceMessage = z.infer<typeof deviceMessage>;

/** Null for a frame that is malformed or out of range. */
export function checkMessage(frame: string): DeviceMessage | null {
  try {
    return deviceMessage.safeParse(JSON.parse(frame)).data ?? null;
  } catch {
    return null;
  }
}
