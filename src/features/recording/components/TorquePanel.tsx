import type { ReactElement } from "react";
import { View } from "react-native";

import { HeroFigure } from "@/components/common/HeroFigure";
import { Panel } from "@/components/common/Panel";
import { TONES } from "@/components/common/tones";
import { Text } from "@/components/ui/text";
import type { Criteria } from "@/features/jobs/types";
import { useWording } from "@/i18n/wording";

import { useAlerts } from "../hooks/useGuidance";
import { useLiveValue, useRecording } from "../hooks/useRecorder";
import { ALERT_TONES } from "./AlertBanners";
import { TorqueGauge } from "./TorqueGauge";

function LiveTorque({ size }: { size: number }): ReactElement {
  const { formats } = useWording();
  const torque = formats.figure("torque", useLiveValue("torque"));
  return (
    <HeroFigure
      testID="live-torque"
      size={size}
      value={torque}
      unit={formats.units.torque.symbol}
    />
  );
}

function MaxTorque(): ReactElement | null {
  const { t, formats } = useWording();
  const maxNm = useRecording(({ drive }) => drive?.maxTorqueNm ?? null);
  return maxNm === null ? null : (
    <Text variant="readout">{`${t("piles.max")} ${formats.figure("torque", maxNm)}`}</Text>
  );
}

export function TorquePanel({ job, size }: { job: Criteria; size: number }): ReactElement {
  const { t } = useWording();
  // The panel is always in view, so it takes the colour of the gravest alert.
  const [alert] = useAlerts();
  return (
    <Panel className={`py-2.5 ${alert ? TONES[ALERT_TONES[alert]].box : ""}`}>
      <View className="min-h-[21px] flex-row items-center justify-between">
        <Text variant="stencil">{t("piles.torque")}</Text>
        <MaxTorque />
      </View>
      <LiveTorque size={size} />
      <TorqueGauge job={job} />
    </Panel>
  );
}
