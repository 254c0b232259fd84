import type { ReactElement } from "react";
import { View } from "react-native";

import { Page } from "@/components/common/Page";
import { Button } from "@/components/ui/button";
import { AddressLine } from "@/features/sensor/components/AddressLine";
import { JoinSteps } from "@/features/sensor/components/JoinSteps";
import { LinkReport } from "@/features/sensor/components/LinkReport";
import { useHeldLink, useSensor } from "@/features/sensor/hooks/useSensor";
import { useWording } from "@/i18n/wording";
import { useServices } from "@/services/context";

export function DeviceConnectScreen(): ReactElement {
  const { t } = useWording();
  const { phone } = useServices();
  const sensor = useSensor();
  useHeldLink();

  return (
    <Page
      scrolls
      title={t("sensor.title")}
      footer={
        <View className="flex-row gap-3">
          <Button
            className="shrink grow px-2"
            label={t("sensor.phoneSettings")}
            onPress={() => phone.openWifiSettings()}
          />
          <Button
            className="shrink grow px-2"
            look="next"
            icon="refresh-cw"
            label={t("common.retry")}
            onPress={() => sensor.retry()}
          />
        </View>
      }
    >
      <LinkReport />
      <AddressLine />
      <JoinSteps />
    </Page>
  );
}
