import type { Page } from "@playwright/test";

import {
  advanceClock,
  button,
  choose,
  createJob,
  field,
  figure,
  finishPile,
  NM_PER_FTLBF,
  openApp,
  openPile,
  send,
  shown,
  startPile,
  tap,
  turning,
  typeDepth,
} from "./support/app";
import { expect, test } from "./support/fixtures";

const foot = (number: number, ftlbf: number) =>
  turning(number * 4 - 4, number * 4, { torque: ftlbf * NM_PER_FTLBF });
const sounds = (page: Page) =>
  page.evaluate(() =>
    rig.cues
      .list()
      .filter(({ via }) => via === "sound")
      .map(({ cue }) => cue),
  );

/** 21 ft in three sections at 4 turns a foot, from 500 ft·lbf up by 250 a foot. */
async function driveSyntheticPile(page: Page, mark: (feet: number) => Promise<void>) {
  await startPile(page, 0);
  for (let feet = 1; feet <= 21; feet += 1) {
    await send(page, ...foot(feet, 250 + feet * 250));
    await mark(feet);
    if (feet % 7 !== 0) continue;
    const idle = Array(800).fill({ torque: 0, rpm: 0, rotations: feet * 4 });
    await send(page, idle[0]);
    await tap(page, "STOP");
    await send(page, ...idle);
    if (feet < 21) await tap(page, "START");
  }
  await finishPile(page);
}

async function expectFigures(page: Page, figures: Record<string, string>) {
  for (const [id, text] of Object.entries(figures))
    await expect(figure(page, `pile-${id}`)).toHaveText(text);
}

test.beforeEach(({ page }) => openApp(page));

test("the synthetic pile comes out right in feet and ft·lbf", async ({ page }) => {
  await createJob(page, {
    "Target torque": "5,500",
    "Minimum depth": "21",
    "Shaft torque rating": "5500",
    "Helix pitch": "3",
    Kt: "9",
  });
  await driveSyntheticPile(page, () => figure(page, "depth-step").click());
  await expect(figure(page, "job-meeting")).toHaveText("1");
  await expect(figure(page, "pile-row")).toHaveText(/Completed.*Meets criteria/);
  await openPile(page);
  await expectFigures(page, {
    result: "Meets criteria",
    total: "84",
    depth: "21",
    max: "5,500",
    final: "5,500",
    average: "3,000",
    "final-length": "5,250 ft·lbf",
    advance: "3 in",
    ultimate: "49.5 kips",
    allowable: "24.8 kips",
  });
  await expect(figure(page, "pile-flags")).toBeHidden();
  await page.getByRole("tab", { name: "By depth" }).click();
  await expect(
    page.getByRole("group", { name: "ft 2, Average 750, Max 750, Turns 4.0, RPM 12.0" }),
  ).toBeVisible();
});

test.describe("on a British phone", () => {
  test.use({ locale: "en-GB" });

  test("the synthetic pile comes out right in metres and N·m", async ({ page }) => {
    await createJob(page, {
      "Target torque": "7457",
      "Final length": "0.9144",
      "Helix pitch": "76",
      Kt: "30",
    });
    await driveSyntheticPile(page, (feet) => typeDepth(page, (feet * 0.3048).toFixed(4)));
    await openPile(page);
    await expectFigures(page, {
      result: "Meets criteria",
      total: "84",
      depth: "6.4",
      max: "7,457",
      final: "7,457",
      average: "4,067",
      "final-length": "7,118 N·m",
      advance: "76.2 mm",
      ultimate: "223.7 kN",
      allowable: "111.9 kN",
    });
  });
});

test("a name and one depth at the end give a pile with no empty sections", async ({ page }) => {
  await createJob(page);
  await startPile(page, 0);
  await send(page, ...foot(1, 3000));
  await tap(page, "STOP");
  await typeDepth(page, "400");
  await expect(page.getByRole("alert")).toHaveText("Must be between 0 and 328.08 ft.");
  await field(page, "Depth").fill(`12' 6"`);
  await tap(page, "Save depth");
  await finishPile(page);
  await openPile(page);
  await expectFigures(page, { result: "Completed", depth: "12.5", final: "3,000" });
  await expect(page.getByRole("tab")).toHaveText(["Summary", "Readings"]);
  await expect(shown(page, /criteria|capacity|not determined/i)).toHaveCount(0);
  expect(await sounds(page)).not.toContain("notCounting");
});

test("each alert shows and sounds once, and with sounds off only vibrates", async ({ page }) => {
  await createJob(page, {
    "Target torque": "3100",
    "Minimum depth": "1",
    "Shaft torque rating": "5500",
  });
  await tap(page, "New pile");
  await expect(button(page, "START")).toBeVisible();
  await send(page, ...foot(1, 1000));
  await expect(figure(page, "alert-notCounting")).toBeVisible();
  await tap(page, "START");
  await send(page, ...foot(2, 4663));
  await expect(page.getByRole("alert")).toHaveCount(0);
  await figure(page, "depth-step").click();
  await expect(figure(page, "alert-goalReached")).toHaveText("Target and minimum depth reached");
  await send(page, ...foot(3, 5440));
  await expect(figure(page, "alert-nearRating")).toBeVisible();
  await send(page, ...foot(4, 5600));
  await expect(figure(page, "alert-overRating")).toBeVisible();
  await advanceClock(page, 4000);
  await expect
    .poll(() => sounds(page))
    .toEqual(["notCounting", "goalReached", "nearRating", "overRating", "connectionLost"]);

  await tap(page, "Back");
  await tap(page, "Back");
  await tap(page, "Settings");
  await page.getByRole("switch", { name: "Sounds" }).click();
  await expect(page.getByRole("switch", { name: "Sounds" })).not.toBeChecked();
  await send(page, ...foot(5, 3500), ...foot(6, 5600));
  await expect(figure(page, "alert-overRating")).toBeVisible();
  expect(await sounds(page)).toHaveLength(5);
  const cues = await page.evaluate(() => rig.cues.list());
  expect(cues.filter(({ via, cue }) => via !== "sound" && cue === "overRating")).toHaveLength(2);
});

test("units change in mid-pile, and the depth carries on from where it was", async ({ page }) => {
  await createJob(page);
  await startPile(page, 0);
  for (let step = 0; step < 4; step += 1) await figure(page, "depth-step").click();
  await tap(page, "Undo last mark");
  await tap(page, "Back");
  await tap(page, "Back");
  await tap(page, "Settings");
  await choose(page, "Depth unit", "m");
  await choose(page, "Torque unit", "N·m");
  await choose(page, "Depth step", "0.5 m");
  await figure(page, "recording-bar").click();
  await send(page, { torque: 5200 });
  await expect(figure(page, "live-torque")).toHaveText("5,200");
  await tap(page, "+0.5 m");
  await expect(figure(page, "live-depth")).toHaveText("1.41");
});

test("the next pile takes two taps, a refusal needs review, and a pile can be continued", async ({
  page,
}) => {
  await createJob(page, { "Target torque": "3000" });
  await startPile(page, 0, { "Pile ID": "P-09", "Planned depth": "21" });
  await send(page, ...foot(1, 2000));
  await finishPile(page);

  await startPile(page, 4);
  await expect(page.getByRole("heading", { name: "P-10" })).toBeVisible();
  await expect(figure(page, "depth-keypad")).toContainText("of 21 ft");
  await tap(page, "Obstruction");
  await tap(page, "Remove");
  await tap(page, "Refusal");
  await send(page, ...foot(2, 4000));
  await finishPile(page);
  await expect(figure(page, "pile-row")).toContainText(["Below target torque", "Needs review"]);
  await openPile(page, "P-10");
  await expect(shown(page, "1. Refusal")).toBeVisible();
  await tap(page, "Back");

  await openPile(page, "P-09");
  await tap(page, "Continue this pile");
  await send(page, ...foot(9, 5000));
  await tap(page, "Discard");
  await expect(shown(page, "goes back to how it was finished")).toBeVisible();
  await page.getByRole("alertdialog").getByRole("button", { name: "Discard" }).click();
  await expect(figure(page, "pile-row")).toContainText(["Below target torque", "Needs review"]);

  await openPile(page, "P-09");
  await tap(page, "Continue this pile");
  await send(page, { torque: 0, rpm: 0, rotations: 8 });
  await tap(page, "START");
  await send(page, ...foot(3, 3500));
  await finishPile(page);
  await openPile(page, "P-09");
  await expectFigures(page, { result: "Meets criteria", total: "8", final: "3,500" });
  await expect(figure(page, "pile-flags")).toContainText("Continued after Finish");
});

test("a pile that began to go in before it was created says so", async ({ page }) => {
  await createJob(page, { "Target torque": "3000" });
  await tap(page, "New pile");
  await expect(button(page, "START")).toBeVisible();
  await send(page, ...foot(1, 6000));
  await tap(page, "START");
  await send(page, ...foot(2, 3500));
  await finishPile(page);
  await openPile(page);
  await expectFigures(page, { result: "Needs review", total: "4" });
  await expect(figure(page, "pile-flags")).toContainText("Begun late");
});

test("in a long job, Finish brings the new pile's result into view", async ({ page }) => {
  await page.evaluate(() => rig.samples.recordJob({ count: 14, pile: { plannedDepthM: 0.3 } }));
  await figure(page, "job-row").click();
  await startPile(page);
  await finishPile(page);
  await expect(figure(page, "pile-row").filter({ hasText: "P-15" })).toBeInViewport({ ratio: 0.9 });
});
