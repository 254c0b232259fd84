import type { Page } from "@playwright/test";
import Papa from "papaparse";

import { tap } from "./app";

export const outputCount = (page: Page) => page.evaluate(() => rig.outputs.count());

/** Presses a button, and gives the file that then reaches the share sheet or the mail composer. */
export async function outputOf(page: Page, buttonName = "Generate") {
  const before = await outputCount(page);
  await tap(page, buttonName);
  // A long report takes as long as the machine needs, so the test's limit applies and not a tap's.
  await page.waitForFunction((count) => rig.outputs.count() > count, before, { timeout: 0 });
  const { base64, ...output } = await page.evaluate(async () => (await rig.outputs.list()).at(-1)!);
  return { ...output, bytes: Buffer.from(base64, "base64") };
}

export const readCsv = (bytes: Buffer) =>
  Papa.parse<Record<string, string>>(bytes.toString(), { header: true, skipEmptyLines: true }).data;

/** Adds copies of the first pile, without its readings. The app shows them after a reload. */
export const copyPile = (page: Page, copies: number) =>
  page.evaluate(async (count) => {
    const numbers = `WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < ${count})`;
    const kept =
      "job_id, status, depth_m, depth_step_m, started_at, ended_at, time_zone, total_rotations, dropped_count, lost_count";
    await rig.storage.query(`${numbers} INSERT INTO piles (id, pile_code, code_key, ${kept})
      SELECT 'copy' || i, 'Q-' || i, 'q-' || i, ${kept} FROM n, (SELECT * FROM piles LIMIT 1)`);
    await rig.storage.query(`${numbers} INSERT INTO pile_digests (pile_id, summary, trace)
      SELECT 'copy' || i, summary, trace FROM n, (SELECT * FROM pile_digests LIMIT 1)`);
  }, copies);
