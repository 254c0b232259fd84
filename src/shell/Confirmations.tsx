import type { ReactElement } from "react";
import { View } from "react-native";
import { FadeIn, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Toaster } from "sonner-native";

import { Icon } from "@/components/ui/icon";
import { useColors } from "@/components/ui/stage";
import { MOTION_MS } from "@/lib/theme";

const ABOVE_FOOTER = 92;
const FADE = { enter: FadeIn.duration(MOTION_MS), exit: FadeOut.duration(MOTION_MS) };

/** Toasts only ever confirm, and let taps through. A fault gets a banner that stays. */
export function Confirmations(): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View className="pointer-events-none absolute inset-0">
      <Toaster
        animation={FADE}
        position="bottom-center"
        offset={ABOVE_FOOTER + insets.bottom}
        // The iOS overlay lies outside this view, where a toast takes taps and traps VoiceOver.
        fullWindowOverlay={false}
        duration={1500}
        visibleToasts={1}
        icons={{ success: <Icon name="check" ink="page" size={20} /> }}
        toastOptions={{
          style: { backgroundColor: colors.ink, maxWidth: 420 },
          titleStyle: {
            color: colors.page,
            fontFamily: "Archivo_600SemiBold",
            fontWeight: "normal",
            fontSize: 17,
          },
        }}
      />
    </View>
  );
}
