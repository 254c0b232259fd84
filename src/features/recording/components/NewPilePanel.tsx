import type { ReactElement } from "react";
import { View } from "react-native";

import { Field } from "@/components/common/Field";
import { Panel } from "@/components/common/Panel";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useWording } from "@/i18n/wording";

import type { NewPileForm } from "../hooks/useNewPile";

export function NewPilePanel({ control, create }: NewPileForm): ReactElement {
  const { t } = useWording();
  return (
    <Panel className="gap-3">
      <View className="flex-row gap-3">
        <View className="flex-1">
          <Field
            control={control}
            name="pileCode"
            label={t("piles.code")}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </View>
        <View className="flex-1">
          <Field
            control={control}
            name="plannedDepthM"
            label={t("recording.plannedDepth")}
            quantity="depth"
          />
        </View>
      </View>
      <Button label={t("recording.create")} onPress={() => create()} />
      <Text variant="aside">{t("recording.createHint")}</Text>
    </Panel>
  );
}
