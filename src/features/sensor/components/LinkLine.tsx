import type { ReactElement } from "react";

import { Line } from "@/components/common/Line";
import { useWording } from "@/i18n/wording";

import { useSensorState } from "../hooks/useSensor";

/** Leads to Device connect. It does not dial, so that Settings never raises a network prompt. */
export function LinkLine({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useWording();
  const status = useSensorState((state) => state.status);
  return (
    <Line
      label={t("sensor.title")}
      value={status === "disconnected" ? undefined : t(`sensor.${status}`)}
      onPress={onPress}
    />
  );
}
