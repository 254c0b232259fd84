import { registerRootComponent } from "expo";
import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Pilewright } from "@/shell/Pilewright";

import { flags } from "./flags";
import { LoadingJobs } from "./panel/LoadingJobs";
import { Workbench } from "./panel/Workbench";
import { rig } from "./rig";
import { loadProgress } from "./samples/load";
import { services } from "./services";

function DevEntry(): ReactElement {
  const progress = useStore(loadProgress);
  const screen = progress ? <LoadingJobs {...progress} /> : <Pilewright services={services} />;
  return flags.bare ? screen : <Workbench>{screen}</Workbench>;
}

globalThis.rig = rig;
registerRootComponent(DevEntry);
