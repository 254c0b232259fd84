import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { useStage } from "@/components/ui/stage";
import { useWording } from "@/i18n/wording";
import { useServices } from "@/services/context";

const UPRIGHT = ["123", "456", "789", ".0<"];
const SQUAT = ["123<", "456.", "7890"];

/** Number keys large enough for a glove. A short screen gets three rows in place of four. */
export function Keypad({ onEdit }: { onEdit(edit: (text: string) => string): void }): ReactElement {
  const { t, formats } = useWording();
  const { cues } = useServices();
  const { height, isLow } = useStage();

  function press(key: string): void {
    cues.vibrate("tick");
    onEdit((text) => {
      if (key === "<") return text.slice(0, -1);
      if (key === ".") return /[.,]/.test(text) ? text : `${text || "0"}${formats.decimalMark}`;
      return `${text}${key}`;
    });
  }

  return (
    <View className="gap-2">
      {(height < 800 ? SQUAT : UPRIGHT).map((row) => (
        <View key={row} className="flex-row gap-2">
          {[...row].map((key) => (
            <Button
              key={key}
              look="well"
              className={`flex-1 px-0 py-0 ${isLow ? "min-h-12" : "min-h-16"}`}
              labelClassName="font-digits-strong"
              labelSize={26}
              label={key}
              {...(key === "." && {
                label: formats.decimalMark,
                "aria-label": t("input.decimalKey"),
              })}
              {...(key === "<" && { label: t("input.eraseKey"), icon: "delete", iconOnly: true })}
              onPress={() => press(key)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
