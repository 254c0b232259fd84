import type { ReactElement } from "react";
import { View } from "react-native";

import { Figure } from "@/components/common/Figure";
import { HeroFigure } from "@/components/common/HeroFigure";
import { Panel } from "@/components/common/Panel";
import { Text } from "@/components/ui/text";
import { useWording } from "@/i18n/wording";

import type { PileView } from "./pileView";
import { ResultTag } from "./ResultTag";

export function PileHeadline({ record: { pile, summary }, assessment }: PileView): ReactElement {
  const { t, formats } = useWording();
  return (
    <View className="gap-2">
      <Panel>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Text variant="stencil">{t("piles.finalTorque")}</Text>
          <ResultTag assessment={assessment} testID="pile-result" />
        </View>
        <HeroFigure
          testID="pile-final"
          size={52}
          value={formats.figure("torque", summary.finalTorqueNm)}
          unit={formats.units.torque.symbol}
        />
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="readout">
            {t("piles.max")}{" "}
            <Text variant="readout" testID="pile-max">
              {formats.figure("torque", summary.maxTorqueNm)}
            </Text>
          </Text>
          <Text variant="readout">
            {t("piles.average")}{" "}
            <Text variant="readout" testID="pile-average">
              {formats.figure("torque", summary.averageTorqueNm)}
            </Text>
          </Text>
        </View>
      </Panel>
      <View className="flex-row gap-2">
        <Panel className="shrink grow basis-auto">
          <Figure
            testID="pile-total"
            label={t("piles.totalRotations")}
            value={formats.figure("turns", summary.totalRotations)}
          />
        </Panel>
        <Panel className="min-w-32 grow basis-auto">
          <Figure
            testID="pile-depth"
            label={t("piles.depth")}
            value={formats.figure("depth", pile.depthM)}
            unit={formats.units.depth.symbol}
          />
        </Panel>
      </View>
    </View>
  );
}
