import type { ReactElement } from "react";
import { View } from "react-native";

import { Panel } from "@/components/common/Panel";
import { Text } from "@/components/ui/text";
import { useWording } from "@/i18n/wording";

import { useLiveValue } from "../hooks/useRecorder";
import { LiveFigure } from "./LiveFigure";

const TILES = [
  { label: "piles.angleShort", field: "angle", quantity: "angle", testID: "live-angle", flex: 1 },
  { label: "piles.rpm", field: "rpm", quantity: "rpm", testID: "live-rpm", flex: 1 },
  { label: "piles.count", field: "rotations", quantity: "turns", testID: "live-count", flex: 1.4 },
] as const;

function LiveValue({ field, quantity, testID, flex }: (typeof TILES)[number]): ReactElement {
  const text = useWording().formats.withUnit(quantity, useLiveValue(field));
  return <LiveFigure testID={testID} text={text} size={26} room={flex * 4.8} />;
}

export function LiveTiles(): ReactElement {
  const { t } = useWording();
  return (
    <View className="flex-row gap-2">
      {TILES.map((tile) => (
        <Panel key={tile.field} className="py-2 pl-3 pr-0" style={{ flex: tile.flex }}>
          <Text variant="stencil" className={tile.field === "rpm" ? "normal-case" : ""}>
            {t(tile.label)}
          </Text>
          <LiveValue {...tile} />
        </Panel>
      ))}
    </View>
  );
}
