import { blankJob } from "@/features/jobs/blankJob";
import { listJobs, saveJob } from "@/features/jobs/repositories/jobRepository";

import { freshDatabase } from "../support/sqlite";

const addJob = (db, name) => saveJob(db, name, { ...blankJob("m"), name }, 0);
const namesIn = async (db) => (await listJobs(db)).map((job) => job.name);

test("a bystander's write survives another's rollback, and its read sees nothing uncommitted", async () => {
  const { db } = await freshDatabase();
  let bystander;
  const doomed = db.transaction(async (tx) => {
    await addJob(tx, "Doomed");
    bystander = Promise.all([namesIn(db), addJob(db, "Bystander")]);
    await new Promise((resolve) => setTimeout(resolve));
    throw new Error("Changed my mind");
  });
  await expect(doomed).rejects.toThrow("Changed my mind");
  expect((await bystander)[0]).toEqual([]);
  expect(await namesIn(db)).toEqual(["Bystander"]);
});

test("a full disk is reported as such, and the next transaction works", async () => {
  const { db } = await freshDatabase();
  await db.query("PRAGMA max_page_count = 1", []);
  const tooLong = db.transaction((tx) => addJob(tx, "x".repeat(100_000)));
  await expect(tooLong).rejects.toMatchObject({ cause: { message: "database or disk is full" } });
  await db.transaction((tx) => addJob(tx, "Small"));
  expect(await namesIn(db)).toEqual(["Small"]);
});
