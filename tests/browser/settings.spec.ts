import { choose, createJob, field, figure, fill, openApp, shown, stored, tap } from "./support/app";
import { expect, test } from "./support/fixtures";

test.beforeEach(({ page }) => openApp(page));

test("the company, logo, recipient and appearance are checked, applied and kept", async ({
  page,
}) => {
  const line = (name: string) => page.getByRole("button", { name });
  async function pickLogo(file: Parameters<typeof page.setInputFiles>[1]) {
    const chooser = page.waitForEvent("filechooser");
    await line("Company logo").click();
    await (await chooser).setFiles(file);
  }

  await tap(page, "Settings");
  await choose(page, "Appearance", "Night");
  await line("Company name").click();
  await fill(page, { "Company name": " Groundline Piling " });
  await page.keyboard.press("Enter");
  await line("Default recipient").click();
  await fill(page, { "Default recipient": "office@example" });
  await tap(page, "Save");
  await expect(page.getByRole("alert")).toHaveText(
    "“office@example” is not a valid e-mail address.",
  );
  await fill(page, { "Default recipient": "office@example.com; site@example.org " });
  await tap(page, "Save");
  await pickLogo({ name: "logo.png", mimeType: "image/png", buffer: Buffer.from("not an image") });
  await expect(page.getByRole("alert")).toContainText("could not be read as an image");
  await pickLogo("src/assets/images/icon.png");
  await expect(line("Remove logo")).toBeVisible();

  await page.reload();
  await expect(page.getByRole("main")).toHaveCSS("background-color", "rgb(11, 11, 10)");
  expect(
    await stored(
      page,
      "SELECT company_name, default_recipient, substr(company_logo, 1, 14) FROM settings",
    ),
  ).toEqual([["Groundline Piling", "office@example.com, site@example.org", "data:image/png"]]);
});

test("in German, 2,5 and 2.5 are both 2.5 m on every save, and 2,5,1 is refused", async ({
  page,
}) => {
  await createJob(page);
  await tap(page, "Back");
  await tap(page, "Settings");
  await choose(page, "Depth unit", "m");
  await choose(page, "Language", "Deutsch");
  await tap(page, "Zurück");
  await figure(page, "job-row").click();

  for (const typed of ["2,5", null, "2.5", null]) {
    await tap(page, "Baustelle bearbeiten");
    if (typed) await fill(page, { Mindesttiefe: typed });
    else await expect(field(page, "Mindesttiefe")).toHaveValue("2,5");
    await tap(page, "Speichern");
    await expect(shown(page, "Keine Pfähle aufgezeichnet")).toBeVisible();
    expect(await stored(page, "SELECT min_depth_m FROM jobs")).toEqual([[2.5]]);
  }
  await tap(page, "Baustelle bearbeiten");
  await fill(page, { Mindesttiefe: "2,5,1" });
  await tap(page, "Speichern");
  await expect(page.getByRole("alert")).toHaveText("Geben Sie eine Zahl ein, zum Beispiel 2,5 m.");
});
