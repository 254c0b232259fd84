import type { ReactElement } from "react";

import { optionalText } from "@/components/common/fieldRules";
import { GroupTitle } from "@/components/common/GroupTitle";
import { useWording } from "@/i18n/wording";

import { recipientRule } from "../recipientRule";
import type { SettingsGroupProps } from "../types";
import { LogoLine } from "./LogoLine";
import { TextSettingLine } from "./TextSettingLine";

export function ReportSettings({ onChange }: SettingsGroupProps): ReactElement {
  const wording = useWording();
  const { t } = wording;
  return (
    <>
      <GroupTitle text={t("settings.reports")} />
      <TextSettingLine
        setting="companyName"
        rule={optionalText}
        label={t("settings.companyName")}
        autoCapitalize="words"
      />
      <LogoLine onChange={onChange} />
      <TextSettingLine
        setting="defaultRecipient"
        rule={recipientRule(wording)}
        label={t("settings.recipient")}
        hint={t("settings.recipientHint")}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
