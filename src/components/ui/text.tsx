import { cva, type VariantProps } from "class-variance-authority";
import type { ReactElement } from "react";
import { Text as NativeText, type TextProps } from "react-native";
import { twMerge } from "tailwind-merge";

const textStyle = cva("", {
  variants: {
    variant: {
      title: "font-words-heavy text-2xl text-ink",
      heading: "font-words-heavy text-lg text-ink",
      strong: "font-words-strong text-base text-ink",
      body: "font-words text-base text-ink",
      aside: "font-words text-sm text-inkSoft",
      stencil: "font-digits-strong text-xs uppercase tracking-wide text-inkSoft",
      readout: "font-digits text-sm text-inkSoft",
      figure: "font-digits-strong text-xl tracking-tight text-ink",
    },
  },
  defaultVariants: { variant: "body" },
});

type Props = TextProps & VariantProps<typeof textStyle>;

export function Text({ variant, className, ...props }: Props): ReactElement {
  // Prose can wrap as it grows. Figures and their labels have to stay on one line.
  const wraps = variant !== "stencil" && variant !== "readout" && variant !== "figure";
  return (
    <NativeText
      maxFontSizeMultiplier={wraps ? 1.6 : 1.3}
      className={twMerge(textStyle({ variant }), className)}
      {...props}
    />
  );
}
