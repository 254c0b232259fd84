import { range } from "d3-array";

import { blankJob } from "@/features/jobs/blankJob";
import { saveJob } from "@/features/jobs/repositories/jobRepository";
import { deleteJobWithPiles } from "@/features/piles/repositories/pileRepository";
import { saveReadings } from "@/features/piles/repositories/readingRepository";
import { saveRecord } from "@/features/piles/repositories/recordRepository";
import { UNSAVED_LIMIT } from "@/features/recording/writeQueue";

import { noise } from "../../../dev/simulator/noise";
import { flagsOf } from "../../support/figures";
import { settle } from "../../support/handset";
import { openSite, startedPile } from "../../support/site";

test.each([
  ["running", false],
  ["frozen", true],
])("with timers %s, a reading is on disk before it is 250 ms old", async (_, frozen) => {
  const site = await openSite();
  const { handset } = site;
  site.begin();
  handset.timersFrozen = frozen;
  const sentAt = range(1, 51).map((beat) => beat * 100 + 10 * Math.round(2 * noise(beat)));
  while (handset.now() < sentAt.at(-1)!) {
    handset.wait(10);
    if (sentAt.includes(handset.now())) site.send({}, 0);
    await settle();
    const due = sentAt.filter((at) => handset.now() - at >= 250);
    expect(handset.count("readings")).toBeGreaterThanOrEqual(due.length);
  }
  await site.crash();
  expect((await site.rows()).length).toBeGreaterThanOrEqual(49);
});

test("the last message before a silence is written by the timer, or on leaving the app", async () => {
  const site = await startedPile();
  site.send({ torque: 1 }, 10);
  site.handset.wait(200);
  expect(await site.rows()).toMatchObject([{ torqueNm: 1 }]);

  site.handset.timersFrozen = true;
  site.send({ torque: 2 });
  await settle();
  site.send({ torque: 3 }, 10);
  site.phone.setActive(false);
  expect(await site.rows()).toMatchObject([{ torqueNm: 1 }, { torqueNm: 3 }]);
});

test("a press is committed at once, also behind a commit in flight, and survives a kill", async () => {
  const site = await startedPile(10);
  site.handset.holdCommits();
  site.send({ rotations: 35 });
  await settle();
  site.press("stop");
  site.type(2.5);
  site.note("obstruction");
  await site.handset.releaseCommits();
  await site.crash();

  expect(site.state().stranded!.record).toMatchObject({
    pile: { totalRotations: 25, depthM: 2.5 },
    marks: [{ depthM: 2.5 }],
    events: [{ kind: "obstruction" }],
  });
});

test("failed writes are counted, retried each second, and lose nothing", async () => {
  const site = await openSite();
  site.handset.disk.full = true;
  site.begin();
  site.send();
  site.press("start");
  site.driveFeet(1000, 2000);
  site.press("stop");
  await settle();
  expect([site.state().unsavedCount, site.handset.count("piles")]).toEqual([401, 0]);

  expect(await site.recorder.flush()).toBe(false);
  site.handset.disk.full = false;
  site.handset.wait(950);
  expect(await site.rows()).toEqual([]);
  site.handset.wait(50);
  expect((await site.rows()).map((row) => row.seq)).toEqual(range(401));
  expect(await site.stored()).toEqual(site.state().drive!.record);
  expect(site.state().unsavedCount).toBeNull();
  expect(flagsOf(await site.finish())).toEqual([]);
});

test("a database that really runs out of pages loses nothing once it has room", async () => {
  const site = await startedPile();
  site.handset.file.exec("PRAGMA max_page_count = 1");
  site.turn(10, 3000);
  await expect(site.recorder.finish()).rejects.toThrow();
  site.handset.file.exec("PRAGMA max_page_count = 100000");
  expect((await site.finish()).summary).toMatchObject({ totalRotations: 10, flags: [] });
  expect(site.handset.count("readings")).toBe(501);
});

test("the buffer holds over an hour; past it the loss is counted, and presses and the peak stay", async () => {
  expect(UNSAVED_LIMIT).toBeGreaterThanOrEqual(36_000);
  const site = await startedPile();
  site.handset.disk.full = true;
  site.send();
  await settle();
  site.run((UNSAVED_LIMIT - 1) * 100, { torque: 4000, rpm: 6 });
  expect(site.state().drive!.record.pile.lostCount).toBe(0);

  site.run(2000, { torque: 4000, rpm: 6 });
  site.send({ torque: 9000, rotations: 800 }, 10);
  site.press("stop");
  await settle();
  expect(site.state().unsavedCount).toBe(UNSAVED_LIMIT);

  site.handset.disk.full = false;
  await site.recorder.flush();
  site.run(500);
  expect((await site.finish()).summary).toMatchObject({
    totalRotations: 800,
    maxTorqueNm: 9000,
    flags: [{ code: "readingsLost", amount: 20 }],
  });
  expect(site.handset.count("readings")).toBe(1 + UNSAVED_LIMIT + 5);
});

test("a recording's writes take their turn while a large job is deleted", async () => {
  const site = await startedPile();
  site.turn(10, 3000);
  const { pile } = await site.finish();
  const rows = await site.rows();
  await saveJob(site.db, "old", { ...blankJob("ft"), name: "Last season" }, 0);
  for (const id of range(40).map(String)) {
    const copy = { ...pile, id, jobId: "old", pileCode: id, codeKey: id };
    await saveRecord(site.db, null, { pile: copy, windows: [], marks: [], events: [] });
    await saveReadings(site.db, id, rows);
  }

  site.begin();
  const waiting: number[] = [];
  await deleteJobWithPiles(site.db, "old", () => {
    waiting.push(waiting.length - site.handset.count(`readings WHERE pile_id = '${site.pileId}'`));
    site.send();
  });
  await site.finish();

  expect(Math.max(...waiting)).toBeLessThanOrEqual(2);
  expect(["jobs", "piles", "readings"].map(site.handset.count)).toEqual([1, 2, 501 + 40]);
});
