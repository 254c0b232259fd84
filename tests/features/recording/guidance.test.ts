import { blankJob } from "@/features/jobs/blankJob";
import type { Criteria } from "@/features/jobs/types";
import { createGuidance } from "@/features/recording/guidance/guidance";

import { ft, ftlbf } from "../../support/figures";
import { settle } from "../../support/handset";
import { startedPile } from "../../support/site";

const EDMONDS = { targetTorqueNm: ftlbf(3100), ratingNm: ftlbf(5500) };

async function guidedPile(criteria: Partial<Criteria>) {
  const site = await startedPile();
  const sounds: string[] = [];
  const cues = { sound: (cue: string) => void sounds.push(cue), vibrate() {} };
  const guidance = createGuidance({ ...site, cues, soundsOn: () => true });
  guidance.follow({ ...blankJob("ft"), ...criteria });
  return { site, sounds, banners: () => guidance.store.getState().alerts };
}

test.each([
  [5440, ["nearRating", "goalReached"]],
  [4663, ["goalReached"]],
])("the City of Edmonds' pile of %i ft·lbf raises %j, once each", async (torque, alerts) => {
  const { site, sounds } = await guidedPile(EDMONDS);
  site.driveFeet(2000, torque);
  expect(sounds).toEqual(alerts);
});

test("ripple around a level sounds once, and a real fall arms the alert again", async () => {
  const { site, sounds, banners } = await guidedPile({ ratingNm: ftlbf(5000) });
  for (let ripple = 0; ripple < 10; ripple += 1) {
    site.turn(0.5, 4550);
    site.turn(0.5, 4400);
  }
  expect(sounds).toEqual(["nearRating"]);
  site.turn(1, 2000);
  expect(banners()).toEqual([]);
  site.turn(0.1, 5100);
  expect([sounds, banners()]).toEqual([["nearRating", "overRating"], ["overRating"]]);
});

test("a spike on a cobble is not the target, and the target waits for the minimum depth", async () => {
  const { site, sounds } = await guidedPile({ targetTorqueNm: ftlbf(3100), minDepthM: ft(2) });
  site.driveFeet(3500, 2000);
  site.turn(0.2, 4000);
  site.turn(2, 2000);
  expect(sounds).toEqual([]);
  site.turn(1, 3100);
  expect(sounds).toEqual(["goalReached"]);
});

test("the goal stands while the machine rests, and goes when the pile spins out", async () => {
  const { site, banners } = await guidedPile(EDMONDS);
  site.driveFeet(3500);
  site.run(20_000, { torque: 0 });
  expect(banners()).toEqual(["goalReached"]);
  site.turn(1, 1500);
  expect(banners()).toEqual([]);
});

test("a pile that breaks through to no load on its way to the minimum depth has not reached its goal", async () => {
  const { site, sounds } = await guidedPile({ targetTorqueNm: ftlbf(5000), minDepthM: ft(4) });
  site.driveFeet(5500, 200, 200, 200);
  expect(sounds).toEqual([]);
});

test("judged by the final length, the goal waits until that average reaches the target", async () => {
  const { site, sounds } = await guidedPile({ ...EDMONDS, judgedTorque: "finalLength" });
  site.driveFeet(1000, 3300, 3300);
  await settle();
  expect(sounds).toEqual([]);
  site.driveFeet(3300);
  await settle();
  expect(sounds).toEqual(["goalReached"]);
});

test("the foot that reaches the minimum depth is no goal if it pulls the final length under the target", async () => {
  const criteria = { ...EDMONDS, judgedTorque: "finalLength", minDepthM: ft(4) } as const;
  const { site, sounds } = await guidedPile(criteria);
  site.driveFeet(3150, 3150, 3150);
  await settle();
  site.driveFeet(2900);
  await settle();
  expect(sounds).toEqual([]);
});

test("turning without START alerts under load, but not while spinning free", async () => {
  const { site, sounds, banners } = await guidedPile({});
  site.driveFeet(2000);
  site.press("stop");
  site.turn(3, 45);
  expect(sounds).toEqual([]);
  site.turn(3, 2000);
  expect(sounds).toEqual(["notCounting"]);
  site.press("start");
  expect(banners()).toEqual([]);
});

test("a lost connection sounds once however long it lasts, and leaves no stale banner", async () => {
  const { site, sounds, banners } = await guidedPile(EDMONDS);
  site.driveFeet(3500);
  site.handset.wait(30_000);
  expect([sounds, banners()]).toEqual([["goalReached", "connectionLost"], []]);
});
