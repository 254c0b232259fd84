import { existsSync } from "node:fs";
import path from "node:path";

const PROGRAMS = [
  "chromium",
  "chromium-browser",
  "google-chrome",
  "google-chrome-stable",
  "chrome",
];

export function findChromium(): string {
  const chosen = process.env.CHROMIUM;
  const folders = (process.env.PATH ?? "").split(path.delimiter);
  const found = (chosen ? [chosen] : PROGRAMS)
    .flatMap((program) => folders.map((folder) => path.resolve(folder, program)))
    .find((file) => existsSync(file));
  if (found) return found;
  throw new Error(
    chosen
      ? `CHROMIUM is set to ${chosen}, which was not found. Give the program's full path.`
      : "Neither Chromium nor Chrome is on PATH. Install one, or set CHROMIUM to its full path.",
  );
}
