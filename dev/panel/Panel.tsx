import { useState, type ReactElement, type ReactNode } from "react";

import { DEVICE_TYPES } from "@/db/schema";

import { rig } from "../rig";
import { loadProgress } from "../samples/load";
import { GROUNDS } from "../simulator/ground";
import { ON_SITE } from "../standIns/location";
import { Choice, Toggle } from "./controls";
import { PileTruth } from "./PileTruth";
import { useRefresh } from "./useRefresh";

const SPEEDS = [1, 5, 20];

export function Panel({ children }: { children: ReactNode }): ReactElement {
  const refresh = useRefresh();
  const [loadFault, setLoadFault] = useState<string | null>(null);
  const { sensor, location, network, storage } = rig;
  const { simulator } = sensor;
  const { pile, model } = simulator.record();

  function loadSamples(): void {
    setLoadFault(null);
    rig.samples.load().catch((error: Error) => setLoadFault(error.message));
  }

  return (
    <div className="rig-panel" onChange={refresh} onPointerLeave={() => setLoadFault(null)}>
      <section>
        <h2>
          Site simulator <small>{simulator.reading().serial}</small>
        </h2>
        <PileTruth pile={pile} />
        <div className="rig-buttons">
          <button className="rig-main" onClick={simulator.drive}>
            Drive
          </button>
          <button onClick={simulator.pause}>Pause</button>
          <button onClick={() => simulator.nextPile()}>Next pile</button>
        </div>
        <Choice
          label="Ground"
          options={GROUNDS}
          value={pile.ground}
          onChange={simulator.setGround}
        />
        <Choice
          label="Fast-forward"
          options={SPEEDS}
          suffix="×"
          value={sensor.speed()}
          onChange={sensor.setSpeed}
        />
        <Choice label="Model" options={DEVICE_TYPES} value={model} onChange={simulator.setModel} />
      </section>

      <section>
        <h3>Trouble on the link</h3>
        <div className="rig-buttons">
          <button onClick={() => sensor.goSilent(4000 * sensor.speed())}>Silence for 4 s</button>
          <button onClick={simulator.resetCounter}>Reset counter</button>
          <button onClick={sensor.sendGarbage}>Send garbage</button>
        </div>
        <Toggle label="Refuse connections" on={sensor.isRefusing()} onChange={sensor.refuse} />
      </section>

      <section>
        <h3>Trouble on the phone</h3>
        <Toggle
          label="Deny location"
          on={location.isDenied()}
          onChange={(denied) => location.set(denied ? "denied" : ON_SITE)}
        />
        <Toggle
          label="Airplane mode"
          on={!network.isOnline()}
          onChange={(flying) => network.setOnline(!flying)}
        />
        <Toggle label="Fail writes" on={storage.isFailingWrites()} onChange={storage.failWrites} />
      </section>

      <section>
        {children}
        <button disabled={loadProgress.getState() !== null} onClick={loadSamples}>
          Load sample jobs
        </button>
        {loadFault && (
          <p className="rig-fault" role="alert">
            {loadFault}
          </p>
        )}
      </section>
    </div>
  );
}
