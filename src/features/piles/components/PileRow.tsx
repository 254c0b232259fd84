import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useWording } from "@/i18n/wording";

import type { Pile } from "../types";

type Props = {
  pile: Pick<Pile, "pileCode" | "maxTorqueNm" | "totalRotations" | "depthM">;
  /** What the tag leaves unsaid: the status beside a result, or a count of flags. */
  remark?: string;
  tag: ReactNode;
  onOpen(): void;
};

export function PileRow({ pile, remark, tag, onOpen }: Props): ReactElement {
  const { t, formats } = useWording();
  return (
    <Pressable
      role="button"
      testID="pile-row"
      className="flex-row items-center gap-2 border-b border-rule py-3 pl-4 pr-3 active:bg-well"
      onPress={onOpen}
    >
      <View className="flex-1 gap-1.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <View className="max-w-full flex-row flex-wrap items-baseline gap-x-2">
            <Text variant="strong" className="max-w-full">
              {pile.pileCode}
            </Text>
            {remark ? (
              <Text variant="aside" className="text-xs">
                {remark}
              </Text>
            ) : null}
          </View>
          {tag}
        </View>
        <View className="flex-row flex-wrap justify-between gap-x-4">
          <Text variant="readout" className="tracking-tight text-ink">
            {`${t("piles.max")} ${formats.withUnit("torque", pile.maxTorqueNm)}`}
          </Text>
          <Text variant="readout" className="tracking-tight">
            {t("piles.rotationsShort", { turns: formats.figure("turns", pile.totalRotations) })}
          </Text>
          <Text variant="readout" className="tracking-tight">
            {formats.withUnit("depth", pile.depthM)}
          </Text>
        </View>
      </View>
      <Icon name="chevron-right" />
    </Pressable>
  );
}
