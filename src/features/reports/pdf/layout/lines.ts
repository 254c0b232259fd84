import { widestPt, type TypeName } from "./type";

const WORDS = /[^ \n]*[ \n]|[^ \n]+/g;
/** A flag, or a sign with the marks and joined emoji that are drawn as one with it. */
const CLUSTERS = /[\u{1f1e6}-\u{1f1ff}]{2}|[^](?:\p{M}|[\u{1f3fb}-\u{1f3ff}]|\u200d\p{So}){0,6}/gu;

/** One kind of space and of line break, with at most one blank line in a row. */
function tidy(text: string): string {
  return text
    .normalize("NFC")
    .replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, "\n")
    .replace(/[\0-\t\u000e- ]+/g, " ")
    .replace(/ ?\n ?/g, "\n")
    .replace(/\n{3,}/g, "\n\n")
    .trim();
}

/**
 * Lines that fit `widthPt` in any font, each with the space or line break that ends it. A browser
 * that may break the text where these end never needs more lines than these.
 */
export function breakLines(text: string, type: TypeName, widthPt: number): string[] {
  const lines: string[] = [];
  let line = "";
  let usedPt = 0;
  function endLine(): void {
    if (line) lines.push(line);
    line = "";
    usedPt = 0;
  }
  const inkPt = (piece: string): number => widestPt(piece.replace(/[ \n]$/, ""), type);

  for (const word of tidy(text).match(WORDS) ?? []) {
    for (const piece of inkPt(word) > widthPt ? (word.match(CLUSTERS) ?? []) : [word]) {
      const piecePt = inkPt(piece);
      if (piecePt > 0 && usedPt + piecePt > widthPt) endLine();
      line += piece;
      usedPt += widestPt(piece, type);
      if (piece.endsWith("\n")) endLine();
    }
  }
  endLine();
  return lines;
}

/** For the head and foot of a page, which repeat what the first page says in full. */
export function shortened(text: string, type: TypeName, widthPt: number): string {
  if (breakLines(text, type, widthPt).length <= 1) return text;
  return `${breakLines(text, type, widthPt - widestPt("…", type))[0]?.trimEnd()}…`;
}
