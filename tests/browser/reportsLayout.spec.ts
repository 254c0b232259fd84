import type { Page } from "@playwright/test";

import { figure, openApp, tap } from "./support/app";
import { expect, test } from "./support/fixtures";
import { readPdf } from "./support/pdf";
import { copyPile, outputOf } from "./support/reports";

const WIDE_FONTS = `html{--sans:"DejaVu Sans",Verdana,sans-serif!important}`;

const upTo = (length: number, piece: string) => piece.repeat(Math.ceil(length / piece.length));

/** Makes the only job's PDF. Gives its pages, and the HTML that the printer was handed. */
async function print(page: Page, [open, generate] = ["Generate report", "Generate"]) {
  await openApp(page);
  const handed = await page.evaluateHandle(() => {
    const seen = { html: "" };
    const { printer } = rig.services;
    const { print: realPrint } = printer;
    printer.print = (html, paper) => realPrint((seen.html = html), paper);
    return seen;
  });
  await figure(page, "job-row").click();
  await tap(page, open);
  const { bytes } = await outputOf(page, generate);
  await test.info().attach("report.pdf", { body: bytes });
  return { pages: await readPdf(bytes), html: (await handed.jsonValue()).html };
}

/** Every box that leaves its part of a page, and every text that is wider than its box. */
function findSpills() {
  const spills: string[] = [];
  for (const part of document.querySelectorAll("header, main, footer")) {
    const room = part.getBoundingClientRect();
    for (const element of part.querySelectorAll("section, div, table, p, pre, svg, img")) {
      const box = element.getBoundingClientRect();
      const right = Math.min(room.right, element.parentElement!.getBoundingClientRect().right);
      const over = [
        box.bottom - room.bottom,
        room.top - box.top,
        box.right - right,
        room.left - box.left,
        element.scrollWidth - element.clientWidth,
      ];
      if (over.some((px) => px > 1))
        spills.push(`${over.map(Math.round)} ${element.outerHTML.slice(0, 120)}`);
    }
  }
  return spills;
}

async function expectWholePages(
  page: Page,
  { pages, html }: Awaited<ReturnType<typeof print>>,
  numbering: RegExp,
) {
  expect(pages.map(({ text }) => numbering.exec(text)?.slice(1).map(Number))).toEqual(
    pages.map((_, index) => [index + 1, pages.length]),
  );
  const sheet = await page.context().newPage();
  await sheet.setContent(html);
  expect(await sheet.evaluate(findSpills)).toEqual([]);
  await sheet.addStyleTag({ content: WIDE_FONTS });
  expect(await sheet.evaluate(findSpills)).toEqual([]);
}

const TEXTS = {
  name: upTo(400, "WM Überbau "),
  client: upTo(1500, "杭の施工記録。「深さ」、"),
  siteAddress: upTo(900, "😀👨‍👩‍👧🇧🇷"),
  jobNumber: upTo(60, "W"),
  contractor: upTo(400, "a\n"),
  installer: upTo(2500, `${upTo(36, "W")}-`),
  pileSpec: upTo(1500, "ЖЩЮ шж "),
  equipment: upTo(300, "﷽ ⸻ஔ"),
  engineer: upTo(5000, "bdgq 08 DOHQ "),
  permitNumber: upTo(70, "@"),
  depthDatum: upTo(200, "مستوى الأرض "),
  notes: `${upTo(5000, "W")} ENDOFJOBNOTE`,
};

/** A pile with a 100-row depth log, 60 windows, 60 timed notes, every flag and the widest figures. */
async function recordWorstPile(page: Page) {
  await openApp(page);
  await page.evaluate(
    async ({ texts, notes }) => {
      const criteria = {
        targetTorqueNm: 199_000,
        ratingNm: 199_000,
        minDepthM: 100,
        plannedAngleDeg: -89.5,
        angleToleranceDeg: 10.5,
        helixPitchM: 1,
        ktPerM: 100,
        judgedTorque: "finalLength",
        calibratedOn: "2001-09-30",
      } as const;
      await rig.samples.recordJob({
        job: { ...texts, ...criteria },
        pile: { plannedDepthM: 2, pileCode: "W".repeat(20), notes },
        site: { latitude: -47.8, longitude: -122.4 },
      });
    },
    { texts: TEXTS, notes: `${upTo(5000, "MW@ WWWWWWW ")} ENDOFPILENOTE` },
  );
  await expect(figure(page, "job-row")).toBeVisible();
  await page.evaluate(async () => {
    const { query } = rig.storage;
    const codes =
      "counterReset stoppedWithoutSignal signalGap sensorChanged resumed interrupted begunLate loadOutsideWindow unseenTurns unloadedTurns noStart readingsLost backedOut depthJump refusal continued depthEdited poorGps";
    const summary = {
      maxTorqueNm: 200_000,
      finalTorqueNm: 198_000,
      totalRotations: 9e15,
      flags: codes.split(" ").map((code) => ({ code, amount: 123_456.7 })),
      depthRows: Array.from({ length: 100 }, (_, row) => ({
        fromM: row * 0.33,
        toM: (row + 1) * 0.33,
        averageNm: 190_000,
        maxNm: 200_000,
        turns: 123_456.7,
        rpm: 199.9,
        angleDeg: -77.7,
      })),
    };
    const sixty = "WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < 60)";
    const logo = Object.assign(document.createElement("canvas"), { width: 600, height: 100 });
    await query("UPDATE pile_digests SET summary = json_patch(summary, ?)", [
      JSON.stringify(summary),
    ]);
    await query("UPDATE piles SET device_serial = ?", ["W".repeat(900)]);
    await query("UPDATE readings SET rotation_count = 9e15, torque_nm = 2e5, angle_deg = -90");
    await query("UPDATE settings SET company_name = ?, company_logo = ?", [
      `${"WWW ".repeat(60)}ENDOFCOMPANY`,
      logo.toDataURL(),
    ]);
    await query(`${sixty} INSERT INTO rotation_windows
      SELECT i, id, i, 9e15, 9e15, started_at + i * 2000, started_at + i * 2000 + 900, 0 FROM n, piles`);
    await query(`${sixty} INSERT INTO pile_events
      SELECT id, i, started_at + i * 2000, 'refusal', 0, i / 2.0, NULL FROM n, piles`);
    await query(
      "INSERT INTO pile_events SELECT id, 61, ended_at, 'sensorChanged', 0, 1, ? FROM piles",
      ["M".repeat(3900)],
    );
  });
}

for (const { locale, sizePt, buttons, numbering } of [
  { locale: "en-US", sizePt: [612, 792], buttons: undefined, numbering: /Page (\d+) of (\d+)/ },
  {
    locale: "de-DE",
    sizePt: [595, 842],
    buttons: ["Bericht erstellen", "Erstellen"],
    numbering: /Seite (\d+) von (\d+)/,
  },
]) {
  test.describe(locale, () => {
    test.use({ locale });

    test("the longest and widest of everything flows onto more pages, with nothing cut off", async ({
      page,
    }) => {
      await recordWorstPile(page);
      const printed = await print(page, buttons);
      await expectWholePages(page, printed, numbering);
      const text = printed.pages.map((one) => one.text).join(" ");
      expect(printed.pages[0].sizePt).toEqual(sizePt);
      expect(text).toMatch(/ENDOFCOMPANY.*ENDOFJOBNOTE.*ENDOFPILENOTE/);
      expect(text.match(/-77[.,]7°/g)).toHaveLength(100);
      expect(text.match(/000 → 9/g)).toHaveLength(60);
      expect(text.match(/· (Refusal at|Kein Eindrehfortschritt bei)/g)).toHaveLength(60);
    });
  });
}

test("a summary of 200 piles runs over several pages and gives each pile's page", async ({
  page,
}) => {
  test.slow();
  await openApp(page);
  await page.evaluate(() =>
    rig.samples.recordJob({ pile: { plannedDepthM: 0.02, leadInMs: 500 } }),
  );
  await expect(figure(page, "job-row")).toBeVisible();
  await copyPile(page, 199);
  const printed = await print(page);
  await expectWholePages(page, printed, /Page (\d+) of (\d+)/);

  const summary = printed.pages.filter(({ text }) => text.includes("200 piles"));
  const rows = summary.flatMap(({ text }) => [...text.matchAll(/([PQ]-\d+) .*?Completed (\d+)/g)]);
  expect(summary.length).toBeGreaterThan(3);
  expect(new Set(rows.map(([, code]) => code)).size).toBe(200);
  const misplaced = rows.filter(
    ([, code, number]) =>
      !printed.pages[Number(number) - 1].text.includes(`Pile ${code} Completed`),
  );
  expect(misplaced.map(([row]) => row)).toEqual([]);
});
