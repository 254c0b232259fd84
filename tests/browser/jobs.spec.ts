import {
  advanceClock,
  button,
  choose,
  createJob,
  field,
  figure,
  fill,
  openApp,
  shown,
  startPile,
  stored,
  tap,
} from "./support/app";
import { expect, test } from "./support/fixtures";

test.beforeEach(({ page }) => openApp(page));

test("acceptance 1 and 2: a fresh install is empty, and a job needs a name", async ({ page }) => {
  await expect(shown(page, "No jobs yet")).toBeVisible();
  await tap(page, "New job");
  await fill(page, { "Job name": "   ", Client: "Northbank" });
  await tap(page, "Save");
  await expect(page.getByRole("alert")).toHaveText("Job name is required.");
  await expect(field(page, "Client")).toHaveValue("Northbank");
  expect(await stored(page, "SELECT * FROM jobs")).toEqual([]);

  await fill(page, { "Job name": ` <b>O'Neil"; DROP TABLE jobs;-- 🏗 ` });
  await tap(page, "Save");
  await expect(shown(page, "No piles recorded")).toBeVisible();
  await tap(page, "Back");
  await expect(figure(page, "job-row")).toContainText(
    `<b>O'Neil"; DROP TABLE jobs;-- 🏗Northbank0 piles · Today`,
  );
});

test("bad numbers are refused with their cause and limit, and what was typed is kept", async ({
  page,
}) => {
  await tap(page, "New job");
  const typed = {
    "Job name": "A",
    "Target torque": "0",
    "Minimum depth": "400",
    "Shaft torque rating": "7.900",
  };
  await fill(page, typed);
  await tap(page, "Save");
  await expect(page.getByRole("alert")).toHaveText([
    "Must be greater than 0 and at most 147,512 ft·lbf.",
    "Must be between 0 and 328.08 ft.",
    "This could mean 7900 or 7.9. Type the one you mean.",
  ]);
  for (const [name, value] of Object.entries(typed))
    await expect(field(page, name)).toHaveValue(value);

  await fill(page, {
    "Target torque": "5,000",
    "Minimum depth": `12' 6"`,
    "Shaft torque rating": "4 000",
  });
  await tap(page, "Save");
  await expect(page.getByRole("alert")).toHaveText(
    "The rating cannot be below the target of 5,000 ft·lbf.",
  );
  expect(await stored(page, "SELECT * FROM jobs")).toEqual([]);
});

test("a field that was not edited keeps its stored value exactly after a change of units", async ({
  page,
}) => {
  await createJob(page, { "Target torque": "5000", "Minimum depth": "18", Kt: "9" });
  const criteria = "SELECT target_torque_nm, min_depth_m, kt_per_m, final_length_m FROM jobs";
  const before = await stored(page, criteria);
  await tap(page, "Back");
  await tap(page, "Settings");
  await choose(page, "Torque unit", "N·m");
  await choose(page, "Depth unit", "m");
  await tap(page, "Back");
  await figure(page, "job-row").click();
  await tap(page, "Edit job");
  await expect(field(page, "Target torque")).toHaveValue("6779");
  await fill(page, { Client: "Northbank" });
  await tap(page, "Save");
  await expect(shown(page, "Northbank")).toBeVisible();
  expect(await stored(page, criteria)).toEqual(before);
});

test("a new job starts from another's details, without its number or over what was typed", async ({
  page,
}) => {
  await createJob(page, {
    Client: "Northbank",
    Contractor: "Groundline",
    "Job number": "27-004",
    "Target torque": "5000",
  });
  await tap(page, "Back");
  await advanceClock(page, 60_000);
  await tap(page, "New job");
  await fill(page, { "Job name": "Fundação Müller", Client: "Parks" });
  await choose(page, "Copy details from", "Alder Street");
  await expect(field(page, "Target torque")).toHaveValue("5000");
  await tap(page, "Save");
  await expect(button(page, "Edit job")).toBeVisible();
  expect(
    await stored(page, "SELECT client, contractor, job_number FROM jobs ORDER BY name"),
  ).toEqual([
    ["Northbank", "Groundline", "27-004"],
    ["Parks", "Groundline", null],
  ]);

  await tap(page, "Back");
  await expect(figure(page, "job-row")).toContainText(["Fundação Müller", "Alder Street"]);
  await fill(page, { "Search jobs": " MULLER fundacao" });
  await expect(figure(page, "job-row")).toHaveText([/Fundação Müller/]);
});

test("going back asks before an edit is dropped, and a failed save keeps the form", async ({
  page,
}) => {
  await tap(page, "New job");
  await fill(page, { "Job name": "Half typed" });
  await tap(page, "Back");
  await tap(page, "Keep editing");
  await page.evaluate(() => rig.storage.failWrites(true));
  await tap(page, "Save");
  await expect(page.getByRole("alert")).toContainText("Not saved");
  await expect(field(page, "Job name")).toHaveValue("Half typed");
  await tap(page, "Back");
  await tap(page, "Discard");
  await expect(shown(page, "No jobs yet")).toBeVisible();
});

test("a swipe deletes a job after asking, and says that its recording stops", async ({ page }) => {
  await createJob(page);
  await startPile(page);
  await tap(page, "Back");
  await tap(page, "Back");

  const row = (await figure(page, "job-row").boundingBox())!;
  await page.mouse.move(330, row.y + 30);
  await page.mouse.down();
  await page.mouse.move(120, row.y + 30, { steps: 12 });
  await page.mouse.up();
  await tap(page, "Delete");
  const question = page.getByRole("alertdialog");
  await expect(question).toContainText("Pile P-1 is recording");
  await question.getByRole("button", { name: "Delete" }).click();

  await expect(shown(page, "No jobs yet")).toBeVisible();
  await expect(figure(page, "recording-bar")).toBeHidden();
  expect(await stored(page, "SELECT 1 FROM piles UNION SELECT 1 FROM rotation_windows")).toEqual(
    [],
  );
  expect(await page.evaluate(() => [rig.phone.isKeptAwake(), rig.sensor.isConnected()])).toEqual([
    false,
    false,
  ]);
});
