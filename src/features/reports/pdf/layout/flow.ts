import { sum } from "d3-array";

import { htmlOf, linesBox, space, stack, text, type Cell } from "./boxes";
import { breakLines } from "./lines";
import { TYPE, type TypeName } from "./type";

/** The room between a page's head and foot. */
export type Frame = { widthPt: number; heightPt: number };

/** A part of the report that may break between its items, and repeats its head after a break. */
export type Run = {
  headPt: number;
  itemsPt: readonly number[];
  /** It starts a new page rather than start in less room than this. */
  needsPt?: number;
  render(from: number, to: number): string;
};

export const RUN_GAP_PT = 8.25;
/** Fewer items than this do not start at the foot of a page. */
const OPENING_ITEMS = 3;

/** The room that a run takes unbroken. */
export const runPt = ({ headPt, itemsPt }: Run): number =>
  itemsPt.length === 0 ? 0 : RUN_GAP_PT + headPt + sum(itemsPt);

/** iOS repeats no table heads and numbers no pages, so the pages are cut here. Gives their HTML. */
export function cutPages(runs: readonly Run[], frame: Frame): string[] {
  const pages: string[] = [];
  let page = "";
  let roomPt = frame.heightPt;
  function turnPage(): void {
    if (page) pages.push(page);
    page = "";
    roomPt = frame.heightPt;
  }

  for (const { headPt, itemsPt, needsPt = 0, render } of runs) {
    if (itemsPt.length === 0) continue;
    const openingPt = Math.max(needsPt, headPt + sum(itemsPt.slice(0, OPENING_ITEMS)));
    if (RUN_GAP_PT + openingPt > roomPt) turnPage();
    for (let from = 0, to = 0; from < itemsPt.length; from = to) {
      if (from > 0) turnPage();
      roomPt -= RUN_GAP_PT + headPt;
      do roomPt -= itemsPt[to++] ?? 0;
      while ((itemsPt[to] ?? Infinity) <= roomPt);
      page += `<section>${render(from, to)}</section>`;
    }
  }
  turnPage();
  return pages;
}

export const caption = (title: string): Cell => stack(text("label", title), space(1.5));

/** With no cells it prints nothing, its head included. */
export function cellRun({ widthPt }: Frame, cells: readonly Cell[], head = stack()): Run {
  const top = head(widthPt);
  const boxes = cells.map((cell) => cell(widthPt));
  return {
    headPt: top.heightPt,
    itemsPt: boxes.map((box) => box.heightPt),
    render: (from, to) => top.html + htmlOf(boxes.slice(from, to)),
  };
}

/** Text of any length. */
export function textRun({ widthPt }: Frame, type: TypeName, content: string, head = stack()): Run {
  const top = head(widthPt);
  const lines = breakLines(content, type, widthPt);
  return {
    headPt: top.heightPt,
    itemsPt: lines.map(() => TYPE[type].linePt),
    render: (from, to) => top.html + linesBox(type, lines.slice(from, to)).html,
  };
}
