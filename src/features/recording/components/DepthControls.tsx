import { useState, type ReactElement } from "react";
import { Pressable, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { depthStepM } from "@/features/settings/depthStep";
import { useSettings } from "@/features/settings/hooks/useSettings";
import { useWording } from "@/i18n/wording";

import { useRecorder, useRecording } from "../hooks/useRecorder";
import { DepthKeypadSheet } from "./DepthKeypadSheet";

export function DepthControls(): ReactElement {
  const { t, formats } = useWording();
  const { press } = useRecorder();
  const stepM = depthStepM(useSettings());
  const depthM = useRecording(({ drive }) => drive?.record.pile.depthM ?? null);
  const plannedM = useRecording(({ drive }) => drive?.record.pile.plannedDepthM ?? null);
  const [typing, setTyping] = useState(false);

  return (
    <View className="flex-row gap-2">
      <Pressable
        role="button"
        testID="depth-keypad"
        className="min-h-16 flex-1 justify-center overflow-hidden rounded-lg border border-edge bg-panel pb-1.5 pl-3 pr-2 pt-1 active:bg-well"
        onPress={() => setTyping(true)}
      >
        <View className="flex-row items-center justify-between">
          <Text variant="stencil" className="tracking-tighter">
            {t("piles.depth")}
          </Text>
          <Icon name="edit-2" size={14} ink="inkSoft" />
        </View>
        <View className="flex-row flex-wrap items-baseline gap-x-1.5">
          <Text variant="figure" testID="live-depth">
            {formats.figure("depth", depthM)}
          </Text>
          <Text variant="aside" className="text-xs">
            {plannedM
              ? t("piles.ofTotal", { total: formats.withUnit("depth", plannedM) })
              : formats.units.depth.symbol}
          </Text>
        </View>
        {plannedM ? (
          <View className="absolute inset-x-0 bottom-0 h-1.5 bg-well">
            <View
              className="h-1.5 bg-trace"
              style={{ width: `${Math.min(100, ((depthM ?? 0) / plannedM) * 100)}%` }}
            />
          </View>
        ) : null}
      </Pressable>
      <Button
        iconOnly
        icon="corner-up-left"
        label={t("recording.undoDepth")}
        disabled={depthM === null}
        onPress={() => press({ kind: "undoMark" })}
      />
      <Button
        look="next"
        testID="depth-step"
        className="min-w-[31%] px-1.5"
        labelClassName="font-words-heavy"
        labelSize={21}
        label={`+${formats.withUnit("depth", stepM)}`}
        onPress={() => press({ kind: "stepDepth", stepM })}
      />
      {typing && <DepthKeypadSheet depthM={depthM} onClose={() => setTyping(false)} />}
    </View>
  );
}
