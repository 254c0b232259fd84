import * as AlertDialog from "@rn-primitives/alert-dialog";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { Keyboard, ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Appear } from "./appear";
import { Overlay } from "./overlay";
import { useStage } from "./stage";
import { Text } from "./text";

type Props = {
  title: string;
  message: string;
  /** Left out for a question that has to be answered. */
  onDismiss?(): void;
  /** The answers, stacked so that each is a full-width target for a glove. */
  children: ReactNode;
};

/** With a keyboard, focus goes to the question itself, so that a stray Enter answers nothing. */
const takeFocus = (event: Event): void => (event.target as HTMLElement).focus();

/** A question in front of the screen. It is open for as long as it is mounted. */
export function Prompt({ title, message, onDismiss, children }: Props): ReactElement {
  const stage = useStage();
  const insets = useSafeAreaInsets();
  const maxHeight = stage.height - 2 * Math.max(24, insets.top, insets.bottom);
  // The keyboard would cover the answers.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <AlertDialog.Root open onOpenChange={() => onDismiss?.()} style={{ position: "absolute" }}>
      <AlertDialog.Portal container={stage.element}>
        <AlertDialog.Overlay asChild>
          <Overlay className="absolute inset-0 z-10 items-center justify-center bg-scrim">
            <Appear>
              <AlertDialog.Content
                onOpenAutoFocus={takeFocus}
                style={{ outlineStyle: "solid", outlineWidth: 0 }}
              >
                <ScrollView
                  className="grow-0 rounded-xl border border-edge bg-panel"
                  contentContainerClassName="gap-3 p-5"
                  style={{ width: Math.min(420, stage.width - 32), maxHeight }}
                >
                  <AlertDialog.Title asChild>
                    <Text variant="heading" role="heading" numberOfLines={4}>
                      {title}
                    </Text>
                  </AlertDialog.Title>
                  <AlertDialog.Description asChild>
                    <Text className="pb-2 text-inkSoft">{message}</Text>
                  </AlertDialog.Description>
                  {children}
                </ScrollView>
              </AlertDialog.Content>
            </Appear>
          </Overlay>
        </AlertDialog.Overlay>
      </AlertDialog.Portal>
    </AlertDialog.Root>
  );
}
