import { cpSync, symlinkSync } from "node:fs";
import path from "node:path";

import { checkAndroidProject } from "./androidProject";
import { runOffline, scratchFolder } from "./expoCli";
import { checkIosProject } from "./iosProject";

const CONFIG_INPUTS = ["app.json", "app.config.ts", "package.json", "src/assets"];

// Prebuild rewrites package.json and any native folders, so it runs on a copy.
const copy = scratchFolder();
for (const input of CONFIG_INPUTS) cpSync(input, path.join(copy, input), { recursive: true });
symlinkSync(path.resolve("node_modules"), path.join(copy, "node_modules"));
runOffline("expo", ["prebuild", "--no-install"], copy);

checkAndroidProject(path.join(copy, "android/app"));
checkIosProject(path.join(copy, "ios/Pilewright"));
