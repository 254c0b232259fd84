import { findJob } from "@/features/jobs/repositories/jobRepository";

import { dump, newPhone, phoneWith } from "./phone";

const arrivalsOf = (plan) => plan.jobs.flatMap((job) => job.arrivals);
const copiesOf = (plan) => arrivalsOf(plan).map((pile) => [pile.pileCode, pile.copyBecause]);

async function restoredFrom(bytes) {
  const phone = await newPhone();
  await phone.restore(bytes);
  return phone;
}

async function expectToAddNothing(phone, bytes) {
  const before = await dump(phone.db);
  const plan = await phone.restore(bytes);
  expect(arrivalsOf(plan)).toEqual([]);
  expect(await dump(phone.db)).toEqual(before);
  return plan;
}

test("a fresh install gets equal data, and a second restore adds nothing", async () => {
  const crew = await phoneWith("P-1", "'; DROP TABLE piles", "杭 🔩");
  await crew.saveJob({ name: "No piles yet" });
  await crew.settings.change({
    companyName: "Groundline",
    companyLogo: "data:,",
    defaultRecipient: "a@example.com",
  });
  const bytes = await crew.backUp();
  const fresh = await restoredFrom(bytes);
  expect(await dump(fresh.db)).toEqual(await dump(crew.db));
  expect(fresh.settings.store.getState().companyName).toBe("Groundline");
  expect(fresh.storage.temporary.size).toBe(0);
  await expectToAddNothing(fresh, bytes);
});

test("opening a backup says what it would add, and adds nothing yet", async () => {
  const crew = await phoneWith("P-10", "P-2");
  const tablet = await newPhone();
  const { plan } = await tablet.open(await crew.backUp());
  expect(plan).toMatchObject({ madeAt: crew.clock.wallMs(), pileCount: 2, jobs: [{ here: null }] });
  expect(copiesOf(plan)).toEqual([
    ["P-2", null],
    ["P-10", null],
  ]);
  expect((await dump(tablet.db)).jobs).toEqual([]);
});

test("the next day's backup adds its new piles, and removes none that the crew deleted", async () => {
  const crew = await phoneWith("P-1", "P-2");
  const tablet = await restoredFrom(await crew.backUp());
  await crew.record(crew.jobId, "P-3");
  await crew.db.query("DELETE FROM piles WHERE pile_code = 'P-1'", []);
  expect(copiesOf(await tablet.restore(await crew.backUp()))).toEqual([["P-3", null]]);
  expect(await tablet.codes()).toEqual(["P-1", "P-2", "P-3"]);
});

test("a clashing ID gets the first suffix that no other pile has, within 20 characters", async () => {
  const long = "🔩".repeat(19);
  const crew = await phoneWith();
  const tablet = await restoredFrom(await crew.backUp());
  for (const code of ["p-1", `${long}a`, `${long}b`]) await tablet.record(crew.jobId, code);
  for (const code of ["P-1", "P-1 (2)", `${long}a`, `${long}b`])
    await crew.record(crew.jobId, code);

  const bytes = await crew.backUp();
  expect(copiesOf(await tablet.restore(bytes))).toEqual([
    ["P-1 (3)", "clash"],
    ["P-1 (2)", null],
    [`${"🔩".repeat(16)} (2)`, "clash"],
    [`${"🔩".repeat(16)} (3)`, "clash"],
  ]);
  await tablet.edit("P-1 (3)", { pileCode: "P-9" });
  const { jobs } = await expectToAddNothing(tablet, bytes);
  expect(jobs[0].renamed).toContainEqual({ inBackup: "P-1", here: "P-9" });

  expect(arrivalsOf(await crew.restore(await tablet.backUp()))).toHaveLength(3);
  await expectToAddNothing(tablet, await crew.backUp());
});

test.each([
  ["depth", (crew) => crew.edit("P-1", { depthM: 2.5 })],
  ["notes", (crew) => crew.edit("P-1", { notes: "Cobbles" })],
  [
    "readings",
    async (crew) => {
      await crew.recorder.continuePile((await crew.pile("P-1")).pile.id);
      await crew.recorder.flush();
      await crew.turn(2, 4000);
      await crew.recorder.finish();
    },
  ],
])("a pile that differs in its %s arrives once, as a copy beside the first", async (_, change) => {
  const crew = await phoneWith("P-1");
  const tablet = await restoredFrom(await crew.backUp());
  const first = await tablet.pile("P-1");
  await change(crew);
  const bytes = await crew.backUp();

  expect(copiesOf(await tablet.restore(bytes))).toEqual([["P-1 (2)", "differs"]]);
  expect(await tablet.pile("P-1")).toEqual(first);
  const { summary, marks, events, pile } = await crew.pile("P-1");
  expect(await tablet.pile("P-1 (2)")).toMatchObject({
    summary,
    marks,
    events,
    pile: { notes: pile.notes },
  });
  const readingIds = new Set((await dump(tablet.db)).readings.map((row) => row.id));
  expect(readingIds.size).toBe(first.summary.readingCount + summary.readingCount);
  await expectToAddNothing(tablet, bytes);

  // The crew no longer has the first version, so that is all that comes back.
  expect(copiesOf(await crew.restore(await tablet.backUp()))).toEqual([["P-1 (2)", "differs"]]);
  await expectToAddNothing(tablet, await crew.backUp());
  await tablet.edit("P-1 (2)", { pileCode: "P-1b", notes: "Checked" });
  await expectToAddNothing(tablet, bytes);
});

describe("a pile that was recording", () => {
  let crew, bytes, tablet, plan;
  beforeEach(async () => {
    crew = await phoneWith();
    await crew.begin(crew.jobId, "P-1");
    await crew.turn(5);
    bytes = await crew.backUp();
    tablet = await newPhone();
    plan = await tablet.restore(bytes);
  });

  test("arrives once, finished at its last reading and flagged", async () => {
    expect(arrivalsOf(plan)).toMatchObject([{ wasRecording: true }]);
    expect(await tablet.pile("P-1")).toMatchObject({
      pile: { status: "completed", totalRotations: 5 },
      summary: { readingCount: 48, flags: [{ code: "interrupted" }] },
    });
    await expectToAddNothing(tablet, bytes);
    await tablet.edit("P-1", { pileCode: "P-1a", depthM: 4 });
    await expectToAddNothing(tablet, bytes);
  });

  test("adds nothing to the phone that went on recording it, directly or on a round trip", async () => {
    await crew.turn(2);
    for (const file of [bytes, await tablet.backUp()]) await expectToAddNothing(crew, file);
    await crew.recorder.finish();
    for (const file of [bytes, await tablet.backUp()]) await expectToAddNothing(crew, file);
  });

  test("comes back as a copy once a note was typed on it", async () => {
    await crew.recorder.finish();
    await tablet.edit("P-1", { notes: "Ask the crew" });
    expect(copiesOf(await crew.restore(await tablet.backUp()))).toEqual([["P-1 (2)", "differs"]]);
  });

  test("is joined by each longer version of itself", async () => {
    await crew.turn(2);
    await tablet.restore(await crew.backUp());
    await crew.turn(1);
    await crew.recorder.finish();
    await tablet.restore(await crew.backUp());
    expect((await tablet.pile("P-1 (2)")).summary.totalRotations).toBe(7);
    expect((await tablet.pile("P-1 (3)")).summary).toMatchObject({ totalRotations: 8, flags: [] });
  });
});

test("a recording on this phone goes on through a restore and loses no reading", async () => {
  const crew = await phoneWith("P-1", "P-2");
  await crew.begin(crew.jobId, "P-3");
  const tablet = await phoneWith();
  await tablet.begin(tablet.jobId, "T-1");
  await tablet.restore(await crew.backUp(), () => void tablet.turn(1));
  await tablet.recorder.finish();
  expect((await tablet.pile("T-1")).summary).toMatchObject({ readingCount: 32, flags: [] });
  expect(await tablet.codes()).toEqual(["P-1", "P-2", "P-3", "T-1"]);
});

test("a disk that fills in mid-pile leaves only whole piles, and restoring again completes it", async () => {
  const crew = await phoneWith();
  for (const code of ["P-1", "P-2", "P-3"]) await crew.record(crew.jobId, code, 100);
  const bytes = await crew.backUp();
  const tablet = await newPhone();
  const [[pages]] = await tablet.db.query("PRAGMA page_count", []);
  await tablet.db.query(`PRAGMA max_page_count = ${pages + 30}`, []);

  await expect(tablet.restore(bytes)).rejects.toThrow("full");
  expect(await tablet.codes()).toEqual(["P-1"]);
  expect((await dump(tablet.db)).readings).toHaveLength(808);

  const relaunched = await newPhone(tablet.file.export());
  await relaunched.restore(bytes);
  expect({ ...(await dump(relaunched.db)), jobs: [] }).toEqual({
    ...(await dump(crew.db)),
    jobs: [],
  });
});

test("a job keeps this phone's details, takes the new piles, and names what differs", async () => {
  const crew = await phoneWith("P-1");
  const tablet = await restoredFrom(await crew.backUp());
  const mine = { name: "Fundação Müller", engineer: "Harbourside", targetTorqueNm: 2800 };
  await tablet.saveJob(mine, crew.jobId);
  await crew.record(crew.jobId, "P-2");

  const plan = await tablet.restore(await crew.backUp());
  expect(plan.jobs[0].differingDetails).toEqual(["engineer", "targetTorqueNm"]);
  expect(await findJob(tablet.db, crew.jobId)).toMatchObject(mine);
  expect((await tablet.pile("P-2")).pile.jobId).toBe(crew.jobId);
});

test.each([
  ["the same company's logo fills the gap", "Groundline", "data:,"],
  ["another company's logo is not taken", "Harbourside", null],
])("settings that are set stay, and %s", async (_, companyName, companyLogo) => {
  const crew = await phoneWith();
  await crew.settings.change({
    companyName: "Groundline",
    companyLogo: "data:,",
    defaultRecipient: "a@example.com",
    language: "de",
  });
  const tablet = await newPhone();
  await tablet.settings.change({ companyName, defaultRecipient: "b@example.com" });
  const before = tablet.settings.store.getState();
  await tablet.restore(await crew.backUp());
  expect(tablet.settings.store.getState()).toEqual({ ...before, companyLogo });
});
