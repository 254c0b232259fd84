import "../global.css";

import type { ReactElement } from "react";
import { Text } from "react-native";

import type { Services } from "@/services/types";

export function Pilewright(_props: { services: Services }): ReactElement {
  return <Text className="p-4 text-2xl">Pilewright</Text>;
}
