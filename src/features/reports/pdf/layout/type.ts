export type TypeStyle = { sizePt: number; linePt: number; mono?: boolean; bold?: boolean };

/** Android's web view enlarges any type that is smaller. */
export const SMALLEST_PT = 6;

/** The style sheet is written from these, and text is measured by them. */
export const TYPE = {
  title: { sizePt: 21, linePt: 25.5, bold: true },
  company: { sizePt: 14, linePt: 18, bold: true },
  heading: { sizePt: 11, linePt: 15, bold: true },
  body: { sizePt: 8.5, linePt: 11.25 },
  strong: { sizePt: 8, linePt: 9.75, bold: true },
  small: { sizePt: 7.5, linePt: 9.75 },
  fine: { sizePt: 7, linePt: 9 },
  term: { sizePt: 7, linePt: 9, bold: true },
  label: { sizePt: 6.5, linePt: 9, mono: true, bold: true },
  digits: { sizePt: 7.5, linePt: 9.75, mono: true },
  figure: { sizePt: 14, linePt: 18, mono: true, bold: true },
} satisfies Record<string, TypeStyle>;

export type TypeName = keyof typeof TYPE;

export const MONO_EM = 0.61;
const BOLD_GROWTH = 1.14;

// The phone chooses the fonts and cannot be asked, so these are upper bounds: they hold for faces
// as wide as Verdana and DejaVu Sans. The first match counts.
const LATIN_EM: [RegExp, number][] = [
  [/[ \u00a0.,'’ijl]/, 0.36],
  [/[frtIJ:;!|()[\]/·-]/, 0.46],
  [/[mwMW@%æÆ¼½¾©®–—…→]/, 1.08],
  [/[a-z0-9ß°]/, 0.64],
  [/[ -ÿ]/, 0.84],
];
const OTHER_EM: [RegExp, number][] = [
  // Kana, Han and Hangul.
  [/[\u3040-\u30ff\u4e00-\u9fff\uac00-\ud7a3]/, 1.05],
  // Whole phrases in one sign, long dashes, Javanese ornaments and cuneiform.
  [/[\ufdf0-\ufdff\u2e3a\u2e3b\ua9c1-\ua9c5\u{12000}-\u{1254f}]/u, 12],
  // The scripts of southern India, Sri Lanka and Myanmar, Canadian syllabics and ‱.
  [/[\u0b80-\u0dff\u1000-\u109f\u1400-\u167f\u2031]/, 2.8],
  [/[^]/, 1.5],
];

function signEm(sign: string, { mono, bold }: TypeStyle): number {
  const unaccented = sign.normalize("NFD").charAt(0);
  const latinEm = LATIN_EM.find(([signs]) => signs.test(unaccented))?.[1];
  if (mono && latinEm && sign <= "ÿ") return MONO_EM;
  const em = latinEm ?? OTHER_EM.find(([signs]) => signs.test(sign))?.[1] ?? 0;
  return bold ? em * BOLD_GROWTH : em;
}

const measuredPt = new Map<string, number>();

/** No font sets the text wider than this on one line. */
export function widestPt(text: string, type: TypeName): number {
  let totalPt = 0;
  for (const sign of text) {
    const key = type + sign;
    const signPt = measuredPt.get(key) ?? signEm(sign, TYPE[type]) * TYPE[type].sizePt;
    measuredPt.set(key, signPt);
    totalPt += signPt;
  }
  return totalPt;
}
