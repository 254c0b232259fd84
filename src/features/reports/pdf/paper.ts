import { usesCustomaryUnits, type PhoneLocale } from "@/lib/locale";
import type { Paper } from "@/services/types";

import type { Frame } from "./layout/flow";

const LETTER: Paper = { widthPt: 612, heightPt: 792, marginPt: 36 };
const A4: Paper = { widthPt: 595, heightPt: 842, marginPt: 36 };

export const HEAD_PT = 30;
export const FOOT_PT = 18;
/** A page that fills its sheet exactly can spill onto a blank one, by a printer's rounding. */
const SPARE_PT = 12;

export const paperFor = (phone: readonly PhoneLocale[]): Paper =>
  usesCustomaryUnits(phone) ? LETTER : A4;

export function frameOf({ widthPt, heightPt, marginPt }: Paper): Frame {
  return {
    widthPt: widthPt - 2 * marginPt,
    heightPt: heightPt - 2 * marginPt - HEAD_PT - FOOT_PT - SPARE_PT,
  };
}
