import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { runOffline, scratchFolder } from "./expoCli";

const PLATFORMS = ["android", "ios"];
const ADAPTERS = "src/services/native";
const SHIPPED = /^\/(index\.ts$|(app|package)\.json$|src\/|node_modules\/)/;

const required = [
  "/index.ts",
  "/node_modules/react-native-tcp-socket/src/Socket.js",
  ...readdirSync(ADAPTERS).map((name) => `/${ADAPTERS}/${name}`),
];

/** The files that a bundle was made from, as paths from the project's root. */
function bundledFiles(folder: string): string[] {
  return readdirSync(folder)
    .filter((name) => name.endsWith(".map"))
    .flatMap((name): string[] => JSON.parse(readFileSync(path.join(folder, name), "utf8")).sources)
    .filter((source) => source.startsWith("/"));
}

const output = scratchFolder();
const platformArgs = PLATFORMS.flatMap((platform) => ["--platform", platform]);
// Hermes ships no compiler for Linux on Arm.
const hasCompiler = process.platform !== "linux" || process.arch === "x64";
const bytecodeArgs = hasCompiler ? [] : ["--no-bytecode"];
runOffline("expo", [
  "export",
  ...platformArgs,
  ...bytecodeArgs,
  "--source-maps",
  "--output-dir",
  output,
]);

for (const platform of PLATFORMS) {
  const bundled = bundledFiles(path.join(output, "_expo/static/js", platform));
  const strays = bundled.filter((file) => !SHIPPED.test(file));
  const missing = required.filter((file) => !bundled.includes(file));
  assert.deepEqual(strays, [], `The ${platform} bundle holds ${strays.join(", ")}`);
  assert.deepEqual(missing, [], `The ${platform} bundle lacks ${missing.join(", ")}`);
  console.log(
    `${platform}: ${bundled.length} files, with every real adapter and nothing from dev/`,
  );
}
