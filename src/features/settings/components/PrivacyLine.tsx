import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { Line } from "@/components/common/Line";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useWording } from "@/i18n/wording";

import { version } from "../../../../package.json";

export function PrivacyLine(): ReactElement {
  const { t } = useWording();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <Line label={t("settings.privacyAndVersion")} onPress={() => setOpen(true)} />
      {open && (
        <Sheet
          title={t("settings.privacy")}
          aside={`${t("settings.version")} ${version}`}
          onDismiss={close}
          footer={<Button className="flex-1" label={t("common.close")} onPress={close} />}
        >
          <View className="gap-3 py-2">
            <Text>{t("settings.privacyStorage")}</Text>
            <Text>{t("settings.privacyLocation")}</Text>
            <Text>{t("settings.privacyBackup")}</Text>
          </View>
        </Sheet>
      )}
    </>
  );
}
