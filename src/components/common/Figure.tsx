import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";

type Props = { label: string; value: string; unit?: string; testID?: string };

export function Figure({ label, value, unit, testID }: Props): ReactElement {
  return (
    <View>
      <Text variant="stencil">{label}</Text>
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="figure" testID={testID}>
          {value}
        </Text>
        {unit ? <Text variant="readout">{unit}</Text> : null}
      </View>
    </View>
  );
}
