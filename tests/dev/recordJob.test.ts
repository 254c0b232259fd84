import { randomUUID } from "node:crypto";

import { findJob } from "@/features/jobs/repositories/jobRepository";
import { assessPile } from "@/features/piles/assessment";
import { findCompletedPile } from "@/features/piles/repositories/recordRepository";

import { recordJob, type JobScript } from "../../dev/crew/recordJob";
import { sampleJobs } from "../../dev/samples/jobs";
import { freshDatabase } from "../support/sqlite";

const NOW = Date.UTC(2027, 0, 7, 19);

async function record(script: JobScript) {
  const { db } = await freshDatabase();
  const { jobId, piles } = await recordJob({ db, newId: randomUUID, timeZone: "UTC" }, script);
  const job = (await findJob(db, jobId))!;
  return Promise.all(
    piles.map(async ({ pileId, truth }) => {
      const stored = (await findCompletedPile(db, pileId))!;
      return { ...stored, truth, verdict: assessPile(job, stored.pile, stored.summary).verdict };
    }),
  );
}

test("what the scripted crew stores matches the simulator's own record", async () => {
  const piles = await record({
    job: { name: "Yard" },
    piles: [{ plannedDepthM: 3.048 }, {}],
    startedAt: NOW,
  });
  expect(piles.map(({ summary }) => summary.depthRows.length)).toEqual([10, 21]);
  for (const { pile, summary, windows, truth } of piles) {
    expect(summary.totalRotations).toBeCloseTo(truth.turns, 3);
    expect(summary).toMatchObject({
      maxTorqueNm: truth.maxTorqueNm,
      readingCount: truth.beat,
      flags: [],
    });
    expect(pile.depthM).toBeCloseTo(truth.depthM, 3);
    expect(windows).toHaveLength(truth.sections);
  }
});

test("the newest sample job has a mix of results, and lies in the past", async () => {
  const piles = await record(sampleJobs(NOW).at(-1)!);
  expect(piles.map(({ verdict }) => verdict).join(" ")).toBe(
    "meets meets fallsShort review meets meets",
  );
  expect(piles[3]!.summary.flags).toMatchObject([{ code: "signalGap" }]);
  expect(piles[4]!.pile.notes).toMatch(/^Cobbles/);
  expect(piles.at(-1)!.pile.endedAt).toBeLessThan(NOW);
});
