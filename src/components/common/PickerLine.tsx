import { Picker } from "@react-native-picker/picker";
import { useState, type ReactElement } from "react";
import { Platform, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Sheet } from "@/components/ui/sheet";
import { useColors } from "@/components/ui/stage";
import { useWording } from "@/i18n/wording";

import { Line } from "./Line";
import type { Option } from "./OptionStrip";

type Props<T> = {
  label: string;
  value: T;
  options: readonly Option<T>[];
  onChange(value: T): void;
};

const isWheel = Platform.OS === "ios";

function Choices<T extends string | number>({
  label,
  value,
  options,
  onChange,
}: Props<T>): ReactElement {
  const colors = useColors();
  // A wheel rolls back unless it gets its choice at once, and a setting applies only once saved.
  const [spunTo, setSpunTo] = useState(value);

  function choose(option?: Option<T>): void {
    if (!option) return;
    setSpunTo(option.value);
    onChange(option.value);
  }

  return (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={isWheel ? spunTo : value}
      // By index, since some platforms hand a number back as text.
      onValueChange={(_, index) => choose(options[index])}
      itemStyle={{ color: colors.ink }}
      style={
        isWheel ? undefined : { position: "absolute", width: "100%", height: "100%", opacity: 0.01 }
      }
    >
      {options.map((option) => (
        <Picker.Item key={option.value} label={option.label} value={option.value} />
      ))}
    </Picker>
  );
}

export function PickerLine<T extends string | number>(props: Props<T>): ReactElement {
  const { label, value, options } = props;
  const { t } = useWording();
  const [wheelOpen, setWheelOpen] = useState(false);
  const chosen = options.find((option) => option.value === value)?.label;
  const picker = <Choices {...props} />;

  // The iOS picker is a tall wheel, so it gets a sheet. The others open a list of their own.
  if (isWheel) {
    const close = (): void => setWheelOpen(false);
    return (
      <>
        <Line label={label} value={chosen} onPress={() => setWheelOpen(true)} />
        {wheelOpen && (
          <Sheet
            title={label}
            onDismiss={close}
            footer={<Button className="flex-1" label={t("common.close")} onPress={close} />}
          >
            {picker}
          </Sheet>
        )}
      </>
    );
  }
  return (
    <View className="web:focus-within:bg-well">
      <View aria-hidden>
        <Line label={label} value={chosen} end={<Icon name="chevron-down" />} />
      </View>
      {picker}
    </View>
  );
}
