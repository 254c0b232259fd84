import type { ReactElement } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { Platform, View } from "react-native";

import { Input, type InputProps } from "@/components/ui/input";
import { Text } from "@/components/ui/text";
import { useWording } from "@/i18n/wording";
import type { Quantity } from "@/lib/units";

/** The decimal pad has no minus key. */
const SIGNED_KEYBOARD = Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";

type Props<Typed extends FieldValues, Values> = InputProps & {
  control: Control<Typed, unknown, Values>;
  name: FieldPath<Typed>;
  label: string;
  hint?: string;
  /** Gives the field its unit and a number pad. */
  quantity?: Quantity;
  signed?: boolean;
};

export function FieldFault({ message }: { message: string }): ReactElement {
  return (
    <Text role="alert" variant="strong" className="text-sm text-fault">
      {message}
    </Text>
  );
}

export function Field<Typed extends FieldValues, Values>(
  props: Props<Typed, Values>,
): ReactElement {
  const { control, name, label, hint, quantity, signed, ...input } = props;
  const { formats } = useWording();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const fault = fieldState.error?.message;

  return (
    <View className="gap-1.5">
      <Text variant="strong" aria-hidden>
        {label}
      </Text>
      <Input
        ref={ref}
        aria-label={label}
        accessibilityHint={fault ?? hint}
        value={value}
        invalid={fault !== undefined}
        unit={quantity && formats.units[quantity].symbol}
        keyboardType={quantity && (signed ? SIGNED_KEYBOARD : "decimal-pad")}
        onChangeText={onChange}
        onBlur={onBlur}
        {...input}
      />
      {fault ? <FieldFault message={fault} /> : hint ? <Text variant="aside">{hint}</Text> : null}
    </View>
  );
}
