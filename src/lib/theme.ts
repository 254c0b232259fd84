import palette from "./palette.json";

export type Scheme = keyof typeof palette;
export type Ink = keyof typeof palette.day;
export type Colors = Record<Ink, string>;

export const PALETTE: Record<Scheme, Colors> = palette;

export const MOTION_MS = 180;
