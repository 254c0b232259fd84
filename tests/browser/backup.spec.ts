import type { Page } from "@playwright/test";

import { figure, holdClock, openApp, shown, stored, storedReadings, tap } from "./support/app";
import { FIXTURE, pickBackup } from "./support/backup";
import { expect, test } from "./support/fixtures";

async function backUp(page: Page) {
  await page.getByRole("button", { name: "Create backup" }).click();
  await expect(shown(page, "Backup ready")).toBeVisible();
  const [{ via, fileName, base64 }] = await page.evaluate(() => rig.outputs.list());
  expect(`${via} ${fileName}`).toMatch(/^share Pilewright_\d{8}_\d{4}\.pilewright$/);
  return Buffer.from(base64, "base64");
}

async function everyRow(page: Page) {
  const tables = await stored(page, "SELECT name FROM sqlite_schema WHERE type = 'table'");
  return Promise.all(tables.map(([name]) => stored(page, `SELECT * FROM ${name} ORDER BY 1, 2`)));
}

test("a backup restores into a fresh install with equal data, and only once", async ({
  page,
  browser,
}) => {
  await openApp(page);
  await page.evaluate(() =>
    rig.samples.recordJob({
      job: { name: "Alder Street" },
      count: 2,
      pile: { ground: "cobble", plannedDepthM: 1 },
    }),
  );
  await tap(page, "Settings");
  const backup = await backUp(page);

  const fresh = await browser.newPage();
  await holdClock(fresh);
  await openApp(fresh);
  await tap(fresh, "Settings");
  await pickBackup(fresh, backup);
  await expect(figure(fresh, "backup-adds")).toHaveText("To add2 piles1 job");
  expect(await storedReadings(fresh)).toBe(0);
  await tap(fresh, "Restore");
  await expect(shown(fresh, "Backup restored")).toBeVisible();
  await tap(fresh, "Close");

  await pickBackup(fresh, backup);
  await expect(shown(fresh, "Nothing to add")).toBeVisible();
  await tap(fresh, "Close");
  await tap(fresh, "Back");
  await expect(figure(fresh, "job-row")).toContainText("Alder Street");
  expect(await storedReadings(fresh)).toBeGreaterThan(500);
  expect(await everyRow(fresh)).toEqual(await everyRow(page));
  await fresh.close();
});

test("a file that is not a whole backup is refused with its cause, and changes nothing", async ({
  page,
}) => {
  await openApp(page);
  await tap(page, "Settings");
  const before = await everyRow(page);
  const refusals = {
    "This file is empty": Buffer.alloc(0),
    "not a Pilewright backup": Buffer.from("Job,Pile\r\n"),
    "its end is cut off": FIXTURE.subarray(0, -1),
    "from a newer version": Buffer.from(FIXTURE).fill(99, 63, 64),
    "This backup is damaged": Buffer.from(FIXTURE).fill(0, FIXTURE.length / 2),
  };
  for (const [cause, bytes] of Object.entries(refusals)) {
    await pickBackup(page, bytes);
    await expect(page.getByRole("alertdialog")).toContainText(cause);
    await tap(page, "Close");
  }
  expect(await everyRow(page)).toEqual(before);
});

test("a restore that meets a full disk says so, and completes on the second try", async ({
  page,
}) => {
  await openApp(page);
  await tap(page, "Settings");
  await pickBackup(page, FIXTURE);
  await page.evaluate(() => rig.storage.failWrites(true));
  await tap(page, "Restore");
  await expect(shown(page, "Restore the same file again")).toBeVisible();
  await tap(page, "Close");

  await page.evaluate(() => rig.storage.failWrites(false));
  await pickBackup(page, FIXTURE);
  await tap(page, "Restore");
  await expect(figure(page, "backup-adds")).toHaveText("Added3 piles2 jobs");
  await expect(page.getByRole("note")).toContainText(/Was still recording.*P-3/);
  await tap(page, "Close");
  await expect(shown(page, "Groundline Piling")).toBeVisible();
});
