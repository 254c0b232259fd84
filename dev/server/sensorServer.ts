import { once } from "node:events";
import { createServer, type Socket } from "node:net";

import { createSimulator, type Simulator, type SimulatorOptions } from "../simulator/simulator";
import { createTransmitter, type Transmitter } from "../simulator/transmitter";
import { listen, LOOPBACK } from "./port";

export type SensorServer = Transmitter & {
  address: { host: string; port: number };
  simulator: Simulator;
  openSockets(): number;
  /** Resolves once a client is connected. */
  connected(): Promise<void>;
  /** Closes every connection, after what was sent on it. */
  hangUp(): void;
  /** Drops every connection and stops listening, or listens again on the same port. */
  refuse(refusing: boolean): Promise<void>;
  close(): Promise<void>;
};

/** The simulator behind a real TCP port. It has no timer, and sends only when told or stepped. */
export async function startSensorServer({
  host = LOOPBACK,
  port = 0,
  ...options
}: SimulatorOptions & { host?: string; port?: number } = {}): Promise<SensorServer> {
  const sockets = new Set<Socket>();
  const server = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    socket.on("close", () => sockets.delete(socket));
    // A phone that walks out of range is no fault of the sensor's.
    socket.on("error", () => socket.destroy());
    // A socket that is not read never learns that its peer has gone.
    socket.resume();
  });
  const address = { host, port: await listen(server, port, host) };
  const writable = (): Socket[] => [...sockets].filter((socket) => socket.writable);

  async function close(): Promise<void> {
    for (const socket of sockets) socket.destroy();
    if (server.listening) await once(server.close(), "close");
  }

  const simulator = createSimulator(options);
  return {
    ...createTransmitter(simulator, (bytes) => writable().forEach((socket) => socket.write(bytes))),
    address,
    simulator,
    openSockets: () => sockets.size,
    async connected() {
      if (writable().length === 0) await once(server, "connection");
    },
    hangUp: () => sockets.forEach((socket) => socket.destroySoon()),
    async refuse(refusing) {
      if (refusing) await close();
      else if (!server.listening) await listen(server, address.port, host);
    },
    close,
  };
}
