import { openApp } from "./app";
import { ftlbf } from "./figures";
import { scriptedLink, wire } from "./scriptedLink";

/** The app beside a machine whose sensor the test works, in virtual time. */
export async function openSite() {
  let scripted = scriptedLink();
  const app = await openApp(() => (scripted = scriptedLink()).link, { host: "sensor", port: 1 });
  const { handset } = app;
  /** What the sensor carries from one message to the next. */
  const device = { serial: "HX-0042", rotations: 0 };

  const machine = {
    device,
    far: () => scripted.far,
    /** One message, `afterMs` from now. */
    send(fields: Record<string, unknown> = {}, afterMs = 100) {
      handset.wait(afterMs);
      if (typeof fields.rotations === "number") device.rotations = fields.rotations;
      scripted.far.write(`${wire({ ...device, ts: handset.now(), ...fields })}\n`);
    },
    /** Ten messages a second, with the count following the RPM. */
    run(ms: number, { rpm = 0, ...fields }: Record<string, number> = {}) {
      for (let beat = 0; beat < Math.round(ms / 100); beat += 1) {
        const rotations = Math.round((device.rotations + rpm / 600) * 1e6) / 1e6;
        machine.send({ ...fields, rpm, rotations });
      }
    },
    turn(turns: number, torqueFtlbf: number, { rpm = 12, angle = 0 } = {}) {
      machine.run((turns / rpm) * 60_000, { torque: ftlbf(torqueFtlbf), rpm, angle });
    },
    /** One foot in four turns at each torque, each marked with the step button. */
    driveFeet(...torquesFtlbf: number[]) {
      for (const torque of torquesFtlbf) {
        machine.turn(4, torque);
        app.step();
      }
    },
  };
  return Object.assign(app, machine);
}

export type Site = Awaited<ReturnType<typeof openSite>>;

/** A pile with one idle reading at this count, and START pressed. */
export async function startedPile(rotations = 0) {
  const site = await openSite();
  site.begin();
  site.send({ rotations });
  site.press("start");
  await site.recorder.flush();
  return site;
}
