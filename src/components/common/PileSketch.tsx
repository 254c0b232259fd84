import type { ReactElement } from "react";
import Svg, { Ellipse, Path } from "react-native-svg";

import { useColors, useStage } from "@/components/ui/stage";

const HELICES = [
  { y: 90, radius: 42 },
  { y: 118, radius: 35 },
  { y: 145, radius: 27 },
];

/** A helical pile in the ground, for screens that have nothing to list yet and room for it. */
export function PileSketch(): ReactElement | null {
  const colors = useColors();
  if (useStage().isLow) return null;
  return (
    <Svg aria-hidden width={200} height={184} viewBox="0 0 200 184">
      <Path d="M4 52H196" stroke={colors.edge} strokeWidth={2} strokeLinecap="round" />
      <Path
        d="M10 76H52M150 96H192M10 126H52M144 134H176M26 164H56"
        stroke={colors.rule}
        strokeWidth={3}
        strokeDasharray="10 8"
        strokeLinecap="round"
      />
      <Path d="M88 2H112V18H106V160L100 176L94 160V18H88Z" fill={colors.ink} />
      {HELICES.map(({ y, radius }) => (
        <Ellipse
          key={y}
          cx={100}
          cy={y}
          rx={radius}
          ry={7}
          transform={`rotate(-13 100 ${y})`}
          fill={colors.hiVis}
          stroke={colors.onHiVis}
          strokeWidth={2}
        />
      ))}
    </Svg>
  );
}
