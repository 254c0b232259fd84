import { rmSync } from "node:fs";
import { createServer } from "node:http";
import path from "node:path";
import sirv from "sirv";

import { runCommand } from "./command";
import { DEV_FOLDER, runExpo } from "./expo";
import { freeAppPort, listen } from "./port";
import { withPrinter } from "./printer";

runCommand(async () => {
  const port = await freeAppPort();
  // A folder to each port, so that a test run does not empty the one that a preview serves.
  const build = path.join(DEV_FOLDER, "dist", String(port));
  process.on("exit", () => rmSync(build, { recursive: true, force: true }));

  await runExpo(["export", "--platform", "web", "--output-dir", build, DEV_FOLDER]);
  await listen(createServer(withPrinter(sirv(build, { etag: true }))), port);
  console.log(`Pilewright is at http://localhost:${port}`);
});
