import { cva } from "class-variance-authority";
import type { ReactElement } from "react";
import { ActivityIndicator, Pressable, type PressableProps } from "react-native";
import { twMerge } from "tailwind-merge";

import type { Ink } from "@/lib/theme";

import { Icon, type IconName } from "./icon";
import { useColors } from "./stage";
import { Text } from "./text";

const buttonStyle = cva(
  "min-h-14 flex-row items-center justify-center gap-2 rounded-lg border active:opacity-60",
  {
    variants: {
      look: {
        next: "border-hiVis bg-hiVis",
        solid: "border-ink bg-ink",
        outline: "border-edge",
        danger: "border-fault bg-faultTint",
        well: "border-well bg-well",
        bare: "min-h-12 border-transparent",
        off: "border-rule bg-well",
      },
    },
  },
);

const LABEL_INK = {
  next: "onHiVis",
  solid: "page",
  outline: "ink",
  danger: "fault",
  well: "ink",
  bare: "ink",
  off: "edge",
} satisfies Record<string, Ink>;

export type ButtonProps = Omit<PressableProps, "children"> & {
  label: string;
  icon?: IconName;
  /** Shows the icon alone. The label stays as the accessible name. */
  iconOnly?: boolean;
  /** "next" is the yellow one: the next thing to press. */
  look?: Exclude<keyof typeof LABEL_INK, "off">;
  busy?: boolean;
  labelClassName?: string;
  /** A size that is large already, and that the phone's text size leaves alone. */
  labelSize?: number;
};

export function Button(props: ButtonProps): ReactElement {
  const {
    label,
    icon,
    iconOnly,
    look = "outline",
    busy,
    disabled,
    className,
    labelClassName,
    labelSize,
    ...rest
  } = props;
  const colors = useColors();
  const ink = LABEL_INK[disabled ? "off" : look];
  const shape = buttonStyle({ look: disabled && look !== "bare" ? "off" : look });

  return (
    <Pressable
      role="button"
      aria-label={iconOnly ? label : undefined}
      aria-busy={busy}
      disabled={disabled || busy}
      className={twMerge(
        shape,
        iconOnly ? (look === "bare" ? "w-12" : "w-14") : "px-3 py-1.5",
        className,
      )}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={iconOnly ? 24 : 22} ink={ink} />
      )}
      {!iconOnly && (
        <Text
          variant="strong"
          className={twMerge("shrink text-center", labelClassName)}
          allowFontScaling={!labelSize}
          style={{
            color: colors[ink],
            ...(labelSize && { fontSize: labelSize, lineHeight: labelSize + 6 }),
          }}
        >
          {label}
        </Text>
      )}
    </Pressable>
  );
}
