import { checkMessage, type DeviceMessage } from "./message";
import { isBlank, scanObject, type ObjectScanner } from "./objectScanner";

const MAX_FRAME_BYTES = 4096;

const OPEN_BRACE = 0x7b;
const LINE_FEED = 0x0a;

export type Framer = {
  push(bytes: Uint8Array): void;
  /** The stream has paused, so a good message need not wait behind a cut-off one. */
  settle(): void;
  /** The connection is over. What is left was cut off, and must not join the next one's bytes. */
  end(): void;
  bufferedBytes(): number;
};

/** Takes checked messages out of a byte stream. Anything broken is one drop and costs no other. */
export function createFramer(
  onMessage: (message: DeviceMessage) => void,
  onDrop: () => void,
): Framer {
  const decoder = new TextDecoder();
  let frame: number[] = [];
  let scanner: ObjectScanner | null = null;
  /** Inside the remains of something whose drop is counted already. */
  let inWreck = false;

  const check = (bytes: number[]): DeviceMessage | null =>
    checkMessage(decoder.decode(Uint8Array.from(bytes)));

  function takeFrame(): number[] {
    const taken = frame;
    frame = [];
    scanner = null;
    return taken;
  }

  function drop(): void {
    if (!inWreck) onDrop();
    inWreck = true;
  }

  function deliver(message: DeviceMessage): void {
    inWreck = false;
    onMessage(message);
  }

  /** The next object may have begun inside the broken one, so its bytes get a second look. */
  function salvage(): void {
    drop();
    for (const byte of takeFrame().slice(1)) feed(byte, true);
  }

  /** After a cut at a colon, the next message reads as a nested value until more bytes come. */
  function settle(): void {
    const nestedAt = scanner?.trailingObjectAt() ?? null;
    if (nestedAt !== null && check(frame.slice(nestedAt))) {
      while (scanner) salvage();
    }
  }

  function feed(byte: number, secondLook: boolean): void {
    if (!scanner) {
      if (byte === LINE_FEED || (byte === OPEN_BRACE && !secondLook)) inWreck = false;
      if (byte !== OPEN_BRACE) {
        if (!isBlank(byte) && !secondLook) drop();
        return;
      }
      scanner = scanObject();
    }
    frame.push(byte);
    const scan = frame.length > MAX_FRAME_BYTES ? "broken" : scanner.feed(byte);
    if (scan === "broken") {
      salvage();
      // The object that broke this one is the next message, and has a drop of its own to give.
      if (scanner && !secondLook && !isBlank(byte)) inWreck = false;
    } else if (scan === "whole") {
      const message = check(takeFrame());
      if (message) deliver(message);
      else drop();
    } else if (byte === LINE_FEED) settle();
  }

  return {
    push: (bytes) => bytes.forEach((byte) => feed(byte, false)),
    settle,
    end() {
      settle();
      if (takeFrame().length > 0) onDrop();
      inWreck = false;
    },
    bufferedBytes: () => frame.length,
  };
}
