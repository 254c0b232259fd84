import type { ReactElement } from "react";
import Svg, { Path, Rect } from "react-native-svg";

import { useColors } from "@/components/ui/stage";
import { BRAND_MARK } from "@/lib/brandMark";

export function Emblem(): ReactElement {
  const colors = useColors();
  const { size, paths } = BRAND_MARK;
  return (
    <Svg aria-hidden width={38} height={38} viewBox={`0 0 ${size} ${size}`}>
      <Rect width={size} height={size} rx={size / 4.5} fill={colors.hiVis} />
      {paths.map((d) => (
        <Path key={d} d={d} fill={colors.onHiVis} />
      ))}
    </Svg>
  );
}
