import { parseArgs } from "node:util";
import { z } from "zod";

import { DEVICE_TYPES } from "@/db/schema";
import { DEFAULT_SENSOR_ADDRESS } from "@/features/sensor/address";
import { FT_PER_M } from "@/lib/units";

import { describePile, wholeFeet } from "../simulator/describePile";
import { GROUNDS } from "../simulator/ground";
import { BEAT_MS } from "../simulator/pile";
import { runCommand } from "./command";
import { LOOPBACK, parsePort } from "./port";
import { startSensorServer } from "./sensorServer";

/** The crew's time to finish one pile and open the next. */
const BETWEEN_PILES_MS = 45_000;

const commandLine = z.object({
  host: z.string().min(1).default(LOOPBACK),
  port: z.string().transform(parsePort).default(DEFAULT_SENSOR_ADDRESS.port),
  model: z.enum(DEVICE_TYPES).default("hub"),
  ground: z.enum(GROUNDS).default("firm"),
  feet: z.coerce.number().positive().default(21),
  seed: z.coerce.number().int().default(1),
});

runCommand(async () => {
  const names = Object.keys(commandLine.shape);
  const options = Object.fromEntries(names.map((name) => [name, { type: "string" } as const]));
  const given = commandLine.safeParse(parseArgs({ options }).values);
  if (!given.success) throw new Error(z.prettifyError(given.error));

  const { feet, ...settings } = given.data;
  const sensor = await startSensorServer({ ...settings, plannedDepthM: feet / FT_PER_M });
  const { simulator, address } = sensor;
  console.log(`${simulator.reading().serial} is listening on ${address.host}:${address.port}`);

  let lastTickMs = performance.now();
  let lastNews = "";
  setInterval(() => {
    const elapsedMs = performance.now() - lastTickMs;
    lastTickMs += elapsedMs;
    if (sensor.openSockets() === 0) return;
    sensor.step(elapsedMs);

    const { pile } = simulator.record();
    const news = `${wholeFeet(pile)} ft  ${describePile(pile)}`;
    if (news !== lastNews) console.log(news);
    lastNews = news;
    if (pile.phase === "done") simulator.nextPile({ leadInMs: BETWEEN_PILES_MS });
  }, BEAT_MS / 4);
});
