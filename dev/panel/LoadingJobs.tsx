import type { ReactElement } from "react";

import { RIG_COLOURS } from "./colours";

export function LoadingJobs({ done, total }: { done: number; total: number }): ReactElement {
  return (
    <div className="rig-ui rig-loading" style={RIG_COLOURS} role="status">
      <h2>A simulated crew is at work</h2>
      <progress value={done} max={total} aria-label="Piles driven" />
      <p className="rig-hint">
        {done} of {total} piles driven
      </p>
    </div>
  );
}
