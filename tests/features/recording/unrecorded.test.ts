import { assess, flagsOf, ft, ftlbf, logOf } from "../../support/figures";
import { startedPile } from "../../support/site";

const TARGET = { targetTorqueNm: ftlbf(5000) };

async function pileAtExtension() {
  const site = await startedPile();
  site.turn(8, 5200);
  site.run(1000, { torque: 0 });
  site.press("stop");
  return site;
}

test("a section that went in without START and without signal needs review", async () => {
  const site = await pileAtExtension();
  site.send({ torque: 0, rpm: 0, rotations: 36 }, 140_000);
  const done = await site.finish();
  expect(done.summary.flags).toEqual([{ code: "unseenTurns", amount: 28 }]);
  expect(assess(done, TARGET).verdict).toBe("review");
});

test("a pile finished while a sensor that was never adopted answers needs review", async () => {
  const site = await pileAtExtension();
  site.device.serial = "HX-0099";
  site.turn(4, 2000);
  expect(flagsOf(await site.finish())).toEqual(["stoppedWithoutSignal"]);
});

test("feet that are typed without signal correct no earlier mark, and get no torque", async () => {
  const site = await startedPile();
  for (const feet of [1, 2, 3, 4]) {
    if (feet <= 2) site.turn(4, 5200);
    else site.handset.wait(20_000);
    site.type(ft(feet));
  }
  const done = await site.finish();
  expect(logOf(done).map(([, , torque]) => torque)).toEqual([5200, 5200, null, null]);
  expect(done.summary.finalTorqueNm).toBeNull();
});

test.each([
  [6, []],
  [60, [{ code: "depthJump", amount: ft(60) }]],
])("%i ft typed four turns after 5 ft raises %j", async (feet, flags) => {
  const site = await startedPile();
  site.driveFeet(5200, 5200, 5200, 5200, 5200);
  site.turn(4, 5200);
  site.type(ft(feet));
  expect((await site.finish()).summary.flags).toEqual(flags);
});
