import type { ReactElement } from "react";
import { View } from "react-native";

import { Panel } from "@/components/common/Panel";
import { TONES } from "@/components/common/tones";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useWording } from "@/i18n/wording";

import { doubtPhrases } from "../phrases";
import type { PileView } from "./pileView";

/** Every flag, and every check that calls for review, in plain words. */
export function PileDoubts({ job, record, assessment }: PileView): ReactElement | null {
  const doubts = doubtPhrases(useWording(), job, { summary: record.summary, assessment });
  if (doubts.length === 0) return null;

  return (
    <Panel testID="pile-flags" className={`gap-2 ${TONES.caution.box}`}>
      {doubts.map((doubt) => (
        <View key={doubt} className="flex-row gap-2.5">
          <View className="pt-0.5">
            <Icon name="flag" size={17} ink="caution" />
          </View>
          <Text variant="strong" className="flex-1 text-sm text-caution">
            {doubt}
          </Text>
        </View>
      ))}
    </Panel>
  );
}
