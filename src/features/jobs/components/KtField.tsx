import type { ReactElement } from "react";
import { useFormContext } from "react-hook-form";
import { Pressable, View } from "react-native";

import { Text } from "@/components/ui/text";
import { useWording } from "@/i18n/wording";
import { FT_PER_M } from "@/lib/units";

import type { TypedJob } from "../jobRules";
import { JobField } from "./JobField";

/** From Supportworks' product tables. They are offered, never preset: Kt belongs to the pile. */
const PUBLISHED_KT = [
  { shaft: "ktSquare", perFt: 10 },
  { shaft: "ktSlimRound", perFt: 9 },
  { shaft: "ktWideRound", perFt: 7 },
] as const;

export function KtField(): ReactElement {
  const { t, formats } = useWording();
  const { setValue } = useFormContext<TypedJob>();
  return (
    <View className="gap-2">
      <JobField name="ktPerM" label={t("criteria.kt")} hint={t("criteria.ktHint")} />
      <View className="flex-row gap-2">
        {PUBLISHED_KT.map(({ shaft, perFt }) => (
          <Pressable
            key={shaft}
            role="button"
            className="min-h-14 flex-1 rounded-md border border-edge p-2 active:bg-well"
            onPress={() =>
              setValue("ktPerM", formats.editable("kt", perFt * FT_PER_M), {
                shouldDirty: true,
                shouldValidate: true,
              })
            }
          >
            <Text variant="readout" className="font-digits-strong text-ink">
              {formats.figure("kt", perFt * FT_PER_M)}
            </Text>
            <Text variant="aside" className="text-xs">
              {t(`criteria.${shaft}`)}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
