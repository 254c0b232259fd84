import Feather from "@expo/vector-icons/Feather";
import type { ReactElement } from "react";

import type { Ink } from "@/lib/theme";

import { useColors } from "./stage";

export type IconName = keyof typeof Feather.glyphMap;

type Props = { name: IconName; size?: number; ink?: Ink };

export function Icon({ name, size = 22, ink = "ink" }: Props): ReactElement {
  return <Feather aria-hidden name={name} size={size} color={useColors()[ink]} />;
}
