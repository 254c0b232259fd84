import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";

export type Column = { title: string; flex: number };

type Props = {
  columns: readonly Column[];
  /** Left out for the line of titles. */
  cells?: readonly string[];
  shaded?: boolean;
};

export function TableLine({ columns, cells, shaded }: Props): ReactElement {
  // A screen reader meets each line alone, so the line names its own columns.
  const spoken = cells?.map((cell, index) => `${columns[index]?.title} ${cell}`).join(", ");
  return (
    <View
      accessible
      role="group"
      aria-label={spoken}
      className={`min-h-9 flex-row items-center border-b border-rule pl-1 pr-4 ${shaded ? "bg-band" : "bg-transparent"}`}
    >
      {columns.map(({ title, flex }, index) => (
        <Text
          key={title}
          variant="readout"
          className={`text-right tracking-tighter ${cells ? "text-ink" : "font-digits-strong text-[13px]"}`}
          // Titles are longer than their figures, and would run together if they grew.
          allowFontScaling={cells !== undefined}
          style={{ flex }}
        >
          {cells ? cells[index] : title}
        </Text>
      ))}
    </View>
  );
}
