import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

/** Runs one of Expo's commands offline, and gives what it printed. */
export function runOffline(command: string, args: string[], cwd = "."): string {
  return execFileSync(path.resolve("node_modules/.bin", command), args, {
    cwd,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    encoding: "utf8",
    stdio: ["ignore", "pipe", "inherit"],
  });
}

/** A folder that is gone when the script ends. */
export function scratchFolder(): string {
  const folder = mkdtempSync(path.join(tmpdir(), "pilewright-"));
  process.on("exit", () => rmSync(folder, { recursive: true, force: true }));
  return folder;
}
