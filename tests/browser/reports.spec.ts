import type { Page } from "@playwright/test";

import {
  button,
  choose,
  createJob,
  figure,
  finishPile,
  openApp,
  openPile,
  send,
  shown,
  startPile,
  stored,
  storedReadings,
  tap,
  turning,
} from "./support/app";
import { expect, test } from "./support/fixtures";
import { readPdf } from "./support/pdf";
import { outputOf, readCsv } from "./support/reports";

async function recordTwoPiles(page: Page) {
  await openApp(page);
  await createJob(page, { Client: "Northbank Builders", "Job number": "27-004" });
  await page.evaluate(() => rig.location.set({ latitude: 47.6, longitude: -122.3, accuracy: 4 }));
  await startPile(page, 10);
  await send(page, ...turning(10, 17));
  await finishPile(page);
  await page.evaluate(() => rig.location.set("denied"));
  await startPile(page, 40);
  await send(page, ...turning(40, 49, { torque: 6000 }));
  await finishPile(page);
  await tap(page, "Generate report");
}

async function changeSetting(page: Page, name: string, label: string, back = "Back") {
  await tap(page, "Back");
  await tap(page, "Back");
  await tap(page, "Settings");
  await choose(page, name, label);
  await tap(page, back);
  await figure(page, "job-row").click();
}

test("acceptance 8 and 9: the PDF has the job, both piles with their totals and charts, and says where no location was recorded", async ({
  page,
}) => {
  await recordTwoPiles(page);
  const { via, fileName, bytes } = await outputOf(page);
  expect([via, fileName]).toEqual(["share", expect.stringMatching(/^Alder_Street_\d{8}\.pdf$/)]);

  const [opening, first, second, ...rest] = await readPdf(bytes);
  expect([opening.sizePt, rest]).toEqual([[612, 792], []]);
  expect(opening.text).toMatch(/Alder Street CLIENT Northbank Builders JOB NUMBER 27-004/);
  expect(first.text).toMatch(/Pile P-1 .*TOTAL ROTATIONS 7 .*47\.600000, -122\.300000 .*10 → 17/);
  expect(second.text).toMatch(/Pile P-2 .*TOTAL ROTATIONS 9 .*Location not recorded .*40 → 49/);
  for (const pile of [first, second]) {
    expect(pile.text).toMatch(/TORQUE \(ft·lbf\) OVER TIME.*Each second’s last reading/);
    expect(await pile.longestPath()).toBeGreaterThan(1000);
  }
  await expect(shown(page, /^Ready · 3 pages · \d+ kB$/)).toBeVisible();
});

test("acceptance 10: the CSV has a row for each stored reading, with torque in the chosen unit", async ({
  page,
}) => {
  await recordTwoPiles(page);
  await figure(page, "format-csv").click();
  const { fileName, bytes } = await outputOf(page);
  expect(fileName).toMatch(/^Alder_Street_\d{8}\.csv$/);
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(readCsv(bytes).length).toBe(await storedReadings(page));
  expect(readCsv(bytes).at(-1)).toMatchObject({ "Pile ID": "P-2", "Torque (ft·lbf)": "4425.4" });

  await changeSetting(page, "Torque unit", "N·m");
  await tap(page, "Generate report");
  await figure(page, "format-csv").click();
  expect(readCsv((await outputOf(page)).bytes).at(-1)).toMatchObject({ "Torque (N·m)": "6000.0" });
});

test("acceptance 11: E-mail is disabled with a hint while offline, then opens the composer with the file", async ({
  page,
}) => {
  await openApp(page);
  await stored(page, "UPDATE settings SET default_recipient = 'a@example.com, b@example.com'");
  await recordTwoPiles(page);
  await page.evaluate(() => rig.network.setOnline(false));
  await expect(button(page, "E-mail")).toBeDisabled();
  await expect(shown(page, "No internet")).toBeVisible();
  await expect(button(page, "Generate")).toBeEnabled();

  await page.evaluate(() => rig.network.setOnline(true));
  await expect(shown(page, "No internet")).toBeHidden();
  const mail = await outputOf(page, "E-mail");
  expect(mail).toMatchObject({
    via: "mail",
    recipients: ["a@example.com", "b@example.com"],
    subject: "Pile installation report: Alder Street · 27-004",
    body: expect.stringContaining("2 piles"),
  });
  expect(await readPdf(mail.bytes)).toHaveLength(3);
});

test("acceptance 12: after a switch to German, the report screen and both formats are in German", async ({
  page,
}) => {
  await recordTwoPiles(page);
  await changeSetting(page, "Language", "Deutsch", "Zurück");
  await tap(page, "Bericht erstellen");
  await expect(page.getByRole("switch", { name: "Messwerttabellen" })).toBeChecked();
  const pages = await readPdf((await outputOf(page, "Erstellen")).bytes);
  const text = pages.map((one) => one.text).join(" ");
  expect(text).toMatch(
    /Eindrehprotokoll.*AUFTRAGGEBER.*Pfahl P-2 .*ENDDREHMOMENT 4\.425.*Standort nicht erfasst.*Seite 3 von 3/,
  );
  expect(text).not.toMatch(/\b(pile|torque|page|depth|the|of)\b/i);

  await figure(page, "format-csv").click();
  const rows = readCsv((await outputOf(page, "Erstellen")).bytes);
  expect(rows.at(-1)).toMatchObject({ "Pfahl-Nr.": "P-2", "Drehmoment (ft·lbf)": "4425,4" });
});

test("the screen, the PDF and the CSVs agree on every figure of a pile", async ({ page }) => {
  await openApp(page);
  await page.evaluate(() =>
    rig.samples.recordJob({
      job: { name: "Annex", targetTorqueNm: 6000, ktPerM: 30 },
      pile: { plannedDepthM: 3.048, extensionMs: 5000 },
      site: { latitude: 47.8, longitude: -122.4 },
    }),
  );
  await figure(page, "job-row").click();
  await tap(page, "Generate report");
  const [opening, section] = await readPdf((await outputOf(page)).bytes);
  await figure(page, "format-csv").click();
  const sheets = [];
  for (const name of ["Reading", "Pile", "Depth mark"]) {
    await page.getByRole("radio", { name, exact: true }).click();
    sheets.push(readCsv((await outputOf(page)).bytes));
  }
  const [readings, [row], log] = sheets;
  await tap(page, "Back");
  await openPile(page);

  const onScreen = async (testId: string) =>
    (await figure(page, testId).innerText()).replace(/\s/g, " ");
  const numberIn = (text: string) => parseFloat(text.replace(/,/g, ""));
  /** A CSV keeps one more decimal of a torque than the screen does. */
  function expectSame(cell: string, text: string) {
    const isTorque = numberIn(text) > 200;
    expect(Math.abs(Number(cell) - numberIn(text)), `${cell} and ${text}`).toBeLessThanOrEqual(
      isTorque ? 0.5 : 0,
    );
  }
  for (const [testId, label, column] of [
    ["pile-final", "FINAL TORQUE", "Final torque (ft·lbf)"],
    ["pile-max", "MAX TORQUE", "Max torque (ft·lbf)"],
    ["pile-average", "AVERAGE", "Average torque (ft·lbf)"],
    ["pile-total", "TOTAL ROTATIONS", "Total rotations"],
    ["pile-depth", "DEPTH", "Final depth (ft)"],
    ["pile-final-length", "AVERAGE, LAST 3 ft", "Average, last 3\u00a0ft (ft·lbf)"],
    ["pile-advance", "ADVANCE PER TURN", "Advance per turn (in)"],
    ["pile-ultimate", "ULTIMATE, TORQUE-CORRELATED", "Ultimate, torque-correlated (kips)"],
    ["pile-allowable", "ALLOWABLE, TORQUE-CORRELATED", "Allowable, torque-correlated (kips)"],
  ]) {
    expect(section.text).toContain(`${label} ${await onScreen(testId)} `);
    expectSame(row[column], await onScreen(testId));
  }
  const summary = await Promise.all(
    ["pile-depth", "pile-final", "pile-max", "pile-total"].map(onScreen),
  );
  expect(opening.text).toContain(`P-1 ${summary.join(" ")} `);
  expect(Math.max(...readings.map((one) => Number(one["Peak (ft·lbf)"])))).toBe(
    Number(row["Max torque (ft·lbf)"]),
  );
  for (const phrase of [
    row.Result,
    `${row["Min angle (°)"]}° to ${row["Max angle (°)"]}°`,
    `${row["Final angle (°)"]}°`,
    `${row.Latitude}, ${row.Longitude} ±10 ft`,
    `${readings.length.toLocaleString("en")} kept, ${row["Dropped messages"]} dropped`,
  ]) {
    await expect(page.getByText(phrase, { exact: true }).filter({ visible: true })).toHaveCount(1);
    expect(section.text).toContain(phrase);
  }

  await page.setViewportSize({ width: 390, height: 1600 });
  await page.getByRole("tab", { name: "By depth" }).click();
  const printed = section.text
    .split("RPM Angle ")[1]
    .match(/(\S+ ){5}\S+(?=°)/g)!
    .slice(0, 10);
  expect([printed.length, log.length]).toEqual([10, 10]);
  for (const [index, line] of printed.entries()) {
    await expect(page.getByRole("main")).toContainText(line, { useInnerText: true });
    line
      .split(" ")
      .forEach((text, column) => expectSame(Object.values(log[index]).at(column - 6), text));
  }
});
