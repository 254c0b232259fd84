import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";

/** The progress of long work, from 0 to 1. */
export function Meter({ label, fraction }: { label: string; fraction: number }): ReactElement {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-2"
    >
      <Text variant="aside">{label}</Text>
      <View className="h-3 overflow-hidden rounded-full bg-well">
        <View className="h-3 rounded-full bg-trace" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
