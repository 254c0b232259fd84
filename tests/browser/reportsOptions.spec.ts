import type { Page } from "@playwright/test";

import {
  advanceClock,
  button,
  createJob,
  figure,
  finishPile,
  openApp,
  send,
  shown,
  startPile,
  stored,
  tap,
  turning,
} from "./support/app";
import { expect, test } from "./support/fixtures";
import { readPdf } from "./support/pdf";
import { copyPile, outputCount, outputOf } from "./support/reports";

async function recordPile(page: Page, turns = 1) {
  await startPile(page, 0);
  await send(page, ...turning(0, turns));
  await finishPile(page);
}

async function jobWithPile(page: Page) {
  await openApp(page);
  await createJob(page);
  await recordPile(page);
}

/** Keeps the printer busy until the function that this gives is called. */
async function holdPrinter(page: Page) {
  let release = () => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  await page.exposeFunction("printerFree", () => held);
  await page.evaluate(() => {
    const { printer } = rig.services;
    const { print } = printer;
    printer.print = async (...job) => {
      const file = await print(...job);
      await (globalThis as any).printerFree();
      return file;
    };
  });
  return release;
}

const filesOnDisk = (page: Page) =>
  page.evaluate(() => rig.files.savedNames().length + rig.files.unfinishedCount());

test("a job whose only pile is still recording has nothing to report yet", async ({ page }) => {
  await openApp(page);
  await createJob(page);
  await startPile(page);
  await tap(page, "Back");
  await tap(page, "Generate report");
  await expect(shown(page, "No completed piles yet")).toBeVisible();
  await expect(button(page, "Generate")).toBeHidden();
});

test("a report holds today's piles or the ticked ones, and says how many of the job's they are", async ({
  page,
}) => {
  await jobWithPile(page);
  await advanceClock(page, 24 * 3_600_000);
  await recordPile(page);
  await recordPile(page);
  await tap(page, "Generate report");
  await page.getByRole("radio", { name: "Choose" }).click();
  await expect(shown(page, "Choose at least one pile.")).toBeVisible();
  await expect(button(page, "Generate")).toBeDisabled();

  await page.getByRole("radio", { name: "Today (2)" }).click();
  await expect(page.getByRole("checkbox", { checked: true })).toContainText(["P-2", "P-3"]);
  expect((await readPdf((await outputOf(page)).bytes))[0].text).toContain("2 of 3 piles");

  await page.getByRole("checkbox", { name: "P-2" }).click();
  await expect(shown(page, "Ready")).toBeHidden();
  await page.getByRole("switch", { name: "Readings tables" }).click();
  const text = (await readPdf((await outputOf(page)).bytes)).map((one) => one.text).join(" ");
  expect(text).toMatch(/1 of 3 piles.*Pile P-3/);
  expect(text).not.toMatch(/P-1|P-2|Each second/);
});

test("a failed report says what to do and leaves no file, and a retry works", async ({ page }) => {
  await jobWithPile(page);
  await tap(page, "Generate report");
  await page.evaluate(() => [rig.printer.fail(true), rig.files.failAppend(2)]);
  for (const format of ["format-pdf", "format-csv"]) {
    await figure(page, format).click();
    await expect(shown(page, "The report was not made")).toBeHidden();
    await tap(page, "Generate");
    await expect(page.getByRole("alert")).toContainText("Free some storage or choose fewer piles");
    expect([await filesOnDisk(page), await outputCount(page)]).toEqual([0, 0]);
  }
  await outputOf(page);
  await expect(shown(page, "The report was not made")).toBeHidden();
});

for (const way of ["Cancel", "Back"]) {
  test(`${way} stops a report that is being printed, and no file is left or shared`, async ({
    page,
  }) => {
    await jobWithPile(page);
    await tap(page, "Generate report");
    const release = await holdPrinter(page);
    await tap(page, "Generate");
    await expect(page.getByRole("progressbar", { name: "Making the PDF" })).toBeVisible();
    await expect.poll(() => filesOnDisk(page), { timeout: 30_000 }).toBe(1);
    await tap(page, way);
    await expect(page.getByRole("progressbar")).toBeHidden();
    release();
    await expect.poll(() => filesOnDisk(page)).toBe(0);
    expect(await outputCount(page)).toBe(0);
  });
}

test("without a mail app, the file is offered for sharing", async ({ page }) => {
  await jobWithPile(page);
  await tap(page, "Generate report");
  await figure(page, "format-csv").click();
  await page.evaluate(() => rig.mailer.setAvailable(false));
  await tap(page, "E-mail");
  await expect(page.getByRole("alert")).toContainText("No mail app could be opened");
  await page.getByRole("button", { name: /^Share Alder_Street/ }).click();
  expect(await page.evaluate(() => rig.outputs.list())).toMatchObject([{ via: "share" }]);
});

test("a file over 20 MB is attached only after a warning", async ({ page }) => {
  await openApp(page);
  await createJob(page);
  await recordPile(page, 20);
  await stored(page, "UPDATE jobs SET client = hex(zeroblob(10500))");
  await openApp(page);
  await figure(page, "job-row").click();
  await tap(page, "Generate report");
  await figure(page, "format-csv").click();
  await tap(page, "E-mail");
  await expect(page.getByRole("heading", { name: "Attach 21.2 MB?" })).toBeVisible();
  expect(await outputCount(page)).toBe(0);
  await tap(page, "Attach anyway");
  await expect.poll(() => outputCount(page)).toBe(1);
});

test("more than one PDF can hold is refused before any work, with the ways out", async ({
  page,
}) => {
  await jobWithPile(page);
  await stored(page, "UPDATE piles SET ended_at = started_at + 660000");
  await stored(page, "UPDATE pile_digests SET summary = json_set(summary, '$.readingCount', 6600)");
  await copyPile(page, 499);
  await openApp(page);
  await figure(page, "job-row").click();
  await tap(page, "Generate report");
  await expect(page.getByRole("alert")).toContainText(
    "Choose fewer piles, or leave out the readings tables.",
  );
  await expect(button(page, "Generate")).toBeDisabled();
  await expect(button(page, "E-mail")).toBeDisabled();
  await page.getByRole("switch", { name: "Readings tables" }).click();
  await expect(button(page, "Generate")).toBeEnabled();
});
