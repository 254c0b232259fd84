import { listPiles } from "@/features/piles/repositories/pileRepository";

import { JOB_ID } from "../../support/app";
import { assess, flagsOf, ft, ftlbf, inFtlbf, logOf } from "../../support/figures";
import { settle } from "../../support/handset";
import { startedPile } from "../../support/site";

const PILE_TABLES = ["piles", "readings", "rotation_windows", "depth_marks", "pile_events"];

test("one pile records at a time, and the database holds that too", async () => {
  const site = await startedPile();
  const first = await site.finish();
  site.begin();
  await settle();

  expect(() => site.begin()).toThrow("Another pile is recording.");
  await expect(site.recorder.continuePile(first.pile.id)).rejects.toThrow();
  await expect(
    site.db.query("UPDATE piles SET status = 'recording', ended_at = NULL", []),
  ).rejects.toThrow("UNIQUE");
});

test("the screen stays awake for the pile's whole life", async () => {
  const site = await startedPile();
  site.turn(1, 3000);
  site.press("stop");
  expect(site.phone.seen.awake).toBe(true);
  await site.finish();
  expect(site.phone.seen).toMatchObject({ awake: false, locating: false });
  expect(site.state().drive).toBeNull();
});

test("Finish is one transaction, so a kill in its middle leaves the pile recording", async () => {
  const site = await startedPile();
  site.handset.holdCommits();
  void site.recorder.finish();
  await settle();
  await site.crash();
  expect(site.state().stranded!.record.windows).toMatchObject([{ stopCount: null }]);
  expect(site.handset.count("pile_digests")).toBe(0);
});

describe.each(["finish", "discard"] as const)("%s", (ending) => {
  test("that fails keeps the pile recording, with all that came meanwhile", async () => {
    const site = await startedPile();
    site.handset.holdCommits();
    site.handset.disk.full = true;
    const refusal = expect(site.recorder[ending]()).rejects.toThrow("disk is full");
    await settle();
    site.driveFeet(1000, 2000);
    await site.handset.releaseCommits();
    await refusal;

    site.handset.disk.full = false;
    site.driveFeet(3000);
    const done = await site.finish();
    expect(done.summary).toMatchObject({ totalRotations: 12, flags: [] });
    expect(logOf(done).map((row) => row[2])).toEqual([1000, 2000, 3000]);
    expect(await site.rows()).toHaveLength(601);
  });

  test("tapped twice ends the pile once, and never the next pile", async () => {
    const site = await startedPile();
    await Promise.all([site.recorder[ending]().then(() => site.begin()), site.recorder[ending]()]);
    expect((await site.stored()).pile).toMatchObject({ pileCode: "P-2", status: "recording" });
  });
});

test("Discard leaves nothing, whatever was still on its way to the disk", async () => {
  const site = await startedPile();
  site.handset.holdCommits();
  site.driveFeet(1000);
  await settle();
  site.note("obstruction");
  const discarded = site.recorder.discard();
  site.turn(1, 1000);
  await site.handset.releaseCommits();
  await discarded;
  site.run(2000);
  await settle();
  expect(PILE_TABLES.map(site.handset.count)).toEqual([0, 0, 0, 0, 0]);
  expect(site.state()).toMatchObject({ drive: null, unsavedCount: null });
});

describe("a note", () => {
  test("is stored with its time and depth, and can be taken back or replaced", async () => {
    const site = await startedPile();
    site.driveFeet(1000);
    site.note("extension");
    site.note("refusal");
    await settle();
    site.press("undoNote");
    site.note("obstruction");
    expect((await site.stored()).events).toMatchObject([
      { kind: "extension", t: site.handset.wallMs(), depthM: ft(1) },
      { kind: "obstruction" },
    ]);
    expect(["undoNote", "undoNote", "undoNote"].map(site.press)).toEqual([true, true, false]);
    expect((await site.stored()).events).toEqual([]);
  });

  test("is the only kind of event that can be taken back", async () => {
    const site = await startedPile();
    site.note("extension");
    site.handset.wait(3000);
    site.press("stop");
    expect(site.press("undoNote")).toBe(false);
    expect((await site.stored()).events).toHaveLength(2);
  });
});

describe("a pile continued after Finish", () => {
  async function continued(meanwhile = (_: Awaited<ReturnType<typeof startedPile>>) => {}) {
    const site = await startedPile();
    site.driveFeet(3000, 4000);
    await site.finish();
    site.handset.skip(3_600_000);
    meanwhile(site);
    await site.recorder.continuePile(site.pileId);
    return site;
  }

  test("adds to its record, shows the break, and leaves out other piles' turns", async () => {
    const site = await continued(({ device }) => void (device.rotations = 300));
    await settle();
    expect(await listPiles(site.db, JOB_ID)).toMatchObject([
      { pile: { status: "recording", endedAt: null }, summary: null },
    ]);
    site.turn(0.02, 5000);
    site.press("start");
    site.driveFeet(5000);
    const done = await site.finish();

    expect(done.summary.totalRotations).toBeCloseTo(12);
    expect(logOf(done).at(-1)).toEqual([2, 3, 5000]);
    expect(done.summary.depthRows.at(-1)!.turns).toBeCloseTo(4);
    expect(flagsOf(done)).toEqual(["continued"]);
    expect(assess(done, { targetTorqueNm: ftlbf(5000) }).verdict).toBe("meets");
  });

  test("goes back to how it was finished on Discard, whatever was done meanwhile", async () => {
    const site = await startedPile();
    site.driveFeet(3000, 4000);
    const before = [await site.finish(), await site.rows()];
    await site.recorder.continuePile(site.pileId);
    site.turn(1, 9000);
    ["undoMark", "start"].forEach(site.press);
    site.driveFeet(9000, 9000);
    site.note("refusal");
    await settle();

    await site.recorder.discard();
    expect([await site.completed(), await site.rows()]).toEqual(before);
    site.begin();
    await site.recorder.discard();
    expect(site.handset.count("piles")).toBe(1);
  });

  test("needs review when its final torque comes from a moment of load without START", async () => {
    const site = await continued(({ device }) => void (device.rotations = 300));
    site.turn(0.4, 5500);
    const done = await site.finish();
    expect(flagsOf(done)).toEqual(["loadOutsideWindow", "continued"]);
    expect(assess(done, { targetTorqueNm: ftlbf(5000) }).verdict).toBe("review");
  });

  test("keeps its final torque through a half-second nudge", async () => {
    const site = await continued();
    site.turn(0.1, 9000);
    expect(inFtlbf((await site.finish()).summary.finalTorqueNm)).toBe(4000);
  });

  test("never goes back in time, though the phone's clock did", async () => {
    const site = await continued(({ handset }) => void (handset.wallLeadMs = -86_400_000));
    site.run(1000);
    await site.finish();
    const times = (await site.rows()).map((row) => row.t);
    expect(times).toEqual([...new Set(times)].sort());
  });
});
