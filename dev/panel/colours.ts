import type { CSSProperties } from "react";

import palette from "@/lib/palette.json";

const names = Object.keys(palette.day) as (keyof typeof palette.day)[];

/** The app's palette under names of the rig's own, so that none reaches into the app. */
export const RIG_COLOURS: CSSProperties = Object.fromEntries(
  names.map((name) => [
    `--rig-${name}`,
    `light-dark(${palette.day[name]}, ${palette.night[name]})`,
  ]),
);
