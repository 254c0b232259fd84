import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { FieldFault } from "@/components/common/Field";
import { readQuantity, Refusal } from "@/components/common/fieldRules";
import { Keypad } from "@/components/common/Keypad";
import { Button } from "@/components/ui/button";
import { Input } from "@/components/ui/input";
import { Sheet } from "@/components/ui/sheet";
import { useWording } from "@/i18n/wording";
import { LIMITS } from "@/lib/limits";

import { useRecorder } from "../hooks/useRecorder";

export function DepthKeypadSheet({
  depthM,
  onClose,
}: {
  depthM: number | null;
  onClose(): void;
}): ReactElement {
  const wording = useWording();
  const { t, formats } = wording;
  const { press } = useRecorder();
  const [typed, setTyped] = useState("");
  const [refused, setRefused] = useState<{ typed: string; message: string } | null>(null);
  const fault = refused?.typed === typed ? refused.message : null;

  function save(): void {
    const read =
      readQuantity(wording, "depth", LIMITS.depthM, typed) ??
      new Refusal(t("recording.depthMissing"));
    if (read instanceof Refusal) return setRefused({ typed, message: read.message });
    press({ kind: "typeDepth", depthM: read });
    onClose();
  }

  return (
    <Sheet
      keepsView
      title={t("piles.depth")}
      aside={
        depthM === null
          ? undefined
          : t("recording.lastMark", { depth: formats.withUnit("depth", depthM) })
      }
      onDismiss={onClose}
      footer={
        <>
          <Button className="flex-1" label={t("common.cancel")} onPress={onClose} />
          <Button className="flex-1" look="next" label={t("recording.saveDepth")} onPress={save} />
        </>
      }
    >
      <View className="gap-2">
        <Input
          autoFocus
          aria-label={t("piles.depth")}
          // Our own keys stand in for the phone's, which are too small for a glove.
          showSoftInputOnFocus={false}
          className="py-0 font-digits-strong text-[36px]"
          maxFontSizeMultiplier={1}
          unit={formats.units.depth.symbol}
          invalid={fault !== null}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={save}
        />
        {fault ? <FieldFault message={fault} /> : null}
        <Keypad onEdit={setTyped} />
      </View>
    </Sheet>
  );
}
