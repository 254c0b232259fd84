import { cues as realCues } from "@/services/native/cues";
import type { AlertCue, Cues, TouchCue } from "@/services/types";

import { flags } from "../flags";

type PlayedCue = { via: "sound" | "vibration"; cue: AlertCue | TouchCue };

const played: PlayedCue[] = [];

export const cues: Cues = {
  sound(cue) {
    played.push({ via: "sound", cue });
    // A browser refuses to play before the page has been touched.
    if (!flags.bare && navigator.userActivation.hasBeenActive) realCues.sound(cue);
  },
  vibrate: (cue) => void played.push({ via: "vibration", cue }),
};

export const cueControls = {
  /** Oldest first. */
  list: (): PlayedCue[] => [...played],
};
