import { useEffect, useId, type ReactElement, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { create } from "zustand";

/** From back to front. */
const useOverlays = create(() => ({ ids: [] as string[] }));

/** Keeps a screen reader inside a dialog. A phone's View ignores the dialog's own `aria-modal`. */
export function Overlay(props: ViewProps): ReactElement {
  const id = useId();
  const isFront = useOverlays(({ ids }) => ids.at(-1) === id);
  useEffect(() => {
    useOverlays.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useOverlays.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  return (
    <View
      collapsable={false}
      accessibilityViewIsModal={isFront}
      importantForAccessibility={isFront ? "auto" : "no-hide-descendants"}
      {...props}
    />
  );
}

/** What overlays cover. Android has no modal views, so there it has to hide itself. */
export function Underlay({ children }: { children: ReactNode }): ReactElement {
  const importance = useOverlays(({ ids }) => ids.length > 0) ? "no-hide-descendants" : "auto";
  return (
    <View collapsable={false} importantForAccessibility={importance} className="flex-1">
      {children}
    </View>
  );
}
