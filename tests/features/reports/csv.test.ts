import { siteTimeWriter } from "@/features/reports/csv/siteTime";
import { LANGUAGES } from "@/lib/locale";

import { ftlbf } from "../../support/figures";
import { openSite, startedPile } from "../../support/site";
import { officeAt } from "./office";

test("a German CSV has decimal commas between semicolons, and an English one points between commas", async () => {
  const site = await startedPile();
  site.send({ torque: 5200.5, angle: 1.5, rpm: 12, rotations: 1234.5 });
  await site.finish();

  const german = await officeAt(site).csv({ language: "de" });
  expect(german.contents).toContain(";5200,5;5200,5;1,5;12,0;1234,500;1\r\n");
  expect(german.rows[1]["Drehmoment (N·m)"]).toBe("5200,5");
  const english = await officeAt(site).csv();
  expect(english.contents).toContain(",3835.7,3835.7,1.5,12.0,1234.500,1\r\n");
  expect(english.header.filter((title) => title.includes("ft·lbf"))).toEqual([
    "Torque (ft·lbf)",
    "Peak (ft·lbf)",
  ]);
  expect(english.rows.map((row) => row.Window)).toEqual(["", "1"]);
});

test("a Portuguese CSV has coordinates to six decimals, and a minus sign stays a number's", async () => {
  const site = await startedPile();
  site.phone.locate({
    latitude: 39.4616616667,
    longitude: -0.368483,
    accuracyM: 4,
    takenAt: site.handset.wallMs(),
  });
  site.send({ angle: -1.5 });
  await site.finish();
  const { contents } = await officeAt(site).csv({ language: "pt" });
  expect(contents).toContain(";39,461662;-0,368483;");
  expect(contents).toContain(";-1,5;");
});

test("a CSV written in pages has one byte order mark, one header and only CRLF", async () => {
  const site = await startedPile();
  site.turn(90, 3000);
  await site.finish();
  const { contents, rows, report } = await officeAt(site).csv({ job: { name: "Fundação Müller" } });
  expect(report.file.name).toBe("Fundação_Müller_20260610.csv");
  expect(contents.lastIndexOf("\ufeff")).toBe(0);
  expect(contents).not.toMatch(/[^\r]\n/);
  expect(rows).toHaveLength(4501);
  expect(new Set(rows.map((row) => row["Job name"]))).toEqual(new Set(["Fundação Müller"]));
});

test.each(["en", "de"] as const)(
  "formulas, separators and quotes stay text (%s)",
  async (language) => {
    const site = await openSite();
    site.device.serial = "@SUM(A1)";
    site.begin("-2+3");
    site.send();
    await site.finish();
    const job = {
      name: '=HYPERLINK("x")\n+1',
      jobNumber: " +1",
      client: 'A;=1,=2 "B" 😀 杭',
      siteAddress: "x,=1",
    };
    const { rows, contents } = await officeAt(site).csv({ language, job });
    const cells = Object.values(rows[0]);
    expect(cells.slice(0, 4)).toEqual([`'${job.name}`, "' +1", job.client, "x,=1"]);
    expect(cells).toContain("'-2+3");
    expect(cells).toContain("'@SUM(A1)");
    expect(contents).toContain('"x,=1"');
  },
);

test("a peak between two stored readings is in the file, so its maximum is the pile's", async () => {
  const site = await startedPile();
  site.send({ torque: ftlbf(7000), rpm: 12 });
  site.send({ torque: ftlbf(3000), rpm: 12 }, 10);
  await site.finish();
  const { rows } = await officeAt(site).csv();
  expect(rows.at(-1)).toMatchObject({ "Torque (ft·lbf)": "3000.0", "Peak (ft·lbf)": "7000.0" });
});

test("each reading names the sensor that sent it, and its pile names them all", async () => {
  const site = await startedPile();
  site.device.serial = "HX-0099";
  site.send();
  site.press("adoptStranger");
  site.send();
  await site.finish();
  const { rows } = await officeAt(site).csv();
  expect(rows.map((row) => row.Serial)).toEqual(["HX-0042", "HX-0099"]);
  const piles = await officeAt(site).csv({ sheet: "piles" });
  expect(piles.rows.map((row) => row.Serial)).toEqual(["HX-0042, HX-0099"]);
});

test("times are the site's, wherever the report is made, and follow a change of clocks", async () => {
  const site = await startedPile();
  await site.finish();
  const { rows } = await officeAt(site).csv();
  expect(rows[0]).toMatchObject({ Time: "2026-06-10T08:00:00.100-07:00", "Elapsed (s)": "0.100" });

  const change = Date.UTC(2026, 10, 1, 4, 30);
  expect([change - 1, change].map(siteTimeWriter("America/St_Johns"))).toEqual([
    "2026-11-01T01:59:59.999-02:30",
    "2026-11-01T01:00:00.000-03:30",
  ]);
});

test("the sheet of piles and the depth log give each figure, and leave a missing one empty", async () => {
  const site = await startedPile();
  site.driveFeet(4000, 5000, 6000);
  await site.finish();
  site.begin();
  await site.finish();
  const office = officeAt(site);
  const job = { targetTorqueNm: ftlbf(5000), ktPerM: 10 * 3.28084 };

  const piles = await office.csv({ sheet: "piles", job });
  expect(piles.report.file.name).toBe("Harbour_Road_20260610_Piles.csv");
  expect(piles.rows).toMatchObject([
    {
      "Pile ID": "P-1",
      Result: "Meets criteria",
      "Final depth (ft)": "3.00",
      "Total rotations": "12.0",
      "Final torque (ft·lbf)": "6000.0",
      "Average, last 3\u00a0ft (ft·lbf)": "5000.0",
      "Allowable, torque-correlated (kips)": "30.0",
      Flags: "Location not recorded",
    },
    {
      "Pile ID": "P-2",
      Result: "Needs review",
      "Final torque (ft·lbf)": "",
      Latitude: "",
      Flags:
        "Final torque: not determined · No START pressed: no rotations were counted · Location not recorded",
    },
  ]);
  const log = await office.csv({ sheet: "depthLog" });
  expect(log.rows.map((row) => Object.values(row).slice(-7, -2).join(" "))).toEqual([
    "0.00 1.00 4000.0 4000.0 4.0",
    "1.00 2.00 5000.0 5000.0 4.0",
    "2.00 3.00 6000.0 6000.0 4.0",
  ]);
});

test.each(LANGUAGES)("no two columns of a sheet share a title (%s)", async (language) => {
  const site = await startedPile();
  site.driveFeet(4000, 5000);
  await site.finish();
  for (const sheet of ["readings", "piles", "depthLog"] as const) {
    const { header } = await officeAt(site).csv({ language, sheet });
    // The parser numbers a repeated title.
    expect(header.filter((title) => /_\d$/.test(title))).toEqual([]);
  }
});
