import type { ReactElement } from "react";
import { View } from "react-native";

import { GroupTitle } from "@/components/common/GroupTitle";
import { OptionStrip } from "@/components/common/OptionStrip";
import { Text } from "@/components/ui/text";
import type { ListedPile } from "@/features/piles/types";
import { useWording } from "@/i18n/wording";

import type { PileChoice } from "../hooks/usePileChoice";

type Props = { piles: readonly ListedPile[]; choice: PileChoice };

export function PileScope({ piles, choice }: Props): ReactElement {
  const { t } = useWording();
  const recording = piles.find(({ summary }) => summary === null)?.pile;
  return (
    <View className="gap-2 px-4 pb-2">
      <GroupTitle text={t("piles.title")} className="px-0 pb-0 pt-4" />
      <OptionStrip
        kind="radio"
        label={t("piles.title")}
        value={choice.scope}
        options={[
          { value: "all", label: t("reports.all", { count: piles.length - (recording ? 1 : 0) }) },
          { value: "today", label: t("reports.today", { piles: choice.todayCount }) },
          { value: "chosen", label: t("reports.choose") },
        ]}
        onChange={choice.setScope}
      />
      {recording && (
        <Text variant="aside">{t("reports.stillRecording", { code: recording.pileCode })}</Text>
      )}
    </View>
  );
}
