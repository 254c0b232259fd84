import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { twMerge } from "tailwind-merge";

import { useColors } from "./stage";
import { Text } from "./text";

export type InputProps = TextInputProps & {
  ref?: Ref<TextInput>;
  invalid?: boolean;
  unit?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
};

export function Input({
  invalid,
  unit,
  leading,
  trailing,
  className,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const colors = useColors();
  const [focused, setFocused] = useState(false);

  return (
    <View
      className={twMerge(
        "min-h-14 flex-row items-center gap-2 rounded-md border border-edge bg-panel px-3.5",
        // The padding gives back what the thicker border takes, so the text does not move.
        (focused || invalid) && "border-2 border-trace px-[13px]",
        invalid && "border-fault",
      )}
    >
      {leading}
      <TextInput
        aria-invalid={invalid}
        maxFontSizeMultiplier={1.6}
        placeholderTextColor={colors.inkSoft}
        cursorColor={colors.ink}
        disableFullscreenUI
        textAlignVertical={props.multiline ? "top" : "center"}
        className={twMerge(
          // A size without a line height, which iOS does not centre in a one-line field.
          "min-w-0 flex-1 self-stretch py-2 font-words text-[1.0625rem] text-ink web:outline-none",
          props.multiline && "max-h-40 min-h-28 py-3 text-base",
          className,
        )}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {unit ? <Text variant="readout">{unit}</Text> : null}
      {trailing}
    </View>
  );
}
