import * as fc from "fast-check";

import { breakLines } from "@/features/reports/pdf/layout/lines";
import { widestPt } from "@/features/reports/pdf/layout/type";

import { ftlbf } from "../../support/figures";
import { openSite, startedPile } from "../../support/site";
import { officeAt } from "./office";

test("readings at 0–2 s and 62–64 s are two lines on the chart, with one row for the gap", async () => {
  const site = await startedPile();
  site.run(1800, { torque: ftlbf(1000), rpm: 12 });
  site.handset.wait(60_000);
  site.run(1900, { torque: ftlbf(2000), rpm: 12 });
  site.send({ torque: ftlbf(2222), rpm: 12 });
  await site.finish();
  const { contents, text } = await officeAt(site).pdf();

  const [, trace] = /<path d="([^"]*)" fill="none" stroke="#14130F"/.exec(contents)!;
  expect(trace.match(/M/g)).toHaveLength(2);
  expect(text.match(/\d:\d\d \d{4}|No readings: \S+ s/g)).toEqual([
    "0:00 1000",
    "0:01 1000",
    "No readings: 60.1 s",
    "1:02 2000",
    "1:03 2222",
  ]);
});

test("a bare job has no empty field, section or needless definition, but does have its flags", async () => {
  const site = await openSite();
  site.begin();
  site.turn(3, 3000);
  await site.finish();
  const { text } = await officeAt(site).pdf({ withReadings: false });
  expect(text).not.toMatch(
    /client|criteria|safety|allowable|notes|depth log|windows ·|calibrat|each second|null|undefined|NaN/i,
  );
  expect(text).toContain("Completed");
  expect(text).toContain("No START pressed: no rotations were counted");
  expect(text).toContain("3 turns under load outside START/STOP are not in the total");
  expect(text).toContain("ENGINEER OR INSPECTOR, DATE");
});

test("a sensor that was changed in mid-pile is still named, on the first page and on the pile's", async () => {
  const site = await startedPile();
  site.device.serial = "HX-0099";
  site.send();
  site.press("adoptStranger");
  await site.finish();
  const { text } = await officeAt(site).pdf();
  expect(text.match(/SENSOR HX-0042, Hub HX-0099/g)).toHaveLength(2);
});

test("every text of the job is printed, as text", async () => {
  const site = await openSite();
  site.device.serial = "<i>HX</i>";
  site.begin("<b>P</b>");
  site.send();
  await site.finish();
  const fields =
    "name client siteAddress jobNumber contractor installer pileSpec notes equipment engineer permitNumber depthDatum";
  const job = Object.fromEntries(
    fields.split(" ").map((field) => [field, `<img src=x>&amp; {{${field}}}`]),
  );
  const company = { companyName: "</style><i>Co", companyLogo: '"><i>' };
  const { text, contents } = await officeAt(site).pdf({ job, company });
  for (const value of [...Object.values(job), "<b>P</b>", "<i>HX</i>", company.companyName]) {
    expect(text).toContain(value);
  }
  expect(contents).not.toMatch(/<img src=x|<i>|<b>/);
});

test("a pile's times are the site's, and the report's own is the phone's", async () => {
  const site = await startedPile();
  await site.finish();
  const { text } = await officeAt(site).pdf();
  expect(text).toContain("STARTED Jun 10, 2026 8:00:00 AM (UTC-7)");
  expect(text).toContain("Made Jun 10, 2026, 5:00 PM (UTC+2)");
});

test("a calibration is noted from the day after its twelfth month", async () => {
  const site = await startedPile();
  await site.finish();
  const textFor = async (calibratedOn: string) =>
    (await officeAt(site).pdf({ job: { calibratedOn } })).text;
  expect(await textFor("2025-06-10")).not.toContain("12 months");
  const late = await textFor("2025-06-09");
  expect(late).toContain("Jun 9, 2025 Over 12 months old for 1 pile");
  expect(late).toContain("Sensor calibrated over 12 months before this pile");
});

test("a pile without readings says so, and has no figure that was not measured", async () => {
  const site = await openSite();
  site.begin();
  await site.finish();
  const { text } = await officeAt(site).pdf({ job: { targetTorqueNm: 5000, ktPerM: 30 } });
  expect(text).toContain("No readings were stored");
  expect(text).toContain("FINAL TORQUE — MAX TORQUE — AVERAGE —");
  expect(text).toContain("ALLOWABLE, TORQUE-CORRELATED Not determined");
});

test("breaking text into lines loses nothing, and no line is wider than asked", () => {
  const signs = fc.constantFrom(..."Wil .-\né杭ж😀", "👨‍👩‍👧", "🇧🇷");
  fc.assert(
    fc.property(
      fc.string({ unit: signs, maxLength: 300, size: "max" }),
      fc.integer({ min: 70, max: 500 }),
      (text, widthPt) => {
        const lines = breakLines(text, "body", widthPt);
        expect(lines.join("").split(/\s+/)).toEqual(text.trim().split(/\s+/));
        expect(lines.filter((line) => widestPt(line.trimEnd(), "body") > widthPt + 1e-9)).toEqual(
          [],
        );
      },
    ),
    { seed: 5 },
  );
});
