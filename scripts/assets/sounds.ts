import { WaveFile } from "wavefile";

import type { AlertCue } from "@/services/types";

type Note = { hz: number; toHz?: number; ms: number; restMs?: number };

const SAMPLE_RATE_HZ = 22_050;
const FADE_MS = 6;
const PEAK = 0.95 * 0x7fff;

const repeat = (times: number, notes: Note[]): Note[] => Array<Note[]>(times).fill(notes).flat();

// An engine's noise lies mostly under 1 kHz, while ears and phone speakers do best from 1 to 4 kHz.
// Each tune has its own contour and rhythm, so that it is known without a look at the screen.
const TUNES: Record<AlertCue, Note[]> = {
  goalReached: [
    { hz: 1319, ms: 140, restMs: 20 },
    { hz: 1661, ms: 140, restMs: 20 },
    { hz: 1976, ms: 140, restMs: 20 },
    { hz: 2637, ms: 520 },
  ],
  nearRating: repeat(3, [{ hz: 2349, ms: 280, restMs: 170 }]),
  overRating: repeat(10, [
    { hz: 3136, ms: 100 },
    { hz: 2217, ms: 100 },
  ]),
  connectionLost: repeat(2, [{ hz: 2400, toHz: 1000, ms: 560, restMs: 140 }]),
  notCounting: repeat(3, [
    { hz: 1760, ms: 80, restMs: 60 },
    { hz: 1760, ms: 80, restMs: 280 },
  ]),
};

const samplesIn = (ms: number): number => Math.round((ms * SAMPLE_RATE_HZ) / 1000);

function noteSamples({ hz, toHz = hz, ms, restMs = 0 }: Note): number[] {
  const length = samplesIn(ms);
  let phase = 0;
  return Array.from({ length: length + samplesIn(restMs) }, (_, index) => {
    if (index >= length) return 0;
    phase += (2 * Math.PI * (hz + ((toHz - hz) * index) / length)) / SAMPLE_RATE_HZ;
    const fade = Math.min(1, Math.min(index, length - index) / samplesIn(FADE_MS));
    // The third harmonic flattens the wave's top, which makes it louder at the same peak.
    return Math.round(PEAK * fade * (Math.sin(phase) + Math.sin(3 * phase) / 3));
  });
}

/** Each alert's WAV file, by name. */
export function composeSounds(): [string, Uint8Array][] {
  return Object.entries(TUNES).map(([cue, notes]) => {
    const wav = new WaveFile();
    wav.fromScratch(1, SAMPLE_RATE_HZ, "16", notes.flatMap(noteSamples));
    return [`${cue}.wav`, wav.toBuffer()];
  });
}
