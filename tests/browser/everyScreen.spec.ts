import type { Page } from "@playwright/test";
import axe from "axe-core";

import * as messages from "@/i18n/messages";

import { choose, openApp, tap } from "./support/app";
import { expect, test } from "./support/fixtures";
import { brokenWords, enlargeText } from "./support/layout";
import { tour } from "./support/tour";

test.describe.configure({ timeout: 180_000 });

/** Every English sentence or label, as a pattern, that German does not share. */
const ENGLISH = Object.values(messages)
  .flatMap((area) => Object.values(area))
  .filter(({ en, de }) => en !== de)
  .map(({ en }) => en.replace(/[.*+?()]/g, "\\$&").replace(/\{\{\w+\}\}/g, ".+"))
  .map((pattern) => new RegExp(`^${pattern}$`));

function wordsOnScreen(page: Page) {
  return page.evaluate(() =>
    [...document.querySelectorAll("#root *")]
      .filter((element) => element.checkVisibility())
      .flatMap((element) => [
        element.ariaLabel ?? "",
        element.childElementCount ? "" : element.textContent,
      ]),
  );
}

async function seriousFindings(page: Page) {
  if (!(await page.evaluate(() => "axe" in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ["violations"] }));
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

test("acceptance 12: after switching to German, every screen is in German and fits a small phone", async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await enlargeText(page);
  await openApp(page);
  await tap(page, "Settings");
  await choose(page, "Language", "Deutsch");
  await expect(page.getByRole("heading", { name: "Einstellungen" })).toBeVisible();
  await tap(page, "Zurück");

  await tour(page, "de", async (name) => {
    const words = await wordsOnScreen(page);
    const foreign = words.filter(
      (text) =>
        /\{\{|^[a-z]+\.[a-z]\w+$/.test(text) || ENGLISH.some((english) => english.test(text)),
    );
    expect.soft(foreign, `untranslated on ${name}`).toEqual([]);
    // Lists and large figures take their size from `onLayout`, which comes after they first show.
    await expect.soft.poll(() => brokenWords(page), `broken words on ${name}`).toEqual([]);
  });
});

test("no screen has a serious accessibility finding, or makes an outside request", async ({
  page,
  baseURL,
}) => {
  const origins = new Set<string>();
  page.on("request", (request) => origins.add(new URL(request.url()).origin));
  await openApp(page);
  await tour(page, "en", async (name) =>
    expect.soft(await seriousFindings(page), name).toEqual([]),
  );
  expect([...origins]).toEqual([baseURL]);
});
