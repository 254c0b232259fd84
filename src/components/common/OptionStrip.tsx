import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { Text } from "@/components/ui/text";

export type Option<T> = { value: T; label: string };

type Props<T> = {
  /** Tabs switch what is shown; a radio group chooses a value. */
  kind: "tab" | "radio";
  label: string;
  value: T;
  options: readonly Option<T>[];
  onChange(value: T): void;
};

export function OptionStrip<T extends string>({
  kind,
  label,
  value,
  options,
  onChange,
}: Props<T>): ReactElement {
  return (
    <View
      role={kind === "tab" ? "tablist" : "radiogroup"}
      aria-label={label}
      className="flex-row flex-wrap rounded-lg bg-well"
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Pressable
            key={option.value}
            role={kind}
            {...(kind === "tab" ? { "aria-selected": chosen } : { "aria-checked": chosen })}
            className="min-h-14 max-w-full grow p-1 active:opacity-60"
            onPress={() => onChange(option.value)}
          >
            <View
              className={`grow justify-center rounded-md px-1 py-1 ${chosen ? "bg-ink" : "bg-well"}`}
            >
              <Text
                variant="strong"
                className={`text-center text-sm ${chosen ? "text-page" : "text-inkSoft"}`}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
