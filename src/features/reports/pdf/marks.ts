import type { Tone } from "@/components/common/tones";

import type { Cell } from "./layout/boxes";

const MARK = { widthPt: 12, heightPt: 9 };

/** A tick, a warning triangle and a cross, which tell results apart without colour. */
const OUTLINES: Record<Exclude<Tone, "neutral">, string> = {
  good: "M2 6.5l3 3 5.5-6.5",
  caution: "M6 1.5l5 9.5H1zM6 5.5v1.7M6 9.2v.1",
  fault: "M2.5 3l7 7M9.5 3l-7 7",
};

export function marked(tone: Tone, content: Cell): Cell {
  if (tone === "neutral") return content;
  const size = `width="${MARK.widthPt}pt" height="${MARK.heightPt}pt" viewBox="0 0 16 12"`;
  const mark = `<svg class="mark ${tone}" ${size}><path d="${OUTLINES[tone]}"/></svg>`;
  return (widthPt) => {
    const { html, heightPt } = content(widthPt - MARK.widthPt);
    return { html: `<div class="marked">${mark}<div>${html}</div></div>`, heightPt };
  };
}
