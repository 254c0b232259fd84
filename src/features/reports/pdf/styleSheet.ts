import { PALETTE } from "@/lib/theme";
import type { Paper } from "@/services/types";

import { COLUMN_GAP_PT, PANEL } from "./layout/boxes";
import { RUN_GAP_PT } from "./layout/flow";
import { CELL_SIDE_PT, TABLE_RULE_PT } from "./layout/table";
import { TYPE, type TypeStyle } from "./layout/type";
import { LOGO_WIDTH_PT } from "./page";
import { FOOT_PT, frameOf, HEAD_PT } from "./paper";

// The printer does not wait for fonts to load, so these are the systems' own.
const SANS = `"Helvetica Neue",Roboto,Arial,sans-serif`;
const MONO = `Menlo,"Droid Sans Mono","DejaVu Sans Mono",monospace`;

const colors = PALETTE.day;

const typeRules = Object.entries<TypeStyle>(TYPE).map(
  ([name, { bold, sizePt, linePt, mono }]) =>
    `.${name}{font:${bold ? 700 : 400} ${sizePt}pt/${linePt}pt var(${mono ? "--mono" : "--sans"})}`,
);

const toneRules = (["good", "caution", "fault"] as const).map(
  (tone) => `.${tone}{color:${colors[tone]}}
.panel.${tone}{border-color:${colors[tone]};background:${colors[`${tone}Tint`]}}`,
);

/** A page states its width, so that a web view which prints at another scale shrinks it to fit. */
export function styleSheet(paper: Paper): string {
  const frame = frameOf(paper);
  return `
@page{size:${paper.widthPt}pt ${paper.heightPt}pt;margin:${paper.marginPt}pt}
*{box-sizing:border-box;margin:0}
html{--sans:${SANS};--mono:${MONO};color:${colors.ink};-webkit-text-size-adjust:none;
  -webkit-print-color-adjust:exact;print-color-adjust:exact}
article{width:${frame.widthPt}pt}
article+article{page-break-before:always}
header,footer{display:flex;justify-content:space-between}
header{height:${HEAD_PT}pt;align-items:center;padding-bottom:3pt;border-bottom:3pt solid ${colors.hiVis}}
header img{max-width:${LOGO_WIDTH_PT}pt;max-height:24pt;margin-right:${COLUMN_GAP_PT}pt}
header .company{flex:1}
main{height:${frame.heightPt}pt}
footer{height:${FOOT_PT - 3}pt;margin-top:3pt;align-items:flex-end;border-top:.75pt solid ${colors.rule}}
section{padding-top:${RUN_GAP_PT}pt}
p{white-space:pre-line;overflow-wrap:break-word}
svg{display:block;font-family:var(--mono);stroke-linejoin:round}
pre{font:inherit}
${typeRules.join("\n")}
.label,.soft{color:${colors.inkSoft}}
.right{text-align:right}
.figure span{line-height:0}
.across{display:flex}
.across>*{flex:none}
.across>*+*{margin-left:${COLUMN_GAP_PT}pt}
.panel{padding:${PANEL.endPt}pt ${PANEL.sidePt}pt;border:${PANEL.borderPt}pt solid ${colors.rule};border-radius:8pt}
.tile{height:100%}
.shaded,.panel.neutral{background:${colors.page}}
.verdict{float:right;border-radius:11pt}
.marked{display:flex}
.mark{flex:none;fill:none;stroke:currentColor;stroke-width:1.4;stroke-linecap:round}
.pin{color:${colors.panel};background:${colors.ink};text-align:center}
.signature{margin-right:18pt;border-bottom:.75pt solid ${colors.ink}}
${toneRules.join("\n")}
table{width:100%;table-layout:fixed;border-spacing:0}
th,td{padding:var(--padding) ${CELL_SIDE_PT}pt;text-align:left}
td{vertical-align:top;border-bottom:${TABLE_RULE_PT}pt solid ${colors.rule}}
th,.blocks .soft{vertical-align:bottom;border-bottom:${TABLE_RULE_PT}pt solid ${colors.ink}}
.blocks{font-family:var(--mono)}
.blocks pre{width:max-content}
`;
}
