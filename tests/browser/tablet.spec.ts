import {
  createJob,
  figure,
  NM_PER_FTLBF,
  openApp,
  send,
  startPile,
  tap,
  turning,
} from "./support/app";
import { expect, test } from "./support/fixtures";

test.use({ viewport: { width: 1180, height: 820 } });

test("on a tablet the depth log follows each step and undo", async ({ page }) => {
  await openApp(page);
  await createJob(page);
  await startPile(page, 0);
  for (const feet of [1, 2, 3]) {
    await send(page, ...turning(feet - 1, feet, { torque: feet * 1000 * NM_PER_FTLBF }));
    await figure(page, "depth-step").click();
  }
  const latestRow = page.getByRole("group", { name: /Average/ }).first();
  await expect(latestRow).toHaveAccessibleName(/ 3, Average 3,000/);
  await tap(page, "Undo last mark");
  await expect(latestRow).toHaveAccessibleName(/ 2, Average 2,500/);
});
