import type { ReactElement } from "react";
import { Toaster } from "sonner-native";

import { Icon } from "@/components/ui/icon";
import { useColors } from "@/components/ui/stage";

/** Clears the tallest footer, so that a toast never covers the next thing to press. */
const ABOVE_FOOTER = 200;

/** Toasts only ever confirm. A fault gets a banner that stays. */
export function Confirmations(): ReactElement {
  const colors = useColors();
  return (
    <Toaster
      position="bottom-center"
      offset={ABOVE_FOOTER}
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
  );
}
