import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { openWindow } from "@/features/piles/rotations";
import { useWording } from "@/i18n/wording";

import type { NewPileForm } from "../hooks/useNewPile";
import { useIsLive, useLiveTotal, useRecorder, useRecording } from "../hooks/useRecorder";
import { LiveFigure } from "./LiveFigure";

function LiveTotal(): ReactElement {
  const text = useWording().formats.figure("turns", useLiveTotal());
  return <LiveFigure testID="live-total" text={text} size={32} room={7} />;
}

/** The total, and the one button that is START and STOP in turn and never moves. */
export function CountControls({ create }: Pick<NewPileForm, "create">): ReactElement {
  const { t } = useWording();
  const { press } = useRecorder();
  const isLive = useIsLive();
  const windows = useRecording(({ drive }) => drive?.record.windows);
  const counting = openWindow(windows ?? []) !== null;

  const idle = windows?.length ? "stopped" : "notStarted";
  const state = counting ? (isLive ? "counting" : "stillOpen") : isLive ? idle : "needsSignal";
  const toggle = (): void => void press({ kind: counting ? "stop" : "start" });

  return (
    <View className="flex-row items-end gap-2">
      <View className="flex-1">
        <Text variant="stencil" className="tracking-tighter">
          {t("piles.totalRotations")}
        </Text>
        <LiveTotal />
        <Text variant="readout" className="text-xs tracking-tighter" testID="count-state">
          {t(`recording.${state}`)}
        </Text>
      </View>
      <Button
        look={counting ? "solid" : "next"}
        icon={counting ? "square" : "play"}
        label={t(counting ? "recording.stop" : "recording.start")}
        accessibilityHint={t(`recording.${state}`)}
        className="h-19 w-[52%] px-1"
        labelClassName="font-words-heavy"
        labelSize={26}
        disabled={state === "needsSignal"}
        onPress={windows ? toggle : () => create(toggle)}
      />
    </View>
  );
}
