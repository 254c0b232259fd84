import * as fc from "fast-check";

import { summarisePile } from "@/features/piles/summary";

import { ft, inFtlbf } from "../../support/figures";
import { startedPile, type Site } from "../../support/site";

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
      expect(await site.liveRows()).toEqual(whole.depthRows);
    }
    site.handset.file.close();
  });
  await fc.assert(property, { seed: 5, numRuns: 100 });
});

const liveAverages = async (site: Site) =>
  (await site.liveRows()).map((row) => inFtlbf(row.averageNm));

test("the live depth log goes on while writes fail, from stored and unsaved readings alike", async () => {
  const site = await startedPile();
  site.driveFeet(1000, 2000, 3000);
  site.turn(2, 3000);
  await site.recorder.flush();
  site.handset.disk.full = true;
  site.turn(2, 5000);
  site.step();
  expect(await liveAverages(site)).toEqual([1000, 2000, 3000, 4000]);
  site.driveFeet(6000);
  expect(await liveAverages(site)).toEqual([1000, 2000, 3000, 4000, 6000]);
  expect(site.state().unsavedCount).toBe(300);
});

test("the live depth log is back after Resume, and is not the next pile's", async () => {
  const site = await startedPile();
  site.driveFeet(1000, 2000);
  await site.recorder.flush();
  await site.crash();
  await site.recorder.resumeStranded();
  expect(await liveAverages(site)).toEqual([1000, 2000]);

  site.driveFeet(3000);
  await site.finish();
  site.begin();
  expect(await site.liveRows()).toEqual([]);
});

test("marks read only the readings of the rows that they change, however many come at once", async () => {
  const site = await startedPile();
  site.driveFeet(...Array(10).fill(1000));
  await site.liveRows();
  const query = jest.spyOn(site.db, "query");
  site.driveFeet(2000, 3000);
  expect((await liveAverages(site)).slice(-3)).toEqual([1000, 2000, 3000]);
  const read = await Promise.all(query.mock.results.map(({ value }) => value));
  expect(Math.round(read.flat().length / 200)).toBe(3);
});
