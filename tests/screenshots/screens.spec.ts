import { openApp } from "../browser/support/app";
import { expect, test } from "../browser/support/fixtures";
import { brokenWords, enlargeText } from "../browser/support/layout";
import { tour } from "../browser/support/tour";

const DEVICES = {
  small: { width: 360, height: 640 },
  phone: { width: 390, height: 844 },
  sideways: { width: 740, height: 360 },
  tablet: { width: 1180, height: 820 },
  upright: { width: 820, height: 1180 },
};

const SETS = [
  ["phone", "en-US", "light"],
  ["phone", "en-US", "dark"],
  ["small", "en-US", "light"],
  ["small", "de-DE", "dark"],
  ["small", "de-DE", "light", "large"],
  ["small", "fr-FR", "light", "large"],
  ["small", "pt-BR", "dark", "large"],
  ["sideways", "de-DE", "light"],
  ["tablet", "en-US", "light"],
  ["tablet", "de-DE", "dark"],
  ["upright", "fr-CA", "light"],
] as const;

for (const set of SETS) {
  const [device, locale, colorScheme, largeText] = set;
  const folder = `out/screenshots/${set.join("-")}`;

  test.describe(() => {
    test.use({ viewport: DEVICES[device], locale, colorScheme, deviceScaleFactor: 2 });

    test(`every screen is drawn whole into ${folder}`, async ({ page }) => {
      async function draw(name: string) {
        // Sheets settle, and the live chart redraws on its own beat.
        await page.waitForTimeout(350);
        await page.screenshot({ path: `${folder}/${name}.png` });
        expect.soft(await brokenWords(page), name).toEqual([]);
      }
      if (largeText) await enlargeText(page);
      await openApp(page);
      await tour(page, locale.slice(0, 2), draw);

      await page.goto("/?bare&failOpen");
      await expect(page.getByRole("button")).toBeVisible();
      await draw("database-error");
    });
  });
}
