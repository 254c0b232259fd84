import type { ReactElement } from "react";
import { View } from "react-native";

import { Line } from "@/components/common/Line";
import { Icon } from "@/components/ui/icon";
import { resultPhrase } from "@/features/piles/phrases";
import { useWording } from "@/i18n/wording";

import type { AssessedPile } from "../types";

type Props = { row: AssessedPile; ticked: boolean; onPress(): void };

export function PileTick({ row: { pile, assessment }, ticked, onPress }: Props): ReactElement {
  const wording = useWording();
  const day = wording.formats.date(pile.endedAt ?? pile.startedAt, pile.timeZone);
  return (
    <Line
      role="checkbox"
      aria-checked={ticked}
      label={pile.pileCode}
      hint={`${day} · ${resultPhrase(wording, assessment)}`}
      onPress={onPress}
      end={
        <View
          className={`h-8 w-8 items-center justify-center rounded-sm border ${ticked ? "border-onHiVis bg-hiVis" : "border-edge bg-panel"}`}
        >
          {ticked && <Icon name="check" ink="onHiVis" />}
        </View>
      }
    />
  );
}
