import {
  advanceClock,
  button,
  createJob,
  field,
  figure,
  fill,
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
  typeDepth,
} from "./support/app";
import { expect, test } from "./support/fixtures";

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await createJob(page);
});

test("acceptance 3 and 4: live readings show, and one window from 10 to 35 is 25", async ({
  page,
}) => {
  await tap(page, "New pile");
  await expect(button(page, "START")).toBeDisabled();
  await expect(figure(page, "count-state")).toHaveText("Needs a signal");

  await send(page, { torque: 5200, angle: 1.5, rpm: 12, rotations: 10 });
  await expect(figure(page, "link-badge")).toHaveText("Connected · Hub");
  await expect(page.getByTestId(/^live-(torque|angle|rpm|count)$/)).toHaveText([
    "3,835",
    "1.5°",
    "12",
    "10",
  ]);

  await send(page, { rotations: 10 });
  await tap(page, "START");
  await send(page, ...turning(10, 35));
  await tap(page, "STOP");
  await expect(figure(page, "live-total")).toHaveText("25");
  await typeDepth(page, "21");
  await finishPile(page);

  await page.reload();
  await figure(page, "job-row").click();
  await expect(figure(page, "pile-row")).toHaveText([
    /P-1.*Completed.*Max 3,835\sft·lbf25 rot\.21\sft/,
  ]);
});

test("acceptance 5: two windows add up, and the readings between them are left out", async ({
  page,
}) => {
  await startPile(page, 10);
  await send(page, ...turning(10, 20));
  await tap(page, "STOP");
  await send(page, ...turning(20, 40));
  await tap(page, "START");
  await send(page, ...turning(40, 55));
  await finishPile(page);

  await openPile(page);
  await expect(figure(page, "pile-total")).toHaveText("25");
  await expect(figure(page, "pile-flags")).toContainText("20 turns under load outside START/STOP");
  expect(
    await stored(page, "SELECT window_index, max(rotation_count) FROM readings GROUP BY 1"),
  ).toEqual([
    [null, 40],
    [0, 20],
    [1, 55],
  ]);
});

test("acceptance 6: a duplicate or over-long pile ID creates nothing", async ({ page }) => {
  await startPile(page, 10, { "Pile ID": "P1" });
  await finishPile(page);
  await tap(page, "New pile");
  await expect(field(page, "Pile ID")).toHaveValue("P2");
  for (const [code, message] of [
    ["P1", /already exists/],
    ["", /required/],
    [" p1 ", /already exists/],
    ["x".repeat(21), /at most 20/],
  ] as const) {
    await fill(page, { "Pile ID": code });
    await tap(page, "Create pile");
    await expect(page.getByRole("alert")).toHaveText(message);
    await expect(field(page, "Pile ID")).toHaveValue(code);
  }
  expect(await stored(page, "SELECT pile_code FROM piles")).toEqual([["P1"]]);
});

test("acceptance 7: a lost connection keeps the readings and the window, and then resumes", async ({
  page,
}) => {
  await startPile(page, 10);
  await send(page, ...turning(10, 11));
  await advanceClock(page, 4000);
  await expect(figure(page, "link-badge")).toContainText("Connection lost");
  await expect(figure(page, "live-torque")).toHaveText("—");
  await expect(figure(page, "count-state")).toHaveText("Still open");
  await expect.poll(() => storedReadings(page)).toBe(50);

  await page.evaluate(() => rig.sensor.hangUp());
  await send(page, ...turning(12, 13));
  await expect(figure(page, "link-badge")).toHaveText("Connected · Hub");
  await expect(figure(page, "live-total")).toHaveText("3");
  await finishPile(page);
  expect(await storedReadings(page)).toBe(100);

  await openPile(page);
  await expect(figure(page, "pile-flags")).toContainText("Signal gap while counting");
  const trace = page
    .getByRole("img", { name: /torque over time/ })
    .locator("path")
    .last();
  expect((await trace.getAttribute("d"))?.match(/M/g)).toHaveLength(2);
});

test("Device connect shows the sensor, counts bad messages, retries, and takes another address", async ({
  page,
}) => {
  await page.evaluate(() => rig.sensor.refuse(true));
  await tap(page, "New pile");
  await figure(page, "link-badge").filter({ hasText: "Connection error" }).click();
  await expect(figure(page, "link-state")).toHaveText("Connection error");
  await page.evaluate(() => rig.sensor.refuse(false));
  await tap(page, "Retry");
  await expect(figure(page, "link-state")).toContainText("Connecting");
  await advanceClock(page, RETRY_MS);
  await send(page);
  await page.evaluate(() => rig.sensor.sendGarbage());
  await expect(figure(page, "link-state")).toHaveText("No valid readings");
  await expect(figure(page, "dropped-count")).toHaveText("3");
  await send(page, { serial: "HX-é" });
  await expect(figure(page, "link-state")).toHaveText("Connected");
  await expect(shown(page, "HX-é")).toBeVisible();

  await page.getByRole("button", { name: "Sensor address" }).click();
  await fill(page, { Host: "127.0.0", Port: "70000" });
  await tap(page, "Save");
  await expect(page.getByRole("alert")).toHaveCount(2);
  await fill(page, { Host: " 127,0,0,001 ", Port: "9000" });
  await advanceClock(page, RETRY_MS);
  await tap(page, "Save");
  await expect
    .poll(() => page.evaluate(() => rig.sensor.lastDialled()))
    .toEqual({ host: "127.0.0.1", port: 9000 });
});

test("a counter reset and a swapped sensor are each flagged in words", async ({ page }) => {
  await page.evaluate(() => rig.location.set({ latitude: 0, longitude: 32.5, accuracy: 65 }));
  await startPile(page, 10);
  await send(page, { rotations: 50 }, { rotations: 0 }, { rotations: 30 });
  await expect(shown(page, "Counter reset: 70 turns were seen")).toBeVisible();
  await send(page, { serial: "HX-0099", rotations: 9000 });
  await expect(figure(page, "live-torque")).toHaveText("—");
  await tap(page, "Use this sensor");
  await finishPile(page);

  await openPile(page);
  await expect(figure(page, "pile-total")).toHaveText("20");
  await expect(figure(page, "pile-flags")).toHaveText(
    /Counter reset: 70 turns.*Sensor changed.*GPS accuracy worse/,
  );
  await expect(shown(page, "0.000000, 32.500000 ±213 ft")).toBeVisible();
  expect(await storedReadings(page)).toBe(3);
});

test("a pile can be discarded, edited and deleted, each after asking", async ({ page }) => {
  const confirm = (name: string) =>
    page.getByRole("alertdialog").getByRole("button", { name }).click();
  await startPile(page);
  await tap(page, "Discard");
  await confirm("Cancel");
  await tap(page, "Discard");
  await confirm("Discard");
  await expect(shown(page, "No piles recorded")).toBeVisible();

  await startPile(page);
  await send(page, ...turning(10, 36));
  await finishPile(page);
  await openPile(page);
  await page.getByRole("tab", { name: "Readings" }).click();
  await tap(page, "Last page");
  await expect(field(page, "Page")).toHaveValue("3");
  await expect(page.getByRole("group", { name: /Count 34\.0$/ }).first()).toBeVisible();

  await page.getByRole("tab", { name: "Summary" }).click();
  await tap(page, "Edit pile");
  await fill(page, {
    "Pile ID": "N-4",
    Depth: "12,5",
    "Ground elevation": "-2",
    Notes: "Moved 6 in north",
  });
  await tap(page, "Save");
  await expect(figure(page, "pile-depth")).toHaveText("12.5");
  await expect(shown(page, "-14.5 ft")).toBeVisible();
  await expect(figure(page, "pile-flags")).toContainText("Depth edited after Finish");
  expect(await stored(page, "SELECT pile_code, notes FROM piles")).toEqual([
    ["N-4", "Moved 6 in north"],
  ]);

  await tap(page, "Delete pile");
  await confirm("Delete");
  await expect(shown(page, "No piles recorded")).toBeVisible();
  expect(await storedReadings(page)).toBe(0);
});

test("on the smallest phone nothing that matters needs scrolling, and START never moves", async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await tap(page, "New pile");
  await send(page, {});
  const place = await button(page, "START").boundingBox();
  await tap(page, "START");
  expect(await button(page, "STOP").boundingBox()).toEqual(place);
  for (const id of ["live-torque", "link-badge", "live-depth", "depth-step", "live-total"]) {
    await expect(figure(page, id)).toBeInViewport({ ratio: 1 });
  }

  await figure(page, "depth-keypad").click();
  for (const key of ["1", "7", "8", "Erase", "Decimal mark", "5"]) await tap(page, key);
  const torque = (await figure(page, "live-torque").boundingBox())!;
  expect((await page.getByRole("dialog").boundingBox())!.y).toBeGreaterThanOrEqual(
    torque.y + torque.height,
  );
  await tap(page, "Save depth");
  await expect(figure(page, "live-depth")).toHaveText("17.5");
});
