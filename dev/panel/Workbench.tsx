import "./workbench.css";
import "./controls.css";

import { useState, type ReactElement, type ReactNode } from "react";

import { RIG_COLOURS } from "./colours";
import { Choice } from "./controls";
import { OutputSheet } from "./OutputSheet";
import { Panel } from "./Panel";
import { PileHeadline } from "./PileTruth";

const FRAMES = ["phone", "tablet"] as const;

/** The app in a frame beside the panel. In a narrow window the panel folds into a strip below it. */
export function Workbench({ children }: { children: ReactNode }): ReactElement {
  const [frame, setFrame] = useState<(typeof FRAMES)[number]>("phone");
  const [unfolded, setUnfolded] = useState(false);

  return (
    <div className="rig-bench" style={RIG_COLOURS}>
      <div className="rig-stage">
        <div className="rig-frame" data-frame={frame}>
          {children}
        </div>
      </div>
      <aside className="rig-ui rig-side" aria-label="Simulator">
        <button
          className="rig-handle"
          aria-expanded={unfolded}
          aria-label="Simulator controls"
          onClick={() => setUnfolded(!unfolded)}
        >
          <PileHeadline />
        </button>
        <Panel>
          <Choice label="Frame" options={FRAMES} value={frame} onChange={setFrame} />
        </Panel>
      </aside>
      <OutputSheet />
    </div>
  );
}
