import { createListeners } from "@/lib/listeners";

import type { DeviceLink, SensorAddress } from "../types";

/** No more than this is safe: on Android, writing to or tuning a dead socket crashes the app. */
type Socket = {
  on(event: "data", listener: (chunk: Uint8Array | string) => void): unknown;
  on(event: "end" | "error" | "close", listener: () => void): unknown;
  destroy(): unknown;
};

type DialOptions = SensorAddress & { connectTimeout: number; interface?: "wifi" };
type CreateConnection = (options: DialOptions, onConnect: () => void) => Socket;
type Attempt = { abandon(): void };

// iOS cuts it to whole seconds.
const CONNECT_TIMEOUT_MS = 3000;
// Android's timeout leaves out the name lookup, so an abandoned attempt can outlast it.
const ABANDONED_WAIT_MS = CONNECT_TIMEOUT_MS + 500;
const LOOPBACK = /^(localhost|127(\.\d+){3}|::1)$/i;

function dialOptions({ host, port }: SensorAddress): DialOptions {
  const options = { host, port, connectTimeout: CONNECT_TIMEOUT_MS };
  // Unless told, Android sends everything over mobile data while the WiFi has no internet.
  return LOOPBACK.test(host) ? options : { ...options, interface: "wifi" };
}

/** One socket's life. Its events come in any order; `onOver` is called exactly once. */
function startAttempt(
  open: (onConnect: () => void) => Socket,
  onBytes: (bytes: Uint8Array) => void,
  onOver: (abandoned: boolean) => void,
): Attempt {
  let connected = false;
  let abandoned = false;
  let destroyed = false;
  let over = false;
  let waitTimer: ReturnType<typeof setTimeout> | undefined;

  function giveWay(): void {
    if (over) return;
    over = true;
    clearTimeout(waitTimer);
    onOver(abandoned);
  }

  function tearDown(): void {
    if (destroyed) return;
    destroyed = true;
    socket.destroy();
    giveWay();
  }

  function noteConnected(): void {
    connected = true;
    if (abandoned) tearDown();
  }

  const socket = open(noteConnected);
  socket.on("data", (chunk) => {
    noteConnected();
    // No encoding is set, so a chunk is never a string.
    if (!over) onBytes(chunk as Uint8Array);
  });
  socket.on("end", tearDown);
  socket.on("error", tearDown);
  socket.on("close", tearDown);

  return {
    abandon() {
      abandoned = true;
      // Destroying a socket that is still connecting can leave it open for good.
      if (connected) tearDown();
      else waitTimer ??= setTimeout(giveWay, ABANDONED_WAIT_MS);
    },
  };
}

/** Takes react-native-tcp-socket's `createConnection`, or Node's. */
export function createDeviceLink(createConnection: CreateConnection): DeviceLink {
  const messages = createListeners<Uint8Array>();
  const ends = createListeners();
  let attempt: Attempt | null = null;
  let nextAddress: SensorAddress | null = null;

  // A sensor may take only one client, so an attempt waits until the one before it is over.
  function dialNext(): void {
    if (attempt || !nextAddress) return;
    const options = dialOptions(nextAddress);
    nextAddress = null;
    attempt = startAttempt(
      (onConnect) => createConnection(options, onConnect),
      messages.emit,
      (abandoned) => {
        attempt = null;
        if (abandoned) dialNext();
        else ends.emit();
      },
    );
  }

  function close(): void {
    nextAddress = null;
    attempt?.abandon();
  }

  return {
    connect(address) {
      close();
      nextAddress = address;
      dialNext();
    },
    onMessage: messages.add,
    onEnd: ends.add,
    close,
  };
}
