import { readFile } from "node:fs/promises";

import { initWasm, Resvg } from "@resvg/resvg-wasm";

import { BRAND_MARK } from "@/lib/brandMark";
import palette from "@/lib/palette.json";

type Picture = { sidePx: number; ground: keyof typeof GROUNDS; markScale: number };

const { size, paths } = BRAND_MARK;
const { hiVis, onHiVis } = palette.day;

const GROUNDS = {
  none: "",
  square: `<rect width="${size}" height="${size}" fill="${hiVis}"/>`,
  tile: `<rect width="${size}" height="${size}" rx="${size * 0.22}" fill="${hiVis}"/>`,
};

const PICTURES: Record<string, Picture> = {
  "icon.png": { sidePx: 1024, ground: "square", markScale: 1 },
  // A launcher may crop all but the middle 61%. Themed icons use only this picture's outline.
  "adaptive-icon.png": { sidePx: 1024, ground: "none", markScale: 0.66 },
  "splash.png": { sidePx: 512, ground: "tile", markScale: 1 },
  "favicon.png": { sidePx: 48, ground: "tile", markScale: 1.12 },
};

function toSvg({ sidePx, ground, markScale }: Picture): string {
  const inset = (size * (1 - markScale)) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sidePx}" height="${sidePx}" viewBox="0 0 ${size} ${size}">
    ${GROUNDS[ground]}
    <g fill="${onHiVis}" transform="translate(${inset} ${inset}) scale(${markScale})">
      ${paths.map((path) => `<path d="${path}"/>`).join("")}
    </g>
  </svg>`;
}

/** Each icon's PNG file, by name. */
export async function drawImages(): Promise<[string, Uint8Array][]> {
  await initWasm(readFile(require.resolve("@resvg/resvg-wasm/index_bg.wasm")));
  return Object.entries(PICTURES).map(([name, picture]) => [
    name,
    new Resvg(toSvg(picture)).render().asPng(),
  ]);
}
