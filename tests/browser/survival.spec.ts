import {
  advanceClock,
  button,
  createJob,
  figure,
  finishPile,
  openApp,
  openPile,
  RETRY_MS,
  send,
  shown,
  startPile,
  stored,
  storedReadings,
  tap,
  turning,
} from "./support/app";
import { expect, test } from "./support/fixtures";

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await createJob(page);
  await startPile(page, 10);
  await figure(page, "depth-step").click();
  await send(page, ...turning(10, 14));
  await expect.poll(() => storedReadings(page)).toBe(200);
});

test("after a reload in mid-window, Resume keeps the window open and the depth", async ({
  page,
}) => {
  await page.reload();
  await expect(page.getByRole("alertdialog")).toHaveText(
    /Pile P-1.*Job: Alder Street\. Last reading: .*\d:\d\d:\d\d/,
  );
  expect(await page.evaluate(() => rig.sensor.isConnected())).toBe(false);
  // A dialog lets clicks pass through the page, which would hide that the page covers it.
  await page.evaluate(() => (document.body.style.pointerEvents = ""));
  await tap(page, "Resume");
  await expect(figure(page, "live-depth")).toHaveText("1");
  await send(page, ...turning(15, 20));
  await tap(page, "STOP");
  await finishPile(page);
  await openPile(page);
  await expect(figure(page, "pile-total")).toHaveText("10");
  await expect(figure(page, "pile-flags")).toContainText("Resumed after a restart");
});

test("after a reload in mid-window, Finish closes at the last stored reading", async ({ page }) => {
  await page.reload();
  await finishPile(page);
  await openPile(page);
  await expect(figure(page, "pile-total")).toHaveText("4");
  await expect(figure(page, "pile-flags")).toContainText("Recording interrupted");
});

test("turns made during a long break can be left out", async ({ page }) => {
  await page.reload();
  await expect(button(page, "Resume")).toBeVisible();
  await advanceClock(page, 20 * 60_000);
  await tap(page, "Resume");
  await send(page, { rotations: 100 }, ...turning(100, 102));
  await expect(page.getByRole("alertdialog")).toContainText(
    "rose by 86 during a break of 20 minutes",
  );
  await tap(page, "No, leave them out");
  await expect(figure(page, "live-total")).toHaveText("6");
});

test("while writes fail a banner counts, Finish refuses, and nothing is lost once they work", async ({
  page,
}) => {
  await page.evaluate(() => rig.storage.failWrites(true));
  await send(page, ...turning(14, 16));
  await expect(figure(page, "unsaved-banner")).toHaveText("Cannot save. Unsaved readings: 100");
  await tap(page, "Finish pile");
  await expect(shown(page, "The pile is not finished yet")).toBeVisible();
  await tap(page, "Back");
  await send(page, ...turning(16, 17));
  await expect(figure(page, "unsaved-banner")).toContainText("150");

  await page.evaluate(() => rig.storage.failWrites(false));
  await advanceClock(page, RETRY_MS);
  await expect(figure(page, "unsaved-banner")).toBeHidden();
  await expect(shown(page, "The pile is not finished yet")).toBeHidden();
  expect(await storedReadings(page)).toBe(350);
});

test("a recording outlives its screen, a change of the clock and an app switch", async ({
  page,
}) => {
  await tap(page, "Back");
  await expect(button(page, "New pile")).toBeHidden();
  await tap(page, "Back");
  await page.evaluate(() => rig.clock.shiftWall(-3_600_000));
  await send(page, ...turning(14, 15));
  await expect(figure(page, "recording-bar")).toContainText("Recording P-13,835 ft·lbf · 5 rot.");
  expect(await page.evaluate(() => rig.phone.isKeptAwake())).toBe(true);

  // In sleep only the wall clock runs, and iOS closes the socket.
  await page.evaluate(() => {
    rig.phone.setActive(false);
    rig.sensor.hangUp();
    rig.clock.shiftWall(100_000);
    rig.phone.setActive(true);
  });
  await figure(page, "recording-bar").click();
  await send(page, ...turning(20, 21));
  await finishPile(page);
  await openPile(page);
  await expect(figure(page, "pile-total")).toHaveText("11");
  await expect(figure(page, "pile-flags")).toHaveText(/Signal gap while counting: 1\d\d(\.\d)? s/);
  expect(await storedReadings(page)).toBe(300);
  expect(await page.evaluate(() => rig.phone.isKeptAwake())).toBe(false);
});

test("a render error does not stop the recording", async ({ page, allowConsole }) => {
  allowConsole(/no time zone/);
  await tap(page, "Back");
  await tap(page, "Back");
  const mend = await page.evaluateHandle(() => {
    const { clock } = rig.services;
    const { timeZone } = clock;
    const broken = () => {
      throw new Error("no time zone");
    };
    // It breaks with the tap and no sooner, since the Jobs list also asks for the zone when it redraws.
    addEventListener("click", () => (clock.timeZone = broken), { capture: true, once: true });
    return () => void (clock.timeZone = timeZone);
  });
  await tap(page, "New job");
  await expect(shown(page, "This screen ran into a problem")).toBeVisible();
  await send(page, ...turning(14, 15));
  await expect.poll(() => storedReadings(page)).toBe(250);

  await mend.evaluate((restore) => restore());
  await tap(page, "Retry");
  await expect(figure(page, "recording-bar")).toContainText("5 rot.");
});

test("a database that will not open gets a retry screen, and is never recreated", async ({
  page,
}) => {
  await page.goto("/?bare&failOpen");
  await tap(page, "Retry");
  await expect(shown(page, "The database did not open")).toBeVisible();
  await page.evaluate(() => rig.storage.failOpen(false));
  await tap(page, "Retry");
  await expect(button(page, "Resume")).toBeVisible();
  expect(await stored(page, "SELECT name, (SELECT count(*) FROM readings) FROM jobs")).toEqual([
    ["Alder Street", 200],
  ]);
});
