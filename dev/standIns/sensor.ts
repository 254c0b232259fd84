import { flags } from "../flags";
import { BEAT_MS, type SimulatedPile } from "../simulator/pile";
import { createSimulator } from "../simulator/simulator";
import { createTransmitter } from "../simulator/transmitter";
import { clockControls } from "./clock";
import { createFakeLink } from "./deviceLink";
import { phoneControls } from "./phone";

const STORAGE_KEY = "rig.simulator";

const simulator = createSimulator();
const { link, farEnd } = createFakeLink();
const transmitter = createTransmitter(simulator, farEnd.write);
let speed = 1;

/** The pile goes in whether or not anyone hears of it. */
function step(elapsedMs: number): void {
  (farEnd.isConnected() ? transmitter : simulator).step(elapsedMs);
}

function fastForward(ms: number): void {
  for (let leftMs = ms; leftMs > 0; leftMs -= BEAT_MS) {
    const beatMs = Math.min(leftMs, BEAT_MS);
    clockControls.advance(beatMs);
    step(beatMs);
  }
}

function driveWhileWanted(): void {
  let last = { atMs: performance.now(), wanted: false, recording: false };
  let finished: SimulatedPile | undefined;
  setInterval(() => {
    // The app keeps the screen awake for a pile's whole life, and at no other time.
    const recording = phoneControls.isKeptAwake();
    const now = { atMs: performance.now(), wanted: farEnd.isWanted(), recording };
    const crewMovedOn = !recording && (last.recording || (last.wanted && !now.wanted));
    if (last.recording && !recording) finished = simulator.record().pile;
    if (crewMovedOn) simulator.nextPile();
    // Only a pile that is continued records without a preview before it.
    if (recording && !last.wanted && finished)
      simulator.carryOnFrom({ ...simulator.record(), pile: finished });
    if (now.wanted) {
      // Capped, so that a computer that slept does not replay the night.
      const elapsedMs = Math.min(now.atMs - last.atMs, 2000);
      step(elapsedMs);
      if (simulator.record().pile.phase !== "done") fastForward(elapsedMs * (speed - 1));
    }
    last = now;
  }, BEAT_MS / 2);
}

if (!flags.bare) {
  // A sensor does not restart with the app, so a pile can be resumed after a reload.
  const saved = sessionStorage.getItem(STORAGE_KEY);
  if (saved) simulator.carryOnFrom(JSON.parse(saved));
  addEventListener("pagehide", () => {
    if (!phoneControls.isKeptAwake()) simulator.nextPile();
    sessionStorage.setItem(STORAGE_KEY, JSON.stringify(simulator.record()));
  });
  driveWhileWanted();
}

export const deviceLink = link;

export const sensorControls = {
  ...farEnd,
  ...transmitter,
  simulator,
  /** Drives the simulated pile for `ms` at once, moving the app's clocks along with it. */
  fastForward,
  /** How many times faster than real time the simulator drives by itself. */
  speed: (): number => speed,
  setSpeed(times: number): void {
    speed = times;
  },
};
