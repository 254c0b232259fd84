import type { ReactElement } from "react";
import { View } from "react-native";

import { Line } from "./Line";

type Props = { label: string; hint?: string; on: boolean; onChange(on: boolean): void };

/** The whole line is the switch, since a glove misses the platform's small one. */
export function SwitchLine({ label, hint, on, onChange }: Props): ReactElement {
  const track = on ? "items-end border-onHiVis bg-hiVis" : "items-start border-edge bg-well";
  return (
    <Line
      role="switch"
      aria-checked={on}
      label={label}
      hint={hint}
      onPress={() => onChange(!on)}
      end={
        <View className={`h-8 w-14 justify-center rounded-full border px-1 ${track}`}>
          <View className={`h-6 w-6 rounded-full ${on ? "bg-onHiVis" : "bg-edge"}`} />
        </View>
      }
    />
  );
}
