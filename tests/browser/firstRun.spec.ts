import { button, createJob, figure, finishPile, openPile, tap, typeDepth } from "./support/app";
import { expect, test } from "./support/fixtures";

test.use({ viewport: { width: 1280, height: 900 }, realTime: true });

test("a new user of the dev entry watches a simulated pile go in, and finds it after a reload", async ({
  page,
}) => {
  await page.goto("/");
  await createJob(page);
  await tap(page, "New pile");
  await tap(page, "START");
  await page.evaluate(() => rig.sensor.setSpeed(30));
  await expect(figure(page, "live-total")).toHaveText(/^\d\d/);
  await tap(page, "STOP");
  await expect(button(page, "START")).toBeVisible();
  const total = await figure(page, "live-total").innerText();
  await typeDepth(page, "3");
  await finishPile(page);

  await page.reload();
  await figure(page, "job-row").click();
  await openPile(page);
  await expect(figure(page, "pile-total")).toHaveText(total);
  await expect(figure(page, "pile-depth")).toHaveText("3");
});
