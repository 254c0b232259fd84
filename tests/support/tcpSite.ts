import { subscribe, unsubscribe } from "node:diagnostics_channel";
import { createConnection, type Socket } from "node:net";

import { createDeviceLink } from "@/services/native/deviceLink";

import { startSensorServer } from "../../dev/server/sensorServer";
import { openApp } from "./app";
import { settle } from "./handset";

type Chunk = { text: string; arrivedAt: number; connection: number };

/** The app's real link against the simulator on loopback. Virtual time waits for the real sockets. */
export async function openTcpSite(options: Parameters<typeof startSensorServer>[0] = {}) {
  const server = await startSensorServer(options);
  const bytesReceived = new Map<Socket, number>();
  const accepted = new Set<Socket>();
  const tap = { dials: 0, mostOpen: 0, chunks: [] as Chunk[] };

  function onAccept(event: unknown) {
    const { socket } = event as { socket: Socket };
    accepted.add(socket);
    socket.on("close", () => accepted.delete(socket));
  }
  subscribe("net.server.socket", onAccept);

  function dial(address: typeof server.address, onConnect: () => void) {
    const socket = createConnection(address, onConnect);
    const connection = (tap.dials += 1);
    bytesReceived.set(socket, 0);
    const open = [...bytesReceived.keys()].filter((client) => !client.destroyed);
    tap.mostOpen = Math.max(tap.mostOpen, open.length);
    socket.on("close", () => bytesReceived.delete(socket));
    socket.on("data", (bytes) => {
      bytesReceived.set(socket, bytesReceived.get(socket)! + bytes.length);
      tap.chunks.push({ text: bytes.toString(), arrivedAt: app.handset.now(), connection });
    });
    return socket;
  }
  const app = await openApp(() => createDeviceLink(dial), server.address);

  const isQuiet = () =>
    accepted.size === bytesReceived.size &&
    [...bytesReceived].every(([client, bytes]) => {
      const peer = [...accepted].find((socket) => socket.remotePort === client.localPort);
      return client.readyState === "open" && peer?.writable && peer.bytesWritten === bytes;
    });

  /** Resolves when both ends agree on what is open and every byte sent has been handled. */
  async function delivered() {
    do await settle();
    while (!isQuiet());
  }

  /** Lets time pass while the simulator sends, or with `sending` off, while it stands still. */
  async function run(ms: number, sending = true) {
    for (let left = ms; left > 0; left -= 100) {
      app.handset.wait(100);
      if (!isQuiet()) await delivered();
      if (sending) server.step(100);
      await delivered();
    }
  }

  return Object.assign(app, {
    server,
    tap,
    delivered,
    run,
    async send(fields: Parameters<typeof server.sendReading>[0]) {
      await run(100, false);
      server.sendReading(fields);
      await delivered();
    },
    async close() {
      unsubscribe("net.server.socket", onAccept);
      await app.kill();
      await server.close();
    },
  });
}

export type TcpSite = Awaited<ReturnType<typeof openTcpSite>>;
