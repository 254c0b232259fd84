import { once } from "node:events";
import { createServer, type AddressInfo, type Server } from "node:net";

export const LOOPBACK = "127.0.0.1";

export function parsePort(text: string): number {
  const port = Number(text);
  if (Number.isInteger(port) && port >= 1 && port <= 65_535) return port;
  throw new Error(`"${text}" is not a port. Give a whole number from 1 to 65535.`);
}

/** Resolves to the port taken, which the system chooses when asked for 0. */
export async function listen(server: Server, port: number, host = LOOPBACK): Promise<number> {
  await once(server.listen(port, host), "listening");
  return (server.address() as AddressInfo).port;
}

/** Tried before any bundling, so that a busy port is reported at once. */
export async function freeAppPort(): Promise<number> {
  const port = parsePort(process.env.PORT || "8081");
  const probe = createServer((socket) => socket.destroy());
  await listen(probe, port).catch((cause: NodeJS.ErrnoException) => {
    throw new Error(`Port ${port} is not available (${cause.code}). Set PORT to another.`);
  });
  await once(probe.close(), "close");
  return port;
}
