import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { impactAsync, notificationAsync } from "expo-haptics";
import { Vibration } from "react-native";

import { cues } from "@/services/native/cues";

import { settle } from "./phoneEvents";

jest.mock("expo-audio", () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));

const ALERTS = ["goalReached", "nearRating", "overRating", "connectionLost", "notCounting"];
let mode = {};
let heard, felt;

// An iPhone with its silent switch on. A player that has run to its end plays nothing.
setAudioModeAsync.mockImplementation(async (next) => (mode = await next));
createAudioPlayer.mockImplementation(() => ({
  atS: 0,
  async seekTo(seconds) {
    this.atS = await seconds;
  },
  play() {
    if (mode.playsInSilentMode && this.atS === 0) heard.push(this);
    this.atS = 1;
  },
}));

beforeEach(() => {
  jest.useFakeTimers();
  heard = [];
  felt = [];
  impactAsync.mockImplementation(async (style) => felt.push(style));
  notificationAsync.mockImplementation(async (type) => felt.push(type));
});

test("a sound that fails is given up, and the next one is heard", async () => {
  setAudioModeAsync.mockRejectedValueOnce(new Error("Session is busy"));
  cues.sound("overRating");
  await settle();
  cues.sound("overRating");
  await settle();
  expect(heard).toHaveLength(1);
});

test("each alert sounds every time, with the silent switch on and beside other audio", async () => {
  for (const cue of [...ALERTS, ...ALERTS]) {
    cues.sound(cue);
    await settle();
  }
  expect([heard.length, new Set(heard).size]).toEqual([10, 5]);
  expect(mode).toEqual({ playsInSilentMode: true, interruptionMode: "mixWithOthers" });
});

test("each alert has its own rhythm, though an iPhone's pulses are all alike", async () => {
  const rhythms = new Set();
  for (const cue of ALERTS) {
    const startMs = Date.now();
    const pulsesMs = [];
    Vibration.vibrate = () => pulsesMs.push(Date.now() - startMs);
    cues.vibrate(cue);
    await jest.runAllTimersAsync();
    expect(pulsesMs.length).toBeGreaterThan(1);
    rhythms.add(pulsesMs.join());
  }
  expect(rhythms.size).toBe(ALERTS.length);
});

test("each kind of press feels different, also after a haptic has failed", async () => {
  impactAsync.mockRejectedValueOnce(new Error("No vibrator"));
  for (const cue of ["tick", "start", "stop", "tick", "refused"]) cues.vibrate(cue);
  await settle();
  expect(new Set(felt).size).toBe(4);
});
