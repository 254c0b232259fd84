import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

export const DEV_FOLDER = path.join(__dirname, "..");

/** Runs Expo's CLI on the dev entry, offline, for no longer than this process lives. */
export async function runExpo(args: string[]): Promise<void> {
  const cli = spawn(
    process.execPath,
    // Left to itself, "localhost" can mean ::1 alone.
    ["--dns-result-order=ipv4first", require.resolve("expo/bin/cli"), ...args],
    {
      cwd: path.dirname(DEV_FOLDER),
      stdio: ["ignore", "inherit", "inherit"],
      env: {
        ...process.env,
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_UNSTABLE_HEADLESS: "1",
      },
    },
  );
  process.on("exit", () => cli.kill());
  const [exitCode] = await once(cli, "exit");
  if (exitCode !== 0) throw new Error(`expo ${args[0]} failed.`);
}
