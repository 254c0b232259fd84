import { vars } from "nativewind";
import { useMemo, useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { requiredContext } from "@/lib/requiredContext";
import { PALETTE, type Colors, type Scheme } from "@/lib/theme";

/** From these widths up there is room for two panes. */
const WIDE = 560;
const WIDE_UPRIGHT = 740;
/** A phone on its side is lower than this. */
const LOW = 560;

type Size = { width: number; height: number };
type StageFacts = Size & { isWide: boolean; isLow: boolean; element: HTMLElement };

const [ColorsProvider, useColors] = requiredContext<Colors>("Colors");
const [SizeProvider, useStage] = requiredContext<StageFacts>("Stage");
export { useColors, useStage };

/**
 * The app's whole surface. It sets the theme's variables and measures itself, since a split
 * screen is smaller than its window. In a browser, dialogs mount in it to inherit the theme.
 */
export function Stage({ scheme, children }: { scheme: Scheme; children: ReactNode }): ReactElement {
  const colors = PALETTE[scheme];
  const [size, setSize] = useState<Size | null>(null);
  const [view, setView] = useState<View | null>(null);
  const stage = useMemo(
    () =>
      size && {
        ...size,
        isWide: size.width >= (size.width > size.height ? WIDE : WIDE_UPRIGHT),
        isLow: size.height < LOW,
        element: view as unknown as HTMLElement,
      },
    [size, view],
  );
  const variables = useMemo(() => vars(colors), [colors]);

  return (
    <View
      ref={setView}
      className="flex-1 overflow-hidden bg-page"
      style={variables}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      <ColorsProvider value={colors}>
        {stage && <SizeProvider value={stage}>{children}</SizeProvider>}
      </ColorsProvider>
    </View>
  );
}
