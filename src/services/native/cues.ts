import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from "expo-audio";
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from "expo-haptics";
import { Vibration } from "react-native";

import connectionLost from "@/assets/sounds/connectionLost.wav";
import goalReached from "@/assets/sounds/goalReached.wav";
import nearRating from "@/assets/sounds/nearRating.wav";
import notCounting from "@/assets/sounds/notCounting.wav";
import overRating from "@/assets/sounds/overRating.wav";

import type { AlertCue, Cues, TouchCue } from "../types";

type Alert = { sound: number; pulsesAtMs: number[] };

// An iPhone's pulse always lasts this long, so alerts differ in count and rhythm alone.
const PULSE_MS = 400;

const ALERTS: Record<AlertCue, Alert> = {
  goalReached: { sound: goalReached, pulsesAtMs: [0, 550] },
  nearRating: { sound: nearRating, pulsesAtMs: [0, 650, 1300] },
  overRating: { sound: overRating, pulsesAtMs: [0, 420, 840, 1260, 1680, 2100] },
  connectionLost: { sound: connectionLost, pulsesAtMs: [0, 1300, 2600] },
  notCounting: { sound: notCounting, pulsesAtMs: [0, 550, 1600, 2150] },
};

const TOUCHES: Record<TouchCue, () => Promise<void>> = {
  start: () => impactAsync(ImpactFeedbackStyle.Heavy),
  stop: () => notificationAsync(NotificationFeedbackType.Success),
  tick: () => impactAsync(ImpactFeedbackStyle.Medium),
  refused: () => notificationAsync(NotificationFeedbackType.Error),
};

// Each alert has its own player, so that a lesser one never cuts off a graver one.
const players: Partial<Record<AlertCue, AudioPlayer>> = {};
let modeIsSet = false;

async function play(cue: AlertCue): Promise<void> {
  // Set once: on Android it also resets the phone's audio routing.
  if (!modeIsSet) {
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "mixWithOthers" });
    modeIsSet = true;
  }
  const player = (players[cue] ??= createAudioPlayer(ALERTS[cue].sound));
  // A player that has finished stays at its end.
  await player.seekTo(0);
  player.play();
}

function isTouch(cue: AlertCue | TouchCue): cue is TouchCue {
  return cue in TOUCHES;
}

async function pulse(delayMs: number): Promise<void> {
  await new Promise((resolve) => setTimeout(resolve, delayMs));
  Vibration.vibrate(PULSE_MS);
}

// Pulses are timed here: the platforms read a pattern differently, and iOS drops one during another.
async function vibrate(cue: AlertCue | TouchCue): Promise<unknown> {
  return isTouch(cue) ? TOUCHES[cue]() : Promise.all(ALERTS[cue].pulsesAtMs.map(pulse));
}

export const cues: Cues = {
  sound: (cue) => void play(cue).catch(() => undefined),
  vibrate: (cue) => void vibrate(cue).catch(() => undefined),
};
