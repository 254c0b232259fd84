import type { ReactElement } from "react";

import { Text } from "@/components/ui/text";

type Props = {
  text: string;
  size: number;
  /** How many characters fit at full size on the smallest phone. */
  room: number;
  testID: string;
};

/** Shrinks rather than wraps, since a counter that has run for a season is long. */
export function LiveFigure({ text, size, room, testID }: Props): ReactElement {
  const fontSize = Math.floor(size * Math.min(1, room / text.length));
  return (
    <Text
      variant="figure"
      testID={testID}
      allowFontScaling={false}
      style={{ fontSize, lineHeight: size + 6 }}
    >
      {text}
    </Text>
  );
}
