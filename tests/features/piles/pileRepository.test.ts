import {
  deletePile,
  editPile,
  listPiles,
  type PileEdit,
} from "@/features/piles/repositories/pileRepository";
import { readingsFrom } from "@/features/piles/repositories/readingRepository";
import { tipElevationM } from "@/features/piles/record";

import { JOB_ID } from "../../support/app";
import { assess, flagsOf, ft, inFt, logOf } from "../../support/figures";
import { openSite, startedPile } from "../../support/site";

async function finishedPile(marked = true) {
  const site = await startedPile();
  if (marked) site.driveFeet(3000, 4000, 5000);
  else site.turn(4, 5000);
  await site.finish();
  async function edit(change: Partial<PileEdit>) {
    const before = await site.completed();
    const { pileCode, depthM, groundElevationM, notes } = before.pile;
    const values = { pileCode, depthM, groundElevationM, notes, ...change };
    await editPile(site.db, before, values, site.handset.wallMs());
    return site.completed();
  }
  return { site, edit };
}

describe("a depth edited after Finish", () => {
  test("replaces the last mark's, and shows in the log, the list and the result", async () => {
    const { site, edit } = await finishedPile();
    const edited = await edit({ depthM: ft(3.5) });
    expect(logOf(edited).slice(2)).toEqual([[2, 3.5, 5000]]);
    expect([flagsOf(edited), inFt(edited.events[0].depthM!)]).toEqual([["depthEdited"], 3]);
    expect(assess(edited, { minDepthM: ft(3.5) }).verdict).toBe("meets");
    const { pile, summary } = edited;
    expect(await listPiles(site.db, JOB_ID)).toEqual([{ pile, summary }]);
  });

  test("can be put right again with nothing lost", async () => {
    const { site, edit } = await finishedPile();
    const log = logOf(await site.completed());
    expect(flagsOf(await edit({ depthM: ft(0.3) }))).toEqual(["backedOut", "depthEdited"]);
    const restored = await edit({ depthM: ft(3) });
    expect([logOf(restored), flagsOf(restored)]).toEqual([log, ["depthEdited"]]);
  });

  test("gives a depth to a pile that had none, and keeps its final torque", async () => {
    const { site, edit } = await finishedPile(false);
    const { finalTorqueNm } = (await site.completed()).pile;
    expect((await edit({ depthM: 6.4 })).pile).toMatchObject({ depthM: 6.4, finalTorqueNm });
  });

  test("to empty is not set", async () => {
    const { edit } = await finishedPile(false);
    await edit({ depthM: 6.4 });
    expect(await edit({ depthM: null })).toMatchObject({ pile: { depthM: null }, marks: [] });
  });

  test("changes nothing when it cannot be saved", async () => {
    const { site, edit } = await finishedPile();
    const before = await site.completed();
    site.handset.disk.full = true;
    await expect(edit({ depthM: 2 })).rejects.toThrow("disk is full");
    expect(await site.completed()).toEqual(before);
  });
});

test("editing the ID, notes and ground elevation raises no flag, and text stays text", async () => {
  const { edit } = await finishedPile();
  const change = { pileCode: "B'7", notes: "'); DROP TABLE piles; --", groundElevationM: 0 };
  const edited = await edit(change);
  expect(edited.pile).toMatchObject(change);
  expect([inFt(tipElevationM(edited.pile)!), flagsOf(edited)]).toEqual([-3, []]);
});

test("the database refuses an ID that differs from another only in case", async () => {
  const { site, edit } = await finishedPile();
  site.begin();
  await site.finish();
  await expect(edit({ pileCode: "p-1" })).rejects.toThrow();
  expect((await site.completed()).pile.pileCode).toBe("P-2");
});

test("piles are listed with P2 before P10, whatever their case", async () => {
  const site = await openSite();
  for (const code of ["P10", "p2", "A-3", "P1"]) {
    site.begin(code);
    await site.finish();
  }
  const listed = await listPiles(site.db, JOB_ID);
  expect(listed.map(({ pile }) => pile.pileCode)).toEqual(["A-3", "P1", "p2", "P10"]);
});

test("a page of readings ends with the pile", async () => {
  const { site } = await finishedPile();
  const page = await readingsFrom(site.db, site.pileId, 598, 100);
  expect(page.map((row) => row.seq)).toEqual([598, 599, 600]);
});

test("deleting a pile takes all of its record, and leaves the job", async () => {
  const { site } = await finishedPile();
  await deletePile(site.db, { id: site.pileId, jobId: JOB_ID }, 0);
  const tables = ["jobs", "piles", "readings", "rotation_windows", "depth_marks", "pile_digests"];
  expect(tables.map(site.handset.count)).toEqual([1, 0, 0, 0, 0, 0]);
});
