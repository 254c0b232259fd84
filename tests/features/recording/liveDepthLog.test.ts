import * as fc from "fast-check";

import { summarisePile } from "@/features/piles/summary";

import { ft } from "../../support/figures";
import { startedPile } from "../../support/site";

test("the live depth log is the whole pile's after every step, undo, typed depth and idle foot", async () => {
  const move = fc.record({
    torque: fc.oneof(
      { arbitrary: fc.integer({ min: 1000, max: 6000 }), weight: 5 },
      fc.constant(0),
    ),
    press: fc.oneof(
      { arbitrary: fc.constant("step"), weight: 6 },
      fc.constant("undo"),
      fc.nat(16).map((halves) => halves / 2),
    ),
    looks: fc.nat(4).map(Boolean),
  });
  const property = fc.asyncProperty(fc.array(move, { minLength: 15 }), async (moves) => {
    const site = await startedPile();
    for (const { torque, press, looks } of moves) {
      site.turn(0.1, torque);
      if (press === "step") site.step();
      else if (press === "undo") site.press("undoMark");
      else site.type(ft(press));
      if (!looks) continue;
      const whole = summarisePile(site.state().drive!.record, await site.rows());
      expect(site.recorder.depthRows()).toEqual(whole.depthRows);
    }
    site.handset.file.close();
  });
  await fc.assert(property, { seed: 5, numRuns: 100 });
});
