import * as fc from "fast-check";

import { openSite } from "../../support/site";
import { lockstep } from "./lockstep";

const one = fc.constantFrom;
const happening = <T extends object, K extends string>(
  weight: number,
  kind: K,
  fields: { [Key in keyof T]: fc.Arbitrary<T[Key]> },
) => ({ weight, arbitrary: fc.record<T>(fields).map((values) => ({ ...values, kind })) });

const measured = {
  turns: one(0, 0.25, 1, 3),
  torque: one(0, 2000, 3500, 6000),
  rpm: one(0, 12, 15),
};
const OTHER_BUTTONS = [
  "stepDepth",
  "undoMark",
  "note",
  "undoNote",
  "adoptStranger",
  "leaveOutBreak",
];

const happenings = fc.oneof(
  happening(24, "message", { ...measured, afterMs: one(20, 100, 200, 400) }),
  happening(2, "backlog", { ...measured, count: one(2, 6) }),
  happening(12, "press", { button: one("start", "start", "stop") }),
  happening(10, "press", { button: one(...OTHER_BUTTONS) }),
  happening(3, "silence", { ms: one(300, 1300, 3000, 9000) }),
  happening(6, "fault", { fault: one("garbage", "reset", "hangUp", "swap", "sensorClock") }),
  happening(1, "phoneClock", { leadMs: one(-3_600_000, 0, 3_600_000) }),
  happening(6, "disk", { state: one("working", "working", "full", "slow") }),
  happening(2, "end", { how: one("finish", "finish", "discard") }),
  happening(3, "restart", { downMs: one(500, 400_000), choice: one("resume", "resume", "finish") }),
);

test("2,000 random runs of messages, presses, faults and restarts store what the rules say", async () => {
  const seen = new Set<string>();
  const runs = fc.array(happenings, { maxLength: 32, size: "max" });

  const property = fc.asyncProperty(runs, async (run) => {
    const site = await openSite();
    const both = lockstep(site, seen);
    const { handset } = site;
    const device = { serial: "A", rotations: 10 };
    let tsLeadMs = 0;
    let nextTsLeadMs = 0;
    function deliver({ turns, torque, rpm }: Record<keyof typeof measured, number>, lateMs = 0) {
      device.rotations += turns;
      both.deliver({ ...device, torque, rpm }, lateMs, tsLeadMs);
    }
    const faults = {
      garbage: both.garble,
      reset: () => (device.rotations = 0),
      hangUp: () => site.far().end(),
      swap: () => (device.serial = device.serial === "A" ? "B" : "A"),
      sensorClock: () => (nextTsLeadMs = tsLeadMs === 0 ? 3_600_000 : 0),
    };

    for (const next of run) {
      if (next.kind === "message") {
        handset.wait(next.afterMs);
        tsLeadMs = nextTsLeadMs;
        deliver(next);
      } else if (next.kind === "backlog") {
        handset.wait(next.count * 600);
        for (let left = next.count - 1; left >= 0; left -= 1) deliver(next, left * 600);
      } else if (next.kind === "press") both.press(next.button);
      else if (next.kind === "silence") handset.wait(next.ms);
      else if (next.kind === "fault") faults[next.fault]();
      else if (next.kind === "phoneClock") handset.wallLeadMs = next.leadMs;
      else if (next.kind === "disk") await both.setDisk(next.state);
      else if (next.kind === "end") await both.end(next.how);
      else await both.restart(next.downMs, next.choice);
      await both.settle();
    }
    await both.finish();
    handset.file.close();
  });
  await fc.assert(property, { seed: 31, numRuns: 2000 });

  // The runs are worth something only if they reach each of these.
  expect([...seen].sort()).toEqual([
    "continued",
    "counterReset",
    "discard on a full disk",
    "discard on a working disk",
    "finish on a full disk",
    "finish on a working disk",
    "interrupted",
    "loadOutsideWindow",
    "noStart",
    "refusal",
    "resumed",
    "sensorChanged",
    "signalGap",
    "stoppedWithoutSignal",
    "turnsLeftOut",
    "unloadedTurns",
    "unseenTurns",
  ]);
}, 240_000);
