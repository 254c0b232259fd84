import { deletePile, editPile } from "@/features/piles/repositories/pileRepository";
import type { CompletedPile } from "@/features/piles/types";
import { mailDraft } from "@/features/reports/mail";

import { ftlbf } from "../../support/figures";
import { startedPile, type Site } from "../../support/site";
import { officeAt } from "./office";

async function finishedPile(turns = 2) {
  const site = await startedPile();
  site.turn(turns, 3000);
  return { site, done: await site.finish(), office: officeAt(site) };
}

test("a failed third append leaves no file, and a retry writes 200,000 rows in small pages", async () => {
  const { site, office } = await finishedPile();
  await site.db.query(
    `WITH RECURSIVE n(seq) AS (SELECT 101 UNION ALL SELECT seq + 1 FROM n WHERE seq < 199999)
     INSERT INTO readings (pile_id, seq, t, torque_nm, peak_torque_nm, angle_deg, rpm, rotation_count)
     SELECT ?, seq, ? + seq * 100, 5000, 5000, 0, 12, seq / 50.0 FROM n`,
    [site.pileId, site.handset.wallMs()],
  );
  office.disk.beforeWrite = (nth) => nth === 3 && Promise.reject(new Error("No space left"));
  await expect(office.make({ format: "csv" })).rejects.toThrow("No space left");
  expect([office.disk.kept.size, office.disk.unfinished.size]).toEqual([0, 0]);

  let longestAppend = 0;
  office.disk.beforeWrite = (_, text) => (longestAppend = Math.max(longestAppend, text.length));
  const { contents } = await office.make({ format: "csv" });
  expect(contents.trimEnd().split("\r\n").length).toBe(1 + 200_000);
  expect(longestAppend).toBeLessThan(1_000_000);
});

const CHANGES: Record<string, (site: Site, done: CompletedPile) => Promise<unknown>> = {
  deleted: (site, { pile }) => deletePile(site.db, pile, 0),
  edited: (site, done) => editPile(site.db, done, { ...done.pile, depthM: 9 }, 0),
  async reopened(site) {
    await site.recorder.continuePile(site.pileId);
    site.turn(1, 4000);
    await site.recorder.flush();
  },
  "reopened and finished again": (site, done) => CHANGES.reopened(site, done).then(site.finish),
};

describe.each([
  ["csv", 2],
  ["pdf", 1],
] as const)("a %s report", (format, midway) => {
  test.each(Object.keys(CHANGES))("is refused when its pile is %s meanwhile", async (change) => {
    const { site, done, office } = await finishedPile();
    office.disk.beforeWrite = (nth) => nth === midway && CHANGES[change](site, done);
    await expect(office.make({ format })).rejects.toMatchObject({ reason: "pilesChanged" });
    expect([office.disk.kept.size, office.disk.unfinished.size]).toEqual([0, 0]);
  });

  test("leaves no file when it is cancelled", async () => {
    const { office } = await finishedPile();
    const cancel = new AbortController();
    office.disk.beforeWrite = (nth) => nth === midway && cancel.abort();
    await expect(office.make({ format, signal: cancel.signal })).rejects.toMatchObject({
      reason: "cancelled",
    });
    expect([office.disk.kept.size, office.disk.unfinished.size]).toEqual([0, 0]);
  });
});

test("a recording in the same job is stored while a report is written, and stays out of it", async () => {
  const { site, office } = await finishedPile(90);
  site.begin();
  const storedMeanwhile: number[] = [];
  office.disk.beforeWrite = async () => {
    site.turn(1, 2000);
    await site.recorder.flush();
    storedMeanwhile.push((await site.rows()).length);
  };
  const { rows, report } = await office.csv();
  expect(storedMeanwhile).toEqual([50, 100, 150]);
  expect(rows).toHaveLength(4501);
  expect(report.tally).toBe("1 of 2 piles");
  await expect(office.make({ pileIds: [site.pileId] })).rejects.toMatchObject({
    reason: "pilesChanged",
  });
});

test("a mail goes to each default recipient, with the job in its subject and the results in its body", async () => {
  const { office } = await finishedPile();
  const { order, report } = await office.make({
    job: { jobNumber: "27\n004", targetTorqueNm: ftlbf(5000) },
    company: { companyName: "Groundline Piling", companyLogo: null },
  });
  expect(mailDraft(order, report, "a@example.com, b@example.com")).toEqual({
    recipients: ["a@example.com", "b@example.com"],
    subject: "Pile installation report: Harbour Road · 27 004",
    body: expect.stringMatching(/attached\.\n\n1 pile: 1 falls short\.\n\nGroundline Piling$/),
    file: report.file,
  });
  expect(mailDraft(order, report, null).recipients).toEqual([]);
});
