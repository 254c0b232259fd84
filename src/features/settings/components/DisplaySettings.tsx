import type { ReactElement } from "react";

import { GroupTitle } from "@/components/common/GroupTitle";
import { PickerLine } from "@/components/common/PickerLine";
import { APPEARANCES, LANGUAGE_CHOICES } from "@/db/schema";
import { useWording } from "@/i18n/wording";
import type { Language } from "@/lib/locale";
import { DEPTH_UNITS, TORQUE_UNITS, unitsFor } from "@/lib/units";

import { useSettings } from "../hooks/useSettings";
import type { SettingsGroupProps } from "../types";

/** Each in its own language, so that anyone can find the way back. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  fr: "Français",
  pt: "Português",
  de: "Deutsch",
};

export function DisplaySettings({ onChange }: SettingsGroupProps): ReactElement {
  const { t } = useWording();
  const settings = useSettings();
  return (
    <>
      <GroupTitle text={t("settings.display")} className="pt-2" />
      <PickerLine
        label={t("settings.language")}
        value={settings.language}
        options={LANGUAGE_CHOICES.map((value) => ({
          value,
          label: value === "system" ? t("settings.system") : LANGUAGE_NAMES[value],
        }))}
        onChange={(language) => onChange({ language })}
      />
      <PickerLine
        label={t("settings.appearance")}
        value={settings.appearance}
        options={APPEARANCES.map((value) => ({ value, label: t(`settings.${value}`) }))}
        onChange={(appearance) => onChange({ appearance })}
      />
      <PickerLine
        label={t("settings.torqueUnit")}
        value={settings.torqueUnit}
        options={TORQUE_UNITS.map((value) => ({
          value,
          label: unitsFor({ ...settings, torqueUnit: value }).torque.symbol,
        }))}
        onChange={(torqueUnit) => onChange({ torqueUnit })}
      />
      <PickerLine
        label={t("settings.depthUnit")}
        value={settings.depthUnit}
        options={DEPTH_UNITS.map((value) => ({ value, label: value }))}
        onChange={(depthUnit) => onChange({ depthUnit })}
      />
    </>
  );
}
