import type { ReactElement } from "react";

import { FT_PER_M } from "@/lib/units";

import { rig } from "../rig";
import { describePile } from "../simulator/describePile";
import type { SimulatedPile } from "../simulator/pile";
import { useRefresh } from "./useRefresh";

const feetOf = (pile: SimulatedPile): string => (pile.depthM * FT_PER_M).toFixed(1);

function newsOf(pile: SimulatedPile): string {
  if (!rig.sensor.isWanted()) return "Waiting for the app to dial";
  const countdown = pile.waitMs > 0 && !pile.paused ? ` · ${Math.ceil(pile.waitMs / 1000)} s` : "";
  return describePile(pile) + countdown;
}

export function PileHeadline(): ReactElement {
  useRefresh();
  const { pile } = rig.sensor.simulator.record();
  return (
    <>
      <b>Simulator</b>
      <span>{newsOf(pile)}</span>
      <b>{feetOf(pile)} ft</b>
    </>
  );
}

/** What a crew sees by looking at the pile, and the sensor cannot tell the app. */
export function PileTruth({ pile }: { pile: SimulatedPile }): ReactElement {
  return (
    <div className="rig-truth">
      <b>{newsOf(pile)}</b>
      <p>
        <strong>{feetOf(pile)} ft</strong>
        {pile.depthM.toFixed(2)} m · {pile.turns.toFixed(1)} turns
      </p>
      <progress value={pile.depthM} max={pile.plannedDepthM} aria-label="Length in the ground" />
      <span className="rig-hint">Mark each foot in the app as it goes by.</span>
    </div>
  );
}
