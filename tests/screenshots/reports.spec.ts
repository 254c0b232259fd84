import fs from "node:fs";

import { jobs, reports } from "@/i18n/messages";

import { figure, openApp, stored, tap } from "../browser/support/app";
import { expect, test } from "../browser/support/fixtures";
import { outputOf } from "../browser/support/reports";

const FOLDER = "out/screenshots/reports";
const SAMPLE_JOBS = { full: "Alder Street annex", bare: "Hillcrest underpinning" };

for (const locale of ["en-US", "de-DE", "fr-CA", "pt-BR"]) {
  test.describe(() => {
    test.use({ locale, timezoneId: "America/Los_Angeles" });

    test(`a full and a bare job are printed in ${locale} into ${FOLDER}`, async ({ page }) => {
      const language = locale.slice(0, 2);
      fs.mkdirSync(FOLDER, { recursive: true });
      await openApp(page);
      await page.evaluate(() => rig.samples.load());

      for (const [kind, name] of Object.entries(SAMPLE_JOBS)) {
        const company = kind === "full" ? "'Groundline Piling'" : "NULL";
        await stored(page, `UPDATE settings SET company_name = ${company}`);
        await openApp(page);
        await figure(page, "job-row").filter({ hasText: name }).click();
        await tap(page, jobs.generateReport[language]);
        const { fileName, bytes } = await outputOf(page, reports.generate[language]);
        expect(fileName).toMatch(/\.pdf$/);
        fs.writeFileSync(`${FOLDER}/${locale}-${kind}.pdf`, bytes);
      }
    });
  });
}
