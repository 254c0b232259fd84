import { expect, type Page } from "@playwright/test";

import * as messages from "@/i18n/messages";
import type { Language } from "@/lib/locale";

import { advanceClock, button, field, figure, RETRY_MS, send, tap, turning } from "./app";
import { FIXTURE, pickBackup } from "./backup";

type Visit = (name: string) => Promise<void>;

const { backup, common, criteria, jobs, piles, recording, reports, sensor, settings } = messages;

const FULL_JOB = {
  name: "Alder Street annex",
  client: "Northbank Builders",
  siteAddress: "410 Alder St",
  jobNumber: "27-004",
  pileSpec: "RS2875.276, 8-10-12",
  targetTorqueNm: 5000 / 0.737562,
  ratingNm: 7900 / 0.737562,
  minDepthM: 18 / 3.28084,
  plannedAngleDeg: 0,
  angleToleranceDeg: 3,
  helixPitchM: 0.0762,
  ktPerM: 9 * 3.28084,
};

/** Walks through every screen in its empty, error and full states, starting from a fresh install. */
export async function tour(page: Page, language: Language, visit: Visit) {
  const say = (message: Record<Language, string>) => message[language];
  const press = (message: Record<Language, string>) => tap(page, say(message));
  const see = async (name: string, proof = page.getByRole("heading").first()) => {
    await expect(proof).toBeVisible();
    await expect(page.getByRole("progressbar")).toHaveCount(0);
    await visit(name);
  };
  const alert = page.getByRole("alert").first();

  await see("jobs-empty", button(page, say(jobs.new)));
  await press(jobs.new);
  await see("job-form-empty", field(page, say(jobs.name)));
  await field(page, say(criteria.minDepth)).fill("999");
  await press(common.save);
  await see("job-form-error", alert);
  await field(page, say(criteria.safetyFactor)).scrollIntoViewIfNeeded();
  await see("job-form-criteria");
  await field(page, say(criteria.minDepth)).fill("");
  await field(page, say(jobs.name)).fill("Marsh boardwalk");
  await press(common.save);
  await see("job-empty", button(page, say(piles.new)));
  await press(jobs.generateReport);
  await see("report-empty");
  await press(common.back);

  await page.evaluate((job) => {
    const brisk = { extensionMs: 30_000 };
    const scripts = [brisk, { ...brisk, ground: "soft" as const }, { ...brisk, gapMs: 9000 }];
    const site = { latitude: 47.80722, longitude: -122.37906 };
    const startedAt = rig.clock.wallMs() - 7_200_000;
    return rig.samples.recordJob({ job, piles: scripts, site, startedAt });
  }, FULL_JOB);
  await see("jobs-full", figure(page, "job-row").first());
  await field(page, say(jobs.search)).fill("zzz");
  await see("jobs-no-match");
  await field(page, say(jobs.search)).fill("alder");
  await figure(page, "job-row").click();
  await see("job-full", figure(page, "pile-row").first());
  await press(jobs.delete);
  await see("job-delete", page.getByRole("alertdialog"));
  await press(common.cancel);
  await press(jobs.generateReport);
  await see("report-full", figure(page, "format-pdf"));
  await page.evaluate(() => rig.network.setOnline(false));
  await see("report-offline");
  await page.evaluate(() => [rig.network.setOnline(true), rig.files.failAppend(1)]);
  await figure(page, "format-csv").click();
  await page.getByRole("radio", { name: say(reports.choose) }).click();
  await page.getByRole("checkbox").first().click();
  await see("report-chosen");
  await press(reports.generate);
  await see("report-error", alert);
  await press(reports.generate);
  await see("report-ready", page.getByRole("button", { name: ".csv" }));
  await press(common.back);

  await figure(page, "pile-row").filter({ hasText: "P-3" }).click();
  await see("pile-flagged", figure(page, "pile-flags"));
  await button(page, say(piles.delete)).scrollIntoViewIfNeeded();
  await see("pile-history");
  await press(common.back);
  await figure(page, "pile-row").filter({ hasText: "P-1" }).click();
  await see("pile-summary", figure(page, "pile-result"));
  await figure(page, "check-angle").scrollIntoViewIfNeeded();
  await see("pile-criteria");
  await page.getByRole("tab", { name: say(piles.byDepth) }).click();
  await figure(page, "pile-result").scrollIntoViewIfNeeded();
  await see("pile-by-depth");
  await page.getByRole("tab", { name: say(piles.readings) }).click();
  await see("pile-readings", field(page, say(piles.page)));
  await press(piles.edit);
  await field(page, say(piles.code)).fill("p-2");
  await press(common.save);
  await see("pile-edit-error", alert);
  await press(common.cancel);
  await see("drop-edits", page.getByRole("alertdialog"));
  await press(common.discard);
  await press(common.back);

  await page.evaluate(() => rig.sensor.refuse(true));
  await press(piles.new);
  await see("recording-no-sensor", page.getByText(say(sensor.error)));
  await figure(page, "link-badge").click();
  await see("device-error", figure(page, "link-state"));
  await page.evaluate(() => rig.sensor.refuse(false));
  await page.getByRole("button", { name: say(sensor.address) }).click();
  await see("device-address", field(page, say(sensor.port)));
  await press(common.cancel);

  await advanceClock(page, RETRY_MS);
  await page.waitForFunction(() => rig.sensor.isConnected());
  await page.evaluate(() => rig.sensor.fastForward(1000));
  await see(
    "device-connected",
    figure(page, "link-state").filter({ hasText: say(sensor.connected) }),
  );
  await press(common.back);
  await page.evaluate(() => {
    rig.sensor.simulator.nextPile({ extensionMs: 60_000, ground: "cobble" });
    rig.location.set({ latitude: 47.80722, longitude: -122.37906, accuracy: 4 });
  });
  await see("recording-preview");
  await press(recording.start);
  for (let foot = 1; foot <= 17; foot += 1) {
    await page.evaluate((depthM) => {
      while (rig.sensor.simulator.record().pile.depthM < depthM) rig.sensor.fastForward(100);
    }, foot / 3.28084);
    await figure(page, "depth-step").click();
    if (foot % 7 > 0) continue;
    await page.evaluate(() => rig.sensor.fastForward(2000));
    await press(recording.stop);
    await press(recording.extension);
    await page.evaluate(() => rig.sensor.fastForward(50_000));
    await press(recording.start);
  }
  await see("recording");
  await figure(page, "depth-keypad").click();
  await field(page, say(piles.depth)).fill("17.5");
  await see("recording-keypad");
  await field(page, say(piles.depth)).fill("1750");
  await press(recording.saveDepth);
  await see("recording-keypad-error", page.getByRole("dialog").getByRole("alert"));
  await press(common.cancel);
  await press(common.back);
  await see("job-with-recording", figure(page, "recording-bar"));
  await figure(page, "recording-bar").click();

  await send(page, ...turning(123_456, 123_456.1, { torque: 200_000, angle: -12.5, rpm: 125.5 }));
  await expect(figure(page, "alert-overRating")).toBeInViewport({ ratio: 0.9 });
  await expect(figure(page, "live-torque")).toBeInViewport({ ratio: 0.9 });
  await see("recording-over-rating");
  await page.evaluate(() => rig.storage.failWrites(true));
  await send(page, ...turning(0, 1));
  await see("recording-unsaved", figure(page, "unsaved-banner"));
  await page.evaluate(() => rig.storage.failWrites(false));
  await advanceClock(page, RETRY_MS);
  await expect(figure(page, "unsaved-banner")).toBeHidden();
  await advanceClock(page, 21_000);
  await see("recording-lost", figure(page, "link-badge").filter({ hasText: say(sensor.lost) }));
  await send(page, { serial: "HX-0099" });
  await see("recording-other-sensor", button(page, say(recording.adopt)));

  await page.reload();
  await see("resume", page.getByRole("alertdialog"));
  await press(recording.finish);
  // While the job loads, Back is another page's, and a tap is lost if that page goes in mid-press.
  await expect(button(page, say(piles.new))).toBeVisible();
  await press(common.back);
  await press(settings.title);
  await see("settings");
  await page.getByRole("button", { name: say(settings.privacyAndVersion) }).click();
  await see("settings-privacy", page.getByRole("dialog"));
  await press(common.close);
  await page.getByRole("button", { name: say(backup.create) }).click();
  await see("backup-ready", button(page, say(backup.share)));
  await pickBackup(page, FIXTURE.subarray(0, -1), say(backup.restore));
  await see("restore-error", alert);
  await press(common.close);
  await pickBackup(page, FIXTURE, say(backup.restore));
  await see("restore-plan", figure(page, "backup-adds"));
  await press(common.cancel);
  await page.getByRole("button", { name: say(settings.recipient) }).click();
  await field(page, say(settings.recipient)).fill("office@example");
  await press(common.save);
  await see("settings-error", alert);
}
