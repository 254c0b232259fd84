import type { ReactElement } from "react";

import { GroupTitle } from "@/components/common/GroupTitle";
import { Line } from "@/components/common/Line";
import { PickerLine } from "@/components/common/PickerLine";
import { SwitchLine } from "@/components/common/SwitchLine";
import { useWording } from "@/i18n/wording";
import { SLOT_MS } from "@/lib/limits";

import { DEPTH_STEPS } from "../depthStep";
import { useSettings } from "../hooks/useSettings";
import type { SettingsGroupProps } from "../types";

export function RecordingSettings({ onChange }: SettingsGroupProps): ReactElement {
  const { t, formats } = useWording();
  const settings = useSettings();
  const stepSetting = settings.depthUnit === "ft" ? "depthStepFt" : "depthStepM";
  return (
    <>
      <GroupTitle text={t("settings.recording")} />
      <PickerLine<number>
        label={t("settings.depthStep")}
        value={settings[stepSetting]}
        options={DEPTH_STEPS[settings.depthUnit].map((value) => ({
          value,
          label: formats.withUnit("depth", value / formats.units.depth.perSi),
        }))}
        onChange={(step) => onChange({ [stepSetting]: step })}
      />
      <SwitchLine
        label={t("settings.sounds")}
        hint={t("settings.soundsHint")}
        on={settings.sounds}
        onChange={(sounds) => onChange({ sounds })}
      />
      <Line
        label={t("settings.sampleRate")}
        value={t("settings.sampleRateValue", { rate: formats.number(1000 / SLOT_MS) })}
      />
    </>
  );
}
