import { flagsOf } from "../../support/figures";
import { startedPile, type Site } from "../../support/site";

function offerFix(site: Site, accuracyM: number | null, ageMs = 0, latitude = 47.8) {
  site.phone.locate({ latitude, longitude: 0, accuracyM, takenAt: site.handset.wallMs() - ageMs });
}

test("a fresh fix at ±12 m is kept over a 10-minute-old one at ±4 m", async () => {
  const site = await startedPile();
  offerFix(site, 4, 600_000, 1);
  offerFix(site, 12);
  expect((await site.finish()).pile).toMatchObject({ latitude: 47.8, gpsAccuracyM: 12 });
});

test("with only a fix older than the pile, no location is recorded", async () => {
  const site = await startedPile();
  offerFix(site, 4, 600_000);
  expect((await site.finish()).pile).toMatchObject({ latitude: null, longitude: null });
});

test("the most accurate fix of the first minute is kept, and the watch then ends", async () => {
  const site = await startedPile();
  for (const accuracyM of [null, 30, 8, 15]) offerFix(site, accuracyM);
  site.handset.wait(60_000);
  offerFix(site, 2);
  site.handset.wait(1000);
  expect(site.phone.seen.locating).toBe(false);
  expect((await site.finish()).pile.gpsAccuracyM).toBe(8);
});

test("with no fix in the first minute, the first one after it is kept", async () => {
  const site = await startedPile();
  site.handset.wait(90_000);
  offerFix(site, 40);
  offerFix(site, 3);
  expect((await site.finish()).pile.gpsAccuracyM).toBe(40);
});

test("a denied permission does not block the recording", async () => {
  const site = await startedPile();
  site.phone.locate(null);
  expect(site.state().locationUnavailable).toBe(true);
  site.turn(2, 3000);
  expect((await site.finish()).pile).toMatchObject({ latitude: null, totalRotations: 2 });
});

test("latitude 0 is a place, which Resume does not replace", async () => {
  const site = await startedPile();
  offerFix(site, 20, 0, 0);
  await site.recorder.flush();
  await site.crash();
  await site.recorder.resumeStranded();
  offerFix(site, 3);
  expect((await site.finish()).pile).toMatchObject({ latitude: 0, gpsAccuracyM: 20 });
});

test.each([
  [50, []],
  [50.1, ["poorGps"]],
])("a fix at ±%d m raises %j", async (accuracyM, flags) => {
  const site = await startedPile();
  offerFix(site, accuracyM);
  expect(flagsOf(await site.finish())).toEqual(flags);
});
