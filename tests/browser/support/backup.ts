import type { Page } from "@playwright/test";
import fs from "node:fs";

import { tap } from "./app";

export const FIXTURE = fs.readFileSync("tests/fixtures/v1/backup.pilewright");

export async function pickBackup(page: Page, buffer: Buffer, buttonName = "Restore backup") {
  const chooser = page.waitForEvent("filechooser");
  await tap(page, buttonName);
  const file = { name: "crew.pilewright", mimeType: "application/octet-stream", buffer };
  await (await chooser).setFiles(file);
}
