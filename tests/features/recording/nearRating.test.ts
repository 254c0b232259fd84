import { blankJob } from "@/features/jobs/blankJob";
import { createLookout } from "@/features/recording/guidance/lookout";

import { ftlbf } from "../../support/figures";
import { startedPile } from "../../support/site";

test.each([
  [5440, ["nearRating", "goalReached"]],
  [4663, ["goalReached"]],
])("the City of Edmonds' pile of %i ft·lbf raises %j, once each", async (torque, alerts) => {
  const job = { ...blankJob("ft"), targetTorqueNm: ftlbf(3100), ratingNm: ftlbf(5500) };
  const situation = { job, depthM: null, counting: true, finalLengthNm: () => null };
  const site = await startedPile();
  const lookout = createLookout();
  const raised: string[] = [];
  site.sensor.onSignal((signal) => {
    lookout.take(signal, situation);
    raised.push(...lookout.judge(situation).raised);
  });
  site.driveFeet(2000, torque);
  expect(raised).toEqual(alerts);
});
