import type { ReactElement } from "react";
import { View } from "react-native";

import { GroupTitle } from "@/components/common/GroupTitle";
import { Text } from "@/components/ui/text";
import { useWording } from "@/i18n/wording";

export function JoinSteps(): ReactElement {
  const { t } = useWording();
  return (
    <>
      <GroupTitle text={t("sensor.joinWifi")} />
      {[t("sensor.stepPower"), t("sensor.stepJoin"), t("sensor.stepStay")].map((step, index) => (
        <View key={step} className="flex-row gap-3 px-4 py-1.5">
          <View className="h-8 w-8 items-center justify-center rounded-full bg-well">
            <Text variant="readout" className="font-digits-strong text-ink">
              {index + 1}
            </Text>
          </View>
          <Text className="flex-1 pt-1">{step}</Text>
        </View>
      ))}
    </>
  );
}
