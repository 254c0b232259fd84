import type { ReactElement } from "react";
import { View } from "react-native";

import { Banner } from "@/components/common/Banner";
import { Line } from "@/components/common/Line";
import { useWording } from "@/i18n/wording";
import { NO_FIGURE } from "@/lib/formats";

import { useSensorState, useSignalAgeMs } from "../hooks/useSensor";
import { LINK_LOOKS } from "../linkLooks";

function SignalAgeLine(): ReactElement {
  const { t, formats } = useWording();
  const ageMs = useSignalAgeMs();
  const age =
    ageMs === null
      ? NO_FIGURE
      : t("sensor.seconds", { seconds: formats.number(ageMs / 1000, 1, true) });
  return <Line label={t("sensor.signalAge")} value={age} />;
}

export function LinkReport(): ReactElement {
  const { t, formats } = useWording();
  const status = useSensorState((state) => state.status);
  const model = useSensorState((state) => state.latest?.message.model);
  const serial = useSensorState((state) => state.latest?.message.serial);
  const droppedCount = useSensorState((state) => state.droppedCount);

  return (
    <>
      <View className="px-4 pb-2">
        <Banner
          {...LINK_LOOKS[status]}
          role="status"
          testID="link-state"
          title={t(`sensor.${status}`)}
          hint={t(`sensor.${status}Hint`)}
        />
      </View>
      <Line label={t("sensor.deviceType")} value={model ? t(`sensor.${model}`) : NO_FIGURE} />
      <Line label={t("sensor.serial")} value={serial ?? NO_FIGURE} />
      <SignalAgeLine />
      <Line
        label={t("sensor.dropped")}
        value={formats.number(droppedCount)}
        valueTestID="dropped-count"
      />
    </>
  );
}
