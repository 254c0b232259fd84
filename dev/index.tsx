import { registerRootComponent } from "expo";
import type { ReactElement } from "react";

import { Pilewright } from "@/shell/Pilewright";

import { rig } from "./rig";
import { services } from "./services";

function DevEntry(): ReactElement {
  return <Pilewright services={services} />;
}

globalThis.rig = rig;
registerRootComponent(DevEntry);
