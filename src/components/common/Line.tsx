import type { ReactElement, ReactNode } from "react";
import { Pressable, View, type PressableProps } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";

const LINE = "min-h-14 flex-row items-center gap-3 border-b border-rule px-4 py-2.5";

type Props = Pick<PressableProps, "role" | "aria-checked" | "disabled"> & {
  label: string;
  hint?: string;
  value?: string;
  valueTestID?: string;
  /** Takes the place of a pressable line's chevron. */
  end?: ReactNode;
  onPress?(): void;
};

/** An edge-to-edge row. Its value drops under the label where the two do not fit side by side. */
export function Line({
  label,
  hint,
  value,
  valueTestID,
  end,
  onPress,
  ...control
}: Props): ReactElement {
  const words = (
    <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-4">
      <View className="max-w-full">
        <Text>{label}</Text>
        {hint ? <Text variant="aside">{hint}</Text> : null}
      </View>
      {value !== undefined && (
        <Text variant="readout" testID={valueTestID} numberOfLines={3} className="max-w-full">
          {value}
        </Text>
      )}
    </View>
  );
  if (!onPress) {
    return (
      <View className={LINE}>
        {words}
        {end}
      </View>
    );
  }
  return (
    <Pressable role="button" className={`${LINE} active:bg-well`} onPress={onPress} {...control}>
      {words}
      {end ?? <Icon name="chevron-right" />}
    </Pressable>
  );
}
