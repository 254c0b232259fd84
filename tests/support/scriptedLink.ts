import { createListeners } from "@/lib/listeners";
import type { DeviceLink, SensorAddress } from "@/services/types";

export const IDLE_MESSAGE = {
  type: "reading",
  serial: "HX-0042",
  model: "hub",
  ts: 0,
  torque: 0,
  angle: 0,
  rpm: 0,
  rotations: 0,
};

export const wire = (fields: object = {}) => JSON.stringify({ ...IDLE_MESSAGE, ...fields });

/** A link whose far end the test plays. What is written between connections is lost. */
export function scriptedLink() {
  const messages = createListeners<Uint8Array>();
  const ends = createListeners();
  const far = {
    open: false,
    dials: [] as SensorAddress[],
    write(text: string) {
      if (far.open) messages.emit(Buffer.from(text));
    },
    /** Refuses the attempt, or hangs up. */
    end() {
      if (!far.open) return;
      far.open = false;
      ends.emit();
    },
  };
  const link: DeviceLink = {
    connect(address) {
      far.open = true;
      far.dials.push(address);
    },
    close: () => void (far.open = false),
    onMessage: messages.add,
    onEnd: ends.add,
  };
  return { link, far };
}
