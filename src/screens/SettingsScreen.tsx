import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { GroupTitle } from "@/components/common/GroupTitle";
import { Page } from "@/components/common/Page";
import { WriteFault } from "@/components/common/WriteFault";
import { BackupLines } from "@/features/backup/components/BackupLines";
import { LinkLine } from "@/features/sensor/components/LinkLine";
import { DisplaySettings } from "@/features/settings/components/DisplaySettings";
import { PrivacyLine } from "@/features/settings/components/PrivacyLine";
import { RecordingSettings } from "@/features/settings/components/RecordingSettings";
import { ReportSettings } from "@/features/settings/components/ReportSettings";
import { useSettingsStore } from "@/features/settings/hooks/useSettings";
import { useWording } from "@/i18n/wording";

import type { ScreenProps } from "./routes";

export function SettingsScreen({ navigation }: ScreenProps<"Settings">): ReactElement {
  const { t } = useWording();
  const { mutate, isError } = useMutation({ mutationFn: useSettingsStore().change });

  return (
    <Page scrolls title={t("settings.title")} footer={isError && <WriteFault />}>
      <DisplaySettings onChange={mutate} />
      <RecordingSettings onChange={mutate} />
      <LinkLine onPress={() => navigation.navigate("DeviceConnect")} />
      <ReportSettings onChange={mutate} />
      <GroupTitle text={t("settings.data")} />
      <BackupLines />
      <PrivacyLine />
    </Page>
  );
}
