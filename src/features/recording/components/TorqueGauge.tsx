import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import type { Criteria } from "@/features/jobs/types";
import { useWording } from "@/i18n/wording";

import { useLiveValue } from "../hooks/useRecorder";

/** Without a rating to end the scale, it runs this far past the target. */
const HEADROOM = 1.3;

function Fill({ fullNm }: { fullNm: number }): ReactElement {
  const share = Math.min(1, (useLiveValue("torque") ?? 0) / fullNm);
  return <View className="h-3.5 rounded-full bg-trace" style={{ width: `${share * 100}%` }} />;
}

export function TorqueGauge({
  job: { targetTorqueNm, ratingNm },
}: {
  job: Criteria;
}): ReactElement | null {
  const { t, formats } = useWording();
  const fullNm = ratingNm ?? (targetTorqueNm && targetTorqueNm * HEADROOM);
  if (!fullNm) return null;

  const marks = [
    { label: t("criteria.targetShort"), torqueNm: targetTorqueNm, color: "bg-good" },
    { label: t("criteria.ratingShort"), torqueNm: ratingNm, color: "bg-fault" },
  ].filter((mark) => mark.torqueNm !== null);

  return (
    <>
      <View className="mb-1.5 mt-1 h-3.5 rounded-full bg-well">
        <Fill fullNm={fullNm} />
        {marks.map(({ label, torqueNm, color }) => (
          <View
            key={label}
            className={`absolute -top-1 -ml-0.5 h-[22px] w-[3px] ${color}`}
            style={{ left: `${((torqueNm ?? 0) / fullNm) * 100}%` }}
          />
        ))}
      </View>
      <View
        className={`flex-row flex-wrap gap-x-3 ${marks.length > 1 ? "justify-between" : "justify-end"}`}
      >
        {marks.map(({ label, torqueNm }) => (
          <Text
            key={label}
            variant="readout"
          >{`${label} ${formats.figure("torque", torqueNm)}`}</Text>
        ))}
      </View>
    </>
  );
}
