import { BEAT_MS } from "./pile";
import type { Simulator, WireReading } from "./simulator";

/** Puts a simulator on a wire, with the faults of a radio link. */
export type Transmitter = {
  /** Text or bytes, exactly as given. */
  send(data: string | number[]): void;
  /** One well-formed reading with these fields, a beat after the last one sent. */
  sendReading(fields?: Partial<WireReading>): void;
  /** Three bad messages: one cut off, one out of range, one with text for a number. */
  sendGarbage(): void;
  /** Lets the simulator's time pass, and sends each reading that falls due. */
  step(elapsedMs: number): void;
  /** Readings of the next `ms` of the simulator's time are lost. 0 ends a silence. */
  goSilent(ms?: number): void;
  /** Readings of the next `ms` of the simulator's time arrive late, all at once. */
  stall(ms: number): void;
};

const encoder = new TextEncoder();
const line = (message: object): string => `${JSON.stringify(message)}\n`;

export function createTransmitter(
  simulator: Simulator,
  write: (bytes: Uint8Array) => void,
): Transmitter {
  let lastTs = simulator.record().ts;
  let silentUntilTs = 0;
  let stalledUntilTs = 0;
  let backlog = "";

  const send: Transmitter["send"] = (data) =>
    write(typeof data === "string" ? encoder.encode(data) : Uint8Array.from(data));

  return {
    send,
    sendReading(fields) {
      const reading = { ...simulator.reading(), ts: lastTs + BEAT_MS, ...fields };
      lastTs = reading.ts;
      send(line(reading));
    },
    sendGarbage() {
      send('{"type":"reading","tor\n');
      send(line({ ...simulator.reading(), torque: 999_999 }));
      send(line({ ...simulator.reading(), rpm: "12" }));
    },
    step(elapsedMs) {
      for (const reading of simulator.step(elapsedMs)) {
        lastTs = reading.ts;
        if (reading.ts <= silentUntilTs) continue;
        backlog += line(reading);
        if (reading.ts <= stalledUntilTs) continue;
        send(backlog);
        backlog = "";
      }
    },
    goSilent(ms = Infinity) {
      silentUntilTs = simulator.record().ts + ms;
    },
    stall(ms) {
      stalledUntilTs = simulator.record().ts + ms;
    },
  };
}
