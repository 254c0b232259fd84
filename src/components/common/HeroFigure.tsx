import { useState, type ReactElement } from "react";
import { Text as NativeText, View } from "react-native";

import { Text } from "@/components/ui/text";
import { NO_FIGURE } from "@/lib/formats";

/** The width of a tabular digit of Archivo Bold, and about twice that of a grouping mark. */
const DIGIT_EM = 0.61;
const UNIT_WIDTH = 92;

type Props = { value: string; unit: string; size: number; testID: string };

/** The screen's one large number. It shrinks until six digits and their unit fit on a line. */
export function HeroFigure({ value, unit, size, testID }: Props): ReactElement {
  const [width, setWidth] = useState(Infinity);
  const ems = ((value.length + value.replace(/\D/g, "").length) / 2) * DIGIT_EM;
  const fontSize = Math.max(26, Math.min(size, Math.floor((width - UNIT_WIDTH) / ems)));

  return (
    <View
      className="flex-row items-baseline gap-2"
      onLayout={(event) => setWidth(event.nativeEvent.layout.width || width)}
    >
      <NativeText
        testID={testID}
        allowFontScaling={false}
        className={`font-words-heavy ${value === NO_FIGURE ? "text-inkSoft" : "text-ink"}`}
        style={{ fontSize, lineHeight: Math.round(size * 1.1), fontVariant: ["tabular-nums"] }}
      >
        {value}
      </NativeText>
      <Text variant="readout" className="text-base">
        {unit}
      </Text>
    </View>
  );
}
