import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";

import { OptionStrip } from "@/components/common/OptionStrip";
import { Text } from "@/components/ui/text";
import { useWording } from "@/i18n/wording";

import type { TypedJob } from "../jobRules";

export function JudgedTorqueField(): ReactElement {
  const { t } = useWording();
  const { field } = useController<TypedJob>({ name: "judgedTorque" });
  return (
    <View className="gap-1.5">
      <Text variant="strong">{t("criteria.judged")}</Text>
      <OptionStrip
        kind="radio"
        label={t("criteria.judged")}
        value={field.value}
        options={[
          { value: "final", label: t("piles.finalTorque") },
          { value: "finalLength", label: t("criteria.finalLengthAverage") },
        ]}
        onChange={field.onChange}
      />
      <Text variant="aside">{t("criteria.judgedHint")}</Text>
    </View>
  );
}
