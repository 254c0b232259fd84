import { checkMessage } from "@/features/sensor/message";
import { FT_PER_M, FTLBF_PER_NM } from "@/lib/units";

import { GROUNDS } from "../../dev/simulator/ground";
import { createSimulator, type SimulatorOptions } from "../../dev/simulator/simulator";
import { createTransmitter } from "../../dev/simulator/transmitter";

function driveHome(options: SimulatorOptions) {
  const simulator = createSimulator(options);
  const readings = [];
  const phases = ["ready"];
  while (phases.at(-1) !== "done") {
    readings.push(...simulator.step(100));
    const { phase } = simulator.record().pile;
    if (phase !== phases.at(-1)) phases.push(phase);
  }
  return { simulator, readings, phases, pile: simulator.record().pile };
}

function onAWire() {
  const chunks: string[] = [];
  const transmitter = createTransmitter(createSimulator(), (bytes) =>
    chunks.push(Buffer.from(bytes).toString()),
  );
  return { transmitter, linesPerChunk: () => chunks.map((chunk) => chunk.split("\n").length - 1) };
}

test.each([1, 2, 3])("a firm pile goes 21 ft in three sections to near 5,500 (seed %i)", (seed) => {
  const { pile, phases, readings } = driveHome({ seed });
  expect(phases.join(" ")).toBe(
    "ready driving windDown extension driving windDown extension driving windDown done",
  );
  expect(pile.depthM * FT_PER_M).toBeCloseTo(21);
  expect(Math.abs(pile.turns - 84)).toBeLessThan(2);
  expect(Math.abs(pile.maxTorqueNm * FTLBF_PER_NM - 5500)).toBeLessThan(300);
  expect(readings.at(-1)).toMatchObject({ torque: 0, rpm: 0, rotations: pile.turns });
});

test.each(GROUNDS)("every reading in %s ground passes the app's check", (ground) => {
  const { readings } = driveHome({ ground });
  expect(readings.filter((reading) => !checkMessage(JSON.stringify(reading)))).toEqual([]);
});

test("soft ground stays weak, and refusal ends short at a high torque", () => {
  expect(driveHome({ ground: "soft" }).pile.maxTorqueNm * FTLBF_PER_NM).toBeLessThan(3600);
  const refused = driveHome({ ground: "refusal" }).pile;
  expect(refused.depthM * FT_PER_M).toBeLessThan(16);
  expect(refused.maxTorqueNm * FTLBF_PER_NM).toBeGreaterThan(6500);
});

test("a seed gives the same readings however time is cut up, and across a restart", () => {
  const whole = createSimulator({ seed: 7 }).step(20_000);
  const [first, second] = [createSimulator({ seed: 7 }), createSimulator()];
  const early = [...first.step(33), ...first.step(12_345)];
  second.carryOnFrom(JSON.parse(JSON.stringify(first.record())));
  expect([...early, ...second.step(7622)]).toEqual(whole);
  expect(createSimulator({ seed: 8 }).step(20_000)).not.toEqual(whole);
});

test("the counter runs on into the next pile, holds in a pause, and resets apart from the pile", () => {
  const { simulator, pile } = driveHome({ plannedDepthM: 1 });
  simulator.nextPile();
  simulator.step(20_000);
  simulator.pause();
  simulator.step(1000);
  const { count, pile: next } = simulator.record();
  expect(next.turns).toBeGreaterThan(1);
  expect(count).toBeCloseTo(pile.turns + next.turns);
  expect(simulator.step(5000).at(-1)).toMatchObject({ rotations: count, rpm: 0 });
  simulator.resetCounter();
  expect(simulator.record()).toMatchObject({ count: 0, pile: { turns: next.turns } });
});

test("a silence loses its readings, and a stall delivers them in one burst", () => {
  const { transmitter, linesPerChunk } = onAWire();
  transmitter.goSilent(4000);
  transmitter.step(4200);
  transmitter.stall(1000);
  transmitter.step(1200);
  expect(linesPerChunk()).toEqual([1, 1, 11, 1]);
});
