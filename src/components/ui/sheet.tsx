import * as Dialog from "@rn-primitives/dialog";
import { useRef, type ReactElement, type ReactNode } from "react";
import { Pressable, ScrollView, TextInput, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { twMerge } from "tailwind-merge";

import { Appear } from "./appear";
import { Overlay } from "./overlay";
import { useStage } from "./stage";
import { Text } from "./text";

const MAX_WIDTH = 520;
const BESIDE_WIDTH = 440;

type Props = {
  title: string;
  aside?: string;
  /** Leaves the screen undimmed, and on a wide one keeps to the left half. */
  keepsView?: boolean;
  footer: ReactNode;
  onDismiss(): void;
  children: ReactNode;
};

/** A panel at the bottom of the screen. It is open for as long as it is mounted. */
export function Sheet({
  title,
  aside,
  keepsView,
  footer,
  onDismiss,
  children,
}: Props): ReactElement {
  const stage = useStage();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const beside = keepsView && stage.isWide;
  const width = beside
    ? Math.min(BESIDE_WIDTH, stage.width / 2 - insets.left - 12)
    : Math.min(MAX_WIDTH, stage.width);

  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  // The keyboard shortens the sheet, and iOS would leave a low field out of sight.
  function centreFocusedField(room: number): void {
    if (keyboardHeight === 0 || !content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_x, y, _w, height) =>
      scroller.current?.scrollTo({ y: Math.max(0, y - (room - height) / 2) }),
    );
  }

  return (
    <Dialog.Root open onOpenChange={onDismiss} style={{ position: "absolute" }}>
      <Dialog.Portal container={stage.element}>
        <Overlay
          className={twMerge(
            "absolute inset-0 items-center justify-end",
            !keepsView && "bg-scrim",
            beside && "items-start",
          )}
          style={{
            paddingBottom: keyboardHeight,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          }}
        >
          <Pressable aria-hidden tabIndex={-1} className="absolute inset-0" onPress={onDismiss} />
          <Appear>
            {/* Left to claim every touch, it would stop the scroll view inside it on a phone. */}
            <Dialog.Content onStartShouldSetResponder={undefined}>
              <View
                className="gap-2 rounded-t-xl border border-b-0 border-edge bg-panel pt-3"
                style={{
                  width,
                  maxHeight: stage.height - insets.top - keyboardHeight,
                  paddingBottom: 12 + (keyboardHeight > 0 ? 0 : insets.bottom),
                }}
              >
                <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-4">
                  <Dialog.Title asChild>
                    <Text variant="heading" role="heading" className="shrink">
                      {title}
                    </Text>
                  </Dialog.Title>
                  <Dialog.Description asChild>
                    <Text variant="readout" className="text-xs">
                      {aside}
                    </Text>
                  </Dialog.Description>
                </View>
                <ScrollView
                  ref={scroller}
                  tabIndex={0}
                  keyboardShouldPersistTaps="handled"
                  contentContainerClassName="px-4"
                  onLayout={(event) => centreFocusedField(event.nativeEvent.layout.height)}
                >
                  <View ref={content}>{children}</View>
                </ScrollView>
                <View className="flex-row gap-3 px-4">{footer}</View>
              </View>
            </Dialog.Content>
          </Appear>
        </Overlay>
      </Dialog.Portal>
    </Dialog.Root>
  );
}
