import type { AlertCue, Cues, TouchCue } from "@/services/types";

type PlayedCue = { via: "sound" | "vibration"; cue: AlertCue | TouchCue };

const played: PlayedCue[] = [];

export const cues: Cues = {
  sound: (cue) => void played.push({ via: "sound", cue }),
  vibrate: (cue) => void played.push({ via: "vibration", cue }),
};

export const cueControls = {
  /** Oldest first. */
  list: (): PlayedCue[] => [...played],
};
